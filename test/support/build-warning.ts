import type { Warning } from '@/domain/warnings/warning';

export function buildRectangleRing(west: number, south: number, east: number, north: number) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ] as [number, number][];
}

/** A tornado warning for Oklahoma City that expires 30 minutes after TEST_TIME_MS. */
export function buildWarning(overrides: Partial<Warning> = {}): Warning {
  return {
    alertId: 'alert-1',
    eventKey: 'KOUN.TO.W.0001',
    event: 'Tornado Warning',
    damageThreat: 'base',
    headline: 'Tornado Warning until 1:30 PM CDT',
    description: 'A storm with rotation is moving east over Oklahoma City.',
    instruction: 'Go to an interior room on the lowest floor.',
    areaDesc: 'Oklahoma, OK',
    effective: '2026-06-01T13:00:00-05:00',
    expires: '2026-06-01T13:30:00-05:00',
    polygons: [[buildRectangleRing(-97.7, 35.3, -97.3, 35.6)]],
    ...overrides,
  };
}

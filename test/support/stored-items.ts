import { SCENARIO_POSITION } from '@/dev/scenario-names';
import type { Position } from '@/domain/geo/position';
import type { Settings } from '@/domain/settings';

export const HOME = { ...SCENARIO_POSITION, label: 'Oklahoma City, Oklahoma' };

interface StoredData {
  home: (Position & { label: string }) | null;
  settings?: Settings;
}

/** The phone's storage in format version 1, written independently of the code that reads it. */
export function buildStoredItems({ home, settings }: StoredData): Record<string, string> {
  const encodeRecord = (value: object) => JSON.stringify({ version: 1, value });
  return {
    ...(home && {
      home: encodeRecord({ id: 'stored-home', createdAt: '2026-01-01T00:00:00.000Z', ...home }),
    }),
    ...(settings && { settings: encodeRecord(settings) }),
  };
}

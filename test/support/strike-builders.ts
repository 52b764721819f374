import { computeDestination } from '@/domain/geo/position';
import { createStrike, type Strike } from '@/domain/strikes/strike';

import { TEST_TIME_MS } from './fake-clock';

export const JACKSON = { lat: 32.2988, lon: -90.1848 };

export function buildStrikeRecord({ timeMs = TEST_TIME_MS, lat = JACKSON.lat, lon = JACKSON.lon } = {}) {
  return { timeNs: `${Math.round(timeMs)}000000`, lat, lon };
}

/** A strike that is `ageMs` old at TEST_TIME_MS, placed relative to `origin`. */
export function buildStrike({ ageMs = 0, distanceKm = 0, bearingDeg = 0, origin = JACKSON } = {}) {
  const position = computeDestination(origin, distanceKm, bearingDeg);
  return createStrike(buildStrikeRecord({ timeMs: TEST_TIME_MS - ageMs, ...position }));
}

/** A scene at TEST_TIME_MS. `strikes` can be in any order. */
export function buildScene(strikes: Strike[], nowMs = TEST_TIME_MS) {
  return { strikes: [...strikes].sort((first, second) => first.timeMs - second.timeMs), nowMs };
}

/** `count` strikes at one position, each `intervalMs` older than the previous one. */
export function buildStrikes(
  count: number,
  options: Parameters<typeof buildStrike>[0] = {},
  intervalMs = 10,
) {
  return Array.from({ length: count }, (_, index) =>
    buildStrike({ ...options, ageMs: (options.ageMs ?? 0) + index * intervalMs }),
  );
}

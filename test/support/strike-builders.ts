import { computeDestination } from '@/domain/geo/position';
import { createStrike } from '@/domain/strikes/strike';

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

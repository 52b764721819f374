import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceKm,
  roundPosition,
} from '@/domain/geo/position';

test('a strike across the antimeridian is 10.6 km to the east', () => {
  const home = { lat: -16.8, lon: 179.95 };
  const strike = { lat: -16.8, lon: -179.95 };

  expect(computeDistanceKm(home, strike)).toBeCloseTo(10.6, 1);
  expect(computeBearingDeg(home, strike)).toBeCloseTo(90, 1);
});

test('two degrees of longitude at 78.22° N are 45.4 km', () => {
  expect(computeDistanceKm({ lat: 78.22, lon: 15.63 }, { lat: 78.22, lon: 17.63 })).toBeCloseTo(45.4, 1);
});

test('a destination lies at the distance from which it was computed', () => {
  const origins = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(origins, fc.nat(500), fc.nat(359), (origin, distanceKm, bearingDeg) => {
      const destination = computeDestination(origin, distanceKm, bearingDeg);
      expect(computeDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 5);
    }),
    { seed: 1 },
  );
});

test.each([
  [0.01, { lat: 35.47, lon: -97.52 }],
  [0.05, { lat: 35.45, lon: -97.5 }],
  [0.1, { lat: 35.5, lon: -97.5 }],
])('rounding to %s° has no floating-point noise', (stepDeg, expected) => {
  expect(roundPosition({ lat: 35.4676, lon: -97.5164 }, stepDeg)).toEqual(expected);
});

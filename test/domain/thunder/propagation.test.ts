import { expect, test } from 'vitest';

import { createStrike, locateStrike } from '@/domain/strikes/strike';
import { computeRingRadiusKm, computeThunderTimeMs } from '@/domain/thunder/propagation';
import { buildStrikeRecord } from '@/test/support/strike-builders';

test('the ring radius is 6.86 km at 20 s after the strike', () => {
  expect(computeRingRadiusKm(0, 20_000)).toBeCloseTo(6.86);
});

test('the ring radius is 0 for a strike time in the future', () => {
  expect(computeRingRadiusKm(1000, 0)).toBe(0);
});

test('at latitude 78 the ring of a 45.4 km strike reaches home at its thunder time', () => {
  const strike = createStrike(buildStrikeRecord({ lat: 78.22, lon: 17.63 }));
  const thunderTimeMs = computeThunderTimeMs(locateStrike(strike, { lat: 78.22, lon: 15.63 }));
  expect(computeRingRadiusKm(strike.timeMs, thunderTimeMs)).toBeCloseTo(45.4, 1);
});

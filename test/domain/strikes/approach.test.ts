import { expect, test } from 'vitest';

import { findApproachBearingDeg } from '@/domain/strikes/approach';
import type { Strike } from '@/domain/strikes/strike';
import { MINUTE_MS } from '@/domain/time';
import { buildScene, buildStrikes, JACKSON } from '@/test/support/strike-builders';

const buildPreviousStrikes = (distanceKm: number) => buildStrikes(10, { distanceKm, ageMs: 12 * MINUTE_MS });
const findBearing = (...strikes: Strike[][]) => findApproachBearingDeg(buildScene(strikes.flat()), JACKSON);

test('strikes that moved from 40 to 30 km give the bearing of the recent ones', () => {
  expect(
    findBearing(buildPreviousStrikes(40), buildStrikes(5, { distanceKm: 30, bearingDeg: 225 })),
  ).toBeCloseTo(225);
});

test('the mean of bearings 340° and 30° is 5°', () => {
  const recentStrikes = [340, 30].flatMap((bearingDeg) => buildStrikes(3, { distanceKm: 30, bearingDeg }));

  expect(findBearing(buildPreviousStrikes(40), recentStrikes)).toBeCloseTo(5);
});

test('4 recent strikes are not an approach', () => {
  expect(findBearing(buildPreviousStrikes(40), buildStrikes(4, { distanceKm: 30 }))).toBeNull();
});

test('a decrease of 1.9 km is not an approach', () => {
  expect(findBearing(buildPreviousStrikes(40), buildStrikes(10, { distanceKm: 38.1 }))).toBeNull();
});

test('without earlier strikes within 100 km there is no approach', () => {
  expect(findBearing(buildPreviousStrikes(101), buildStrikes(10, { distanceKm: 30 }))).toBeNull();
});

import { expect, test } from 'vitest';

import { findTappedStrike } from '@/domain/strikes/hit-test';
import { MINUTE_MS } from '@/domain/time';
import { buildScene, buildStrike, JACKSON } from '@/test/support/strike-builders';
import { buildViewport } from '@/test/support/viewport-builder';

test('a tap selects the closest of equally old strikes', () => {
  const closest = buildStrike({ distanceKm: 2 });

  expect(
    findTappedStrike(buildScene([buildStrike({ distanceKm: 5 }), closest]), buildViewport(), JACKSON),
  ).toBe(closest);
});

test('a new strike wins over a slightly closer old one', () => {
  const newStrike = buildStrike({ distanceKm: 2 });
  const oldStrike = buildStrike({ distanceKm: 1, ageMs: 40 * MINUTE_MS });

  expect(findTappedStrike(buildScene([newStrike, oldStrike]), buildViewport(), JACKSON)).toBe(newStrike);
});

test('a tap more than 22 dp from every strike selects none', () => {
  expect(
    findTappedStrike(buildScene([buildStrike({ distanceKm: 12 })]), buildViewport(), JACKSON),
  ).toBeNull();
});

test('a strike across the antimeridian can be tapped', () => {
  const tapPosition = { lat: -16.8, lon: 179.99 };
  const strike = buildStrike({ origin: { lat: -16.8, lon: -179.95 } });

  expect(findTappedStrike(buildScene([strike]), buildViewport(tapPosition), tapPosition)).toBe(strike);
});

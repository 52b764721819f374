import { expect, test } from 'vitest';

import { buildHistogram } from '@/domain/strikes/histogram';
import { MINUTE_MS } from '@/domain/time';
import { buildScene, buildStrike, buildStrikes } from '@/test/support/strike-builders';
import { buildViewport } from '@/test/support/viewport-builder';

test('a 12-minute-old strike is in the fifth bar from the end, in its age category', () => {
  const { bars } = buildHistogram(buildScene([buildStrike({ ageMs: 12 * MINUTE_MS })]), buildViewport());

  expect(bars.at(-5)).toEqual({ strikeCount: 1, ageCategory: 'recent' });
});

test('the rate is the mean of the last 5 minutes', () => {
  const scene = buildScene([...buildStrikes(10), ...buildStrikes(50, { ageMs: 6 * MINUTE_MS })]);

  expect(buildHistogram(scene, buildViewport()).strikesPerMinute).toBe(2);
});

test('strikes outside the view are not counted', () => {
  const scene = buildScene([buildStrike(), buildStrike({ distanceKm: 400, bearingDeg: 90 })]);

  expect(buildHistogram(scene, buildViewport()).strikeCount).toBe(1);
});

test('strikes on both sides of the antimeridian are counted', () => {
  const scene = buildScene([179.9, -179.9].map((lon) => buildStrike({ origin: { lat: -16.8, lon } })));

  expect(buildHistogram(scene, buildViewport({ lat: -16.8, lon: 179.95 })).strikeCount).toBe(2);
});

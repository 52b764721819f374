import { expect, test } from 'vitest';

import type { Strike } from '@/domain/strikes/strike';
import { selectStrikeAnimations } from '@/domain/strikes/strike-animations';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildScene, buildStrike, buildStrikes, JACKSON } from '@/test/support/strike-builders';
import { buildViewport } from '@/test/support/viewport-builder';

const denseStorm = buildStrikes(9000, { distanceKm: 80 }, 20);
const selectAnimations = (strikes: Strike[]) =>
  selectStrikeAnimations(buildScene(strikes), buildViewport(), JACKSON);

test('a strike has a flash until it is 10 s old', () => {
  const [flashing, faded] = [9999, 10_000].map((ageMs) => buildStrike({ ageMs }));

  expect(selectAnimations([flashing, faded]).flashes).toEqual([flashing]);
});

test('a strike has a ring until it is 3 min old', () => {
  const [ringed, expired] = [179_999, 180_000].map((ageMs) => buildStrike({ ageMs }));

  expect(selectAnimations([ringed, expired]).rings).toEqual([{ strike: ringed, prominence: 1 }]);
});

test('a strike just outside the view has a ring, which can extend into it', () => {
  expect(selectAnimations([buildStrike({ distanceKm: 130, bearingDeg: 90 })]).rings).toHaveLength(1);
});

test('a storm of 9,000 strikes in 3 minutes has at most 26 rings and 60 flashes', () => {
  const { rings, flashes } = selectAnimations(denseStorm);

  expect(rings.length).toBeLessThanOrEqual(26);
  expect(flashes).toHaveLength(60);
});

test('in a dense storm, a ring that is about to reach home is kept', () => {
  const arriving = buildStrike({ distanceKm: 6.86, ageMs: 15_005 });

  expect(selectAnimations([...denseStorm, arriving]).rings).toContainEqual({
    strike: arriving,
    prominence: 1,
  });
});

test('home pulses at the instant of the thunder', () => {
  const { arrivalTimesMs } = selectAnimations([buildStrike({ distanceKm: 6.86, ageMs: 15_000 })]);

  expect(arrivalTimesMs).toEqual([expect.closeTo(TEST_TIME_MS + 5000, 0)]);
});

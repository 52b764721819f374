import { beforeAll, describe, expect, test } from 'vitest';

import { computePercentile } from '@/benchmarks/measurement';
import { measureEnvelope, measureSpectrum, measureTrebleKurtosis } from '@/test/support/sound-analysis';
import { createOfflineGraph } from '@/test/support/thunder-rendering';

const SEED_COUNT = 20;
const RENDER_TIMEOUT_MS = 180_000;
const RENDER_SECONDS_BY_DISTANCE_KM = new Map([
  [1, 15],
  [8, 19],
  [25, 23],
]);

type Figures = ReturnType<typeof measureSpectrum> & ReturnType<typeof measureEnvelope>;

const figuresByDistanceKm: Record<number, Figures[]> = {};

function getMedian(distanceKm: number, figureName: string) {
  return computePercentile(
    figuresByDistanceKm[distanceKm].map((figures) => figures[figureName as keyof Figures]),
    50,
  );
}

beforeAll(async () => {
  for (const [distanceKm, renderSeconds] of RENDER_SECONDS_BY_DISTANCE_KM) {
    figuresByDistanceKm[distanceKm] = await Promise.all(
      Array.from({ length: SEED_COUNT }, async (_, index) => {
        const graph = createOfflineGraph(renderSeconds);
        graph.playThunder({ distanceKm, seed: index + 1 });
        const { mono } = await graph.renderAudio();
        return { ...measureSpectrum(mono), ...measureEnvelope(mono) };
      }),
    );
  }
}, RENDER_TIMEOUT_MS);

describe.each([
  ['peakHz', [50, 250], [40, 160], [30, 120]],
  ['centroidHz', [230, 600], [110, 260], [60, 170]],
  ['percentAbove500Hz', [8, 35], [0.5, 10], [0.2, 3]],
  ['attackSeconds', [0, 0.1], [0.1, 1.5], [0.5, 4]],
  ['durationSeconds', [5, 15], [8, 20], [10, 30]],
  ['maximaCount', [2, 12], [3, 15], [2, 15]],
  ['loudspeakerLossDb', [0, 12], [0, 20], [0, 25]],
])('the median %s', (figureName, nearRange, middleRange, farRange) => {
  test.each([
    [1, nearRange],
    [8, middleRange],
    [25, farRange],
  ])('at %i km is within %j', (distanceKm, [minimum, maximum]) => {
    expect(getMedian(distanceKm, figureName)).toBeGreaterThanOrEqual(minimum);
    expect(getMedian(distanceKm, figureName)).toBeLessThanOrEqual(maximum);
  });
});

test.each(['centroidHz', 'peakLevelDb'])('the median %s falls with distance', (figureName) => {
  expect(getMedian(8, figureName)).toBeLessThan(getMedian(1, figureName));
  expect(getMedian(25, figureName)).toBeLessThan(getMedian(8, figureName));
});

test('the median durationSeconds rises with distance', () => {
  expect(getMedian(8, 'durationSeconds')).toBeGreaterThan(getMedian(1, 'durationSeconds'));
  expect(getMedian(25, 'durationSeconds')).toBeGreaterThan(getMedian(8, 'durationSeconds'));
});

test('the first 500 ms at 1 km are impulsive, with a median kurtosis of at least 8', async () => {
  const kurtosisValues = await Promise.all(
    Array.from({ length: SEED_COUNT }, async (_, index) => {
      const graph = createOfflineGraph(0.5);
      graph.playThunder({ distanceKm: 1, seed: index + 1 });
      return measureTrebleKurtosis((await graph.renderAudio()).mono);
    }),
  );
  expect(computePercentile(kurtosisValues, 50)).toBeGreaterThanOrEqual(8);
});

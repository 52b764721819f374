import fc from 'fast-check';
import { expect, test } from 'vitest';

import { synthesizeThunder, type ThunderLayer } from '@/domain/thunder/synthesis';

const thunderArbitrary = fc.record({
  distanceKm: fc.integer({ min: 0, max: 500 }).map((hectometers) => hectometers / 10),
  bearingDeg: fc.integer({ min: 0, max: 360 }),
  seed: fc.integer(),
});

function assertForEveryLayer(assertLayer: (layer: ThunderLayer) => void) {
  fc.assert(
    fc.property(thunderArbitrary, (thunder) => synthesizeThunder(thunder).forEach(assertLayer)),
    { seed: 1, numRuns: 100 },
  );
}

test('every layer starts and ends in silence', () => {
  assertForEveryLayer(({ gainCurve }) => expect([gainCurve[0], gainCurve.at(-1)]).toEqual([0, 0]));
});

test('every layer has sound from its first step', () => {
  assertForEveryLayer(({ gainCurve }) => expect(gainCurve[1]).toBeGreaterThan(0));
});

test('no gain exceeds 0.5, even at distance 0', () => {
  assertForEveryLayer(({ gainCurve }) => expect(Math.max(...gainCurve)).toBeLessThanOrEqual(0.5));
});

test('every pan is from -1 to 1', () => {
  assertForEveryLayer(({ pan }) => expect(Math.abs(pan)).toBeLessThanOrEqual(1));
});

test('20 seeds put the loudest clap at 15 or more different times', () => {
  const peakIndexes = Array.from({ length: 20 }, (_, seed) => {
    const clapLayer = synthesizeThunder({ distanceKm: 8, bearingDeg: 0, seed }).at(-1) as ThunderLayer;
    return clapLayer.gainCurve.indexOf(Math.max(...clapLayer.gainCurve));
  });
  expect(new Set(peakIndexes).size).toBeGreaterThanOrEqual(15);
});

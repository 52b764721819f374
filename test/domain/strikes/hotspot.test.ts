import { expect, test } from 'vitest';

import { countHotspotStrikes, findHotspot } from '@/domain/strikes/hotspot';
import { MINUTE_MS } from '@/domain/time';
import { buildScene, buildStrikes } from '@/test/support/strike-builders';

const buildStorm = (count: number, lat: number, lon: number, ageMs = 0) =>
  buildStrikes(count, { origin: { lat, lon }, ageMs });

test('the hotspot is the centroid of the cell with the most strikes', () => {
  const scene = buildScene([
    ...buildStorm(3, 52.2, 0.2),
    ...buildStorm(3, 52.4, 0.8),
    ...buildStorm(5, 10.5, 10.5),
  ]);

  expect(findHotspot(scene)).toEqual({ lat: expect.closeTo(52.3), lon: expect.closeTo(0.5), strikeCount: 6 });
});

test('strikes older than 10 minutes do not count', () => {
  const scene = buildScene([...buildStorm(50, 52.5, 0.5, 10 * MINUTE_MS), ...buildStorm(2, 10.5, 10.5)]);

  expect(findHotspot(scene)?.strikeCount).toBe(2);
});

test('without strikes there is no hotspot', () => {
  expect(findHotspot(buildScene([]))).toBeNull();
});

test('the next storm is not another cell of the same squall line', () => {
  const squallLine = [
    ...buildStorm(30, 52.5, 0.5),
    ...buildStorm(20, 52.5, 1.5),
    ...buildStorm(10, 52.5, 2.5),
  ];
  const scene = buildScene([...squallLine, ...buildStorm(5, 10.5, 10.5)]);

  expect(findHotspot(scene, [{ lat: 52.5, lon: 0.5 }])?.strikeCount).toBe(5);
});

test('cells on both sides of the antimeridian are one storm', () => {
  const scene = buildScene([...buildStorm(30, -16.5, 179.5), ...buildStorm(20, -16.5, -179.5)]);

  expect(findHotspot(scene, [{ lat: -16.5, lon: 179.5 }])).toBeNull();
});

test('the count of a hotspot covers only its cell', () => {
  const scene = buildScene([...buildStorm(4, 52.5, 0.1), ...buildStorm(9, 52.5, -0.1)]);

  expect(countHotspotStrikes(scene, { lat: 52.9, lon: 0.9 })).toBe(4);
});

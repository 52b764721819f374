import { expect, test } from 'vitest';

import { listVisibleTiles } from '@/domain/weather/radar-tiles';
import { buildViewport } from '@/test/support/viewport-builder';

test('above the maximum zoom, the tile of that zoom is used', () => {
  expect(listVisibleTiles(buildViewport({ lat: 44.5, lon: -0.58, zoom: 12 }), 7)).toEqual([
    { z: 7, x: 63, y: 46 },
  ]);
});

test('columns wrap at the antimeridian', () => {
  const tiles = listVisibleTiles(buildViewport({ lat: -17.5, lon: 179.99, zoom: 12 }), 7);

  expect(tiles.map(({ x }) => x)).toEqual([127, 0]);
});

test('there is no row beyond the north edge of the map', () => {
  const rows = listVisibleTiles(buildViewport({ lat: 84, zoom: 3 }), 7).map(({ y }) => y);

  expect(Math.min(...rows)).toBe(0);
});

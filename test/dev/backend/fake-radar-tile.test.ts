import { expect, test } from 'vitest';

import { renderFakeRadarTile } from '@/dev/backend/fake-radar-tile';
import { convertMercatorToPosition } from '@/domain/geo/mercator';
import { decodeIntensityTile } from '@/test/support/radar-builders';

/** The middle of the edge between the tiles 7/28/50 and 7/29/50. */
const STORM = convertMercatorToPosition(29 / 128, 50.5 / 128);

const renderTile = (z, x, y) => decodeIntensityTile(renderFakeRadarTile({ z, x, y }, [STORM]));

function computeMaxGreyDifference(getFirstPixel, getSecondPixel) {
  const rows = Array.from({ length: 512 }, (_, row) => row);
  return Math.max(...rows.map((row) => Math.abs(getFirstPixel(row).grey - getSecondPixel(row).grey)));
}

test('a storm has heavy rain at its centre', () => {
  expect(renderTile(7, 29, 50).getPixel(0, 256).grey).toBeGreaterThan(150);
});

test('there is no echo one tile away from the storm', () => {
  expect(renderTile(7, 29, 50).getPixel(511, 256).alpha).toBe(0);
});

test('adjacent tiles agree along their edge', () => {
  const [west, east] = [renderTile(7, 28, 50), renderTile(7, 29, 50)];
  const difference = computeMaxGreyDifference(
    (row) => west.getPixel(511, row),
    (row) => east.getPixel(0, row),
  );
  expect(difference).toBeLessThan(50);
});

test('a tile agrees with its parent tile', () => {
  const [parent, child] = [renderTile(6, 14, 25), renderTile(7, 29, 50)];
  const difference = computeMaxGreyDifference(
    (row) => parent.getPixel(256, Math.floor(row / 2)),
    (row) => child.getPixel(0, row),
  );
  expect(difference).toBeLessThan(50);
});

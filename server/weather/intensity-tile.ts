import { PNG } from 'pngjs';

import { clampToRange } from '@/domain/numbers';

/** Weaker echoes are cloud, insects and clutter. */
const TRANSPARENT_DBZ = 5;
/** About 0.3 mm/h. */
const LIGHTEST_RAIN_DBZ = 15;
/** About 50 mm/h. */
const HEAVIEST_RAIN_DBZ = 50;

const GREY_ALPHA_COLOR_TYPE = 4;
const GREY_ALPHA_BYTES_PER_PIXEL = 2;
/** By default pngjs tries all five filters on each row. */
const SUB_FILTER_TYPE = 1;

function scaleToByte(dbz: number, minDbz: number, maxDbz: number): number {
  return Math.round(255 * clampToRange((dbz - minDbz) / (maxDbz - minDbz), 0, 1));
}

/** Encodes a square PNG whose grey level is linear in dBZ, and whose alpha fades out at the edge of an echo. */
export function encodeIntensityTile(sizePx: number, getDbz: (column: number, row: number) => number): Buffer {
  const png = new PNG({ width: sizePx, height: sizePx });
  png.data = Buffer.alloc(sizePx * sizePx * GREY_ALPHA_BYTES_PER_PIXEL);
  for (let row = 0; row < sizePx; row++) {
    for (let column = 0; column < sizePx; column++) {
      const dbz = getDbz(column, row);
      const offset = (row * sizePx + column) * GREY_ALPHA_BYTES_PER_PIXEL;
      png.data[offset] = scaleToByte(dbz, LIGHTEST_RAIN_DBZ, HEAVIEST_RAIN_DBZ);
      png.data[offset + 1] = scaleToByte(dbz, TRANSPARENT_DBZ, LIGHTEST_RAIN_DBZ);
    }
  }
  return PNG.sync.write(png, {
    inputColorType: GREY_ALPHA_COLOR_TYPE,
    colorType: GREY_ALPHA_COLOR_TYPE,
    filterType: SUB_FILTER_TYPE,
  });
}

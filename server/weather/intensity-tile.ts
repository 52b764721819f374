import { PNG } from 'pngjs';

import { clampToRange } from '@/domain/numbers';

/** Weaker echoes are cloud, insects and clutter. */
const LIGHTEST_SHOWN_DBZ = 5;
/** Light rain, about 0.6 mm/h. */
const FULLY_OPAQUE_DBZ = 20;
/** A downpour or hail. */
const HEAVIEST_SHOWN_DBZ = 55;

const GREY_ALPHA_COLOR_TYPE = 4;
const GREY_ALPHA_BYTES_PER_PIXEL = 2;
/** By default pngjs tries all five filters on each row. */
const SUB_FILTER_TYPE = 1;

function scaleToByte(dbz: number, fullScaleDbz: number): number {
  const fraction = (dbz - LIGHTEST_SHOWN_DBZ) / (fullScaleDbz - LIGHTEST_SHOWN_DBZ);
  return Math.round(255 * clampToRange(fraction, 0, 1));
}

/** Encodes a square PNG whose grey level is linear in dBZ, and whose alpha fades out at the edge of an echo. */
export function encodeIntensityTile(sizePx: number, getDbz: (column: number, row: number) => number): Buffer {
  const png = new PNG({ width: sizePx, height: sizePx });
  png.data = Buffer.alloc(sizePx * sizePx * GREY_ALPHA_BYTES_PER_PIXEL);
  for (let row = 0; row < sizePx; row++) {
    for (let column = 0; column < sizePx; column++) {
      const dbz = getDbz(column, row);
      const offset = (row * sizePx + column) * GREY_ALPHA_BYTES_PER_PIXEL;
      png.data[offset] = scaleToByte(dbz, HEAVIEST_SHOWN_DBZ);
      png.data[offset + 1] = scaleToByte(dbz, FULLY_OPAQUE_DBZ);
    }
  }
  return PNG.sync.write(png, {
    inputColorType: GREY_ALPHA_COLOR_TYPE,
    colorType: GREY_ALPHA_COLOR_TYPE,
    filterType: SUB_FILTER_TYPE,
  });
}

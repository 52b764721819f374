import { PNG } from 'pngjs';

/** A PNG with the RGBA colour that `getColor` returns for each pixel. */
export function buildPng(getColor: (column: number, row: number) => number, width = 4, height = width) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    png.data.writeUInt32BE(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return PNG.sync.write(png);
}

export function decodeIntensityTile(bytes: Uint8Array) {
  const { width, data } = PNG.sync.read(Buffer.from(bytes));
  return {
    sizePx: width,
    getPixel: (column: number, row: number) => {
      const offset = (row * width + column) * 4;
      return { grey: data.readUInt8(offset), alpha: data.readUInt8(offset + 3) };
    },
  };
}

/** A RainViewer index with the frames `older1` and `newest2`. */
export function buildRadarIndex(host: string, newestTimeMs: number) {
  const past = [
    { time: newestTimeMs / 1000 - 600, path: '/v2/radar/older1' },
    { time: newestTimeMs / 1000, path: '/v2/radar/newest2' },
  ];
  return { version: '2.0', host, radar: { past, nowcast: [] } };
}

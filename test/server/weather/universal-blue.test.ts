import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertToIntensityTile, findReflectivityDbz } from '@/server/weather/universal-blue';
import { buildPng, decodeIntensityTile } from '@/test/support/radar-builders';

// From RainViewer's colour table. Most lie between the stops from which the palette is interpolated.
const PUBLISHED_COLORS = [
  ['827b6949', 0],
  ['b6a97e82', 8],
  ['d6c88faa', 12],
  ['51c5e8ff', 17],
  ['0088bfff', 23],
  ['00699cff', 27],
  ['004e78ff', 32],
  ['ffd200ff', 37],
  ['ff9500ff', 42],
  ['d91b00ff', 48],
  ['8f0000ff', 52],
  ['ff77ffff', 60],
  ['ffffffff', 65],
  ['00ff00ff', 75],
];

test.each(PUBLISHED_COLORS)('#%s is %i dBZ', (hex, expectedDbz) => {
  expect(findReflectivityDbz(parseInt(hex, 16))).toBe(expectedDbz);
});

test('a colour within 3 levels a channel of a published one is read within 1 dBZ', () => {
  const channelErrors = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.constantFrom(...PUBLISHED_COLORS), channelErrors, ([hex, dbz], errors) => {
    const channels = Uint8ClampedArray.from(Buffer.from(hex, 'hex'), (level, index) => level + errors[index]);
    expect(Math.abs(findReflectivityDbz(Buffer.from(channels).readUInt32BE()) - dbz)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['no echo', 0, 0, 0x00000000],
  ['transparent white', 0, 0, 0xffffff00],
  ['5 dBZ', 0, 0, 0x92887164],
  ['10 dBZ', 0, 128, 0xcec08796],
  ['15 dBZ', 0, 255, 0x88ddeeff],
  ['the darkest blue, 34 dBZ,', 138, 255, 0x004768ff],
  ['the first yellow, 35 dBZ,', 146, 255, 0xffee00ff],
  ['50 dBZ', 255, 255, 0xc10000ff],
  ['65 dBZ', 255, 255, 0xffffffff],
])('%s becomes grey %i with alpha %i', (_name, grey, alpha, rgba) => {
  const tile = decodeIntensityTile(convertToIntensityTile(buildPng(() => rgba)));
  expect(tile.getPixel(0, 0)).toEqual({ grey, alpha });
});

test('an echo keeps its column and row', () => {
  const png = buildPng((column, row) => (column === 3 && row === 1 ? 0xc10000ff : 0));
  const { getPixel } = decodeIntensityTile(convertToIntensityTile(png));
  expect([getPixel(3, 1).alpha, getPixel(1, 3).alpha]).toEqual([255, 0]);
});

test('a picture that is not square is rejected', () => {
  expect(() => convertToIntensityTile(buildPng(() => 0, 4, 2))).toThrow('received 4 × 2 pixels');
});

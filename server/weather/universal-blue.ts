import { PNG } from 'pngjs';

import { interpolateLinear } from '@/domain/numbers';

import { encodeIntensityTile } from './intensity-tile';

const RGBA_BYTES_PER_PIXEL = 4;
const CHANNEL_SHIFTS = [24, 16, 8, 0];
const NO_ECHO_DBZ = -11;

/** RainViewer's published "Universal Blue" rain colours, as RGBA. Colours between two stops are linear. */
const COLOR_STOPS = [
  { dbz: NO_ECHO_DBZ, rgba: 0x00000000 },
  { dbz: -10, rgba: 0x63615914 },
  { dbz: 5, rgba: 0x92887164 },
  { dbz: 10, rgba: 0xcec08796 },
  { dbz: 14, rgba: 0xded097be },
  { dbz: 15, rgba: 0x88ddeeff },
  { dbz: 20, rgba: 0x00a3e0ff },
  { dbz: 25, rgba: 0x0077aaff },
  { dbz: 30, rgba: 0x005588ff },
  { dbz: 34, rgba: 0x004768ff },
  { dbz: 35, rgba: 0xffee00ff },
  { dbz: 40, rgba: 0xffaa00ff },
  { dbz: 44, rgba: 0xff8100ff },
  { dbz: 45, rgba: 0xff4400ff },
  { dbz: 50, rgba: 0xc10000ff },
  { dbz: 54, rgba: 0x5d0000ff },
  { dbz: 55, rgba: 0xffaaffff },
  { dbz: 64, rgba: 0xff4effff },
  { dbz: 65, rgba: 0xffffffff },
  { dbz: 74, rgba: 0xffffffff },
  { dbz: 75, rgba: 0x00ff00ff },
];

const getChannel = (rgba: number, shift: number): number => (rgba >>> shift) & 0xff;

/** One entry for each whole dBZ. */
const PALETTE = COLOR_STOPS.flatMap((stop, stopIndex) => {
  const nextStop = COLOR_STOPS[stopIndex + 1];
  if (!nextStop) return [stop];
  const stepCount = nextStop.dbz - stop.dbz;
  return Array.from({ length: stepCount }, (_, step) => ({
    dbz: stop.dbz + step,
    rgba: interpolateColor(stop.rgba, nextStop.rgba, step / stepCount),
  }));
});

function interpolateColor(startRgba: number, endRgba: number, fraction: number): number {
  return CHANNEL_SHIFTS.reduce((rgba, shift) => {
    const channel = interpolateLinear(getChannel(startRgba, shift), getChannel(endRgba, shift), fraction);
    return rgba + Math.floor(channel) * 2 ** shift;
  }, 0);
}

function computeSquaredDistance(firstRgba: number, secondRgba: number): number {
  return CHANNEL_SHIFTS.reduce(
    (sum, shift) => sum + (getChannel(firstRgba, shift) - getChannel(secondRgba, shift)) ** 2,
    0,
  );
}

/** Takes the nearest palette entry, because compatible providers use slightly different shades. */
export function findReflectivityDbz(rgba: number): number {
  const isTransparent = getChannel(rgba, 0) === 0;
  if (isTransparent) return NO_ECHO_DBZ;
  return PALETTE.reduce((nearest, entry) =>
    computeSquaredDistance(entry.rgba, rgba) < computeSquaredDistance(nearest.rgba, rgba) ? entry : nearest,
  ).dbz;
}

/** Removes the provider's palette, whose yellow and red cores would hide the strikes drawn over them. */
export function convertToIntensityTile(universalBluePng: Buffer): Buffer {
  const { width, height, data } = PNG.sync.read(universalBluePng);
  if (width !== height) throw new Error(`A radar tile must be square, received ${width} × ${height} pixels`);

  const dbzByColor = new Map<number, number>();
  return encodeIntensityTile(width, (column, row) => {
    const rgba = data.readUInt32BE((row * width + column) * RGBA_BYTES_PER_PIXEL);
    let dbz = dbzByColor.get(rgba);
    if (dbz === undefined) {
      dbz = findReflectivityDbz(rgba);
      dbzByColor.set(rgba, dbz);
    }
    return dbz;
  });
}

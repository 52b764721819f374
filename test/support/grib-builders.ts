import type { Position } from '@/domain/geo/position';

const PARAMETER_NUMBERS = { UGRD: 2, VGRD: 3 };
const DECIMAL_SCALE = 2;
/** Added to each second-order difference, which is stored without a sign. */
const DIFFERENCE_BIAS = 32_767;

const encodeUint16 = (value: number) => [(value >> 8) & 0xff, value & 0xff];
const encodeUint32 = (value: number) => [...encodeUint16(value >>> 16), ...encodeUint16(value)];
const encodeSignMagnitude16 = (value: number) => encodeUint16(value < 0 ? 0x8000 - value : value);

/** `fields` maps octet numbers of the GRIB2 specification, which start at 1, to bytes. Other octets are 0. */
function buildSection(
  sectionNumber: number,
  byteCount: number,
  fields: Record<number, ArrayLike<number>> = {},
) {
  const section = Buffer.alloc(byteCount);
  section.set([...encodeUint32(byteCount), sectionNumber]);
  for (const [octet, bytes] of Object.entries(fields)) section.set(bytes, Number(octet) - 1);
  return section;
}

/** Template 3.0: a global grid from 90° N, 0° E. */
function buildGridSection(columnCount: number, rowCount: number) {
  return buildSection(3, 72, {
    7: encodeUint32(columnCount * rowCount),
    31: encodeUint32(columnCount),
    35: encodeUint32(rowCount),
    47: encodeUint32(90_000_000), // First latitude in microdegrees
  });
}

/** Template 5.3, as GFS uses, with all values in one group. */
function buildPackingSection(pointCount: number) {
  return buildSection(5, 49, {
    6: encodeUint32(pointCount),
    10: encodeUint16(3), // Template number
    18: encodeUint16(DECIMAL_SCALE),
    20: [8], // Bits per group reference
    32: encodeUint32(1), // Group count
    37: [8], // Bits per group width
    43: encodeUint32(pointCount), // Length of the last group
    47: [8], // Bits per group length
    48: [2], // Order of differencing
    49: [2], // Bytes per initial value
  });
}

function buildDataSection(values: Int32Array) {
  const getValue = (index: number) => values[index] ?? 0;
  const initialValues = [getValue(0), getValue(1), -DIFFERENCE_BIAS].flatMap(encodeSignMagnitude16);
  const differences = Buffer.alloc(values.length * 2);
  for (let index = 2; index < values.length; index++) {
    const difference = getValue(index) - 2 * getValue(index - 1) + getValue(index - 2);
    differences.writeUInt16BE(difference + DIFFERENCE_BIAS, index * 2);
  }
  return buildSection(7, 14 + differences.length, {
    6: initialValues,
    13: [16], // Bits per difference
    15: differences,
  });
}

/** A GRIB2 message of one wind component. `getMetersPerSecond` receives longitudes from 0 to 360. */
export function buildGribMessage(
  variable: keyof typeof PARAMETER_NUMBERS,
  getMetersPerSecond: (position: Position) => number,
  stepDeg = 0.25,
) {
  const columnCount = 360 / stepDeg;
  const rowCount = 180 / stepDeg + 1;
  const values = new Int32Array(columnCount * rowCount).map((_, index) => {
    const position = {
      lat: 90 - Math.floor(index / columnCount) * stepDeg,
      lon: (index % columnCount) * stepDeg,
    };
    return Math.round(getMetersPerSecond(position) * 10 ** DECIMAL_SCALE);
  });
  const body = Buffer.concat([
    buildSection(1, 21),
    buildGridSection(columnCount, rowCount),
    buildSection(4, 34, { 10: [2, PARAMETER_NUMBERS[variable]] }), // Category 2 is momentum
    buildPackingSection(values.length),
    buildSection(6, 6, { 6: [255] }), // No bitmap
    buildDataSection(values),
    Buffer.from('7777'),
  ]);
  const indicator = Buffer.alloc(16);
  indicator.write('GRIB');
  indicator.writeUInt8(2, 7); // Edition
  indicator.writeUInt32BE(indicator.length + body.length, 12);
  return Buffer.concat([indicator, body]);
}

/** The inventory of a GFS file in which the two messages start at offset 1000, and their Range headers. */
export function buildGfsFile(eastwardMessage: Buffer, northwardMessage: Buffer) {
  const northwardOffset = 1000 + eastwardMessage.length;
  const endOffset = northwardOffset + northwardMessage.length;
  const inventory = [
    '1:0:d=2026060112:UGRD:100 m above ground:6 hour fcst:',
    '2:1000:d=2026060112:UGRD:10 m above ground:6 hour fcst:',
    `3:${northwardOffset}:d=2026060112:VGRD:10 m above ground:6 hour fcst:`,
    `4:${endOffset}:d=2026060112:ICEG:10 m above mean sea level:6 hour fcst:`,
  ].join('\n');
  const messagesByRange = new Map<string | undefined, Buffer>([
    [`bytes=1000-${northwardOffset - 1}`, eastwardMessage],
    [`bytes=${northwardOffset}-${endOffset - 1}`, northwardMessage],
  ]);
  return { inventory, messagesByRange };
}

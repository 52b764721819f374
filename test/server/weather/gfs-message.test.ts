import { expect, test } from 'vitest';

import { computeGfsIndex, decodeGfsMessage } from '@/server/weather/gfs-message';
import { buildGribMessage } from '@/test/support/grib-builders';

const MESSAGE = buildGribMessage('VGRD', ({ lat, lon }) => (lat === 35.5 && lon === 262.5 ? -7.25 : 1));

const decodeMessage = (message, variable = 'VGRD') =>
  decodeGfsMessage(message, variable, new AbortController().signal);

test('a decoded value is found by its position', async () => {
  const values = await decodeMessage(MESSAGE);
  expect(values[computeGfsIndex({ lat: 35.5, lon: -97.5 })]).toBe(-7.25);
});

test('a message of another variable is rejected', async () => {
  await expect(decodeMessage(MESSAGE, 'UGRD')).rejects.toThrow('has the variable VGRD, expected UGRD');
});

test.each([
  ['starts', MESSAGE.subarray(100), 'No GRIB messages'],
  ['ends', MESSAGE.subarray(0, -100), 'outside the bounds'],
])('a byte range that %s inside a message is rejected', async (_name, bytes, expectedMessage) => {
  await expect(decodeMessage(bytes)).rejects.toThrow(expectedMessage);
});

test('a 1° grid is rejected', async () => {
  await expect(decodeMessage(buildGribMessage('VGRD', () => 1, 1))).rejects.toThrow('expected 1440');
});

test('a wind of 300 m/s is rejected', async () => {
  await expect(decodeMessage(buildGribMessage('VGRD', () => 300))).rejects.toThrow('at most 150 m/s');
});

test('a section length of 0, on which the decoder loops, ends at the memory limit', async () => {
  const corruptMessage = Buffer.from(MESSAGE).fill(0, 16, 20);
  await expect(decodeMessage(corruptMessage)).rejects.toMatchObject({ code: 'ERR_WORKER_OUT_OF_MEMORY' });
});

test('an abort ends the decoding', async () => {
  const controller = new AbortController();
  const decoding = decodeGfsMessage(MESSAGE, 'VGRD', controller.signal);
  controller.abort();
  await expect(decoding).rejects.toMatchObject({ name: 'AbortError' });
});

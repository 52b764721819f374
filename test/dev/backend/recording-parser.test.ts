import fc from 'fast-check';
import { expect, test } from 'vitest';

import { encodeStrikeFrame } from '@/dev/backend/fake-blitzortung';
import { parseRecording } from '@/dev/backend/recording-parser';

const TIME_NS = '1780336800123456789';
const STRIKE = { timeNs: 1780336800123456789n, lat: 35.5, lon: -97.5 };
const FRAME = encodeStrikeFrame({ ...STRIKE, timeNs: TIME_NS });

test.each([
  ['CSV', `time_ns,lat,lon\n${TIME_NS},35.5,-97.5`],
  ['CSV from a spreadsheet', `\uFEFF"LON";"Lat";"time_ns";"note"\r\n\r\n-97.5; 35.5;${TIME_NS};x\r\n;;;\r\n`],
  ['JSON Lines', `${JSON.stringify({ raw: FRAME })}\r\n\r\n`],
  [
    'JSON Lines with a session end',
    [FRAME, '{"timeout":1}'].map((raw) => JSON.stringify({ raw })).join('\n'),
  ],
])('parses %s', (_name, text) => {
  expect(parseRecording(text)).toEqual([STRIKE]);
});

test.each([
  ['CSV', `time_ns,lat,lon,received_at_ms\n${TIME_NS},35.5,-97.5,1780336805000`],
  ['JSON Lines', JSON.stringify({ raw: FRAME, received_at_ms: 1780336805000 })],
])('keeps received_at_ms of %s', (_name, text) => {
  expect(parseRecording(text)[0].receivedAtMs).toBe(1780336805000);
});

test.each([
  ['time,lat,lon\n1,2,3', 'the first row must name the columns time_ns,lat,lon, received "time,lat,lon"'],
  ['time_ns,lat,lon\n1.78034E+18,35.5,-97.5', 'line 2: time_ns is "1.78034E+18": expected 19 digits'],
  [`time_ns,lat,lon\n\n${TIME_NS},,-97.5`, 'line 3: lat is "": expected a number'],
  [`time_ns,lat,lon\n${TIME_NS},-97.5,35.5`, 'line 2: lat is -97.5'],
  ['{"raw":"{}"}', 'line 1: raw is not a strike frame'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseRecording(text)).toThrow(expectedMessage);
});

test('any time and position is read back from CSV unchanged', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
  const strikes = fc.record({
    timeNs: fc.bigInt(10n ** 18n, 10n ** 19n - 1n),
    lat: degrees(90),
    lon: degrees(180),
  });
  const property = fc.property(strikes, (strike) => {
    expect(parseRecording(`time_ns,lat,lon\n${strike.timeNs},${strike.lat},${strike.lon}`)).toEqual([strike]);
  });
  fc.assert(property, { seed: 1 });
});

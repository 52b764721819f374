import fc from 'fast-check';
import { expect, test } from 'vitest';

import { encodeStrikeFrame } from '@/dev/backend/fake-blitzortung';
import { strikeRecordsSchema } from '@/domain/strikes/feed-messages';
import { parseFrame } from '@/server/strikes/blitzortung-protocol';

const STRIKE = { timeNs: '1780336800123456789', lat: 35.4676, lon: -97.5164 };
const TIME_FIELD = `"time":${STRIKE.timeNs}`;

test('a strike keeps all 19 digits of its time', () => {
  const property = fc.property(fc.bigInt(10n ** 18n, 10n ** 19n - 1n), (timeNs) => {
    const strike = { ...STRIKE, timeNs: String(timeNs) };
    expect(parseFrame(encodeStrikeFrame(strike))).toEqual({ type: 'strike', strike });
  });
  fc.assert(property, { seed: 1 });
});

test('stations are omitted, also when they precede the time of the strike', () => {
  const frame = `{"sig":[{"time":1111111111111111111,"lat":40,"lon":-90}],"lat":35.4676,"lon":-97.5164,${TIME_FIELD}}`;
  expect(parseFrame(frame).strike).toEqual(STRIKE);
});

test('a position is rounded to 4 decimals', () => {
  expect(parseFrame(`{${TIME_FIELD},"lat":35.467649,"lon":-97.516351}`).strike).toEqual(STRIKE);
});

test('latc and lonc are added to the position', () => {
  expect(parseFrame(`{${TIME_FIELD},"lat":35,"lon":-97,"latc":0.4676,"lonc":-0.5164}`).strike).toEqual(
    STRIKE,
  );
});

test('a timeout key ends the session', () => {
  expect(parseFrame('{"timeout":1}')).toEqual({ type: 'session-end' });
});

test.each([
  ['an empty frame', ''],
  ['truncated JSON', encodeStrikeFrame(STRIKE).slice(0, 40)],
  ['null', 'null'],
  ['a time in milliseconds', '{"time":1780336800123,"lat":35,"lon":-97}'],
  ['a missing longitude', `{${TIME_FIELD},"lat":35}`],
  ['a latitude above 90', `{${TIME_FIELD},"lat":90.1,"lon":-97}`],
  ['a frame that decodes to over 64 KiB', encodeStrikeFrame(STRIKE, [{ name: 'x'.repeat(65_536) }])],
  ['30,000 nested arrays', '['.repeat(30_000) + ']'.repeat(30_000)],
])('%s is invalid', (_name, frame) => {
  expect(parseFrame(frame).type).toBe('invalid');
});

test('a frame with one corrupt code is invalid or gives a strike that the app accepts', () => {
  const frame = encodeStrikeFrame(STRIKE);
  const property = fc.property(fc.nat(frame.length - 1), fc.nat(400), (index, code) => {
    const { type, strike } = parseFrame([...frame].with(index, String.fromCodePoint(code)).join(''));
    expect(strikeRecordsSchema.safeParse([strike]).success).toBe(type === 'strike');
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

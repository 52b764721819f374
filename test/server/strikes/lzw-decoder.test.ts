import fc from 'fast-check';
import { expect, test } from 'vitest';

import { encodeLzw } from '@/dev/backend/lzw-encoder';
import { decodeLzw } from '@/server/strikes/lzw-decoder';

const decodeCodes = (codes, maxLength = 1000) => decodeLzw(String.fromCodePoint(...codes), maxLength);

test.each([
  ['an empty frame', [], ''],
  ['uncompressed text', [120, 121, 122], 'xyz'],
  ['a dictionary code', [120, 121, 122, 256, 122], 'xyzxyz'],
  ['a code that is defined by its own use', [122, 256, 257], 'zzzzzz'],
])('decodes %s', (_name, codes, expectedText) => {
  expect(decodeCodes(codes)).toBe(expectedText);
});

test.each([
  ['as the first code', [256], 'LZW code 256 is undefined'],
  ['beyond the next free one', [120, 257], 'LZW code 257 is undefined'],
])('rejects a dictionary code %s', (_name, codes, expectedMessage) => {
  expect(() => decodeCodes(codes)).toThrow(expectedMessage);
});

test('rejects output above maxLength', () => {
  expect(() => decodeCodes([122, 256, 257], 5)).toThrow('LZW output exceeds 5 characters');
});

test('decoding inverts encoding', () => {
  const repetitiveText = fc.string({
    unit: fc.constantFrom('a', 'b', '"', 'é'),
    maxLength: 500,
    size: 'max',
  });
  const property = fc.property(repetitiveText, (text) => {
    expect(decodeLzw(encodeLzw(text), 500)).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

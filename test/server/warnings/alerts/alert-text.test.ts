import fc from 'fast-check';
import { expect, test } from 'vitest';

import { removeProductCode, unwrapText } from '@/server/warnings/alerts/alert-text';

test('a line break inside a sentence becomes a space', () => {
  expect(unwrapText('moving east at 40\nmph.')).toBe('moving east at 40 mph.');
});

test.each([
  ['between paragraphs', 'First.\n\nSecond.'],
  ['after a list item', 'Alder County...\nLinden County...'],
  ['before a bullet', 'Until noon.\n* Locations include Fairmont.'],
])('a line break %s remains', (_name, text) => {
  expect(unwrapText(text)).toBe(text);
});

test('unwrapping changes only whitespace', () => {
  const text = fc.string({ unit: fc.constantFrom('\n', ' ', '...', '* ', 'hail') });
  const listWords = (value: string) => value.match(/\S+/g);
  fc.assert(
    fc.property(text, (value) => {
      expect(listWords(unwrapText(value))).toEqual(listWords(value));
    }),
    { seed: 20260601, numRuns: 500 },
  );
});

test('a first line that is not the product code remains', () => {
  expect(removeProductCode('TORNADO\nahead', 'TORDEV')).toBe('TORNADO\nahead');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitWarningParagraphs } from '@/domain/warnings/warning-paragraphs';

test('an upper-case prefix becomes the label', () => {
  expect(splitWarningParagraphs('HAZARD...Tornado.')).toEqual([{ label: 'Hazard', text: 'Tornado.' }]);
});

test('a bullet that continues a sentence joins it', () => {
  expect(splitWarningParagraphs('The office has issued a\n\n* Tornado Warning.')).toEqual([
    { label: null, text: 'The office has issued a Tornado Warning.' },
  ]);
});

test('other bullets become paragraphs', () => {
  const paragraphs = splitWarningParagraphs('* For Alder County...\n\n* Until 1:15 PM.');

  expect(paragraphs.map(({ text }) => text)).toEqual(['For Alder County…', 'Until 1:15 PM.']);
});

test('no letter or digit is lost, added or reordered', () => {
  const descriptions = fc
    .array(fc.constantFrom('IMPACT', 'hail', '60', '...', '* ', '\n', '\n\n', ' '))
    .map((tokens) => tokens.join(''));
  const extractAlphanumerics = (text: string) => text.toLowerCase().replace(/\W/g, '');
  fc.assert(
    fc.property(descriptions, (description) => {
      const shownText = splitWarningParagraphs(description)
        .map(({ label, text }) => (label ?? '') + text)
        .join('');
      expect(extractAlphanumerics(shownText)).toBe(extractAlphanumerics(description));
    }),
    { seed: 1 },
  );
});

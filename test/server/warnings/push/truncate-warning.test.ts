import fc from 'fast-check';
import { expect, test } from 'vitest';

import { truncateWarning } from '@/server/warnings/push/truncate-warning';
import { buildParsedAlert } from '@/test/support/alert-builders';

const { warning } = buildParsedAlert();

test('a warning with 1,500 characters of description and 1,150 of instruction is unchanged', () => {
  const longWarning = { ...warning, description: 'd'.repeat(1500), instruction: 'i'.repeat(1150) };
  expect(truncateWarning(longWarning)).toEqual(longWarning);
});

test('an oversized description ends in an ellipsis, and the other fields are unchanged', () => {
  expect(truncateWarning({ ...warning, description: 'd'.repeat(10_000) })).toEqual({
    ...warning,
    description: expect.stringMatching(/^d{2000,}…$/),
  });
});

test('a description of multibyte characters is cut between characters', () => {
  const { description } = truncateWarning({ ...warning, description: '🌪'.repeat(5000) });
  expect(description).toMatch(/^🌪{500,}…$/u);
});

test('a polygon with 500 vertices is omitted, and the text is unchanged', () => {
  const polygons = [[Array(500).fill([-90.12, 32.34])]];
  expect(truncateWarning({ ...warning, polygons })).toEqual({ ...warning, polygons: [] });
});

test('any text leaves 512 of the 4,096 bytes for the rest of the message', () => {
  const text = fc
    .tuple(fc.string({ unit: fc.constantFrom('a', 'é', '🌪', '"', '\\', '\n', '\u0000') }), fc.nat(600))
    .map(([pattern, repeatCount]) => pattern.repeat(repeatCount));
  fc.assert(
    fc.property(
      fc.record({ description: text, instruction: text, areaDesc: text, headline: text }),
      (fields) => {
        const json = JSON.stringify(truncateWarning({ ...warning, ...fields }));
        expect(Buffer.byteLength(JSON.stringify(json))).toBeLessThanOrEqual(3584);
      },
    ),
    { seed: 20260601 },
  );
});

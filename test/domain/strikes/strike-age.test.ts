import { expect, test } from 'vitest';

import { getAgeCategory } from '@/domain/strikes/strike-age';

test.each([
  [9999, 'flash'],
  [10_000, 'fresh'],
  [299_999, 'fresh'],
  [300_000, 'recent'],
  [1_199_999, 'recent'],
  [1_200_000, 'old'],
])('an age of %s ms is %s', (ageMs, expected) => {
  expect(getAgeCategory(ageMs)).toBe(expected);
});

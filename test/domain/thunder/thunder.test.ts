import { expect, test } from 'vitest';

import { locateStrike } from '@/domain/strikes/strike';
import { createStrikeThunder } from '@/domain/thunder/thunder';
import { buildStrike, JACKSON } from '@/test/support/strike-builders';

test('strikes at one position have different seeds', () => {
  const strikes = [0, 1, 1000, 60_000].map((ageMs) => buildStrike({ ageMs }));
  const seeds = strikes.map((strike) => createStrikeThunder(locateStrike(strike, JACKSON)).seed);
  expect(new Set(seeds).size).toBe(4);
});

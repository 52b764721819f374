import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findStrikesNear, mergeStrikes, type StrikeList } from '@/domain/strikes/strike-list';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildStrike, JACKSON } from '@/test/support/strike-builders';

test('a duplicate id is ignored and the first object is kept', () => {
  const original = buildStrike();

  const merged = mergeStrikes([original], [buildStrike()]);

  expect(merged).toHaveLength(1);
  expect(merged[0]).toBe(original);
});

test('strikes at the same time and different positions are both kept', () => {
  expect(mergeStrikes([buildStrike()], [buildStrike({ distanceKm: 500 })])).toHaveLength(2);
});

test('any sequence of batches gives the distinct strikes, oldest first', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(40))), (ageBatches) => {
      const merged = ageBatches.reduce<StrikeList>(
        (strikes, agesMs) =>
          mergeStrikes(
            strikes,
            agesMs.map((ageMs) => buildStrike({ ageMs })),
          ),
        [],
      );

      const expectedAgesMs = [...new Set(ageBatches.flat())].sort((first, second) => second - first);
      expect(merged.map(({ timeMs }) => TEST_TIME_MS - timeMs)).toEqual(expectedAgesMs);
    }),
    { seed: 1 },
  );
});

test.each([0, 90])('a search within 50 km at bearing %s finds 49.9 km and not 50.1 km', (bearingDeg) => {
  const strikes = [49.9, 50.1].map((distanceKm) => buildStrike({ distanceKm, bearingDeg }));

  expect(findStrikesNear(strikes, JACKSON, 50)).toMatchObject([{ distanceKm: expect.closeTo(49.9) }]);
});

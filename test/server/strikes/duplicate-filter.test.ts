import { expect, test } from 'vitest';

import { computeDestination } from '@/domain/geo/position';
import { createDuplicateFilter } from '@/server/strikes/duplicate-filter';
import { createFakeClock } from '@/test/support/fake-clock';
import { JACKSON } from '@/test/support/strike-builders';

function buildSolution({ offsetNs = 0, distanceKm = 0, origin = JACKSON } = {}) {
  return {
    timeNs: String(1780336800123456789n + BigInt(offsetNs)),
    ...computeDestination(origin, distanceKm, 90),
  };
}

test.each([
  { offsetNs: 0, distanceKm: 0, isAccepted: false },
  { offsetNs: 1_000_000, distanceKm: 29.99, isAccepted: false },
  { offsetNs: -1_000_000, distanceKm: 29.99, isAccepted: false },
  { offsetNs: 1_000_001, distanceKm: 0, isAccepted: true },
  { offsetNs: -1_000_001, distanceKm: 0, isAccepted: true },
  { offsetNs: 0, distanceKm: 30.01, isAccepted: true },
])('$offsetNs ns and $distanceKm km from an accepted strike: accepted is $isAccepted', (testCase) => {
  const { acceptStrike } = createDuplicateFilter(createFakeClock());
  acceptStrike(buildSolution());
  expect(acceptStrike(buildSolution(testCase))).toBe(testCase.isAccepted);
});

test('a duplicate across the antimeridian is rejected', () => {
  const { acceptStrike } = createDuplicateFilter(createFakeClock());
  const origin = { lat: -16.8, lon: 179.95 };
  acceptStrike(buildSolution({ origin }));
  expect(acceptStrike(buildSolution({ origin, distanceKm: 11 }))).toBe(false);
});

test('a rejected strike does not cause later rejections', () => {
  const { acceptStrike } = createDuplicateFilter(createFakeClock());
  const results = [0, 20, 40].map((distanceKm) => acceptStrike(buildSolution({ distanceKm })));
  expect(results).toEqual([true, false, true]);
});

test.each([
  [120_000, false],
  [120_001, true],
])('a copy that arrives %i ms later: accepted is %s', (delayMs, isAccepted) => {
  const clock = createFakeClock();
  const { acceptStrike } = createDuplicateFilter(clock);
  acceptStrike(buildSolution());
  clock.advanceTime(delayMs);
  expect(acceptStrike(buildSolution())).toBe(isAccepted);
});

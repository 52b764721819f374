import { expect, test } from 'vitest';

import { createStrikeIntake } from '@/server/strikes/strike-intake';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildStrikeRecord } from '@/test/support/strike-builders';

function createIntake() {
  const clock = createFakeClock();
  const acceptedStrikes = [];
  return {
    intake: createStrikeIntake(clock, (strike) => acceptedStrikes.push(strike)),
    clock,
    acceptedStrikes,
  };
}

test.each([
  [3_600_000, 1],
  [3_600_001, 0],
  [-60_000, 1],
  [-60_001, 0],
])('a strike with age %i ms gives %i accepted strikes', (ageMs, expectedCount) => {
  const { intake, acceptedStrikes } = createIntake();
  intake.receiveStrike(buildStrikeRecord({ timeMs: TEST_TIME_MS - ageMs }));
  expect(acceptedStrikes).toHaveLength(expectedCount);
});

test('the upstream is down before the first strike', () => {
  expect(createIntake().intake.getUpstreamStatus()).toBe('down');
});

test.each([
  [29_999, 'live'],
  [30_000, 'down'],
])('%i ms after the last strike the upstream is %s', (elapsedMs, expectedStatus) => {
  const { intake, clock } = createIntake();
  intake.receiveStrike(buildStrikeRecord());
  clock.advanceTime(elapsedMs);
  expect(intake.getUpstreamStatus()).toBe(expectedStatus);
});

test('a strike with an implausible time leaves the upstream down', () => {
  const { intake } = createIntake();
  intake.receiveStrike(buildStrikeRecord({ timeMs: TEST_TIME_MS + 3_600_000 }));
  expect(intake.getUpstreamStatus()).toBe('down');
});

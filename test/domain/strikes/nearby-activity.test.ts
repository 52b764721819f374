import { expect, test } from 'vitest';

import { hasDataGap, summarizeNearbyActivity } from '@/domain/strikes/nearby-activity';
import { MINUTE_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildScene, buildStrike, buildStrikes, JACKSON } from '@/test/support/strike-builders';

const nearAndFarStrikes = [
  buildStrike({ distanceKm: 1.5, ageMs: 14 * MINUTE_MS }),
  buildStrike({ distanceKm: 20 }),
];
const oneStrikeEachMinute = buildStrikes(15, { ageMs: 30_000 }, MINUTE_MS);

test('the nearest strike is reported, not the newest', () => {
  const activity = summarizeNearbyActivity(buildScene(nearAndFarStrikes), JACKSON);

  expect(activity).toMatchObject({ nearest: { distanceKm: expect.closeTo(1.5) } });
});

test('after 15 min the next nearest strike replaces it', () => {
  const activity = summarizeNearbyActivity(buildScene(nearAndFarStrikes, TEST_TIME_MS + MINUTE_MS), JACKSON);

  expect(activity).toMatchObject({ nearest: { distanceKm: expect.closeTo(20) } });
});

test('the next thunder is the earliest that has not arrived', () => {
  const strikes = [
    buildStrike({ distanceKm: 1, ageMs: 5000 }),
    ...[6.86, 30].map((distanceKm) => buildStrike({ distanceKm })),
  ];

  expect(summarizeNearbyActivity(buildScene(strikes), JACKSON)).toMatchObject({
    nextThunderTimeMs: expect.closeTo(TEST_TIME_MS + 20_000, 0),
  });
});

test('a 16-minute-old strike is quiet, and is reported as the latest older one', () => {
  const strike = buildStrike({ distanceKm: 3, ageMs: 16 * MINUTE_MS });

  expect(summarizeNearbyActivity(buildScene([strike]), JACKSON)).toMatchObject({
    status: 'quiet',
    latestOlder: { strike },
  });
});

test('a strike at 51 km is not nearby', () => {
  const scene = buildScene([buildStrike({ distanceKm: 51 })]);

  expect(summarizeNearbyActivity(scene, JACKSON)).toEqual({ status: 'quiet', latestOlder: null });
});

test('the current minute can be empty without being a data gap', () => {
  expect(hasDataGap(buildScene(oneStrikeEachMinute, TEST_TIME_MS + 59_000))).toBe(false);
});

test.each([0, 7, 14])(
  'an empty minute %s minutes before the last completed one is a data gap',
  (minuteIndex) => {
    expect(hasDataGap(buildScene(oneStrikeEachMinute.toSpliced(minuteIndex, 1)))).toBe(true);
  },
);

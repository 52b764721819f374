import { expect, test, vi } from 'vitest';

import { buildStrike } from '@/test/support/strike-builders';
import { buildDueStrike, startThunderPlayback } from '@/test/support/thunder-playback';

test('a strike 6.86 km away sounds once, 20 s after it struck', async () => {
  const { sounds } = await startThunderPlayback([buildStrike({ distanceKm: 6.86 })]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sounds).toMatchObject([{ startMs: 20_000 }]);
});

test.each([-90_000, 90_000])(
  'a device clock error of %i ms does not move the sound',
  async (deviceClockErrorMs) => {
    const { sounds } = await startThunderPlayback([buildStrike({ distanceKm: 6.86 })], {
      deviceClockErrorMs,
    });
    await vi.advanceTimersByTimeAsync(21_000);
    expect(sounds).toMatchObject([{ startMs: 20_000 }]);
  },
);

test('the sound has the distance and bearing of the strike', async () => {
  const { sounds } = await startThunderPlayback([buildStrike({ distanceKm: 2, bearingDeg: 270 })]);
  await vi.advanceTimersByTimeAsync(6000);
  expect(sounds).toMatchObject([{ distanceKm: expect.closeTo(2), bearingDeg: expect.closeTo(270) }]);
});

test.each([
  [49.9, 1],
  [50.1, 0],
])('a strike %d km away gives %i sounds', async (distanceKm, soundCount) => {
  const { sounds } = await startThunderPlayback([buildStrike({ distanceKm })]);
  await vi.advanceTimersByTimeAsync(150_000);
  expect(sounds).toHaveLength(soundCount);
});

test('a strike received after its sound time is not played', async () => {
  const strikes = [buildStrike({ distanceKm: 40 })];
  const { sounds } = await startThunderPlayback(strikes);
  await vi.advanceTimersByTimeAsync(5000);
  strikes.push(buildDueStrike({ distanceKm: 1, dueMs: 4990 }));
  await vi.advanceTimersByTimeAsync(5000);
  expect(sounds).toEqual([]);
});

test('a strike received 500 ms before its sound time is on time, although the output was suspended', async () => {
  const { sounds } = await startThunderPlayback([buildDueStrike({ dueMs: 500 })]);
  await vi.advanceTimersByTimeAsync(500);
  expect(sounds).toMatchObject([{ startMs: 500 }]);
});

test('of six strikes due together, only the nearest four are synthesized', async () => {
  const strikes = [30, 5, 40, 10, 20, 2].map((distanceKm) => buildDueStrike({ distanceKm, dueMs: 900 }));
  const { sounds } = await startThunderPlayback(strikes);
  await vi.advanceTimersByTimeAsync(1000);
  expect(sounds.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([2, 5, 10, 20]);
});

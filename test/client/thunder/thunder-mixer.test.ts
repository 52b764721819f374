import { expect, test, vi } from 'vitest';

import { buildDueStrike, startThunderPlayback } from '@/test/support/thunder-playback';

const FOUR_STRIKES = [10, 45, 20, 30].map((distanceKm) => buildDueStrike({ distanceKm }));

function listUnstoppedDistancesKm(sounds: { distanceKm: number; isStopped: boolean }[]) {
  return sounds.filter(({ isStopped }) => !isStopped).map(({ distanceKm }) => Math.round(distanceKm));
}

test('a fifth sound replaces the most distant of four', async () => {
  const { sounds } = await startThunderPlayback([
    ...FOUR_STRIKES,
    buildDueStrike({ distanceKm: 2, dueMs: 5000 }),
  ]);
  await vi.advanceTimersByTimeAsync(5000);
  expect(listUnstoppedDistancesKm(sounds)).toEqual([10, 20, 30, 2]);
});

test('a fifth sound is dropped if it is the most distant', async () => {
  const { sounds } = await startThunderPlayback([
    ...FOUR_STRIKES,
    buildDueStrike({ distanceKm: 48, dueMs: 5000 }),
  ]);
  await vi.advanceTimersByTimeAsync(5000);
  expect(listUnstoppedDistancesKm(sounds)).toEqual([10, 20, 30, 45]);
});

test('sounds that have ended do not count toward the limit', async () => {
  const { sounds } = await startThunderPlayback([
    ...FOUR_STRIKES,
    buildDueStrike({ distanceKm: 48, dueMs: 15_000 }),
  ]);
  await vi.advanceTimersByTimeAsync(15_000);
  expect(listUnstoppedDistancesKm(sounds)).toEqual([10, 20, 30, 45, 48]);
});

test('a preview plays even if four nearer sounds are playing', async () => {
  const { sounds, store } = await startThunderPlayback(FOUR_STRIKES);
  await vi.advanceTimersByTimeAsync(2000);
  store.getState().playThunderNow({ distanceKm: 49, bearingDeg: 0, seed: 1 });
  expect(listUnstoppedDistancesKm(sounds)).toEqual([10, 20, 30, 49]);
});

test('a preview replaces the previous preview', async () => {
  const { sounds, store } = await startThunderPlayback();
  store.getState().playThunderNow({ distanceKm: 1, bearingDeg: 0, seed: 1 });
  await vi.advanceTimersByTimeAsync(1000);
  store.getState().playThunderNow({ distanceKm: 25, bearingDeg: 0, seed: 1 });
  expect(sounds).toMatchObject([{ isStopped: true }, { distanceKm: 25, isStopped: false }]);
});

test('a volume change applies to the sound that is playing', async () => {
  const { sounds, updateSettings } = await startThunderPlayback([buildDueStrike()]);
  await vi.advanceTimersByTimeAsync(2000);
  updateSettings({ volume: 0.2 });
  expect(sounds).toMatchObject([{ volume: 0.2, isStopped: false }]);
});

test('a volume change does not interrupt a fade', async () => {
  const { sounds, updateSettings } = await startThunderPlayback([buildDueStrike()]);
  await vi.advanceTimersByTimeAsync(2000);
  updateSettings({ soundOn: false });
  updateSettings({ volume: 1 });
  expect(sounds).toMatchObject([{ volume: 0.7 }]);
});

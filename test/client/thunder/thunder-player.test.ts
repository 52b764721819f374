import { expect, test, vi } from 'vitest';

import { buildStrike } from '@/test/support/strike-builders';
import { buildDueStrike, startThunderPlayback } from '@/test/support/thunder-playback';

const SAMPLE_THUNDER = { distanceKm: 8, bearingDeg: 0, seed: 1 };

test('the output is not started while no thunder is pending', async () => {
  const { thunderOutput } = await startThunderPlayback([buildStrike({ distanceKm: 80 })]);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(thunderOutput.resumeAudio).not.toHaveBeenCalled();
});

test('the output runs until the last sound has ended', async () => {
  const { thunderOutput } = await startThunderPlayback([buildDueStrike({ dueMs: 1000 })]);
  await vi.advanceTimersByTimeAsync(10_900);
  expect(thunderOutput.isRunning()).toBe(true);
  await vi.advanceTimersByTimeAsync(200);
  expect(thunderOutput.isRunning()).toBe(false);
});

test('in the background the output runs until the fade has ended', async () => {
  const { thunderOutput, appLifecycle } = await startThunderPlayback([
    buildDueStrike(),
    buildDueStrike({ dueMs: 20_000 }),
  ]);
  await vi.advanceTimersByTimeAsync(2000);
  appLifecycle.setForeground(false);
  expect(thunderOutput.isRunning()).toBe(true);
  await vi.advanceTimersByTimeAsync(300);
  expect(thunderOutput.isRunning()).toBe(false);
});

test('a call discards the sound that was playing', async () => {
  const { thunderOutput, sounds } = await startThunderPlayback([buildDueStrike()]);
  await vi.advanceTimersByTimeAsync(2000);
  thunderOutput.setInterrupted(true);
  await vi.advanceTimersByTimeAsync(200);
  expect(sounds).toMatchObject([{ isStopped: true }]);
});

test('after a call only the thunder that is still to come plays, on time', async () => {
  const strikes = [buildDueStrike({ dueMs: 5000 }), buildDueStrike({ dueMs: 12_000 })];
  const { thunderOutput, sounds } = await startThunderPlayback(strikes);
  thunderOutput.setInterrupted(true);
  await vi.advanceTimersByTimeAsync(10_000);
  thunderOutput.setInterrupted(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sounds).toMatchObject([{ startMs: 12_000, isStopped: false }]);
});

test('a refused start is retried once a second', async () => {
  const { thunderOutput } = await startThunderPlayback([buildDueStrike({ dueMs: 20_000 })]);
  thunderOutput.setInterrupted(true);
  await vi.advanceTimersByTimeAsync(5000);
  expect(thunderOutput.resumeAudio).toHaveBeenCalledTimes(5);
});

test('a preview plays as soon as the output has started', async () => {
  const { sounds, store } = await startThunderPlayback();
  store.getState().playThunderNow(SAMPLE_THUNDER);
  await vi.advanceTimersByTimeAsync(1000);
  expect(sounds).toMatchObject([{ ...SAMPLE_THUNDER, startMs: 150 }]);
});

test('a preview requested during a call does not play after it', async () => {
  const { thunderOutput, sounds, store } = await startThunderPlayback();
  thunderOutput.setInterrupted(true);
  store.getState().playThunderNow(SAMPLE_THUNDER);
  await vi.advanceTimersByTimeAsync(5000);
  thunderOutput.setInterrupted(false);
  await vi.advanceTimersByTimeAsync(5000);
  expect(sounds).toEqual([]);
});

test('turning sound off while the output starts leaves it silent and suspended', async () => {
  const { thunderOutput, sounds, store, updateSettings } = await startThunderPlayback();
  store.getState().playThunderNow(SAMPLE_THUNDER);
  updateSettings({ soundOn: false });
  await vi.advanceTimersByTimeAsync(1000);
  expect(sounds).toEqual([]);
  expect(thunderOutput.isRunning()).toBe(false);
});

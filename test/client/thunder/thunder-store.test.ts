import { describe, expect, test, vi } from 'vitest';

import { computeDestination } from '@/domain/geo/position';
import { locateStrike } from '@/domain/strikes/strike';
import { createStrikeThunder } from '@/domain/thunder/thunder';
import { buildStrike, JACKSON } from '@/test/support/strike-builders';
import { buildDueStrike, startThunderPlayback } from '@/test/support/thunder-playback';

type PlaybackChange = (playback: Awaited<ReturnType<typeof startThunderPlayback>>) => unknown;

const DISTANT_POSITION = computeDestination(JACKSON, 200, 90);

const SILENCING_CHANGES: [string, PlaybackChange][] = [
  ['turning sound off', ({ updateSettings }) => updateSettings({ soundOn: false })],
  ['muting the phone', ({ ringer }) => ringer.setMuted(true)],
  ['entering the background', ({ appLifecycle }) => appLifecycle.setForeground(false)],
];

const LISTENER_CHANGES: [string, PlaybackChange][] = [
  ['moving home 200 km', ({ homeStore }) => homeStore.getState().saveHome(DISTANT_POSITION, 'Demopolis')],
  ['deleting home', ({ homeStore }) => homeStore.getState().deleteHome()],
  ['listening elsewhere', ({ store }) => store.getState().setObserverOverride(DISTANT_POSITION)],
  ['stopping playback', ({ stopPlayback }) => stopPlayback()],
];

test.each([...SILENCING_CHANGES, ...LISTENER_CHANGES])(
  '%s stops the playing sound, the scheduled sound and later thunder',
  async (_, applyChange) => {
    const playback = await startThunderPlayback([1000, 2500, 8000].map((dueMs) => buildDueStrike({ dueMs })));
    await vi.advanceTimersByTimeAsync(2000);
    await applyChange(playback);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(playback.sounds).toMatchObject([
      { startMs: 1000, isStopped: true },
      { startMs: 2500, isStopped: true },
    ]);
  },
);

describe.each(SILENCING_CHANGES)('after %s', (_, applyChange) => {
  test('a preview does not play', async () => {
    const playback = await startThunderPlayback();
    applyChange(playback);
    playback.store.getState().playThunderNow({ distanceKm: 1, bearingDeg: 0, seed: 1 });
    await vi.advanceTimersByTimeAsync(1000);
    expect(playback.sounds).toEqual([]);
  });

  test('no timer runs', async () => {
    applyChange(await startThunderPlayback());
    expect(vi.getTimerCount()).toBe(0);
  });
});

test('after the background only the thunder that is still to come plays, on time', async () => {
  const { sounds, appLifecycle } = await startThunderPlayback(
    [5000, 12_000].map((dueMs) => buildDueStrike({ dueMs })),
  );
  appLifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(10_000);
  appLifecycle.setForeground(true);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sounds).toMatchObject([{ startMs: 12_000 }]);
});

test('thunder is timed for the listener override', async () => {
  const { sounds, store } = await startThunderPlayback([
    buildStrike({ origin: DISTANT_POSITION, distanceKm: 3.43 }),
  ]);
  store.getState().setObserverOverride(DISTANT_POSITION);
  await vi.advanceTimersByTimeAsync(11_000);
  expect(sounds).toMatchObject([{ startMs: 10_000 }]);
});

test('clearing the listener override returns the listener to home', async () => {
  const { sounds, store } = await startThunderPlayback([buildDueStrike({ dueMs: 5000 })]);
  store.getState().setObserverOverride(DISTANT_POSITION);
  await vi.advanceTimersByTimeAsync(2000);
  store.getState().setObserverOverride(null);
  await vi.advanceTimersByTimeAsync(4000);
  expect(sounds).toMatchObject([{ startMs: 5000 }]);
});

test('replaying a strike gives the sound that was scheduled for it', async () => {
  const strike = buildDueStrike();
  const { sounds, store } = await startThunderPlayback([strike]);
  await vi.advanceTimersByTimeAsync(3000);
  store.getState().playThunderNow(createStrikeThunder(locateStrike(strike, JACKSON)));
  expect(sounds[1]).toEqual({ ...sounds[0], startMs: 3000 });
});

test('isPhoneMuted follows the ringer', async () => {
  const { store, ringer } = await startThunderPlayback();
  ringer.setMuted(true);
  expect(store.getState().isPhoneMuted).toBe(true);
  ringer.setMuted(false);
  expect(store.getState().isPhoneMuted).toBe(false);
});

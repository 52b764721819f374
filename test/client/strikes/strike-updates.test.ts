import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createServerClock } from '@/client/strikes/server-clock';
import { createStrikeStore } from '@/client/strikes/strike-store';
import { startStrikeUpdates } from '@/client/strikes/strike-updates';
import type { Strike } from '@/domain/strikes/strike';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createFakeAppLifecycle } from '@/test/support/fake-app-lifecycle';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { createFakeStrikeBackend } from '@/test/support/fake-strike-backend';
import { buildStrike } from '@/test/support/strike-builders';

beforeEach(() => void vi.useFakeTimers({ now: TEST_TIME_MS }));
afterEach(() => void vi.useRealTimers());

function startUpdates({ storedStrikes = [] as Strike[], deviceClockErrorMs = 0 } = {}) {
  const backend = createFakeStrikeBackend(storedStrikes);
  const appLifecycle = createFakeAppLifecycle();
  const clock = createServerClock({ getNowMs: () => Date.now() + deviceClockErrorMs });
  const strikeStore = createStrikeStore(clock);
  startStrikeUpdates({ ...backend, strikeStore, clock, appLifecycle });
  return {
    backend,
    appLifecycle,
    getState: strikeStore.getState,
    countStrikes: () => strikeStore.getState().latestScene.strikes.length,
    listRequestedAgesInMinutes: () =>
      backend.requestedStartsMs.map((startMs) => (TEST_TIME_MS - startMs) / MINUTE_MS),
    receiveStatus: async () => {
      backend.sendStatus();
      await vi.advanceTimersByTimeAsync(100);
    },
  };
}

test('the first status loads the last hour, newest first', async () => {
  const { receiveStatus, listRequestedAgesInMinutes } = startUpdates();

  await receiveStatus();

  expect(listRequestedAgesInMinutes()).toEqual([0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]);
});

test('a device clock that is 3 hours fast still loads the current hour', async () => {
  const { receiveStatus, countStrikes } = startUpdates({
    storedStrikes: [buildStrike()],
    deviceClockErrorMs: 3 * HOUR_MS,
  });

  await receiveStatus();

  expect(countStrikes()).toBe(1);
});

test('a strike in both the feed and the history is stored once', async () => {
  const { backend, receiveStatus, countStrikes } = startUpdates({ storedStrikes: [buildStrike()] });
  await receiveStatus();

  backend.sendStrikes([buildStrike()]);

  expect(countStrikes()).toBe(1);
});

test('a strike over 60 minutes old is removed from memory', () => {
  const { backend, countStrikes } = startUpdates();
  backend.sendStrikes([buildStrike({ ageMs: 61 * MINUTE_MS }), buildStrike()]);

  vi.advanceTimersByTime(1000);

  expect(countStrikes()).toBe(1);
});

test('a jump of the device clock removes no strike', async () => {
  const { receiveStatus, countStrikes } = startUpdates({ storedStrikes: [buildStrike()] });
  await receiveStatus();

  vi.setSystemTime(Date.now() + 2 * HOUR_MS);
  vi.advanceTimersByTime(1000);

  expect(countStrikes()).toBe(1);
});

test('a backend whose upstream is down counts as reconnecting', () => {
  const { backend, getState } = startUpdates();

  backend.sendStatus('down');

  expect(getState().feedStatus).toBe('reconnecting');
});

test('a failed history request is repeated at the next status', async () => {
  const { backend, receiveStatus, getState } = startUpdates();
  backend.isHistoryFailing = true;
  await receiveStatus();
  expect(getState().historyStatus).toBe('failed');

  backend.isHistoryFailing = false;
  await receiveStatus();

  expect(getState().historyStatus).toBe('loaded');
});

test('the connection is closed in the background', () => {
  const { backend, appLifecycle } = startUpdates();

  appLifecycle.setForeground(false);
  vi.advanceTimersByTime(MINUTE_MS);

  expect(backend.hasOpenConnection()).toBe(false);
});

test('a resume after 13 minutes requests only the intervals of the gap', async () => {
  const { backend, appLifecycle, receiveStatus, listRequestedAgesInMinutes } = startUpdates();
  await receiveStatus();
  appLifecycle.setForeground(false);
  vi.advanceTimersByTime(13 * MINUTE_MS);
  backend.requestedStartsMs.length = 0;

  appLifecycle.setForeground(true);
  await receiveStatus();

  expect(listRequestedAgesInMinutes()).toEqual([-10, -5, 0, 5]);
});

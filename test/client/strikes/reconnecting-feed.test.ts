import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openReconnectingFeed } from '@/client/strikes/reconnecting-feed';
import { createFakeStrikeBackend } from '@/test/support/fake-strike-backend';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function openFeed() {
  const backend = createFakeStrikeBackend();
  const onDisconnect = vi.fn();
  const connection = openReconnectingFeed(backend.strikeFeed, { onMessage: vi.fn(), onDisconnect });
  const measureRetryDelaySeconds = () => {
    const dropTimeMs = Date.now();
    backend.dropConnection();
    vi.advanceTimersToNextTimer();
    return (backend.connectionTimesMs.at(-1)! - dropTimeMs) / 1000;
  };
  return { backend, connection, onDisconnect, measureRetryDelaySeconds };
}

test('the retry delay doubles from 1 s up to 30 s', () => {
  const { measureRetryDelaySeconds } = openFeed();

  expect(Array.from({ length: 7 }, measureRetryDelaySeconds)).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a status message resets the retry delay', () => {
  const { backend, measureRetryDelaySeconds } = openFeed();
  measureRetryDelaySeconds();
  measureRetryDelaySeconds();

  backend.sendStatus();

  expect(measureRetryDelaySeconds()).toBe(1);
});

test('12 s without a status count as a disconnect', () => {
  const { backend, onDisconnect } = openFeed();
  vi.advanceTimersByTime(5000);
  backend.sendStatus();

  vi.advanceTimersByTime(11_999);
  expect(onDisconnect).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test('closing cancels a pending retry', () => {
  const { backend, connection } = openFeed();
  backend.dropConnection();

  connection.close();
  vi.advanceTimersByTime(60_000);

  expect(backend.connectionTimesMs).toEqual([0]);
});

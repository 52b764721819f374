import { EventEmitter } from 'node:events';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { encodeStrikeFrame } from '@/dev/backend/fake-blitzortung';
import { startBlitzortungClient } from '@/server/strikes/blitzortung-client';
import { createRecordingLogger } from '@/test/support/http-server';
import { buildStrikeRecord } from '@/test/support/strike-builders';

// These tests cover timing. register-strikes.test.ts runs the client on real sockets.

const STRIKE_FRAME = Buffer.from(encodeStrikeFrame(buildStrikeRecord()));

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  return () => vi.useRealTimers();
});

function startClient() {
  const sockets = [];
  function openSocket(url) {
    const socket = new EventEmitter();
    sockets.push(
      Object.assign(socket, { url, createdAtMs: Date.now(), terminate: () => socket.emit('close') }),
    );
    return socket;
  }
  const client = startBlitzortungClient({
    urls: ['first', 'second'],
    openSocket,
    logger: createRecordingLogger().logger,
    onStrike: vi.fn(),
    onInvalidFrame: vi.fn(),
  });
  onTestFinished(client.stop);

  function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    sockets.at(-1).emit('close');
    vi.advanceTimersToNextTimer();
    return sockets.at(-1).createdAtMs - closedAtMs;
  }

  return { client, sockets, measureReconnectDelayMs };
}

test('hosts are used in rotation', () => {
  const { sockets, measureReconnectDelayMs } = startClient();
  measureReconnectDelayMs();
  measureReconnectDelayMs();
  expect(sockets.map(({ url }) => url)).toEqual(['first', 'second', 'first']);
});

test('the delay after failed connections doubles up to 30 s', () => {
  const { measureReconnectDelayMs } = startClient();
  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('a strike resets the delay to 1 s', () => {
  const { sockets, measureReconnectDelayMs } = startClient();
  measureReconnectDelayMs();
  sockets[1].emit('message', STRIKE_FRAME);
  expect(measureReconnectDelayMs()).toBe(1000);
});

test('a silent connection is replaced every 21 s', () => {
  const { sockets } = startClient();
  vi.advanceTimersByTime(60_000);
  expect(sockets.map(({ createdAtMs }) => createdAtMs)).toEqual([0, 21_000, 42_000]);
});

test.each([
  ['a strike restarts', STRIKE_FRAME, 36_000],
  ['an invalid frame does not restart', Buffer.from('{}'), 21_000],
])('%s the silence timeout', (_name, frame, expectedReconnectMs) => {
  const { sockets } = startClient();
  vi.advanceTimersByTime(15_000);
  sockets[0].emit('message', frame);
  vi.advanceTimersByTime(25_000);
  expect(sockets[1].createdAtMs).toBe(expectedReconnectMs);
});

test('a timeout message replaces the connection', () => {
  const { sockets } = startClient();
  sockets[0].emit('message', Buffer.from('{"timeout":1}'));
  vi.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('stop cancels a scheduled reconnect', () => {
  const { client, sockets } = startClient();
  sockets[0].emit('close');
  client.stop();
  vi.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});

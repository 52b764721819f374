import { EventEmitter } from 'node:events';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startLiveFeed } from '@/server/strikes/live-feed';
import { startStaggeredFeed } from '@/server/strikes/staggered-feed';
import { buildStrikeRecord } from '@/test/support/strike-builders';

const FIRST_STRIKE = buildStrikeRecord({ lat: 10 });
const SECOND_STRIKE = buildStrikeRecord({ lat: 20 });

beforeEach(() => {
  vi.useFakeTimers({ now: 100_000 });
  return () => vi.useRealTimers();
});

function startFeed(getUpstreamStatus = () => 'live') {
  const feed = startLiveFeed({ getNowMs: Date.now }, getUpstreamStatus);
  onTestFinished(feed.stop);
  return feed;
}

function connectFakeSocket(feed) {
  const messages = [];
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount: 0,
    send: (data) => messages.push(JSON.parse(data)),
    ping: () => socket.emit('pong'),
    terminate: vi.fn(() => socket.emit('close')),
  });
  feed.addClient(socket);
  return { socket, initialMessages: messages.splice(0), messages };
}

test('a new client receives a status, then the strikes of the last 30 s', () => {
  const feed = startFeed();
  feed.publishStrike(FIRST_STRIKE);
  vi.advanceTimersByTime(1000);
  feed.publishStrike(SECOND_STRIKE);
  vi.advanceTimersByTime(30_000);
  expect(connectFakeSocket(feed).initialMessages).toEqual([
    { type: 'status', serverTimeMs: 131_000, upstreamStatus: 'live' },
    { type: 'strikes', strikes: [SECOND_STRIKE] },
  ]);
});

test('the backlog includes a batch that was sent after the previous client connected', () => {
  const feed = startFeed();
  connectFakeSocket(feed);
  feed.publishStrike(FIRST_STRIKE);
  vi.advanceTimersByTime(200);
  expect(connectFakeSocket(feed).initialMessages[1].strikes).toEqual([FIRST_STRIKE]);
});

test('a client that connects while a strike awaits its batch receives it once', () => {
  const feed = startFeed();
  feed.publishStrike(FIRST_STRIKE);
  const { initialMessages, messages } = connectFakeSocket(feed);
  vi.advanceTimersByTime(1000);
  expect([...initialMessages, ...messages].flatMap(({ strikes = [] }) => strikes)).toEqual([FIRST_STRIKE]);
});

test('strikes within 200 ms share one message', () => {
  const feed = startFeed();
  const { messages } = connectFakeSocket(feed);
  feed.publishStrike(FIRST_STRIKE);
  vi.advanceTimersByTime(199);
  feed.publishStrike(SECOND_STRIKE);
  vi.advanceTimersByTime(1);
  expect(messages).toEqual([{ type: 'strikes', strikes: [FIRST_STRIKE, SECOND_STRIKE] }]);
});

test('a status is sent every 5 s', () => {
  const { messages } = connectFakeSocket(startFeed());
  vi.advanceTimersByTime(14_000);
  expect(messages.map(({ serverTimeMs }) => serverTimeMs)).toEqual([105_000, 110_000]);
});

test('statuses continue after the system clock is set back', () => {
  const { messages } = connectFakeSocket(startFeed());
  vi.setSystemTime(10_000);
  vi.advanceTimersByTime(6000);
  expect(messages.map(({ serverTimeMs }) => serverTimeMs)).toEqual([10_200, 15_200]);
});

test('a change of the upstream status is sent within 200 ms', () => {
  const getUpstreamStatus = vi.fn(() => 'live');
  const { messages } = connectFakeSocket(startFeed(getUpstreamStatus));
  getUpstreamStatus.mockReturnValue('down');
  vi.advanceTimersByTime(200);
  expect(messages).toEqual([{ type: 'status', serverTimeMs: 100_200, upstreamStatus: 'down' }]);
});

test('a client that answers pings stays connected', () => {
  const { socket } = connectFakeSocket(startFeed());
  vi.advanceTimersByTime(120_000);
  expect(socket.terminate).not.toHaveBeenCalled();
});

test('a client that answers no ping is disconnected after 60 s', () => {
  const { socket } = connectFakeSocket(startFeed());
  socket.ping = vi.fn();
  vi.advanceTimersByTime(60_000);
  expect(socket.terminate).toHaveBeenCalledOnce();
});

test('a staggered feed sends a strike to one more group every 50 ms', () => {
  const feed = startStaggeredFeed({ getNowMs: Date.now }, () => 'live');
  onTestFinished(feed.stop);
  const clients = Array.from({ length: 8 }, () => connectFakeSocket(feed));

  feed.publishStrike(FIRST_STRIKE);
  const deliveryCounts = Array.from({ length: 5 }, () => {
    vi.advanceTimersByTime(50);
    return clients.flatMap(({ messages }) => messages).length;
  });

  expect(deliveryCounts).toEqual([2, 4, 6, 8, 8]);
});

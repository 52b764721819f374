import { expect, test } from 'vitest';

import { insertStrikes } from '@/database/strikes';
import { HOUR_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { connectToFeed, startTestRelay } from '@/test/support/relay';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const FIRST_STRIKE = { timeNs: '1780336795123456789', lat: 35.4676, lon: -97.5164 };
const SECOND_STRIKE = buildStrikeRecord();

const database = setUpTestDatabase();

test('two solutions of one discharge reach a client as one strike', async () => {
  const { url, upstream } = await startTestRelay(database.pool);
  const feed = await connectToFeed(url);
  const secondSolution = { timeNs: '1780336795123470000', lat: 35.5, lon: -97.5 };
  upstream.sendStrikes([FIRST_STRIKE, secondSolution, SECOND_STRIKE]);
  await expect.poll(feed.getStrikes).toEqual([FIRST_STRIKE, SECOND_STRIKE]);
});

test('a strike is stored with its exact digits', async () => {
  const { upstream } = await startTestRelay(database.pool);
  upstream.sendStrikes([FIRST_STRIKE]);
  await expect.poll(database.selectStrikes).toEqual([FIRST_STRIKE]);
});

test.each([
  ['a corrupt frame', '{"time"\u9999'],
  ['a frame of 2 MB', 'x'.repeat(2_000_000)],
])('%s is counted and skipped', async (_name, frame) => {
  const { url, upstream, getRelayHealth } = await startTestRelay(database.pool);
  const feed = await connectToFeed(url);
  upstream.sendFrame(frame);
  upstream.sendStrikes([FIRST_STRIKE]);
  await expect.poll(feed.getStrikes).toEqual([FIRST_STRIKE]);
  expect(getRelayHealth().skippedFrameCount).toBe(1);
});

test('clients do not notice a routine close of the upstream', async () => {
  const { url, upstream } = await startTestRelay(database.pool);
  await upstream.deliverStrikes([FIRST_STRIKE]);
  const feed = await connectToFeed(url);
  upstream.closeConnections();
  // A new connection begins with strikes that were already sent.
  await upstream.deliverStrikes([FIRST_STRIKE, SECOND_STRIKE]);
  await expect.poll(feed.getStrikes).toEqual([FIRST_STRIKE, SECOND_STRIKE]);
  expect(feed.getStatuses()).not.toContain('down');
});

test('clients are told when the upstream has been silent for 30 s', async () => {
  const { url, upstream, clock } = await startTestRelay(database.pool);
  await upstream.deliverStrikes([FIRST_STRIKE]);
  const feed = await connectToFeed(url);
  clock.advanceTime(30_000);
  await expect.poll(() => [...new Set(feed.getStatuses())]).toEqual(['live', 'down']);
});

test('a request to the feed without a WebSocket upgrade answers 400', async () => {
  const { server } = await startTestRelay(database.pool);
  expect((await server.inject('/feed')).statusCode).toBe(400);
});

test('strikes over 25 hours old are deleted', async () => {
  const retainedStrike = buildStrikeRecord({ timeMs: TEST_TIME_MS - 25 * HOUR_MS });
  const expiredStrike = buildStrikeRecord({ timeMs: TEST_TIME_MS - 25 * HOUR_MS - 1 });
  await insertStrikes(database.pool, [retainedStrike, expiredStrike]);
  await startTestRelay(database.pool);
  await expect.poll(database.selectStrikes).toEqual([retainedStrike]);
});

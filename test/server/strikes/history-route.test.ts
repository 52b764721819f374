import { gunzipSync } from 'node:zlib';

import { expect, test, vi } from 'vitest';

import { insertStrikes } from '@/database/strikes';
import { MINUTE_MS } from '@/domain/time';
import { registerHistoryRoute } from '@/server/strikes/history-route';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { createTestHttpServer } from '@/test/support/http-server';
import { startTestRelay } from '@/test/support/relay';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const HISTORY_URL = `/strikes/${TEST_TIME_MS}`;
const STRIKE = buildStrikeRecord();

const database = setUpTestDatabase();

test('an interval includes its start and excludes its end', async () => {
  const strikes = [-1, 0, 299_999, 300_000].map((offsetMs) =>
    buildStrikeRecord({ timeMs: TEST_TIME_MS + offsetMs }),
  );
  await insertStrikes(database.pool, strikes);
  const { server } = await startTestRelay(database.pool);
  expect((await server.inject(HISTORY_URL)).json()).toEqual({ strikes: [strikes[1], strikes[2]] });
});

test('a client that accepts gzip receives the body compressed once', async () => {
  await insertStrikes(database.pool, [STRIKE]);
  const { server } = await startTestRelay(database.pool);
  const response = await server.inject({ url: HISTORY_URL, headers: { 'accept-encoding': 'br, gzip' } });
  expect(response.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual({ strikes: [STRIKE] });
});

test.each([
  ['17', 'startMs: must be a multiple of 300000, received 17'],
  ['1780336800001', 'startMs: must be a multiple of 300000, received 1780336800001'],
  ['-300000', 'startMs: must be from 0 to 9000000000000, received -300000'],
  ['3e5', 'startMs: must be an integer, received 3e5'],
  ['30000000000000000', 'startMs: must be from 0 to 9000000000000, received 30000000000000000'],
])('startMs %s answers 400', async (startMs, message) => {
  const { server } = await startTestRelay(database.pool);
  const response = await server.inject(`/strikes/${startMs}`);
  expect([response.statusCode, response.json()]).toEqual([400, { error: 'invalid-request', message }]);
});

test('concurrent and repeated requests share one query', async () => {
  const { server } = await createTestHttpServer();
  const loadStrikesJson = vi.fn(async () => '[]');
  registerHistoryRoute(server, createFakeClock(), loadStrikesJson);
  await Promise.all(Array.from({ length: 20 }, () => server.inject(HISTORY_URL)));
  await server.inject(HISTORY_URL);
  expect(loadStrikesJson).toHaveBeenCalledOnce();
});

test('a cached response is replaced after 5 s', async () => {
  const { server, upstream, clock } = await startTestRelay(database.pool);
  await server.inject(HISTORY_URL);
  await upstream.deliverStrikes([STRIKE]);
  clock.advanceTime(5001);
  expect((await server.inject(HISTORY_URL)).json()).toEqual({ strikes: [STRIKE] });
});

test.each([
  [-60, 'no-cache'],
  [60, 'no-cache'],
  [61, 'public, max-age=86400, immutable'],
])('an interval that ended %i min ago has Cache-Control: %s', async (ageMinutes, expectedHeader) => {
  const { server, clock } = await startTestRelay(database.pool);
  clock.advanceTime((5 + ageMinutes) * MINUTE_MS);
  expect((await server.inject(HISTORY_URL)).headers['cache-control']).toBe(expectedHeader);
});

test('the first response after a 2-hour database outage includes the queued strikes', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.setReachable(false);
  const { server, upstream, clock } = await startTestRelay(proxy.pool);
  await upstream.deliverStrikes([STRIKE]);
  clock.advanceTime(120 * MINUTE_MS);
  expect((await server.inject(HISTORY_URL)).statusCode).toBe(503);
  proxy.setReachable(true);
  expect((await server.inject(HISTORY_URL)).json()).toEqual({ strikes: [STRIKE] });
});

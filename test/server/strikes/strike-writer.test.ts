import { expect, onTestFinished, test } from 'vitest';

import { insertStrikes } from '@/database/strikes';
import { startStrikeWriter } from '@/server/strikes/strike-writer';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { createRecordingLogger } from '@/test/support/http-server';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

function startWriter(pool = database.pool) {
  const writer = startStrikeWriter(pool, createFakeClock(), createRecordingLogger().logger);
  onTestFinished(writer.stop);
  return writer;
}

function buildStrikes(count, lat = 30) {
  return Array.from({ length: count }, (_, index) =>
    buildStrikeRecord({ timeMs: TEST_TIME_MS + 10 * index, lat }),
  );
}

test('a flush stores a queue of several batches', async () => {
  const writer = startWriter();
  buildStrikes(4001).forEach(writer.enqueueStrike);
  await writer.flushQueue();
  expect(await database.selectStrikes()).toHaveLength(4001);
});

test('a flush includes a strike that was queued during the previous flush', async () => {
  const writer = startWriter();
  const strikes = buildStrikes(2);
  writer.enqueueStrike(strikes[0]);
  void writer.flushQueue();
  await new Promise(setImmediate);
  writer.enqueueStrike(strikes[1]);
  await writer.flushQueue();
  expect(await database.selectStrikes()).toEqual(strikes);
});

test('a strike that is already stored does not fail its batch', async () => {
  const strikes = buildStrikes(2);
  await insertStrikes(database.pool, [strikes[0]]);
  const writer = startWriter();
  strikes.forEach(writer.enqueueStrike);
  await writer.flushQueue();
  expect(await database.selectStrikes()).toEqual(strikes);
});

test('concurrent writers with different solutions of each discharge store one of them', async () => {
  const writers = [startWriter(), startWriter()];
  buildStrikes(1000, 30).forEach(writers[0].enqueueStrike);
  buildStrikes(1000, 30.1).forEach(writers[1].enqueueStrike);
  await Promise.all(writers.map((writer) => writer.flushQueue()));
  expect(await database.selectStrikes()).toHaveLength(1000);
});

test('simultaneous strikes over 30 km apart are both stored', async () => {
  await insertStrikes(database.pool, buildStrikes(1, 30));
  const writer = startWriter();
  buildStrikes(1, 31).forEach(writer.enqueueStrike);
  await writer.flushQueue();
  expect(await database.selectStrikes()).toHaveLength(2);
});

test('a queue of 250,000 strikes drops a batch instead of growing', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.setReachable(false);
  const writer = startWriter(proxy.pool);
  buildStrikes(250_001).forEach(writer.enqueueStrike);
  expect(writer.getQueueLength()).toBe(248_001);
});

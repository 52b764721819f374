import { expect, onTestFinished, test } from 'vitest';

import { startDevBackend } from '@/dev/backend/start-dev-backend';
import { MINUTE_MS } from '@/domain/time';
import { connectToFeed } from '@/test/support/relay';
import { JACKSON } from '@/test/support/strike-builders';
import { writeTemporaryFile } from '@/test/support/temporary-file';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

async function startBackend(scenarioName) {
  const backend = await startDevBackend({ database, host: '127.0.0.1', port: 0, scenarioName });
  onTestFinished(backend.close);
  return backend;
}

test.each([
  ['quiet', 'live'],
  ['outage', 'down'],
])('the first status of scenario %s is %s', async (scenarioName, expectedStatus) => {
  const feed = await connectToFeed((await startBackend(scenarioName)).url);
  await expect.poll(() => feed.getStatuses()[0]).toBe(expectedStatus);
});

test('startScenario leaves no strike of the previous scenario', async () => {
  const backend = await startBackend('storm');
  await backend.emitStrikes([JACKSON]);
  await backend.startScenario('empty');
  const feed = await connectToFeed(backend.url);
  await expect.poll(() => feed.messages[1]).toEqual({ type: 'strikes', strikes: [] });
  expect(await database.selectStrikes()).toEqual([]);
});

test('of two concurrent scenario changes the later one remains', async () => {
  const backend = await startBackend('quiet');
  await Promise.all([backend.startScenario('approach'), backend.startScenario('empty')]);
  expect(await database.selectStrikes()).toEqual([]);
});

test('strikes emitted at one position and age all reach the feed', async () => {
  const backend = await startBackend('empty');
  const feed = await connectToFeed(backend.url);
  const strikes = await backend.emitStrikes(Array(30).fill({ ...JACKSON, ageMs: MINUTE_MS }));
  await expect.poll(feed.getStrikes).toHaveLength(30);
  expect(feed.getStrikes()).toEqual(strikes);
});

test('advanceClock delivers the strikes of the skipped time', async () => {
  const backend = await startBackend('quiet');
  const feed = await connectToFeed(backend.url);
  await backend.advanceClock(10 * MINUTE_MS);
  await expect.poll(() => feed.getStrikes().length).toBeGreaterThan(120);
});

test('a replay stores its first minutes as history, without duplicates', async () => {
  const rows = ['1600000000000000001,10,20', '1600000000000000002,10.1,20', '1600003000000000001,30,40'];
  const filePath = await writeTemporaryFile('recording.csv', ['time_ns,lat,lon', ...rows].join('\n'));
  await (await startBackend('quiet')).startReplay(filePath, 5);
  expect(await database.selectStrikes()).toMatchObject([{ lat: 10, lon: 20 }]);
});

test('a missing replay file is reported and leaves the scenario running', async () => {
  const backend = await startBackend('quiet');
  await expect(backend.startReplay('missing.csv', 0)).rejects.toThrow('Cannot replay missing.csv: ENOENT');
  await expect.poll((await connectToFeed(backend.url)).getStatuses).toContain('live');
});

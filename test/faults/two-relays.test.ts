import { expect, test } from 'vitest';

import { startBackendProcess } from '@/test/support/backend-process';
import { startTestUpstream } from '@/test/support/relay';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

async function relayStrikes(strikes) {
  const upstream = await startTestUpstream();
  const backend = await startBackendProcess({ DATABASE_URL: database.url, BLITZORTUNG_URLS: upstream.url });
  await upstream.deliverStrikes(strikes);
  return backend.stopProcess('SIGTERM');
}

test('two instances store each discharge once, whichever solution each received', async () => {
  const nowMs = Date.now();
  const buildSolutions = (lat) =>
    Array.from({ length: 300 }, (_, index) => buildStrikeRecord({ timeMs: nowMs - 10 * index, lat }));
  await Promise.all([
    relayStrikes(buildSolutions(30).slice(0, 200)),
    relayStrikes(buildSolutions(30.1).slice(100)),
  ]);
  expect(await database.selectStrikes()).toHaveLength(300);
});

test('two instances can start together on an empty schema', async () => {
  const [{ name }] = (await database.pool.query('SELECT current_schema() AS name')).rows;
  await database.pool.query(`DROP SCHEMA ${name} CASCADE; CREATE SCHEMA ${name}`);
  expect(await Promise.all([relayStrikes([]), relayStrikes([])])).toEqual([0, 0]);
});

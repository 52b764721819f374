import { expect, test } from 'vitest';

import { startBackendProcess } from '@/test/support/backend-process';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { startHangingProviders } from '@/test/support/hanging-providers';
import { connectToFeed, startTestUpstream } from '@/test/support/relay';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

test('a partly configured provider ends the startup with one message', async () => {
  await expect(
    startBackendProcess({ DATABASE_URL: database.url, NWS_USER_AGENT: 'Afterflash' }),
  ).rejects.toThrow(
    new Error('The backend exited with code 1: Invalid configuration. NWS_BASE_URL is not set'),
  );
});

test('an unreachable database ends the startup with a message that names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.setReachable(false);
  await expect(startBackendProcess({ DATABASE_URL: proxy.url })).rejects.toThrow(
    'code 1: Cannot connect to PostgreSQL at DATABASE_URL',
  );
});

test('SIGTERM stores the queued strikes before the process exits', async () => {
  const upstream = await startTestUpstream();
  const backend = await startBackendProcess({ DATABASE_URL: database.url, BLITZORTUNG_URLS: upstream.url });
  const strike = buildStrikeRecord({ timeMs: Date.now() });
  await upstream.deliverStrikes([strike]);
  await backend.stopProcess('SIGTERM');
  expect(await database.selectStrikes()).toEqual([strike]);
});

test('SIGTERM exits with code 0 despite hanging providers and a client that has stopped reading', async () => {
  const { variables, requests } = await startHangingProviders();
  const backend = await startBackendProcess({ ...variables, DATABASE_URL: database.url });
  (await connectToFeed(backend.url)).socket.pause();
  const windRequest = Promise.allSettled([fetch(`${backend.url}/wind/30/-120`)]);
  await expect.poll(() => requests.some(({ url }) => url.startsWith('/gfs'))).toBe(true);
  expect(await backend.stopProcess('SIGTERM')).toBe(0);
  await windRequest;
});

import { expect, test } from 'vitest';

import { startBackendProcess } from '@/test/support/backend-process';
import { requestOutcome, SUBSCRIPTION, SUBSCRIPTION_PATH } from '@/test/support/backend-requests';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { startHangingProviders } from '@/test/support/hanging-providers';
import { connectToFeed, startTestUpstream } from '@/test/support/relay';
import { buildStrikeRecord } from '@/test/support/strike-builders';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

async function startBackendInOutage() {
  const proxy = await startDatabaseProxy(database.url);
  const upstream = await startTestUpstream();
  const { variables } = await startHangingProviders();
  const backend = await startBackendProcess({
    ...variables,
    DATABASE_URL: proxy.url,
    BLITZORTUNG_URLS: upstream.url,
  });
  proxy.setReachable(false);
  return { backend, upstream, proxy };
}

test('live strikes continue while PostgreSQL is unreachable', async () => {
  const { backend, upstream } = await startBackendInOutage();
  const feed = await connectToFeed(backend.url);
  const strike = buildStrikeRecord({ timeMs: Date.now() });
  await upstream.deliverStrikes([strike]);
  await expect.poll(feed.getStrikes).toEqual([strike]);
});

test('a strike that could not be saved is stored when PostgreSQL is back', async () => {
  const { backend, upstream, proxy } = await startBackendInOutage();
  const strike = buildStrikeRecord({ timeMs: Date.now() });
  await upstream.deliverStrikes([strike]);
  await expect.poll(() => backend.logLines.join()).toContain('Saving strikes failed');
  proxy.setReachable(true);
  await expect.poll(database.selectStrikes).toEqual([strike]);
});

test('subscription requests answer 503 until PostgreSQL is back', async () => {
  const { backend, proxy } = await startBackendInOutage();
  const requestPutAndDelete = async () => [
    await requestOutcome('PUT', backend.url + SUBSCRIPTION_PATH, SUBSCRIPTION),
    await requestOutcome('DELETE', backend.url + SUBSCRIPTION_PATH),
  ];
  expect(await requestPutAndDelete()).toEqual(['503 database-unavailable', '503 database-unavailable']);
  proxy.setReachable(true);
  expect(await requestPutAndDelete()).toEqual(['204', '204']);
});

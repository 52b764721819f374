import { expect, test } from 'vitest';

import { startBackendProcess } from '@/test/support/backend-process';
import { requestOutcome, SUBSCRIPTION, SUBSCRIPTION_PATH } from '@/test/support/backend-requests';
import { startHangingProviders } from '@/test/support/hanging-providers';
import { connectToFeed } from '@/test/support/relay';
import { setUpTestDatabase } from '@/test/support/test-database';

const database = setUpTestDatabase();

async function startBackendWithHangingProviders() {
  const { variables } = await startHangingProviders();
  return startBackendProcess({ ...variables, DATABASE_URL: database.url });
}

test('every route answers while every provider hangs', { timeout: 60_000 }, async () => {
  const { url } = await startBackendWithHangingProviders();
  await requestOutcome('PUT', url + SUBSCRIPTION_PATH, SUBSCRIPTION);
  const outcomes = await Promise.all([
    requestOutcome('GET', `${url}/strikes/0`),
    requestOutcome('GET', `${url}/warnings`),
    requestOutcome('GET', `${url}/radar`),
    requestOutcome('GET', `${url}/wind/30/-120`),
    requestOutcome('POST', `${url}/rain`, { latRounded: 35.45, lonRounded: -97.5 }),
    requestOutcome('POST', `${url}${SUBSCRIPTION_PATH}/test-notification`),
  ]);
  expect(outcomes).toEqual([
    '200',
    '200',
    '502 provider-failed',
    '502 provider-failed',
    '502 provider-failed',
    '502 push-failed',
  ]);
});

test('the feed reports a hanging upstream as down', async () => {
  const { url } = await startBackendWithHangingProviders();
  const feed = await connectToFeed(url);
  await expect.poll(() => feed.getStatuses()[0]).toBe('down');
});

test('the health check reports hanging providers', async () => {
  const { url } = await startBackendWithHangingProviders();
  expect(await (await fetch(`${url}/health`)).json()).toEqual({
    database: { status: 'ok' },
    upstream: { status: 'down', skippedFrameCount: 0, queuedStrikeCount: 0 },
    alertPoll: { status: 'failing', lastSuccessfulPollMs: null },
  });
});

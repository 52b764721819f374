import { expect, test } from 'vitest';

import { buildAlertFeature } from '@/test/support/alert-builders';
import { startBackendProcess } from '@/test/support/backend-process';
import { startLoopbackApnsServer } from '@/test/support/loopback-apns-server';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { setUpTestDatabase } from '@/test/support/test-database';
import { insertSubscriptions } from '@/test/support/warnings-backend';

/** More than the 1,000 pushes that one instance has in progress at a time. */
const SUBSCRIBER_COUNT = 1200;

const database = setUpTestDatabase();

/** `issueWarning` makes NWS list a warning for every subscriber. APNs answers only after `releaseResponses`. */
async function startProviders() {
  await insertSubscriptions(database, SUBSCRIBER_COUNT);
  const features = [];
  const issueWarning = () =>
    features.push(buildAlertFeature({ sentAtMs: Date.now(), endsAtMs: Date.now() + 600_000 }));
  const nws = await startLoopbackServer((_request, response) => response.end(JSON.stringify({ features })));
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  const apns = await startLoopbackApnsServer((_request, response) => release.then(() => response.end()));

  const startBackend = () =>
    startBackendProcess({
      DATABASE_URL: database.url,
      NWS_BASE_URL: nws.url,
      NWS_USER_AGENT: 'Afterflash tests',
      NWS_POLL_INTERVAL_MS: '100',
      ...apns.backendVariables,
    });
  const waitForPushCount = (count: number) => expect.poll(() => apns.requests.length).toBe(count);
  return { pushes: apns.requests, issueWarning, releaseResponses, startBackend, waitForPushCount };
}

function waitForCompletedDeliveries() {
  const countCompleted = async () =>
    (await database.selectRows('warning_deliveries')).filter((row) => row.next_attempt_at === null).length;
  return expect.poll(countCompleted).toBe(SUBSCRIBER_COUNT);
}

const countRecipients = (pushes) => new Set(pushes.map(({ url }) => url)).size;
const countCollapseIds = (pushes) => new Set(pushes.map(({ headers }) => headers['apns-collapse-id'])).size;

test('after SIGKILL during a delivery, a restart sends every unconfirmed push with the same collapse id', async () => {
  const { pushes, issueWarning, releaseResponses, startBackend, waitForPushCount } = await startProviders();
  const backend = await startBackend();
  issueWarning();
  await waitForPushCount(1000);

  await backend.stopProcess('SIGKILL');
  releaseResponses();
  await startBackend();
  await waitForCompletedDeliveries();

  expect(countRecipients(pushes.slice(1000))).toBe(1200);
  expect(countCollapseIds(pushes)).toBe(1);
});

test('after SIGTERM during a delivery, a restart repeats no push', async () => {
  const { pushes, issueWarning, releaseResponses, startBackend, waitForPushCount } = await startProviders();
  const backend = await startBackend();
  issueWarning();
  await waitForPushCount(1000);

  const exitCode = backend.stopProcess('SIGTERM');
  releaseResponses();
  expect(await exitCode).toBe(0);
  await startBackend();
  await waitForCompletedDeliveries();

  expect(pushes.length).toBe(1200);
  expect(countRecipients(pushes)).toBe(1200);
});

test('two instances share a delivery and notify each subscriber once', async () => {
  const { pushes, issueWarning, releaseResponses, startBackend, waitForPushCount } = await startProviders();
  await Promise.all([startBackend(), startBackend()]);
  issueWarning();
  await waitForPushCount(1200);

  releaseResponses();
  await waitForCompletedDeliveries();

  expect(pushes.length).toBe(1200);
  expect(countRecipients(pushes)).toBe(1200);
});

import { expect, test } from 'vitest';

import { createBackendSubscriptionApi } from '@/client/adapters/backend-subscription-api';
import { startLoopbackServer } from '@/test/support/loopback-server';

const SUBSCRIPTION = { pushToken: 'token', platform: 'ios', latRounded: 35.47, lonRounded: -97.52 } as const;

/** A null `errorCode` gives an HTML body, as from a proxy or a captive portal. */
async function createApiWithResponse(statusCode: number, errorCode: string | null) {
  const body = errorCode === null ? '<html></html>' : JSON.stringify({ error: errorCode, message: '' });
  const server = await startLoopbackServer((_request, response) => response.writeHead(statusCode).end(body));
  return createBackendSubscriptionApi(server.url);
}

test.each([
  [204, null, 'stored'],
  [410, 'subscription-deleted', 'deleted'],
  [422, 'outside-united-states', 'outside-us'],
  [503, 'not-configured', 'not-configured'],
  [503, 'database-unavailable', 'server-unreachable'],
  [410, null, 'server-unreachable'],
  [200, null, 'server-unreachable'],
])('PUT with status %i and error code %s is %s', async (statusCode, errorCode, expectedOutcome) => {
  const api = await createApiWithResponse(statusCode, errorCode);
  expect(await api.putSubscription('device-1', SUBSCRIPTION)).toBe(expectedOutcome);
});

test.each([
  [204, null, 'deleted'],
  [503, 'database-unavailable', 'server-unreachable'],
  [404, null, 'server-unreachable'],
  [200, null, 'server-unreachable'],
])('DELETE with status %i and error code %s is %s', async (statusCode, errorCode, expectedOutcome) => {
  const api = await createApiWithResponse(statusCode, errorCode);
  expect(await api.deleteSubscription('device-1')).toBe(expectedOutcome);
});

test.each([
  [202, null, 'sent'],
  [404, 'not-found', 'not-subscribed'],
  [429, 'rate-limited', 'rate-limited'],
  [502, 'push-failed', 'push-failed'],
  [503, 'not-configured', 'push-failed'],
  [200, null, 'server-unreachable'],
])(
  'a test notification with status %i and error code %s is %s',
  async (statusCode, errorCode, expectedOutcome) => {
    const api = await createApiWithResponse(statusCode, errorCode);
    expect(await api.sendTestNotification('device-1')).toBe(expectedOutcome);
  },
);

test.each(['putSubscription', 'deleteSubscription', 'sendTestNotification'] as const)(
  '%s reports a dropped connection as server-unreachable',
  async (methodName) => {
    const server = await startLoopbackServer((_request, response) => response.destroy());
    const api = createBackendSubscriptionApi(server.url);
    expect(await api[methodName]('device-1', SUBSCRIPTION)).toBe('server-unreachable');
  },
);

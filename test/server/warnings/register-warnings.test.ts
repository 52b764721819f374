import { randomUUID } from 'node:crypto';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { saveDeletedDeviceId } from '@/database/deleted-device-ids';
import { createFakeAlertSource } from '@/dev/backend/fake-alert-source';
import { createFakePushSender } from '@/dev/backend/fake-push-sender';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { warningListSchema } from '@/domain/warnings/warning';
import { registerWarnings } from '@/server/warnings/register-warnings';
import { WARNED_POSITION } from '@/test/support/alert-builders';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { createTestHttpServer } from '@/test/support/http-server';
import { setUpTestDatabase } from '@/test/support/test-database';
import { buildSubscription } from '@/test/support/warnings-backend';

const TORNADO = { position: WARNED_POSITION, event: 'Tornado Warning' };

const database = setUpTestDatabase();

async function startWarnings(options = {}) {
  const { server } = await createTestHttpServer();
  const clock = createFakeClock();
  const alertSource = createFakeAlertSource(clock);
  const pushSenders = { ios: createFakePushSender(), android: createFakePushSender() };
  const { getAlertPollHealth } = registerWarnings(server, {
    pool: database.pool,
    clock,
    alertSource,
    pushSenders,
    pollIntervalMs: 20,
    ...options,
  });
  const putSubscription = (fields = {}, deviceId = randomUUID()) =>
    server.inject({ method: 'PUT', url: `/subscriptions/${deviceId}`, payload: buildSubscription(fields) });
  return { server, clock, alertSource, ...pushSenders, getAlertPollHealth, putSubscription };
}

test("each subscriber is notified through its platform's sender", async () => {
  const { alertSource, ios, android, putSubscription } = await startWarnings();
  await putSubscription({ platform: 'ios', pushToken: 'ios-token' });
  await putSubscription({ platform: 'android', pushToken: 'android-token' });
  alertSource.issueWarning(TORNADO);
  await expect.poll(() => ios.sentPushes).toMatchObject([{ pushToken: 'ios-token' }]);
  await expect.poll(() => android.sentPushes).toMatchObject([{ pushToken: 'android-token' }]);
});

test("a provider that hangs does not delay the other platform's next warning", async () => {
  const { alertSource, ios, android, putSubscription } = await startWarnings();
  const pendingOutcome = new Promise((resolve) => onTestFinished(() => resolve({ status: 'sent' })));
  const sendIosPush = vi.spyOn(ios, 'sendPush').mockReturnValue(pendingOutcome);
  const fetchActiveAlerts = vi.spyOn(alertSource, 'fetchActiveAlerts');
  await putSubscription({ platform: 'ios' });
  await putSubscription({ platform: 'android' });
  alertSource.issueWarning(TORNADO);
  await expect.poll(() => sendIosPush).toHaveBeenCalled();
  fetchActiveAlerts.mockClear();
  await expect.poll(() => fetchActiveAlerts).toHaveBeenCalled();

  alertSource.issueWarning(TORNADO);
  await expect.poll(() => android.sentPushes).toHaveLength(2);
});

test('GET /warnings lists an issued warning in the format that the phone accepts', async () => {
  const { server, alertSource } = await startWarnings();
  const eventKey = alertSource.issueWarning(TORNADO);
  await expect
    .poll(async () => warningListSchema.parse((await server.inject('/warnings')).json()))
    .toMatchObject({ lastSuccessfulPollMs: TEST_TIME_MS, warnings: [{ eventKey }] });
});

test('GET /warnings lists a new warning while the database is down', async () => {
  const rejectRequest = () => Promise.reject(new Error('Connection refused'));
  const { server, alertSource } = await startWarnings({
    pool: { connect: rejectRequest, query: rejectRequest },
  });
  alertSource.issueWarning(TORNADO);
  await expect.poll(async () => (await server.inject('/warnings')).json().warnings).toHaveLength(1);
});

test('expired records are deleted at startup', async () => {
  await saveDeletedDeviceId(database.pool, randomUUID(), TEST_TIME_MS - 2 * DAY_MS);
  await startWarnings();
  await expect.poll(() => database.selectRows('deleted_device_ids')).toEqual([]);
});

test('closing the server closes the push senders', async () => {
  const { server, ios } = await startWarnings();
  const closeSender = vi.spyOn(ios, 'close');
  await server.close();
  expect(closeSender).toHaveBeenCalledOnce();
});

describe('alert poll health', () => {
  test('is ok after a successful poll', async () => {
    const { getAlertPollHealth } = await startWarnings();
    await expect.poll(getAlertPollHealth).toEqual({ status: 'ok', lastSuccessfulPollMs: TEST_TIME_MS });
  });

  test('is failing until a poll succeeds', async () => {
    const alertSource = {
      fetchActiveAlerts: () => Promise.reject(new Error('NWS answered with status 400')),
    };
    const { getAlertPollHealth } = await startWarnings({ alertSource });
    expect(getAlertPollHealth()).toEqual({ status: 'failing', lastSuccessfulPollMs: null });
  });

  test('is failing when the last successful poll is over 3 minutes old', async () => {
    const { alertSource, clock, getAlertPollHealth } = await startWarnings();
    await expect.poll(getAlertPollHealth).toMatchObject({ status: 'ok' });
    alertSource.setFailing(true);
    clock.advanceTime(3 * MINUTE_MS + 1);
    expect(getAlertPollHealth()).toEqual({ status: 'failing', lastSuccessfulPollMs: TEST_TIME_MS });
  });

  test('is not-configured without an alert source', async () => {
    const { getAlertPollHealth } = await startWarnings({ alertSource: null });
    expect(getAlertPollHealth().status).toBe('not-configured');
  });
});

describe('unconfigured providers', () => {
  const getError = (response) => [response.statusCode, response.json().error];

  test('GET /warnings answers 503 without an alert source', async () => {
    const { server } = await startWarnings({ alertSource: null });
    expect(getError(await server.inject('/warnings'))).toEqual([503, 'not-configured']);
  });

  test('PUT answers 503 without an alert source', async () => {
    const { putSubscription } = await startWarnings({ alertSource: null });
    expect(getError(await putSubscription())).toEqual([503, 'not-configured']);
  });

  test('PUT answers 503 for a platform without a sender', async () => {
    const { putSubscription } = await startWarnings({ pushSenders: { ios: createFakePushSender() } });
    expect(getError(await putSubscription({ platform: 'android' }))).toEqual([503, 'not-configured']);
  });

  test('a test notification answers 503 after its sender has been removed', async () => {
    const deviceId = randomUUID();
    await (await startWarnings()).putSubscription({}, deviceId);
    const { server } = await startWarnings({ pushSenders: {} });
    const response = await server.inject({
      method: 'POST',
      url: `/subscriptions/${deviceId}/test-notification`,
    });
    expect(getError(response)).toEqual([503, 'not-configured']);
  });

  test('DELETE succeeds without any provider', async () => {
    const { server } = await startWarnings({ alertSource: null, pushSenders: {} });
    const response = await server.inject({ method: 'DELETE', url: `/subscriptions/${randomUUID()}` });
    expect(response.statusCode).toBe(204);
  });
});

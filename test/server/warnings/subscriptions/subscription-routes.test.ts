import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createPool } from '@/database/pool';
import { saveSubscription } from '@/database/warning-subscriptions';
import { buildAlertFeature } from '@/test/support/alert-builders';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { setUpTestDatabase } from '@/test/support/test-database';
import { buildSubscription, createWarningsBackend } from '@/test/support/warnings-backend';

const database = setUpTestDatabase();
const selectSubscriptions = () => database.selectRows('warning_subscriptions');
let backend;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
});

describe('PUT', () => {
  test('stores the id, token, platform, rounded location and time, and nothing else', async () => {
    const { deviceId, subscription } = await backend.addSubscriber();
    expect(await selectSubscriptions()).toEqual([
      {
        device_id: deviceId,
        push_token: subscription.pushToken,
        platform: 'ios',
        lat_rounded: '32.30',
        lon_rounded: '-90.18',
        updated_at: new Date(TEST_TIME_MS),
        cell: '((-9018.5,3229.5),(-9018.5,3230.5),(-9017.5,3230.5),(-9017.5,3229.5))',
      },
    ]);
  });

  test('replaces the location of a known id', async () => {
    const { deviceId, subscription } = await backend.addSubscriber();
    await backend.putSubscription(deviceId, { ...subscription, latRounded: 33.01 });
    expect(await selectSubscriptions()).toMatchObject([{ lat_rounded: '33.01' }]);
  });

  test('replaces the earlier subscription of a known token', async () => {
    const { subscription } = await backend.addSubscriber();
    const { deviceId } = await backend.addSubscriber(subscription);
    expect(await selectSubscriptions()).toMatchObject([{ device_id: deviceId }]);
  });

  test('leaves one subscription after concurrent requests with one token', async () => {
    const subscription = buildSubscription();
    await Promise.all(Array.from({ length: 8 }, () => backend.addSubscriber(subscription)));
    expect(await selectSubscriptions()).toHaveLength(1);
  });

  test.each([
    ['3 decimals of latitude', { latRounded: 32.301 }, 'latRounded: must have at most 2 decimals'],
    ['3 decimals of longitude', { lonRounded: -90.185 }, 'lonRounded: must have at most 2 decimals'],
    ['a latitude above 90', { latRounded: 91 }, 'latRounded'],
    ['a coordinate as text', { latRounded: '32.3' }, 'latRounded'],
    ['an unknown field', { label: 'Home' }, 'label'],
    ['an unknown platform', { platform: 'web' }, 'platform'],
    ['no token', { pushToken: undefined }, 'pushToken'],
    ['a path separator in the token', { pushToken: 'a/b' }, 'pushToken'],
    ['a token of 1025 characters', { pushToken: 'a'.repeat(1025) }, 'pushToken'],
  ])('answers 400 and names the field for %s', async (_name, fields, expectedMessage) => {
    const response = await backend.putSubscription(randomUUID(), buildSubscription(fields));
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(expectedMessage);
  });

  test.each([
    ['San Juan', 204, 18.47, -66.11],
    ['Saint Thomas', 204, 18.34, -64.93],
    ['Saint Croix', 204, 17.73, -64.75],
    ['Guam', 204, 13.47, 144.75],
    ['Saipan', 204, 15.18, 145.75],
    ['Pago Pago', 204, -14.28, -170.7],
    ['Honolulu', 204, 21.31, -157.86],
    ['Adak', 204, 51.88, -176.66],
    ['Shemya', 204, 52.72, 174.11],
    ['Toronto', 422, 43.65, -79.38],
    ['Monterrey', 422, 25.69, -100.32],
  ])('for %s answers %i', async (_name, expectedStatus, latRounded, lonRounded) => {
    const response = await backend.putSubscription(
      randomUUID(),
      buildSubscription({ latRounded, lonRounded }),
    );
    expect(response.statusCode).toBe(expectedStatus);
  });
});

test('the table cannot hold more than 2 decimals, even without the route', async () => {
  const subscription = buildSubscription({ latRounded: 32.29876, lonRounded: -90.18481 });
  await saveSubscription(database.pool, randomUUID(), subscription, TEST_TIME_MS);
  expect(await selectSubscriptions()).toMatchObject([
    { lat_rounded: '32.30', lon_rounded: '-90.18', cell: expect.stringContaining('(-9018.5,3229.5)') },
  ]);
});

describe('test notification', () => {
  test('is sent only to the requested device', async () => {
    await backend.addSubscriber();
    const { deviceId, subscription } = await backend.addSubscriber();
    expect((await backend.requestTestNotification(deviceId)).statusCode).toBe(202);
    expect(backend.sentPushes).toMatchObject([{ pushToken: subscription.pushToken, data: { type: 'test' } }]);
  });

  test('answers 404 for an unknown id', async () => {
    expect((await backend.requestTestNotification(randomUUID())).statusCode).toBe(404);
  });

  test('answers 502 when the provider does not accept it', async () => {
    const { deviceId } = await backend.addSubscriber();
    backend.sendPush.mockResolvedValue({ status: 'permanent-failure', reason: 'APNs 400: BadDeviceToken' });
    expect((await backend.requestTestNotification(deviceId)).statusCode).toBe(502);
  });

  test('deletes a subscription whose token is unregistered', async () => {
    const { deviceId } = await backend.addSubscriber();
    backend.sendPush.mockResolvedValue({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
    expect((await backend.requestTestNotification(deviceId)).statusCode).toBe(404);
    expect(await selectSubscriptions()).toEqual([]);
  });

  test('answers 404 to two concurrent requests for an unregistered token', async () => {
    const { deviceId } = await backend.addSubscriber();
    const suspendedPushes = [backend.suspendNextPush(), backend.suspendNextPush()];
    const responses = Promise.all(suspendedPushes.map(() => backend.requestTestNotification(deviceId)));
    for (const endPush of await Promise.all(suspendedPushes)) {
      endPush({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
    }
    expect((await responses).map(({ statusCode }) => statusCode)).toEqual([404, 404]);
  });

  test('answers 429 to the sixth request of an address in a minute', async () => {
    const { deviceId } = await backend.addSubscriber();
    const statusCodes = [];
    while (statusCodes.length < 6)
      statusCodes.push((await backend.requestTestNotification(deviceId)).statusCode);
    expect(statusCodes).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test('leaves database connections for a warning while 20 of them are in progress', async () => {
    const { deviceId } = await backend.addSubscriber();
    const pendingOutcome = new Promise((resolve) => onTestFinished(() => resolve({ status: 'sent' })));
    backend.sendPush.mockImplementation(async (_pushToken, { data }) =>
      data.type === 'test' ? pendingOutcome : { status: 'sent' },
    );
    void Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        backend.requestTestNotification(deviceId, { remoteAddress: `192.0.2.${index}` }),
      ),
    );
    await expect.poll(() => backend.sendPush).toHaveBeenCalled();
    await backend.pollFeatures([buildAlertFeature()]);
    expect(await backend.sendBatch()).toBe(1);
  });
});

describe.each(['putSubscription', 'deleteSubscription', 'requestTestNotification'])('%s', (requestName) => {
  test('answers 400 for an id that is not a UUID', async () => {
    const response = await backend[requestName]('device-1', buildSubscription());
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe('deviceId: Invalid UUID');
  });

  test('answers 503 without a database connection', async () => {
    const closedPool = createPool(database.url, () => undefined);
    await closedPool.end();
    const disconnectedBackend = await createWarningsBackend({ pool: closedPool });
    const response = await disconnectedBackend[requestName](randomUUID(), buildSubscription());
    expect(response.statusCode).toBe(503);
    expect(response.json().error).toBe('database-unavailable');
  });
});

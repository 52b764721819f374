import { beforeEach, describe, expect, test } from 'vitest';

import { buildAlertFeature, WARNING_END_MS } from '@/test/support/alert-builders';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { setUpTestDatabase } from '@/test/support/test-database';
import {
  buildSubscription,
  createWarningsBackend,
  insertSubscriptions,
} from '@/test/support/warnings-backend';

const TRANSIENT_FAILURE = { status: 'transient-failure', reason: 'APNs 503: ServiceUnavailable' };
const PERMANENT_FAILURE = { status: 'permanent-failure', reason: 'APNs 400: BadDeviceToken' };

const database = setUpTestDatabase();
const tornado = buildAlertFeature();
const thunderstorm = buildAlertFeature({ event: 'Severe Thunderstorm Warning', damageThreat: 'destructive' });
let backend;
let subscriber;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
  subscriber = await backend.addSubscriber();
});

describe('order', () => {
  const getSentTitles = () => backend.sentPushes.map(({ title }) => title);

  test('a tornado warning is sent before a destructive thunderstorm warning', async () => {
    await backend.pollAndDeliver([thunderstorm, tornado]);
    expect(getSentTitles()).toEqual(['Tornado Warning', 'Severe Thunderstorm Warning']);
  });

  test('a tornado warning is sent before an earlier backlog that exceeds one batch', async () => {
    await insertSubscriptions(database, 500);
    await backend.pollFeatures([thunderstorm]);
    backend.clock.advanceTime(30_000);
    await backend.pollAndDeliver([thunderstorm, tornado]);
    expect(getSentTitles()).toEqual(Array(500).fill('Tornado Warning'));
  });
});

test('a delivery in progress is not claimed by another worker', async () => {
  const suspendedPush = backend.suspendNextPush();
  const delivery = backend.pollAndDeliver([tornado]);
  const endPush = await suspendedPush;
  const otherBatchSize = await backend.sendBatch();
  endPush();
  await delivery;
  expect(otherBatchSize).toBe(0);
});

describe('after a transient failure', () => {
  beforeEach(async () => {
    backend.sendPush.mockResolvedValueOnce(TRANSIENT_FAILURE);
    await backend.pollAndDeliver([tornado]);
  });

  test('the delay before each retry doubles from 2 s to at most 60 s', async () => {
    backend.sendPush.mockResolvedValue(TRANSIENT_FAILURE);
    const retrySeconds = [];
    for (let second = 1; second <= 182; second++) {
      backend.clock.advanceTime(1000);
      if ((await backend.sendBatch()) > 0) retrySeconds.push(second);
    }
    expect(retrySeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
  });

  test('the retry has the collapse id of the first attempt, so that it replaces that notification', async () => {
    backend.clock.advanceTime(2000);
    await backend.pollAndDeliver([buildAlertFeature({ action: 'CON', sentMinute: 1 })]);
    expect(backend.sendPush.mock.calls.map(([, { collapseId }]) => collapseId)).toEqual([
      'KDEV.TO.W.0042.260601T1845Z',
      'KDEV.TO.W.0042.260601T1845Z',
    ]);
  });

  test('the retry goes to a token that was rotated meanwhile', async () => {
    await backend.putSubscription(subscriber.deviceId, buildSubscription({ pushToken: 'rotated-token' }));
    backend.clock.advanceTime(2000);
    await backend.sendBatch();
    expect(backend.sentPushes).toMatchObject([{ pushToken: 'rotated-token' }]);
  });

  test('no retry is made once the warning has ended', async () => {
    backend.clock.setTime(WARNING_END_MS);
    expect(await backend.sendBatch()).toBe(0);
  });

  test('a restarted backend makes the retry before its first poll', async () => {
    const restartedBackend = await createWarningsBackend(database);
    restartedBackend.clock.advanceTime(2000);
    await restartedBackend.sendBatch();
    expect(restartedBackend.sentPushes).toHaveLength(1);
  });
});

describe('after a permanent failure', () => {
  beforeEach(async () => {
    backend.sendPush.mockResolvedValueOnce(PERMANENT_FAILURE);
    await backend.pollAndDeliver([tornado]);
  });

  test('no retry is made', async () => {
    backend.clock.advanceTime(60_000);
    await backend.pollAndDeliver([tornado]);
    expect(backend.sendPush).toHaveBeenCalledOnce();
  });

  test('the subscription remains', async () => {
    expect(await database.selectRows('warning_subscriptions')).toHaveLength(1);
  });
});

test('only the failed push of a batch is retried', async () => {
  await backend.addSubscriber();
  backend.sendPush.mockResolvedValueOnce(TRANSIENT_FAILURE);
  await backend.pollAndDeliver([tornado]);
  backend.clock.advanceTime(2000);
  expect(await backend.sendBatch()).toBe(1);
});

test('the failures of a batch are logged in one line', async () => {
  await backend.addSubscriber();
  backend.sendPush.mockResolvedValue(TRANSIENT_FAILURE);
  await backend.pollAndDeliver([tornado]);
  expect(backend.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { failureCount: 2, reasons: ['APNs 503: ServiceUnavailable'] },
  ]);
});

describe('an unregistered token', () => {
  test('deletes its subscription', async () => {
    backend.sendPush.mockResolvedValue({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
    await backend.pollAndDeliver([tornado]);
    expect(await database.selectRows('warning_subscriptions')).toEqual([]);
  });

  test('does not delete a subscription that was saved after the token became invalid', async () => {
    backend.sendPush.mockResolvedValue({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS - 1 });
    await backend.pollAndDeliver([tornado]);
    expect(await database.selectRows('warning_subscriptions')).toHaveLength(1);
  });

  test('that is rotated during the push does not lose the warning', async () => {
    const suspendedPush = backend.suspendNextPush();
    const delivery = backend.pollAndDeliver([tornado]);
    const endPush = await suspendedPush;
    await backend.putSubscription(subscriber.deviceId, buildSubscription({ pushToken: 'rotated-token' }));
    endPush({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
    await delivery;
    backend.clock.advanceTime(2000);
    await backend.pollAndDeliver([tornado]);
    expect(backend.sentPushes).toMatchObject([{ pushToken: 'rotated-token' }]);
  });

  test('does not prevent the device from subscribing with a new token', async () => {
    backend.sendPush.mockResolvedValue({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
    await backend.pollAndDeliver([tornado]);
    const response = await backend.putSubscription(subscriber.deviceId, buildSubscription());
    expect(response.statusCode).toBe(204);
  });
});

import { createHash, randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { runInTransaction } from '@/database/pool';
import { deleteSubscription } from '@/database/warning-subscriptions';
import { buildAlertFeature } from '@/test/support/alert-builders';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { setUpTestDatabase } from '@/test/support/test-database';
import {
  buildSubscription,
  createWarningsBackend,
  waitForBlockedTransaction,
} from '@/test/support/warnings-backend';

const TRANSIENT_FAILURE = { status: 'transient-failure', reason: 'APNs 503: ServiceUnavailable' };

const database = setUpTestDatabase();
const tornado = buildAlertFeature();
let backend;
let deviceId;
let subscription;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
  ({ deviceId, subscription } = await backend.addSubscriber({ latRounded: 32.27, lonRounded: -90.13 }));
});

test('DELETE answers 204 for an unknown id', async () => {
  expect((await backend.deleteSubscription(randomUUID())).statusCode).toBe(204);
});

test('a repeated DELETE answers 204', async () => {
  await backend.deleteSubscription(deviceId);
  expect((await backend.deleteSubscription(deviceId)).statusCode).toBe(204);
});

describe('a delayed PUT', () => {
  test('answers 410 and does not recreate the subscription', async () => {
    await backend.deleteSubscription(deviceId);
    expect((await backend.putSubscription(deviceId, subscription)).statusCode).toBe(410);
    expect(await database.selectRows('warning_subscriptions')).toEqual([]);
  });

  test('answers 410 when it is the first PUT of its id', async () => {
    const newDeviceId = randomUUID();
    await backend.deleteSubscription(newDeviceId);
    expect((await backend.putSubscription(newDeviceId, subscription)).statusCode).toBe(410);
  });

  test('answers 410 for the id in upper case', async () => {
    await backend.deleteSubscription(deviceId);
    expect((await backend.putSubscription(deviceId.toUpperCase(), subscription)).statusCode).toBe(410);
  });

  test('leaves no subscription in 50 races with DELETE', async () => {
    for (let raceIndex = 0; raceIndex < 50; raceIndex++) {
      const racingId = randomUUID();
      await Promise.all([
        backend.deleteSubscription(racingId),
        backend.putSubscription(racingId, buildSubscription()),
      ]);
    }
    expect(await database.selectRows('warning_subscriptions')).toMatchObject([{ device_id: deviceId }]);
  });
});

describe('no push starts after DELETE', () => {
  test('for a new warning', async () => {
    await backend.deleteSubscription(deviceId);
    await backend.pollAndDeliver([tornado]);
    expect(backend.sendPush).not.toHaveBeenCalled();
  });

  test('for a queued delivery', async () => {
    await backend.pollFeatures([tornado]);
    await backend.deleteSubscription(deviceId);
    expect(await backend.sendBatch()).toBe(0);
  });

  test('for a pending retry', async () => {
    backend.sendPush.mockResolvedValueOnce(TRANSIENT_FAILURE);
    await backend.pollAndDeliver([tornado]);
    await backend.deleteSubscription(deviceId);
    backend.clock.advanceTime(2000);
    expect(await backend.sendBatch()).toBe(0);
  });
});

describe.each([
  ['warning', () => backend.pollAndDeliver([tornado])],
  ['test notification', () => backend.requestTestNotification(deviceId)],
])('during the push of a %s', (_name, startPush) => {
  test.each([
    { status: 'sent' },
    TRANSIENT_FAILURE,
    { status: 'unregistered', unregisteredAtMs: TEST_TIME_MS },
  ])('DELETE waits for the outcome $status and then succeeds', async (outcome) => {
    const suspendedPush = backend.suspendNextPush();
    const push = startPush();
    const endPush = await suspendedPush;
    const deletion = backend.deleteSubscription(deviceId);
    await waitForBlockedTransaction(database).finally(() => endPush(outcome));
    await push;
    expect((await deletion).statusCode).toBe(204);
    expect(await database.selectRows('warning_subscriptions')).toEqual([]);
  });
});

test('a deletion that commits during matching does not prevent the other notifications', async () => {
  const other = await backend.addSubscriber();
  let delivery;
  await runInTransaction(database.pool, async (transaction) => {
    await deleteSubscription(transaction, deviceId);
    delivery = backend.pollAndDeliver([tornado]);
    await waitForBlockedTransaction(database);
  });
  await delivery;
  expect(backend.sentPushes).toMatchObject([{ pushToken: other.subscription.pushToken }]);
});

describe('personal data', () => {
  /** The last two values are a corner of the location's cell. */
  const findPersonalData = (text: string) =>
    [deviceId, subscription.pushToken, '32.27', '90.13', '3226.5', '9013.5'].filter((value) =>
      text.includes(value),
    );

  async function dumpTables() {
    const { rows } = await database.pool.query(
      'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()',
    );
    return JSON.stringify(await Promise.all(rows.map(({ tablename }) => database.selectRows(tablename))));
  }

  test('no table holds the id, token or location after DELETE', async () => {
    await backend.pollAndDeliver([tornado]);
    expect(findPersonalData(await dumpTables())).toHaveLength(6);
    await backend.deleteSubscription(deviceId);
    expect(findPersonalData(await dumpTables())).toEqual([]);
  });

  test('the SHA-256 of the id remains after DELETE', async () => {
    await backend.deleteSubscription(deviceId);
    expect(await database.selectRows('deleted_device_ids')).toEqual([
      {
        device_id_sha256: createHash('sha256').update(deviceId).digest(),
        deleted_at: new Date(TEST_TIME_MS),
      },
    ]);
  });

  test('the log lines of failed pushes hold no id, token or location', async () => {
    backend.sendPush.mockResolvedValue(TRANSIENT_FAILURE);
    await backend.pollAndDeliver([tornado]);
    await backend.requestTestNotification(deviceId);
    await backend.deleteSubscription(deviceId);
    expect(backend.logLines.map(findPersonalData)).toEqual([[], []]);
  });

  test('the log line of a PostgreSQL error that quotes the row holds no id, token or location', async () => {
    await database.pool.query(
      'ALTER TABLE warning_subscriptions ADD CONSTRAINT failing CHECK (false) NOT VALID',
    );
    onTestFinished(() => database.pool.query('ALTER TABLE warning_subscriptions DROP CONSTRAINT failing'));
    await backend.putSubscription(deviceId, subscription);
    expect(backend.logLines.map(findPersonalData)).toEqual([[]]);
  });
});

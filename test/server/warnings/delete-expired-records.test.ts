import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { deleteExpiredRecords } from '@/server/warnings/delete-expired-records';
import { buildAlertFeature, WARNING_END_MS } from '@/test/support/alert-builders';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { setUpTestDatabase } from '@/test/support/test-database';
import { createWarningsBackend } from '@/test/support/warnings-backend';

const database = setUpTestDatabase();

beforeEach(async () => {
  const backend = await createWarningsBackend(database);
  await backend.addSubscriber();
  await backend.pollAndDeliver([buildAlertFeature()]);
  await backend.deleteSubscription(randomUUID());
});

async function countRowsAfterCleanup(table: string, nowMs: number) {
  await deleteExpiredRecords(database.pool, nowMs);
  return (await database.selectRows(table)).length;
}

test.each(['warnings', 'warning_deliveries'])(
  'rows of %s last for a day after the warning ends',
  async (table) => {
    expect(await countRowsAfterCleanup(table, WARNING_END_MS + DAY_MS)).toBe(1);
    expect(await countRowsAfterCleanup(table, WARNING_END_MS + DAY_MS + 1)).toBe(0);
  },
);

test('the hash of a deleted id lasts for a day', async () => {
  expect(await countRowsAfterCleanup('deleted_device_ids', TEST_TIME_MS + DAY_MS)).toBe(1);
  expect(await countRowsAfterCleanup('deleted_device_ids', TEST_TIME_MS + DAY_MS + 1)).toBe(0);
});

test('a subscription remains after two years without a PUT', async () => {
  expect(await countRowsAfterCleanup('warning_subscriptions', TEST_TIME_MS + 730 * DAY_MS)).toBe(1);
});

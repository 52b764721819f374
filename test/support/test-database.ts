import { afterAll, beforeAll, beforeEach } from 'vitest';

import { selectStrikesAsJson } from '@/database/strikes';
import { type DevDatabase, openTemporarySchema } from '@/dev/dev-database';

/** One temporary schema for the test file, whose tables are emptied before each test. */
export function setUpTestDatabase() {
  const database = {} as DevDatabase;
  beforeAll(async () => void Object.assign(database, await openTemporarySchema()));
  beforeEach(() =>
    database.pool.query(
      'DELETE FROM strikes; DELETE FROM warning_subscriptions; DELETE FROM warnings; DELETE FROM deleted_device_ids',
    ),
  );
  afterAll(() => database.close());
  return Object.assign(database, {
    selectRows: async (table: string) => (await database.pool.query(`SELECT * FROM ${table}`)).rows,
    selectStrikes: async () => JSON.parse(await selectStrikesAsJson(database.pool, 0, 9e12)),
  });
}

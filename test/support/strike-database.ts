import { afterAll, beforeAll, beforeEach } from 'vitest';

import { selectStrikesAsJson } from '@/database/strikes';
import { type DevDatabase, openTemporarySchema } from '@/dev/dev-database';

/** One temporary schema for the test file, whose strikes are deleted before each test. */
export function setUpStrikeDatabase() {
  const database = {} as DevDatabase;
  beforeAll(async () => void Object.assign(database, await openTemporarySchema()));
  beforeEach(() => database.pool.query('DELETE FROM strikes'));
  afterAll(() => database.close());
  return database;
}

export async function selectAllStrikes(database: DevDatabase) {
  return JSON.parse(await selectStrikesAsJson(database.pool, 0, 9e12));
}

import { randomUUID } from 'node:crypto';

import { escapeIdentifier, type Pool } from 'pg';

import { migrateDatabase } from '@/database/migrate';
import { createPool } from '@/database/pool';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface DevDatabase {
  /** DATABASE_URL with the schema as its search_path. */
  url: string;
  pool: Pool;
  close: () => Promise<void>;
}

/** Creates the schema in the DATABASE_URL database if it is missing, and migrates it. */
export async function openSchema(schemaName: string): Promise<DevDatabase> {
  const url = new URL(DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  const pool = createPool(url.href, (error) => console.error(`PostgreSQL connection: ${error.message}`));
  await pool.query(`CREATE SCHEMA IF NOT EXISTS ${escapeIdentifier(schemaName)}`);
  await migrateDatabase(pool);
  return { url: url.href, pool, close: () => pool.end() };
}

/** A new, migrated schema that `close` drops. */
export async function openTemporarySchema(): Promise<DevDatabase> {
  const schemaName = `afterflash_test_${randomUUID().replaceAll('-', '')}`;
  const database = await openSchema(schemaName);
  return {
    ...database,
    close: async () => {
      await database.pool.query(`DROP SCHEMA ${escapeIdentifier(schemaName)} CASCADE`);
      await database.close();
    },
  };
}

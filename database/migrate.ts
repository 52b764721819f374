import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

/** Applies pending migrations to the first schema of the connection's search_path. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    // The message is empty when every address of the host refuses the connection.
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`, {
      cause,
    });
  });
  try {
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsSchema: rows[0]?.schema,
      migrationsTable: 'migrations',
      // Instances that start together take turns.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}

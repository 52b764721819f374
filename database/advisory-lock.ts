import type { PoolClient } from 'pg';

/** Waits for any other transaction that has locked `key`, then holds the lock until this transaction ends. */
export async function acquireAdvisoryLock(transaction: PoolClient, key: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

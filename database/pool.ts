import { Pool, type PoolClient } from 'pg';

/** A pool, or one connection inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

const MAX_CONNECTION_COUNT = 16;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
/** Makes PostgreSQL release the locks of an instance that lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const HEALTH_QUERY = { text: 'SELECT 1', query_timeout: 2000 };

/** `onError` receives the errors of broken connections, which the pool then replaces. */
export function createPool(databaseUrl: string, onError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle connections.
  pool.on('error', onError);
  pool.on('acquire', (client) => client.on('error', onError));
  pool.on('release', (_error, client) => client.off('error', onError));
  return pool;
}

export function isDatabaseReachable(pool: Pool): Promise<boolean> {
  return pool.query(HEALTH_QUERY).then(
    () => true,
    () => false,
  );
}

/** Commits when `operation` resolves. Otherwise closes the connection, which rolls the transaction back. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

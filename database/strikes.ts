import type { PoolClient } from 'pg';

import type { StrikeRecord } from '@/domain/strikes/feed-messages';

import type { Queryable } from './pool';

/** Makes other writers wait until the transaction ends. The key is the table's OID, so schemas do not share it. */
export async function lockStrikeInsertion(client: PoolClient): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock('strikes'::regclass::bigint)`);
}

export async function insertStrikes(database: Queryable, strikes: StrikeRecord[]): Promise<void> {
  await database.query(
    'INSERT INTO strikes (time_ns, lat, lon) SELECT * FROM unnest($1::bigint[], $2::float8[], $3::float8[])',
    [strikes.map(({ timeNs }) => timeNs), strikes.map(({ lat }) => lat), strikes.map(({ lon }) => lon)],
  );
}

/** Returns the strikes within `toleranceNs` (inclusive) of any of `timesNs`. */
export async function selectStrikesNearTimes(
  database: Queryable,
  timesNs: string[],
  toleranceNs: number,
): Promise<StrikeRecord[]> {
  const { rows } = await database.query<StrikeRecord>(
    `SELECT time_ns::text AS "timeNs", lat, lon
     FROM unnest($1::bigint[]) AS center_ns
     JOIN strikes ON time_ns BETWEEN center_ns - $2 AND center_ns + $2`,
    [timesNs, toleranceNs],
  );
  return rows;
}

/**
 * Returns a JSON array of the StrikeRecords from `startMs` (inclusive) to `endMs` (exclusive), oldest first.
 * PostgreSQL serializes it, because parsing thousands of rows here would delay the live feed.
 */
export async function selectStrikesAsJson(
  database: Queryable,
  startMs: number,
  endMs: number,
): Promise<string> {
  const { rows } = await database.query<{ json: string | null }>(
    `SELECT array_to_json(array_agg(record ORDER BY time_ns))::text AS json
     FROM strikes, LATERAL (SELECT time_ns::text AS "timeNs", lat, lon) AS record
     WHERE time_ns >= $1::bigint * 1000000 AND time_ns < $2::bigint * 1000000`,
    [startMs, endMs],
  );
  return rows[0]?.json ?? '[]';
}

export async function deleteStrikesBefore(database: Queryable, timeMs: number): Promise<void> {
  await database.query('DELETE FROM strikes WHERE time_ns < $1::bigint * 1000000', [timeMs]);
}

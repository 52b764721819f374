import type { Pool } from 'pg';

import { removeDeviceIdsDeletedBefore } from '@/database/deleted-device-ids';
import { deleteWarningsExpiredBefore } from '@/database/warnings';
import { DAY_MS } from '@/domain/time';

const DELETED_ID_RETENTION_MS = DAY_MS;
const EXPIRED_WARNING_RETENTION_MS = DAY_MS;

/** Subscriptions are not among these records: they never expire for inactivity. */
export async function deleteExpiredRecords(pool: Pool, nowMs: number): Promise<void> {
  await removeDeviceIdsDeletedBefore(pool, nowMs - DELETED_ID_RETENTION_MS);
  await deleteWarningsExpiredBefore(pool, nowMs - EXPIRED_WARNING_RETENTION_MS);
}

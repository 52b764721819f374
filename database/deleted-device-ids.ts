import type { Queryable } from './pool';

/** Stores only the SHA-256 of `deviceId`. */
export async function saveDeletedDeviceId(
  database: Queryable,
  deviceId: string,
  nowMs: number,
): Promise<void> {
  await database.query(
    `INSERT INTO deleted_device_ids (device_id_sha256, deleted_at) VALUES (sha256($1), $2)
     ON CONFLICT (device_id_sha256) DO UPDATE SET deleted_at = excluded.deleted_at`,
    [deviceId, new Date(nowMs)],
  );
}

export async function isDeviceIdDeleted(database: Queryable, deviceId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_device_ids WHERE device_id_sha256 = sha256($1)',
    [deviceId],
  );
  return rowCount === 1;
}

export async function removeDeviceIdsDeletedBefore(database: Queryable, cutoffMs: number): Promise<void> {
  await database.query('DELETE FROM deleted_device_ids WHERE deleted_at < $1', [new Date(cutoffMs)]);
}

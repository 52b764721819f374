import type { Pool, PoolClient } from 'pg';

import type { Subscription } from '@/domain/warnings/subscription';

import type { Queryable } from './pool';

type PushRecipient = Pick<Subscription, 'pushToken' | 'platform'>;

/** Updates the row of a known deviceId in place, so that its deliveries remain. */
export async function saveSubscription(
  database: Queryable,
  deviceId: string,
  { pushToken, platform, latRounded, lonRounded }: Subscription,
  nowMs: number,
): Promise<void> {
  await database.query(
    `INSERT INTO warning_subscriptions (device_id, push_token, platform, lat_rounded, lon_rounded, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (device_id) DO UPDATE
     SET push_token = $2, platform = $3, lat_rounded = $4, lon_rounded = $5, updated_at = $6`,
    [deviceId, pushToken, platform, latRounded, lonRounded, new Date(nowMs)],
  );
}

/** The subscription cannot be deleted until the transaction ends. */
export async function lockPushRecipient(
  transaction: PoolClient,
  deviceId: string,
): Promise<PushRecipient | undefined> {
  const { rows } = await transaction.query<PushRecipient>(
    'SELECT push_token AS "pushToken", platform FROM warning_subscriptions WHERE device_id = $1 FOR KEY SHARE',
    [deviceId],
  );
  return rows[0];
}

/** Also deletes the device's deliveries, and therefore waits for any that a worker has claimed. */
export async function deleteSubscription(database: Queryable, deviceId: string): Promise<void> {
  await database.query('DELETE FROM warning_subscriptions WHERE device_id = $1', [deviceId]);
}

/** Deletes the subscription that has `pushToken` under an id other than `deviceId`, as after a reinstall. */
export async function deleteReplacedSubscription(
  database: Queryable,
  deviceId: string,
  pushToken: string,
): Promise<void> {
  await database.query('DELETE FROM warning_subscriptions WHERE push_token = $1 AND device_id <> $2', [
    pushToken,
    deviceId,
  ]);
}

/**
 * Keeps a subscription that was saved after `unregisteredAtMs`, because its device has registered again.
 * It takes the pool, because inside the transaction of a push it could deadlock with another deletion.
 */
export async function deleteUnregisteredSubscription(
  pool: Pool,
  pushToken: string,
  unregisteredAtMs: number,
): Promise<void> {
  await pool.query('DELETE FROM warning_subscriptions WHERE push_token = $1 AND updated_at <= $2', [
    pushToken,
    new Date(unregisteredAtMs),
  ]);
}

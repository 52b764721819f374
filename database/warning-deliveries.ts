import type { PoolClient } from 'pg';

import { getDeliveryPriority, getThreatLevel } from '@/domain/warnings/ranking';
import type { PushPlatform } from '@/domain/warnings/subscription';
import type { Warning } from '@/domain/warnings/warning';

import type { Queryable } from './pool';

export interface Delivery {
  deviceId: string;
  eventKey: string;
  pushToken: string;
  /** The number of earlier attempts. */
  attemptCount: number;
}

interface DeliveryAttempt {
  deviceId: string;
  eventKey: string;
  /** null completes the delivery. */
  nextAttemptMs: number | null;
}

/** A polygon literal in hundredths of a degree, the unit of warning_subscriptions.cell. */
function formatRing(ring: [number, number][]): string {
  return ring.map(([lon, lat]) => `(${lon * 100},${lat * 100})`).join(',');
}

/**
 * Queues `warning` for subscriptions whose cell touches its area, at most `maxCount` a polygon, and returns
 * their count. A device that already has a delivery for the event is queued again only when the threat rises.
 */
export async function enqueueDeliveries(
  database: Queryable,
  warning: Warning,
  { nowMs, maxCount }: { nowMs: number; maxCount: number },
): Promise<number> {
  let queuedCount = 0;
  for (const polygon of warning.polygons) {
    const [outerRing, ...holes] = polygon.map(formatRing);
    // ON CONFLICT alone would wait for the rows that workers have claimed, so EXCEPT omits them first.
    // NOT EXISTS would too, but it gets a quadratic plan while the event is new to the planner's statistics.
    // Without FOR KEY SHARE, one concurrently deleted subscription fails the whole statement.
    const { rowCount } = await database.query(
      `INSERT INTO warning_deliveries (device_id, platform, event_key, priority, threat_level, next_attempt_at)
       SELECT device_id, platform, $1::text, $2, $3::smallint, $4
       FROM warning_subscriptions
       WHERE device_id IN (
         SELECT device_id FROM warning_subscriptions WHERE cell && $5 AND NOT cell <@ ANY ($6)
         EXCEPT
         SELECT device_id FROM warning_deliveries WHERE event_key = $1 AND threat_level >= $3
       )
       LIMIT $7
       FOR KEY SHARE
       ON CONFLICT (device_id, event_key) DO UPDATE
       SET threat_level = $3, next_attempt_at = $4, attempt_count = 0
       WHERE excluded.threat_level > warning_deliveries.threat_level`,
      [
        warning.eventKey,
        getDeliveryPriority(warning),
        getThreatLevel(warning),
        new Date(nowMs),
        outerRing,
        holes,
        maxCount,
      ],
    );
    queuedCount += rowCount ?? 0;
  }
  return queuedCount;
}

/**
 * Locks the most urgent due deliveries of unexpired warnings until the transaction ends. Other workers skip
 * them, and they are due again at once if this process dies.
 */
export async function claimDueDeliveries(
  transaction: PoolClient,
  { platform, nowMs, maxCount }: { platform: PushPlatform; nowMs: number; maxCount: number },
): Promise<Delivery[]> {
  const { rows } = await transaction.query<Delivery>(
    `SELECT device_id AS "deviceId", event_key AS "eventKey", push_token AS "pushToken",
            attempt_count AS "attemptCount"
     FROM (
       SELECT device_id, event_key, attempt_count, priority
       FROM warning_deliveries
       WHERE platform = $1 AND next_attempt_at <= $2
         AND event_key NOT IN (SELECT event_key FROM warnings WHERE expires_at <= $2)
       ORDER BY priority, next_attempt_at
       LIMIT $3
       FOR UPDATE SKIP LOCKED
     ) AS claimed
     JOIN warning_subscriptions USING (device_id)
     ORDER BY priority`,
    [platform, new Date(nowMs), maxCount],
  );
  return rows;
}

export async function recordDeliveryAttempts(
  database: Queryable,
  attempts: DeliveryAttempt[],
): Promise<void> {
  await database.query(
    `UPDATE warning_deliveries AS delivery
     SET attempt_count = attempt_count + 1, next_attempt_at = to_timestamp(attempt.next_attempt_ms / 1000)
     FROM unnest($1::uuid[], $2::text[], $3::float8[]) AS attempt (device_id, event_key, next_attempt_ms)
     WHERE delivery.device_id = attempt.device_id AND delivery.event_key = attempt.event_key`,
    [
      attempts.map(({ deviceId }) => deviceId),
      attempts.map(({ eventKey }) => eventKey),
      attempts.map(({ nextAttemptMs }) => nextAttemptMs),
    ],
  );
}

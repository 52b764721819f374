import { getThreatLevel } from '@/domain/warnings/ranking';
import type { Warning } from '@/domain/warnings/warning';

import type { Queryable } from './pool';

/**
 * Stores `warning` unless a later version of its event is stored. In both cases the event's row stays
 * locked until the transaction ends.
 */
export async function saveWarning(database: Queryable, warning: Warning, sentAtMs: number): Promise<void> {
  await database.query(
    `INSERT INTO warnings (event_key, sent_at, expires_at, threat_level, content)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (event_key) DO UPDATE
     SET sent_at = $2, expires_at = $3, threat_level = $4, content = $5
     WHERE (excluded.sent_at, excluded.threat_level) >= (warnings.sent_at, warnings.threat_level)`,
    [warning.eventKey, new Date(sentAtMs), new Date(warning.expires), getThreatLevel(warning), warning],
  );
}

export async function getWarning(database: Queryable, eventKey: string): Promise<Warning> {
  const { rows } = await database.query<{ content: Warning }>(
    'SELECT content FROM warnings WHERE event_key = $1',
    [eventKey],
  );
  if (!rows[0]) throw new Error(`No warning is stored for eventKey ${eventKey}`);
  return rows[0].content;
}

/** Also deletes their deliveries. */
export async function deleteWarningsExpiredBefore(database: Queryable, cutoffMs: number): Promise<void> {
  await database.query('DELETE FROM warnings WHERE expires_at < $1', [new Date(cutoffMs)]);
}

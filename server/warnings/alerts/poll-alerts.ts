import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { runInTransaction } from '@/database/pool';
import { enqueueDeliveries } from '@/database/warning-deliveries';
import { getWarning, saveWarning } from '@/database/warnings';
import type { Clock } from '@/domain/time';

import { hasPolygon, type ActiveAlerts } from './active-alerts';
import type { AlertSource } from './alert-source';
import { parseAlert, type Alert } from './parse-alert';

const ENQUEUE_BATCH_SIZE = 10_000;

interface PollDependencies {
  pool: Pool;
  clock: Clock;
  logger: FastifyBaseLogger;
  alertSource: AlertSource;
  activeAlerts: ActiveAlerts;
}

/** Refreshes `activeAlerts`, then queues each active warning for the subscriptions that it covers. */
export async function pollAlerts(dependencies: PollDependencies, signal: AbortSignal): Promise<void> {
  const { pool, clock, logger, alertSource, activeAlerts } = dependencies;
  try {
    activeAlerts.recordPoll(parseAlerts(await alertSource.fetchActiveAlerts(signal), logger));
  } catch (error) {
    if (signal.aborted) return;
    // The previous list still applies, also to devices that have subscribed or moved since.
    logger.warn({ err: error }, 'Alert poll failed');
  }

  for (const alert of activeAlerts.getAlerts()) {
    if (hasPolygon(alert)) await matchSubscriptions(pool, alert, clock.getNowMs());
    else logger.error({ alertId: alert.warning.alertId }, 'Skipped a warning that has no polygon');
  }
}

function parseAlerts(features: unknown[], logger: FastifyBaseLogger): Alert[] {
  return features.flatMap((feature, featureIndex) => {
    const result = parseAlert(feature);
    if (result.status === 'invalid') {
      logger.error({ featureIndex, reason: result.reason }, 'Skipped an invalid alert');
    }
    if (result.status !== 'parsed') return [];
    if (!result.hasVtec) logger.warn({ alertId: result.alert.warning.alertId }, 'Alert has no valid VTEC');
    return [result.alert];
  });
}

/** Commits in batches, so that the first pushes for a large city do not wait until its last is queued. */
async function matchSubscriptions(pool: Pool, { warning, sentAtMs }: Alert, nowMs: number): Promise<void> {
  let queuedCount: number;
  do {
    queuedCount = await runInTransaction(pool, async (transaction) => {
      // This locks the event, so that two instances do not match it at the same time.
      await saveWarning(transaction, warning, sentAtMs);
      // Another instance, or this one before a restart, can have stored a later version.
      const latestWarning = await getWarning(transaction, warning.eventKey);
      return enqueueDeliveries(transaction, latestWarning, { nowMs, maxCount: ENQUEUE_BATCH_SIZE });
    });
  } while (queuedCount >= ENQUEUE_BATCH_SIZE);
}

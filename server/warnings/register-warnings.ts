import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { MINUTE_MS, type Clock } from '@/domain/time';
import { subscriptionSchema } from '@/domain/warnings/subscription';
import { startPeriodicTask } from '@/server/periodic-task';

import { createActiveAlerts } from './alerts/active-alerts';
import type { AlertSource } from './alerts/alert-source';
import { pollAlerts } from './alerts/poll-alerts';
import { registerWarningListRoute } from './alerts/warning-list-route';
import { deleteExpiredRecords } from './delete-expired-records';
import { startDeliveryWorkers } from './delivery/delivery-workers';
import type { PushSenders } from './push/push-sender';
import { registerSubscriptionRoutes } from './subscriptions/subscription-routes';

const PUSH_PLATFORMS = subscriptionSchema.shape.platform.options;
const CLEANUP_INTERVAL_MS = MINUTE_MS;
const MAX_HEALTHY_POLL_AGE_MS = 3 * MINUTE_MS;

export interface WarningsOptions {
  pool: Pool;
  clock: Clock;
  /** null when it is not configured. */
  alertSource: AlertSource | null;
  pushSenders: PushSenders;
  pollIntervalMs: number;
}

export interface AlertPollHealth {
  status: 'ok' | 'failing' | 'not-configured';
  lastSuccessfulPollMs: number | null;
}

/** Adds the warnings routes and starts the background tasks. Closing `server` stops them and closes `pushSenders`. */
export function registerWarnings(
  server: FastifyInstance,
  { pool, clock, alertSource, pushSenders, pollIntervalMs }: WarningsOptions,
): { getAlertPollHealth: () => AlertPollHealth } {
  const logger = server.log;
  const activeAlerts = createActiveAlerts(clock);
  const hasAlertSource = alertSource !== null;
  registerSubscriptionRoutes(server, { pool, clock, pushSenders, hasAlertSource });
  registerWarningListRoute(server, { activeAlerts, hasAlertSource });

  const poller =
    alertSource &&
    startPeriodicTask({
      intervalMs: pollIntervalMs,
      run: (signal) => pollAlerts({ pool, clock, logger, alertSource, activeAlerts }, signal),
      onError: (error) => logger.error({ err: error }, 'Matching subscriptions failed'),
    });
  const cleanup = startPeriodicTask({
    intervalMs: CLEANUP_INTERVAL_MS,
    run: () => deleteExpiredRecords(pool, clock.getNowMs()),
    onError: (error) => logger.error({ err: error }, 'Deleting expired records failed'),
  });
  const workers = PUSH_PLATFORMS.flatMap((platform) => {
    const pushSender = pushSenders[platform];
    return pushSender ? startDeliveryWorkers({ pool, clock, logger, platform, pushSender }) : [];
  });

  server.addHook('onClose', async () => {
    await Promise.all([poller?.stop(), cleanup.stop(), ...workers.map((worker) => worker.stop())]);
    await Promise.all(Object.values(pushSenders).map((pushSender) => pushSender.close()));
  });

  function getAlertPollHealth(): AlertPollHealth {
    const lastSuccessfulPollMs = activeAlerts.getLastSuccessfulPollMs();
    if (!hasAlertSource) return { status: 'not-configured', lastSuccessfulPollMs };
    const isRecent =
      lastSuccessfulPollMs !== null && clock.getNowMs() - lastSuccessfulPollMs <= MAX_HEALTHY_POLL_AGE_MS;
    return { status: isRecent ? 'ok' : 'failing', lastSuccessfulPollMs };
  }

  return { getAlertPollHealth };
}

import { setTimeout as waitForDelay } from 'node:timers/promises';

import { SECOND_MS } from '@/domain/time';
import { startPeriodicTask, type PeriodicTask } from '@/server/periodic-task';

import { sendDeliveryBatch, type DeliveryDependencies } from './send-delivery-batch';

/** Each worker holds one database connection while it sends a batch. */
const WORKER_COUNT = 2;
const IDLE_INTERVAL_MS = 200;
/** Limits the rate of connection attempts and log lines while PostgreSQL is down. */
const ERROR_DELAY_MS = 2 * SECOND_MS;

/** Starts the workers of one platform, so that a provider that hangs does not delay the other's pushes. */
export function startDeliveryWorkers(dependencies: DeliveryDependencies): PeriodicTask[] {
  const { logger, platform } = dependencies;

  async function drainQueue(signal: AbortSignal): Promise<void> {
    try {
      while (!signal.aborted) {
        const attemptCount = await sendDeliveryBatch(dependencies);
        if (attemptCount === 0) return;
      }
    } catch (error) {
      await waitForDelay(ERROR_DELAY_MS, undefined, { signal });
      throw error;
    }
  }

  return Array.from({ length: WORKER_COUNT }, () =>
    startPeriodicTask({
      intervalMs: IDLE_INTERVAL_MS,
      run: drainQueue,
      onError: (error) => logger.error({ platform, err: error }, 'Delivery batch failed'),
    }),
  );
}

import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { runInTransaction } from '@/database/pool';
import { insertStrikes, lockStrikeInsertion, selectStrikesNearTimes } from '@/database/strikes';
import type { StrikeRecord } from '@/domain/strikes/feed-messages';
import { type Clock, SECOND_MS } from '@/domain/time';
import { startPeriodicTask } from '@/server/periodic-task';

import { createDuplicateFilter, DUPLICATE_TOLERANCE_NS } from './duplicate-filter';

const FLUSH_INTERVAL_MS = SECOND_MS;
const BATCH_SIZE = 2000;
/** About 10 hours of strikes at the usual rate. */
const MAX_QUEUE_LENGTH = 250_000;

interface StrikeWriter {
  enqueueStrike: (strike: StrikeRecord) => void;
  /** Stores every strike queued so far. Rejects if the database fails, and keeps those strikes queued. */
  flushQueue: () => Promise<void>;
  getQueueLength: () => number;
  /** Makes a last attempt to flush the queue. */
  stop: () => Promise<void>;
}

/** Skips discharges that are already stored, by another instance or by a commit whose response was lost. */
async function saveNewStrikes(pool: Pool, clock: Clock, strikes: StrikeRecord[]): Promise<void> {
  const timesNs = strikes.map(({ timeNs }) => timeNs);
  await runInTransaction(pool, async (client) => {
    await lockStrikeInsertion(client);
    const storedStrikes = await selectStrikesNearTimes(client, timesNs, DUPLICATE_TOLERANCE_NS);
    const { acceptStrike } = createDuplicateFilter(clock);
    storedStrikes.forEach(acceptStrike);
    await insertStrikes(client, strikes.filter(acceptStrike));
  });
}

export function startStrikeWriter(pool: Pool, clock: Clock, logger: FastifyBaseLogger): StrikeWriter {
  const queue: StrikeRecord[] = [];
  let activeFlush: Promise<void> | null = null;

  function enqueueStrike(strike: StrikeRecord): void {
    if (queue.length >= MAX_QUEUE_LENGTH) {
      queue.splice(0, BATCH_SIZE);
      logger.error(`The queue of unsaved strikes is full; dropped the oldest ${BATCH_SIZE}`);
    }
    queue.push(strike);
  }

  async function saveQueuedBatches(): Promise<void> {
    // The count is fixed first, because under load the queue is never empty.
    const batchCount = Math.ceil(queue.length / BATCH_SIZE);
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
      const batch = queue.splice(0, BATCH_SIZE);
      await saveNewStrikes(pool, clock, batch).catch((error: unknown) => {
        queue.unshift(...batch);
        throw error;
      });
    }
  }

  async function flushQueue(): Promise<void> {
    // A flush in progress omits the strikes that were queued after it started.
    await activeFlush;
    activeFlush ??= saveQueuedBatches().finally(() => (activeFlush = null));
    return activeFlush;
  }

  function logFailure(error: unknown): void {
    logger.error({ err: error, queuedStrikeCount: queue.length }, 'Saving strikes failed');
  }

  const flushTask = startPeriodicTask({
    intervalMs: FLUSH_INTERVAL_MS,
    run: flushQueue,
    onError: logFailure,
  });
  return {
    enqueueStrike,
    flushQueue,
    getQueueLength: () => queue.length,
    stop: async () => {
      await flushTask.stop();
      await flushQueue().catch(logFailure);
    },
  };
}

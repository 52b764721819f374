import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';

import { runInTransaction } from '@/database/pool';
import { claimDueDeliveries, recordDeliveryAttempts, type Delivery } from '@/database/warning-deliveries';
import { deleteUnregisteredSubscription } from '@/database/warning-subscriptions';
import { getWarning } from '@/database/warnings';
import { MINUTE_MS, SECOND_MS, type Clock } from '@/domain/time';
import type { PushPlatform } from '@/domain/warnings/subscription';
import { buildWarningMessage } from '@/server/warnings/push/push-messages';
import type { PushMessage, PushOutcome, PushSender } from '@/server/warnings/push/push-sender';

const BATCH_SIZE = 500;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface DeliveryDependencies {
  pool: Pool;
  clock: Clock;
  logger: FastifyBaseLogger;
  platform: PushPlatform;
  pushSender: PushSender;
}

type PreparedDelivery = Delivery & { message: PushMessage };
type Attempt = Delivery & { outcome: PushOutcome; nextAttemptMs: number | null };

/** Sends the platform's most urgent due deliveries concurrently. Returns their count, 0 when none is due. */
export async function sendDeliveryBatch(dependencies: DeliveryDependencies): Promise<number> {
  const { pool, clock, logger, platform } = dependencies;

  // The rows stay locked while their pushes are in progress, which is what makes DELETE wait for them.
  const attempts = await runInTransaction(pool, async (transaction) => {
    const nowMs = clock.getNowMs();
    const claimed = await claimDueDeliveries(transaction, { platform, nowMs, maxCount: BATCH_SIZE });
    if (claimed.length === 0) return [];
    const deliveries = await attachMessages(transaction, claimed);
    const results = await Promise.all(deliveries.map((delivery) => attemptDelivery(dependencies, delivery)));
    await recordDeliveryAttempts(transaction, results);
    return results;
  });

  logFailures(logger, attempts);
  for (const { pushToken, outcome } of attempts) {
    if (outcome.status === 'unregistered') {
      await deleteUnregisteredSubscription(pool, pushToken, outcome.unregisteredAtMs);
    }
  }
  return attempts.length;
}

async function attachMessages(transaction: PoolClient, deliveries: Delivery[]): Promise<PreparedDelivery[]> {
  const prepared: PreparedDelivery[] = [];
  for (const eventKey of new Set(deliveries.map((delivery) => delivery.eventKey))) {
    const message = buildWarningMessage(await getWarning(transaction, eventKey));
    const eventDeliveries = deliveries.filter((delivery) => delivery.eventKey === eventKey);
    prepared.push(...eventDeliveries.map((delivery) => ({ ...delivery, message })));
  }
  return prepared;
}

async function attemptDelivery(
  { pushSender, clock }: DeliveryDependencies,
  delivery: PreparedDelivery,
): Promise<Attempt> {
  const outcome = await pushSender.sendPush(delivery.pushToken, delivery.message);
  const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** delivery.attemptCount, MAX_RETRY_DELAY_MS);
  // The delivery to an unregistered token is deleted with its subscription, unless that has a new token.
  const isRetryable = outcome.status === 'transient-failure' || outcome.status === 'unregistered';
  const nextAttemptMs = isRetryable ? clock.getNowMs() + retryDelayMs : null;
  return { ...delivery, outcome, nextAttemptMs };
}

/** Logs one line for the batch, because a provider's outage fails every push in the same way. */
function logFailures(logger: FastifyBaseLogger, attempts: Attempt[]): void {
  const reasons = attempts.flatMap(({ outcome }) => ('reason' in outcome ? [outcome.reason] : []));
  if (reasons.length === 0) return;
  logger.error({ failureCount: reasons.length, reasons: [...new Set(reasons)] }, 'Pushes failed');
}

import type { Pool } from 'pg';

import { acquireAdvisoryLock } from '@/database/advisory-lock';
import { isDeviceIdDeleted, saveDeletedDeviceId } from '@/database/deleted-device-ids';
import { runInTransaction } from '@/database/pool';
import {
  deleteReplacedSubscription,
  deleteSubscription,
  deleteUnregisteredSubscription,
  lockPushRecipient,
  saveSubscription,
} from '@/database/warning-subscriptions';
import type { Clock } from '@/domain/time';
import type { Subscription } from '@/domain/warnings/subscription';
import { buildTestMessage } from '@/server/warnings/push/push-messages';
import type { PushOutcome, PushSenders } from '@/server/warnings/push/push-sender';

export interface SubscriptionDependencies {
  pool: Pool;
  clock: Clock;
  pushSenders: PushSenders;
}

type TestOutcome =
  (PushOutcome & { pushToken: string }) | { status: 'not-subscribed' } | { status: 'not-configured' };

export function subscribeDevice(
  { pool, clock }: SubscriptionDependencies,
  deviceId: string,
  subscription: Subscription,
): Promise<'saved' | 'already-deleted'> {
  return runInTransaction(pool, async (transaction) => {
    // Without this lock, unsubscribeDevice could commit between the check and the insert.
    await acquireAdvisoryLock(transaction, `device:${deviceId}`);
    if (await isDeviceIdDeleted(transaction, deviceId)) return 'already-deleted';

    await acquireAdvisoryLock(transaction, `token:${subscription.pushToken}`);
    await deleteReplacedSubscription(transaction, deviceId, subscription.pushToken);
    await saveSubscription(transaction, deviceId, subscription, clock.getNowMs());
    return 'saved';
  });
}

/**
 * Resolves after any push in progress to the device has ended. An unknown deviceId is recorded as deleted
 * too, because its first PUT can still be in transit.
 */
export function unsubscribeDevice(
  { pool, clock }: SubscriptionDependencies,
  deviceId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await acquireAdvisoryLock(transaction, `device:${deviceId}`);
    await deleteSubscription(transaction, deviceId);
    await saveDeletedDeviceId(transaction, deviceId, clock.getNowMs());
  });
}

/** Holds the subscription's lock while sending, so that unsubscribeDevice waits for this push too. */
export async function sendTestNotification(
  { pool, clock, pushSenders }: SubscriptionDependencies,
  deviceId: string,
): Promise<TestOutcome> {
  const outcome = await runInTransaction<TestOutcome>(pool, async (transaction) => {
    const recipient = await lockPushRecipient(transaction, deviceId);
    if (!recipient) return { status: 'not-subscribed' };
    const pushSender = pushSenders[recipient.platform];
    if (!pushSender) return { status: 'not-configured' };
    const { pushToken } = recipient;
    return { ...(await pushSender.sendPush(pushToken, buildTestMessage(clock.getNowMs()))), pushToken };
  });
  if (outcome.status === 'unregistered') {
    await deleteUnregisteredSubscription(pool, outcome.pushToken, outcome.unregisteredAtMs);
  }
  return outcome;
}

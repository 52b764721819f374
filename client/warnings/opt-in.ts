import { getHomeOffReason, isCurrentOptIn, type OffReason } from '@/domain/warnings/subscription-machine';

import type { SubscriptionContext } from './subscription-context';
import type { SubscriptionRequests } from './subscription-requests';

/** Takes the machine from off to on, or back to off with a reason. */
export async function runOptIn(
  { machine, phoneFollower, pushService, homeStore, createUuid }: SubscriptionContext,
  requests: SubscriptionRequests,
  shouldFollowPhone: boolean,
): Promise<void> {
  const { dispatchEvent } = machine.getState();
  const homeOffReason = getHomeOffReason(homeStore.getState().home);
  if (homeOffReason !== null) return dispatchEvent({ type: 'stopped', reason: homeOffReason });

  const deviceId = createUuid();
  // The user can turn warnings off, and on again, during any await.
  const hasEnded = (): boolean => !isCurrentOptIn(machine.getState().subscription, deviceId);
  const stopOptIn = (reason: OffReason): Promise<void> => dispatchEvent({ type: 'stopped', reason });

  await dispatchEvent({ type: 'opted-in', deviceId, shouldFollowPhone });
  if (hasEnded()) return;

  const isGranted = await pushService.requestPermission().catch(() => false);
  if (hasEnded()) return;
  if (!isGranted) return stopOptIn('notifications-denied');

  if (shouldFollowPhone) await phoneFollower.requestPermission();
  if (hasEnded()) return;

  await dispatchEvent({ type: 'prompts-answered' });
  if (hasEnded()) return;
  // A record whose deviceId is not stored could never be deleted.
  if (machine.getState().hasStorageFailed) return stopOptIn('storage-failure');

  await requests.createRecord(deviceId);
  if (hasEnded()) return;
  // If "on" is not stored, the next launch would turn warnings off without telling the user.
  if (machine.getState().hasStorageFailed) return stopOptIn('storage-failure');
}

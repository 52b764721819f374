import type { Unsubscribe } from '@/client/app-lifecycle';
import type { Position } from '@/domain/geo/position';
import { SECOND_MS } from '@/domain/time';
import { getHomeOffReason } from '@/domain/warnings/subscription-machine';

import type { SubscriptionContext } from './subscription-context';
import type { SubscriptionRequests } from './subscription-requests';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Makes the backend and the location updates match the machine's state. Every method is idempotent. */
interface SubscriptionSynchronizer {
  cleanUpEndedOptIns: () => Promise<void>;
  updateBackend: (reportedPosition?: Position) => Promise<void>;
  synchronizeSubscription: () => Promise<void>;
  startSynchronization: () => Unsubscribe;
}

export function createSubscriptionSynchronizer(
  { machine, phoneFollower, pushService, appLifecycle, homeStore }: SubscriptionContext,
  requests: SubscriptionRequests,
): SubscriptionSynchronizer {
  const { dispatchEvent, retryFailedWrite } = machine.getState();

  async function cleanUpEndedOptIns(): Promise<void> {
    await phoneFollower.reconcileUpdates();
    await requests.deletePendingRecords();
  }

  async function updateBackend(reportedPosition?: Position): Promise<void> {
    const homeOffReason = getHomeOffReason(homeStore.getState().home);
    if (homeOffReason === null) {
      await requests.updateRecord(reportedPosition);
    } else if (machine.getState().subscription.phase !== 'off') {
      await dispatchEvent({ type: 'stopped', reason: homeOffReason });
    }
    await cleanUpEndedOptIns();
  }

  async function clearResolvedReason(): Promise<void> {
    const hasPermission = await pushService.hasPermission().catch(() => false);
    const { subscription } = machine.getState();
    if (subscription.phase !== 'off') return;
    const isResolved =
      (subscription.reason === 'notifications-denied' && hasPermission) ||
      (subscription.reason === 'outside-us' && getHomeOffReason(homeStore.getState().home) === null);
    if (isResolved) await dispatchEvent({ type: 'reason-resolved' });
  }

  async function synchronizeSubscription(): Promise<void> {
    await Promise.all([retryFailedWrite(), clearResolvedReason(), updateBackend()]);
  }

  function retryFailedRequests(): void {
    const { subscription } = machine.getState();
    const hasUpdateFailed = subscription.phase === 'on' && subscription.hasUpdateFailed;
    if (hasUpdateFailed || subscription.deviceIdsToDelete.length > 0) void updateBackend();
  }

  function startSynchronization(): Unsubscribe {
    const retryTimer = setInterval(retryFailedRequests, RETRY_INTERVAL_MS);
    const handleChange = (): void => void synchronizeSubscription();
    const unsubscribers = [
      () => clearInterval(retryTimer),
      appLifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground) handleChange();
      }),
      pushService.onTokenChange(handleChange),
      homeStore.subscribe(handleChange),
    ];
    handleChange();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { cleanUpEndedOptIns, updateBackend, synchronizeSubscription, startSynchronization };
}

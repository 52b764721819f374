import pLimit from 'p-limit';

import type { Position } from '@/domain/geo/position';
import { isSignificantMove, type CoveredLocation } from '@/domain/warnings/covered-location';
import { isCurrentOptIn, type SubscriptionEvent } from '@/domain/warnings/subscription-machine';

import type { PushRegistration } from './push-service';
import type { PutOutcome } from './subscription-api';
import type { SubscriptionContext } from './subscription-context';

/** The calls run one at a time, so a DELETE never overtakes a PUT. Each dispatches its outcome as an event. */
export interface SubscriptionRequests {
  createRecord: (deviceId: string) => Promise<void>;
  /** Does nothing unless warnings are on. With `reportedPosition`, an insignificant move is not sent. */
  updateRecord: (reportedPosition?: Position) => Promise<void>;
  deletePendingRecords: () => Promise<void>;
}

export function createSubscriptionRequests(context: SubscriptionContext): SubscriptionRequests {
  const { machine, phoneFollower, pushService, subscriptionApi, homeStore } = context;
  const { dispatchEvent } = machine.getState();
  const enqueueRequest = pLimit(1);

  async function putRecord(deviceId: string, reportedPosition?: Position): Promise<void> {
    // Turning off does not wait for the queue, so the opt-in can end during any await.
    const isCurrent = (): boolean => isCurrentOptIn(machine.getState().subscription, deviceId);
    const dispatchIfCurrent = async (event: SubscriptionEvent): Promise<void> => {
      if (isCurrent()) await dispatchEvent(event);
    };

    let registration: PushRegistration | null;
    try {
      registration = (await pushService.hasPermission()) ? await pushService.register() : null;
    } catch {
      return dispatchIfCurrent({ type: 'put-failed', reason: 'push-unavailable' });
    }
    if (registration === null) return dispatchIfCurrent({ type: 'stopped', reason: 'permission-revoked' });
    const { home } = homeStore.getState();
    if (home === null) return dispatchIfCurrent({ type: 'stopped', reason: 'deleted' });
    const coveredLocation = await phoneFollower.resolveCoveredLocation(home, reportedPosition);
    if (!isCurrent()) return;

    const { lat, lon } = coveredLocation.position;
    const body = { ...registration, latRounded: lat, lonRounded: lon };
    const outcome = await subscriptionApi.putSubscription(deviceId, body);
    await dispatchIfCurrent(createPutEvent(outcome, coveredLocation));
  }

  async function createRecord(deviceId: string): Promise<void> {
    // Until an earlier deviceId is deleted, a delayed PUT for it with the same token would replace this record.
    await deletePendingRecords();
    await putRecord(deviceId);
  }

  async function updateRecord(reportedPosition?: Position): Promise<void> {
    const { subscription } = machine.getState();
    if (subscription.phase !== 'on') return;
    const { deviceId, coveredLocation, hasUpdateFailed } = subscription;
    if (reportedPosition && !hasUpdateFailed && !isSignificantMove(coveredLocation, reportedPosition)) return;
    await putRecord(deviceId, reportedPosition);
  }

  async function deletePendingRecords(): Promise<void> {
    const { deviceIdsToDelete } = machine.getState().subscription;
    if (deviceIdsToDelete.length === 0) return;
    for (const deviceId of deviceIdsToDelete) {
      const outcome = await subscriptionApi.deleteSubscription(deviceId);
      if (outcome !== 'deleted') return dispatchEvent({ type: 'delete-failed' });
      await dispatchEvent({ type: 'delete-succeeded', deviceId });
    }
    // A failure is harmless, because the backend no longer has the token.
    if (machine.getState().subscription.phase === 'off') await pushService.unregister().catch(() => {});
  }

  return {
    createRecord: (deviceId) => enqueueRequest(createRecord, deviceId),
    updateRecord: (reportedPosition) => enqueueRequest(updateRecord, reportedPosition),
    deletePendingRecords: () => enqueueRequest(deletePendingRecords),
  };
}

function createPutEvent(outcome: PutOutcome, coveredLocation: CoveredLocation): SubscriptionEvent {
  switch (outcome) {
    case 'stored':
      return { type: 'put-succeeded', coveredLocation };
    // `deleted` occurs after a restart if the DELETE succeeded while "off" could not be stored.
    case 'deleted':
    case 'outside-us':
      return { type: 'stopped', reason: outcome };
    case 'not-configured':
    case 'server-unreachable':
      return { type: 'put-failed', reason: outcome };
  }
}

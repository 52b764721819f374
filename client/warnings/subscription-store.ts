import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/client/app-lifecycle';
import type { Position } from '@/domain/geo/position';
import { getSubscriptionStatus, type SubscriptionStatus } from '@/domain/warnings/subscription-status';

import { runOptIn } from './opt-in';
import { loadPersistedMachine } from './persisted-machine';
import { createPhoneFollower } from './phone-follower';
import type { TestNotificationOutcome } from './subscription-api';
import type { SubscriptionDependencies } from './subscription-context';
import { createSubscriptionRequests } from './subscription-requests';
import { createSubscriptionSynchronizer } from './subscription-synchronizer';

/** The actions report a failure through `status` instead of rejecting. */
interface SubscriptionStoreState {
  status: SubscriptionStatus;
  /** True while the latest change is in effect but not stored. Each synchronization retries the write. */
  hasStorageFailed: boolean;
  /** Shows the permission prompts. Warnings cover home if background location is denied. */
  turnOn: (options: { shouldFollowPhone: boolean }) => Promise<void>;
  /** Persists the change and stops location updates without waiting for a request or prompt in progress. */
  turnOff: () => Promise<void>;
  /** Switches between the phone and home while warnings are on. `true` shows the location prompts. */
  setShouldFollowPhone: (shouldFollowPhone: boolean) => Promise<void>;
  sendTestNotification: () => Promise<TestNotificationOutcome>;
  /** For the location task. Uploads the rounded position after a move of more than 1 km. */
  reportPhonePosition: (position: Position) => Promise<void>;
  /** Rechecks home and the permissions, repeats the PUT while warnings are on, and retries pending deletes. */
  synchronizeSubscription: () => Promise<void>;
  /** Synchronizes now, and on each return to the foreground, token rotation and change of home. Retries failures. */
  startSynchronization: () => Unsubscribe;
}

export type SubscriptionStore = StoreApi<SubscriptionStoreState>;

/** Loading sends no request. Load one store for each JavaScript runtime. */
export async function loadSubscriptionStore(
  dependencies: SubscriptionDependencies,
): Promise<SubscriptionStore> {
  const { storage, backgroundLocation, subscriptionApi } = dependencies;
  const machine = await loadPersistedMachine(storage);
  const { dispatchEvent } = machine.getState();
  const phoneFollower = createPhoneFollower(machine, backgroundLocation);
  const context = { ...dependencies, machine, phoneFollower };
  const requests = createSubscriptionRequests(context);
  const synchronizer = createSubscriptionSynchronizer(context, requests);

  const store = createStore<SubscriptionStoreState>(() => ({
    status: getSubscriptionStatus(machine.getState().subscription),
    hasStorageFailed: false,
    turnOn: async ({ shouldFollowPhone }) => {
      if (machine.getState().subscription.phase !== 'off') return;
      await runOptIn(context, requests, shouldFollowPhone);
      await synchronizer.cleanUpEndedOptIns();
    },
    turnOff: async () => {
      await dispatchEvent({ type: 'stopped', reason: 'deleted' });
      await synchronizer.cleanUpEndedOptIns();
    },
    setShouldFollowPhone: async (shouldFollowPhone) => {
      if (machine.getState().subscription.phase !== 'on') return;
      // Stored before the prompt, because Android shows it in Settings and can terminate the app meanwhile.
      await dispatchEvent({ type: 'follow-changed', shouldFollowPhone });
      await (shouldFollowPhone ? phoneFollower.requestPermission() : phoneFollower.reconcileUpdates());
      await synchronizer.updateBackend();
    },
    sendTestNotification: async () => {
      const { subscription } = machine.getState();
      if (subscription.phase !== 'on') return 'not-subscribed';
      const outcome = await subscriptionApi.sendTestNotification(subscription.deviceId);
      if (outcome !== 'not-subscribed') return outcome;
      // The backend removes a record whose token APNs or FCM rejects. A PUT with the current token restores it.
      await synchronizer.updateBackend();
      return subscriptionApi.sendTestNotification(subscription.deviceId);
    },
    reportPhonePosition: synchronizer.updateBackend,
    synchronizeSubscription: synchronizer.synchronizeSubscription,
    startSynchronization: synchronizer.startSynchronization,
  }));

  machine.subscribe(({ subscription, hasStorageFailed }) => {
    store.setState({ status: getSubscriptionStatus(subscription), hasStorageFailed });
  });
  return store;
}

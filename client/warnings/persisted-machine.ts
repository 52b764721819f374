import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredRecord, type KeyValueStorage } from '@/client/stored-record';
import {
  INITIAL_SUBSCRIPTION_STATE,
  reduceSubscription,
  restoreSubscription,
  shouldPersistSubscription,
  subscriptionStateSchema,
  type SubscriptionEvent,
  type SubscriptionState,
} from '@/domain/warnings/subscription-machine';

interface PersistedMachineState {
  subscription: SubscriptionState;
  /** True if the latest write failed. */
  hasStorageFailed: boolean;
  /** Applies `event` synchronously, and resolves when the write has succeeded or failed. */
  dispatchEvent: (event: SubscriptionEvent) => Promise<void>;
  retryFailedWrite: () => Promise<void>;
}

export type PersistedMachine = StoreApi<PersistedMachineState>;

/** Rejects if the storage cannot be read: starting as "off" would orphan the backend's record. */
export async function loadPersistedMachine(storage: KeyValueStorage): Promise<PersistedMachine> {
  const record = createStoredRecord(storage, 'warning-subscription', subscriptionStateSchema);
  const storedSubscription = await record.readValue();
  const enqueueWrite = pLimit(1);

  // Removal leaves nothing on the phone after a deletion, and needs no free space.
  const writeSubscription = (subscription: SubscriptionState): Promise<void> =>
    shouldPersistSubscription(subscription) ? record.writeValue(subscription) : record.removeValue();

  return createStore<PersistedMachineState>((set, get) => {
    const persistState = (): Promise<void> =>
      enqueueWrite(writeSubscription, get().subscription).then(
        () => set({ hasStorageFailed: false }),
        () => set({ hasStorageFailed: true }),
      );

    return {
      subscription: restoreSubscription(storedSubscription ?? INITIAL_SUBSCRIPTION_STATE),
      hasStorageFailed: false,
      dispatchEvent: (event) => {
        set({ subscription: reduceSubscription(get().subscription, event) });
        return persistState();
      },
      retryFailedWrite: async () => {
        if (get().hasStorageFailed) await persistState();
      },
    };
  });
}

import type { Unsubscribe } from '@/client/app-lifecycle';
import type { Position } from '@/domain/geo/position';
import type { SubscriptionStatus } from '@/domain/warnings/subscription-status';

import type { TestNotificationOutcome } from './subscription-api';

/** The actions report a failure through `status` instead of rejecting. */
export interface SubscriptionStoreState {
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
  /** Synchronizes now, and on each return to the foreground, token rotation and change of home. */
  startSynchronization: () => Unsubscribe;
}

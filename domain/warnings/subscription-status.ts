import type { CoveredLocation } from './covered-location';
import type { OffReason, SubscriptionState } from './subscription-machine';

export type SubscriptionStatus =
  /** `isDeletionPending` is true while the backend may still have a record. It is false for `deleted`. */
  | { type: 'off'; reason: OffReason | null; isDeletionPending: boolean }
  | { type: 'turning-on' }
  /** `coveredLocation` is the last one that the backend confirmed, also if `hasUpdateFailed`. */
  | { type: 'on'; coveredLocation: CoveredLocation; shouldFollowPhone: boolean; hasUpdateFailed: boolean }
  | { type: 'turning-off' }
  /** The user turned warnings off and the backend has not confirmed the deletion. */
  | { type: 'deletion-pending' };

export function getSubscriptionStatus(state: SubscriptionState): SubscriptionStatus {
  switch (state.phase) {
    case 'prompting':
    case 'subscribing':
      return { type: 'turning-on' };
    case 'on': {
      const { coveredLocation, shouldFollowPhone, hasUpdateFailed } = state;
      return { type: 'on', coveredLocation, shouldFollowPhone, hasUpdateFailed };
    }
    case 'off': {
      const isDeletionPending = state.deviceIdsToDelete.length > 0;
      if (isDeletionPending && state.reason === 'deleted') {
        return { type: state.hasDeleteFailed ? 'deletion-pending' : 'turning-off' };
      }
      return { type: 'off', reason: state.reason, isDeletionPending };
    }
  }
}

import pLimit from 'p-limit';

import type { Position } from '@/domain/geo/position';
import { coverHome, coverPhoneOrHome, type CoveredLocation } from '@/domain/warnings/covered-location';

import type { BackgroundLocation } from './background-location';
import type { PersistedMachine } from './persisted-machine';

export interface PhoneFollower {
  /** A prompt that fails has the effect of a denial. */
  requestPermission: () => Promise<void>;
  /** Starts or stops location updates to match the state and the permission. Resolves to true if they run. */
  reconcileUpdates: () => Promise<boolean>;
  /** `reportedPosition` comes from the location task. Without it the phone's position is requested. */
  resolveCoveredLocation: (home: Position, reportedPosition?: Position) => Promise<CoveredLocation>;
}

export function createPhoneFollower(
  machine: PersistedMachine,
  backgroundLocation: BackgroundLocation,
): PhoneFollower {
  // Separate from the request queue, so that stopping never waits for the network.
  const enqueueReconciliation = pLimit(1);

  function shouldFollowPhone(): boolean {
    const { subscription } = machine.getState();
    return (
      (subscription.phase === 'subscribing' || subscription.phase === 'on') && subscription.shouldFollowPhone
    );
  }

  function getConfirmedPhonePosition(): Position | null {
    const { subscription } = machine.getState();
    if (subscription.phase !== 'on' || subscription.coveredLocation.source !== 'phone') return null;
    return subscription.coveredLocation.position;
  }

  // The next synchronization retries after a failure.
  const reconcileUpdates = (): Promise<boolean> =>
    enqueueReconciliation(async () => {
      const shouldRun = shouldFollowPhone() && (await backgroundLocation.hasPermission());
      await (shouldRun ? backgroundLocation.startUpdates() : backgroundLocation.stopUpdates());
      return shouldRun;
    }).catch(() => false);

  return {
    requestPermission: () => backgroundLocation.requestPermission().catch(() => {}),
    reconcileUpdates,
    resolveCoveredLocation: async (home, reportedPosition) => {
      const isFollowing = await reconcileUpdates();
      const position = isFollowing ? (reportedPosition ?? (await backgroundLocation.getPosition())) : null;
      // Read after the awaits, because the user can stop following while the position is requested.
      if (!shouldFollowPhone()) return coverHome(home, 'chosen');
      if (!isFollowing) return coverHome(home, 'location-denied');
      // One failed position request must not move a traveler's warnings back to home.
      return coverPhoneOrHome(position ?? getConfirmedPhonePosition(), home);
    },
  };
}

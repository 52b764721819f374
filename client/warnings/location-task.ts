import type { BackgroundLocation } from './background-location';
import type { SubscriptionStore } from './subscription-store';

/**
 * Call this while the entry file is evaluated: the system can launch the app for a location update without
 * mounting a component, and it unregisters a task that is undefined by then. `storesPromise` must resolve to
 * the stores that the screens use, so that one queue orders every request.
 */
export function defineLocationTask(
  backgroundLocation: BackgroundLocation,
  storesPromise: Promise<{ subscriptionStore: SubscriptionStore }>,
): void {
  backgroundLocation.setUpdateHandler(async (position) => {
    const { subscriptionStore } = await storesPromise;
    await subscriptionStore.getState().reportPhonePosition(position);
  });
}

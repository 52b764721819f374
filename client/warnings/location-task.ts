import type { BackgroundLocation } from './background-location';
import type { SubscriptionStore } from './subscription-store';

/**
 * Call this while the entry file is evaluated: the system can launch the app for a location update without
 * mounting a component, and it unregisters a task that is undefined by then. `storePromise` must resolve to
 * the store that the screens use, so that one queue orders every request.
 */
export function defineLocationTask(
  backgroundLocation: BackgroundLocation,
  storePromise: Promise<SubscriptionStore>,
): void {
  backgroundLocation.setUpdateHandler(async (position) => {
    const store = await storePromise;
    await store.getState().reportPhonePosition(position);
  });
}

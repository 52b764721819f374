import { focusManager, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from './app-lifecycle';
import { loadHomeStore, type HomeStore } from './home/home-store';
import type { Services } from './services';
import { loadSettingsStore, type SettingsStore } from './settings/settings-store';
import { createExportStore, type ExportStore } from './share/export-store';
import { createServerClock, type ServerClock } from './strikes/server-clock';
import { createStrikeStore, type StrikeStore } from './strikes/strike-store';
import { startStrikeUpdates } from './strikes/strike-updates';
import { createThunderStore, type ThunderStore } from './thunder/thunder-store';
import { createToastStore, type ToastStore } from './toast-store';
import { loadSubscriptionStore, type SubscriptionStore } from './warnings/subscription-store';
import { loadWarningCache, type WarningCache } from './warnings/warning-cache';

export interface Stores {
  clock: ServerClock;
  /** Caches what is requested from the backend: warnings, radar, wind, rain and a shared link's strikes. */
  queryClient: QueryClient;
  toastStore: ToastStore;
  homeStore: HomeStore;
  settingsStore: SettingsStore;
  strikeStore: StrikeStore;
  thunderStore: ThunderStore;
  subscriptionStore: SubscriptionStore;
  warningCache: WarningCache;
  exportStore: ExportStore;
}

/** Reads the phone's storage. It sends no request, because a location update can launch the app unseen. */
export async function loadStores(services: Services): Promise<Stores> {
  const clock = createServerClock(services.deviceClock);
  const toastStore = createToastStore();
  const strikeStore = createStrikeStore(clock);
  const homeStore = await loadHomeStore(services);
  const [settingsStore, subscriptionStore, warningCache] = await Promise.all([
    loadSettingsStore({ ...services, toastStore }),
    loadSubscriptionStore({ ...services, homeStore }),
    loadWarningCache({ ...services, clock }),
  ]);
  const thunderStore = createThunderStore({
    ...services,
    clock,
    homeStore,
    settingsStore,
    getStrikes: () => strikeStore.getState().latestScene.strikes,
  });
  return {
    clock,
    queryClient: new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
    toastStore,
    homeStore,
    settingsStore,
    strikeStore,
    thunderStore,
    subscriptionStore,
    warningCache,
    exportStore: createExportStore(services),
  };
}

/** Starts the work that runs for as long as the app has screens. */
export function startStores(stores: Stores, services: Services): Unsubscribe {
  const { clock, strikeStore, thunderStore, subscriptionStore } = stores;
  const subscriptions = [
    startStrikeUpdates({ ...services, strikeStore, clock }),
    thunderStore.getState().startPlayback(),
    subscriptionStore.getState().startSynchronization(),
    services.appLifecycle.onForegroundChange((isInForeground) => focusManager.setFocused(isInForeground)),
    subscriptionStore.subscribe(({ status }, previous) => {
      if (previous.status.type !== 'on' || status.type !== 'off' || status.reason !== 'permission-revoked')
        return;
      stores.toastStore.getState().showToast('Storm warnings are off because notifications are blocked.');
    }),
    // The feed is the first to notice that the backend is reachable again.
    strikeStore.subscribe((state, previous) => {
      const hasReconnected =
        state.isConnected && !previous.isConnected && previous.feedStatus === 'reconnecting';
      if (!hasReconnected) return;
      void subscriptionStore.getState().synchronizeSubscription();
      void stores.queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

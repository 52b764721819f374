import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { loadStores, type Stores } from '@/client/stores';
import type { AppServices } from '@/components/app-context';
import { AppLoader } from '@/components/root/app-loader';

const routes = require.context('./app');

/** Every entry point calls this with its own services. */
export function registerApp(services: AppServices): Promise<Stores> {
  void preventAutoHideAsync();
  const storesPromise = loadStores(services);
  registerRootComponent(() => (
    <AppLoader services={services} storesPromise={storesPromise}>
      <ExpoRoot context={routes} />
    </AppLoader>
  ));
  return storesPromise;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';

import { createBackendServices } from '@/client/adapters/backend-services';
import { createNativeAppLifecycle } from '@/client/adapters/native-app-lifecycle';
import { createNativeThunderOutput } from '@/client/adapters/native-thunder-output';
import { createBundledCityIndex } from '@/client/home/bundled-city-index';
import { defineLocationTask } from '@/client/warnings/location-task';
import { registerApp } from '@/register-app';

import { createFakeBaseMap } from './fakes/base-map/fake-base-map';
import { createFakePhone } from './fakes/fake-phone';
import { DevPanel } from './panel/dev-panel';
import { outcomeStore, takeLaunchNotification } from './panel/persisted-state';

const cityIndex = createBundledCityIndex();
const phone = createFakePhone(outcomeStore, takeLaunchNotification());

const storesPromise = registerApp({
  ...createBackendServices(`${location.origin}/api`),
  ...phone.services,
  publicUrl: location.origin,
  localeUnits: 'km',
  deviceClock: { getNowMs: () => Date.now() },
  createUuid: () => crypto.randomUUID(),
  storage: AsyncStorage,
  appLifecycle: createNativeAppLifecycle(),
  cityIndex,
  thunderOutput: createNativeThunderOutput(),
  BaseMap: createFakeBaseMap(cityIndex, () => outcomeStore.getState()['base map']),
});

defineLocationTask(phone.services.backgroundLocation, storesPromise);

const panelRoot = createRoot(document.getElementById('panel') as HTMLElement);
storesPromise.then((stores) => panelRoot.render(<DevPanel phone={phone} stores={stores} />), console.error);

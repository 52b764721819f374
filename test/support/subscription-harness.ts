import { vi } from 'vitest';

import { loadHomeStore } from '@/client/home/home-store';
import { defineLocationTask } from '@/client/warnings/location-task';
import { loadSubscriptionStore, type SubscriptionStore } from '@/client/warnings/subscription-store';
import {
  createFakeBackgroundLocation,
  type BackgroundLocationOutcome,
} from '@/dev/fakes/fake-background-location';
import { createFakePushService, type PushOutcome } from '@/dev/fakes/fake-push-service';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeClock } from './fake-clock';
import { createMemoryStorage } from './memory-storage';
import { createMemorySubscriptionApi } from './memory-subscription-api';

const TULSA_HOME = { lat: 36.15398, lon: -95.99277 };
export const DALLAS = { lat: 32.77666, lon: -96.79699 };
export const TORONTO = { lat: 43.65107, lon: -79.34702 };

/** Every fake settles in a microtask, so all work that is not blocked has finished after this. */
export const flushMicrotasks = () => new Promise((resolve) => setImmediate(resolve));

/** Blocks the next call of a method until the returned function is called. */
export function blockNextCall(service, methodName: string) {
  const method = service[methodName];
  let unblockCall = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockCall = resolve));
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    await unblocked;
    return method(...parameters);
  };
  return async () => {
    unblockCall();
    await flushMicrotasks();
  };
}

/** A terminated process makes no further call, and a call in progress never returns to it. */
function bindToProcess<Service extends object>(service: Service, appProcess: { remainingCallCount: number }) {
  return new Proxy(service, {
    get: (target, methodName: string) => {
      if (methodName === 'onTokenChange') return target[methodName];
      return async (...parameters) => {
        if (appProcess.remainingCallCount <= 0) return new Promise(() => {});
        appProcess.remainingCallCount -= 1;
        const result = await target[methodName](...parameters);
        return appProcess.remainingCallCount > 0 ? result : new Promise(() => {});
      };
    },
  });
}

/** A phone in Oklahoma City whose home is in Tulsa, with warnings off. */
export async function createPhone(serviceOverrides = {}) {
  const outcomes = { push: 'granted' as PushOutcome, location: 'granted' as BackgroundLocationOutcome };
  const { backend, subscriptionApi } = createMemorySubscriptionApi();
  const services = {
    storage: createMemoryStorage(),
    pushService: createFakePushService({ getOutcome: () => outcomes.push }),
    backgroundLocation: createFakeBackgroundLocation({ getOutcome: () => outcomes.location }),
    subscriptionApi,
    ...serviceOverrides,
  };
  const appLifecycle = createFakeAppLifecycle();
  const homeStore = await loadHomeStore({
    storage: createMemoryStorage(),
    deviceClock: createFakeClock(),
    createUuid: () => 'home-id',
  });
  await homeStore.getState().saveHome(TULSA_HOME, '12 Elm Street');

  let uuidCount = 0;
  let appProcess = { remainingCallCount: 0 };
  let store: SubscriptionStore;

  /** Terminates the process and loads a new store, without starting synchronization. */
  async function restartApp() {
    appProcess.remainingCallCount = 0;
    appProcess = { remainingCallCount: Infinity };
    const storesPromise = loadSubscriptionStore({
      storage: bindToProcess(services.storage, appProcess),
      pushService: bindToProcess(services.pushService, appProcess),
      backgroundLocation: bindToProcess(services.backgroundLocation, appProcess),
      subscriptionApi: bindToProcess(services.subscriptionApi, appProcess),
      createUuid: () => `device-${++uuidCount}`,
      appLifecycle,
      homeStore,
    }).then((subscriptionStore) => ({ subscriptionStore }));
    defineLocationTask(services.backgroundLocation, storesPromise);
    store = (await storesPromise).subscriptionStore;
  }
  await restartApp();

  return {
    ...services,
    outcomes,
    backend,
    appLifecycle,
    homeStore,
    restartApp,
    terminateAfterCalls: (callCount: number) => void (appProcess.remainingCallCount = callCount),
    isTerminated: () => appProcess.remainingCallCount <= 0,
    getState: () => store.getState(),
    getStatus: () => store.getState().status,
    turnOn: (options = { shouldFollowPhone: true }) => store.getState().turnOn(options),
    turnOff: () => store.getState().turnOff(),
    synchronizeSubscription: () => store.getState().synchronizeSubscription(),
    getBackendPositions: () =>
      [...backend.records.values()].map((record) => [record.latRounded, record.lonRounded]),
    failStorageWrites: () =>
      vi.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full')),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The same phone with warnings on as `device-1`, and an empty request log. */
export async function createSubscribedPhone(options = { shouldFollowPhone: true }) {
  const phone = await createPhone();
  await phone.turnOn(options);
  phone.backend.requests.length = 0;
  return phone;
}

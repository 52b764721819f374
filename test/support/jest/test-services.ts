import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { createStore } from 'zustand/vanilla';

import { BackendError } from '@/client/backend-error';
import { createBundledCityIndex } from '@/client/home/bundled-city-index';
import type { ThunderOutput } from '@/client/thunder/thunder-output';
import type { SubscriptionApi } from '@/client/warnings/subscription-api';
import type { AppServices } from '@/components/app-context';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import { DEFAULT_PHONE_OUTCOMES, type PhoneOutcomes } from '@/dev/fakes/phone-outcomes';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { Strike } from '@/domain/strikes/strike';
import { MINUTE_MS } from '@/domain/time';
import type { PushData } from '@/domain/warnings/push-data';
import type { Warning } from '@/domain/warnings/warning';
import { createFakeAppLifecycle } from '@/test/support/fake-app-lifecycle';
import { createFakeStrikeBackend } from '@/test/support/fake-strike-backend';
import { createMemoryStorage } from '@/test/support/memory-storage';
import { buildStoredItems, HOME } from '@/test/support/stored-items';
import { buildStrike } from '@/test/support/strike-builders';

import { StubBaseMap } from './stub-base-map';

/** One a minute in the Southern Ocean, each in its own cell, so that the history has no data gap. */
const DISTANT_STRIKES = Array.from({ length: 20 }, (_, index) =>
  buildStrike({ origin: { lat: -50, lon: index * 3 }, ageMs: index * MINUTE_MS }),
);

export interface TestServiceOptions {
  /** null is a fresh install. */
  home?: typeof HOME | null;
  settings?: Partial<Settings>;
  outcomes?: Partial<PhoneOutcomes>;
  /** The history, in addition to DISTANT_STRIKES. */
  strikes?: Strike[];
  warnings?: Warning[];
  launchNotification?: PushData;
  services?: Partial<AppServices>;
}

const rejectAsNotConfigured = () => Promise.reject(new BackendError(503, 'not-configured'));

export function createTestServices(options: TestServiceOptions) {
  const { home = HOME, strikes = [], warnings = [] } = options;
  const outcomeStore = createStore(() => ({ ...DEFAULT_PHONE_OUTCOMES, ...options.outcomes }));
  const phone = createFakePhone(outcomeStore, options.launchNotification);
  const backend = createFakeStrikeBackend([...DISTANT_STRIKES, ...strikes]);
  const appLifecycle = createFakeAppLifecycle();
  const storage = createMemoryStorage(
    buildStoredItems({ home, settings: { ...createDefaultSettings('km'), ...options.settings } }),
  );
  const playThunder = jest.fn<ThunderOutput['playThunder']>(() => ({
    setVolume: () => {},
    stopSound: () => {},
  }));
  const subscriptionApi = {
    putSubscription: jest.fn<SubscriptionApi['putSubscription']>(async () => 'stored'),
    deleteSubscription: jest.fn<SubscriptionApi['deleteSubscription']>(async () => 'deleted'),
    sendTestNotification: async () => 'sent' as const,
  };

  const services: AppServices = {
    ...phone.services,
    strikeFeed: backend.strikeFeed,
    strikeHistory: backend.strikeHistory,
    subscriptionApi,
    warningSource: { fetchWarnings: async () => ({ warnings, lastSuccessfulPollMs: Date.now() }) },
    radarSource: { fetchLatestFrame: rejectAsNotConfigured, fetchTile: rejectAsNotConfigured },
    windSource: { fetchWindGrid: rejectAsNotConfigured },
    rainSource: { fetchRainForecast: rejectAsNotConfigured },
    publicUrl: 'https://afterflash.test',
    localeUnits: 'km',
    deviceClock: { getNowMs: () => Date.now() },
    createUuid: randomUUID,
    storage,
    appLifecycle,
    cityIndex: createBundledCityIndex(),
    thunderOutput: {
      isRunning: () => true,
      resumeAudio: async () => {},
      suspendAudio: () => {},
      playThunder,
    },
    BaseMap: StubBaseMap,
    ...options.services,
  };
  return { services, phone, outcomeStore, backend, appLifecycle, storage, playThunder, subscriptionApi };
}

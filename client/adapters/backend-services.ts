import type { BackendServices } from '@/client/services';

import { createBackendStrikeFeed, createBackendStrikeHistory } from './backend-strike-sources';
import { createBackendSubscriptionApi } from './backend-subscription-api';
import { createBackendWarningSource } from './backend-warning-source';
import {
  createBackendRadarSource,
  createBackendRainSource,
  createBackendWindSource,
} from './backend-weather-sources';

export function createBackendServices(backendUrl: string): BackendServices {
  return {
    strikeFeed: createBackendStrikeFeed(backendUrl),
    strikeHistory: createBackendStrikeHistory(backendUrl),
    subscriptionApi: createBackendSubscriptionApi(backendUrl),
    warningSource: createBackendWarningSource(backendUrl),
    radarSource: createBackendRadarSource(backendUrl),
    windSource: createBackendWindSource(backendUrl),
    rainSource: createBackendRainSource(backendUrl),
  };
}

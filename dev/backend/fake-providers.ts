import type { Position } from '@/domain/geo/position';
import type { Clock } from '@/domain/time';

import { createFakeAlertSource, type FakeAlertSource } from './fake-alert-source';
import { createFakePushSender, type FakePushSender } from './fake-push-sender';
import { createFakeRadarProvider, type FakeRadarProvider } from './fake-radar-provider';
import { createFakeRainProvider, type FakeRainProvider } from './fake-rain-provider';
import { createFakeWindProvider, type FakeWindProvider } from './fake-wind-provider';

export interface FakeProviders {
  alertSource: FakeAlertSource;
  /** Serves both platforms. */
  pushSender: FakePushSender;
  radarProvider: FakeRadarProvider;
  windProvider: FakeWindProvider;
  rainProvider: FakeRainProvider;
}

export function createFakeProviders(clock: Clock, getStormPositions: () => Position[]): FakeProviders {
  return {
    alertSource: createFakeAlertSource(clock),
    pushSender: createFakePushSender(),
    radarProvider: createFakeRadarProvider({ clock, getStormPositions }),
    windProvider: createFakeWindProvider({ clock }),
    rainProvider: createFakeRainProvider({ clock }),
  };
}

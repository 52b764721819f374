import type { CityIndex } from '@/domain/places/city-index';
import type { Units } from '@/domain/settings';
import type { Clock } from '@/domain/time';

import type { AppLifecycle } from './app-lifecycle';
import type { Geocoder } from './home/geocoder';
import type { LocationService } from './home/location-service';
import type { ExportFiles } from './share/export-files';
import type { SystemShare } from './share/system-share';
import type { KeyValueStorage } from './stored-record';
import type { StrikeFeed, StrikeHistory } from './strikes/strike-sources';
import type { Ringer } from './thunder/ringer';
import type { ThunderOutput } from './thunder/thunder-output';
import type { BackgroundLocation } from './warnings/background-location';
import type { PushService } from './warnings/push-service';
import type { SubscriptionApi } from './warnings/subscription-api';
import type { WarningSource } from './warnings/warning-source';
import type { RadarSource, RainSource, WindSource } from './weather/weather-sources';

export interface BackendServices {
  strikeFeed: StrikeFeed;
  strikeHistory: StrikeHistory;
  subscriptionApi: SubscriptionApi;
  warningSource: WarningSource;
  radarSource: RadarSource;
  windSource: WindSource;
  rainSource: RainSource;
}

export interface Haptics {
  playSelection: () => void;
  playImpact: () => void;
}

export interface SystemLinks {
  openUrl: (url: string) => void;
  openAppSettings: () => void;
}

/** Everything outside the app's own logic. An entry point constructs it. */
export interface Services extends BackendServices {
  /** The origin of shared links. */
  publicUrl: string;
  localeUnits: Units;
  deviceClock: Clock;
  createUuid: () => string;
  storage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  systemLinks: SystemLinks;
  cityIndex: CityIndex;
  locationService: LocationService;
  geocoder: Geocoder;
  thunderOutput: ThunderOutput;
  ringer: Ringer;
  pushService: PushService;
  backgroundLocation: BackgroundLocation;
  systemShare: SystemShare;
  exportFiles: ExportFiles;
}

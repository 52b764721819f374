import type { Clock } from '@/domain/time';

import type { Config } from './config';
import type { Providers } from './create-server';
import { createNwsAlertSource } from './warnings/alerts/nws-alert-source';
import { createApnsPushSender } from './warnings/push/apns-push-sender';
import { readFcmCredentials } from './warnings/push/fcm-credentials';
import { createFcmPushSender } from './warnings/push/fcm-push-sender';
import type { PushSenders } from './warnings/push/push-sender';
import { createGfsProvider } from './weather/gfs-provider';
import { createPirateWeatherProvider } from './weather/pirate-weather-provider';
import { createRainViewerProvider } from './weather/rainviewer-provider';

function createPushSenders({ apns, fcm }: Config, clock: Clock): PushSenders {
  const pushSenders: PushSenders = {};
  if (apns) {
    pushSenders.ios = createApnsPushSender({
      url: apns.APNS_URL,
      keyFile: apns.APNS_KEY_FILE,
      keyId: apns.APNS_KEY_ID,
      teamId: apns.APNS_TEAM_ID,
      topic: apns.APNS_TOPIC,
      clock,
    });
  }
  if (fcm) {
    const credentials = readFcmCredentials(fcm.FCM_SERVICE_ACCOUNT_FILE);
    pushSenders.android = createFcmPushSender({ ...credentials, baseUrl: fcm.FCM_BASE_URL, clock });
  }
  return pushSenders;
}

/** Constructs the real adapter of each configured provider. */
export function createProviders(config: Config, clock: Clock): Providers {
  const { nws, pirateWeather, RADAR_INDEX_URL, GFS_BASE_URL } = config;
  return {
    blitzortungUrls: config.BLITZORTUNG_URLS ?? null,
    alertSource: nws
      ? createNwsAlertSource({ baseUrl: nws.NWS_BASE_URL, userAgent: nws.NWS_USER_AGENT, clock })
      : null,
    pushSenders: createPushSenders(config, clock),
    radarProvider: RADAR_INDEX_URL ? createRainViewerProvider({ indexUrl: RADAR_INDEX_URL, clock }) : null,
    windProvider: GFS_BASE_URL ? createGfsProvider({ baseUrl: GFS_BASE_URL, clock }) : null,
    rainProvider: pirateWeather
      ? createPirateWeatherProvider({
          baseUrl: pirateWeather.PIRATE_WEATHER_BASE_URL,
          apiKey: pirateWeather.PIRATE_WEATHER_API_KEY,
          clock,
        })
      : null,
  };
}

export function listDisabledProviders(config: Config): string[] {
  const settingsByProvider = {
    Blitzortung: config.BLITZORTUNG_URLS,
    NWS: config.nws,
    APNs: config.apns,
    FCM: config.fcm,
    radar: config.RADAR_INDEX_URL,
    GFS: config.GFS_BASE_URL,
    'Pirate Weather': config.pirateWeather,
  };
  return Object.entries(settingsByProvider).flatMap(([name, settings]) => (settings ? [] : [name]));
}

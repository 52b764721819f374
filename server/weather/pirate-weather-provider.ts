import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { clampToRange } from '@/domain/numbers';
import { SECOND_MS, type Clock } from '@/domain/time';
import { RAIN_CACHE_TIME_MS, RAIN_FORECAST_MINUTE_COUNT, type RainForecast } from '@/domain/weather/rain';
import { createExpiryOptions } from '@/server/cache-expiry';

import { createCircuitBreaker } from './circuit-breaker';
import { fetchProviderJson } from './provider-request';
import type { RainProvider } from './providers';

/** The phone's timeout is 15 s. */
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_CACHED_FORECASTS = 1000;
const FORECAST_QUERY = 'units=si&version=2&exclude=currently,hourly,daily,alerts';
const MM_PER_INCH = 25.4;

const responseSchema = z.object({
  flags: z.object({ units: z.enum(['si', 'ca', 'uk', 'us']) }),
  minutely: z
    .object({
      data: z.array(z.object({ time: z.int(), precipIntensity: z.number(), precipProbability: z.number() })),
    })
    .default({ data: [] }),
});

interface PirateWeatherOptions {
  /** Without a trailing slash. */
  baseUrl: string;
  apiKey: string;
  clock: Clock;
}

export function createPirateWeatherProvider({ baseUrl, apiKey, clock }: PirateWeatherOptions): RainProvider {
  async function downloadForecast(location: string): Promise<RainForecast> {
    const url = `${baseUrl}/forecast/${encodeURIComponent(apiKey)}/${location}?${FORECAST_QUERY}`;
    return convertToForecast(
      await fetchProviderJson(url, responseSchema, AbortSignal.timeout(REQUEST_TIMEOUT_MS)),
    );
  }

  const breaker = createCircuitBreaker(clock);
  const forecastsByLocation = new LRUCache<string, RainForecast>({
    max: MAX_CACHED_FORECASTS,
    ...createExpiryOptions(clock, RAIN_CACHE_TIME_MS),
    // Otherwise an expired entry would keep a user's location in memory until its eviction.
    ttlAutopurge: true,
    fetchMethod: (location) => breaker.runCall(() => downloadForecast(location)),
  });
  return { fetchRainForecast: ({ lat, lon }) => forecastsByLocation.forceFetch(`${lat},${lon}`) };
}

function convertToForecast({ flags, minutely }: z.infer<typeof responseSchema>): RainForecast {
  const entries = minutely.data.slice(0, RAIN_FORECAST_MINUTE_COUNT);
  // The provider writes a missing value as -999. A minute without data must not read as a dry one.
  const isComplete =
    entries.length === RAIN_FORECAST_MINUTE_COUNT && entries.every((entry) => entry.precipIntensity >= 0);
  if (!isComplete) return { status: 'outside-coverage' };

  // The provider answers in inches, without an error, if it does not recognise the units parameter.
  const mmPerUnit = flags.units === 'us' ? MM_PER_INCH : 1;
  const minutes = entries.map(({ time, precipIntensity, precipProbability }) => ({
    time: new Date(time * SECOND_MS).toISOString(),
    intensityMmH: precipIntensity * mmPerUnit,
    chance: clampToRange(precipProbability, 0, 1),
  }));
  return { status: 'available', minutes };
}

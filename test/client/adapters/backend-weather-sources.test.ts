import { expect, test } from 'vitest';

import {
  createBackendRadarSource,
  createBackendRainSource,
  createBackendWindSource,
} from '@/client/adapters/backend-weather-sources';
import { isNotConfiguredError } from '@/client/backend-error';
import { isProviderLimitError } from '@/client/weather/weather-sources';
import { createFakeRadarProvider } from '@/dev/backend/fake-radar-provider';
import { createFakeRainProvider } from '@/dev/backend/fake-rain-provider';
import { createFakeWindProvider } from '@/dev/backend/fake-wind-provider';
import { createFakeClock } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { decodeIntensityTile } from '@/test/support/radar-builders';
import { createWeatherServer } from '@/test/support/weather-server';

const fetchRadar = (url) => createBackendRadarSource(url).fetchLatestFrame();
const fetchWind = (url) => createBackendWindSource(url).fetchWindGrid({ southLat: 30, westLon: -120 });
const fetchRain = (url) => createBackendRainSource(url).fetchRainForecast({ lat: 35.45, lon: -97.5 });
const LAYERS = [
  ['radar', fetchRadar],
  ['wind', fetchWind],
  ['rain', fetchRain],
];

async function startBackend(outcomesByLayer = {}) {
  const clock = createFakeClock();
  const providers = {
    radarProvider: createFakeRadarProvider({ clock, getStormPositions: () => [] }),
    windProvider: createFakeWindProvider({ clock }),
    rainProvider: createFakeRainProvider({ clock }),
  };
  for (const [layer, outcome] of Object.entries(outcomesByLayer)) {
    providers[`${layer}Provider`].setOutcome(outcome);
  }
  const { server } = await createWeatherServer(providers);
  return server.listen({ host: '127.0.0.1', port: 0 });
}

test('the radar source fetches a tile of the latest frame', async () => {
  const source = createBackendRadarSource(await startBackend());
  const { frameId } = await source.fetchLatestFrame();
  expect(decodeIntensityTile(await source.fetchTile(frameId, { z: 7, x: 29, y: 50 })).sizePx).toBe(512);
});

test('the wind source fetches 121 × 121 values', async () => {
  expect((await fetchWind(await startBackend())).eastwardMetersPerSecond).toHaveLength(14_641);
});

test('the rain source fetches 60 minutes', async () => {
  expect((await fetchRain(await startBackend())).minutes).toHaveLength(60);
});

test('a location outside rain coverage is a result, not an error', async () => {
  const url = await startBackend({ rain: 'outside-coverage' });
  expect(await fetchRain(url)).toEqual({ status: 'outside-coverage' });
});

test('an exhausted rain quota is a provider limit error', async () => {
  const url = await startBackend({ rain: 'limit-reached' });
  await expect(fetchRain(url)).rejects.toSatisfy(isProviderLimitError);
});

test.each(LAYERS)('a failing %s provider rejects with provider-failed', async (layer, fetchLayer) => {
  const url = await startBackend({ [layer]: 'failure' });
  await expect(fetchLayer(url)).rejects.toMatchObject({ statusCode: 502, code: 'provider-failed' });
});

test.each(LAYERS)('an unconfigured %s provider rejects with not-configured', async (layer, fetchLayer) => {
  const url = await startBackend({ [layer]: 'not-configured' });
  await expect(fetchLayer(url)).rejects.toSatisfy(isNotConfiguredError);
});

test.each(LAYERS)('an invalid %s response is rejected', async (_layer, fetchLayer) => {
  const { url } = await startLoopbackServer((_request, response) => response.end('{}'));
  await expect(fetchLayer(url)).rejects.toMatchObject({ name: 'ZodError' });
});

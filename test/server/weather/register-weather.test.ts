import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createFakeRadarProvider } from '@/dev/backend/fake-radar-provider';
import { createFakeRainProvider } from '@/dev/backend/fake-rain-provider';
import { createFakeWindProvider } from '@/dev/backend/fake-wind-provider';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { createWeatherServer } from '@/test/support/weather-server';

const clock = createFakeClock();

test.each([
  ['GET', '/radar'],
  ['GET', '/radar/frame/0/0/0.png'],
  ['GET', '/wind/30/-120'],
  ['POST', '/rain'],
])('%s %s answers 503 not-configured without a provider', async (method, url) => {
  const { server } = await createWeatherServer();
  const response = await server.inject({ method, url });
  expect([response.statusCode, response.json().error]).toEqual([503, 'not-configured']);
});

describe('radar', () => {
  async function requestRadar(url, outcome = 'available') {
    const radarProvider = createFakeRadarProvider({ clock, getStormPositions: () => [] });
    radarProvider.setOutcome(outcome);
    const { server } = await createWeatherServer({ radarProvider });
    return server.inject(url);
  }

  test('a stale newest frame answers 502 provider-stale', async () => {
    const response = await requestRadar('/radar', 'stale');
    expect([response.statusCode, response.json().error]).toEqual([502, 'provider-stale']);
  });

  test('a tile is an immutable PNG', async () => {
    expect((await requestRadar(`/radar/${TEST_TIME_MS}/7/127/127.png`)).headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=1800, immutable',
    });
  });

  test('a tile of an older listed frame is served', async () => {
    expect((await requestRadar(`/radar/${TEST_TIME_MS - 10 * MINUTE_MS}/0/0/0.png`)).statusCode).toBe(200);
  });

  test('a tile of an unlisted frame answers 404', async () => {
    expect((await requestRadar('/radar/unlisted/0/0/0.png')).statusCode).toBe(404);
  });

  test.each([
    ['8/0/0', 'z: must be from 0 to 7, received 8'],
    ['7/128/0', 'x: must be from 0 to 127, received 128'],
    ['6/64/0', 'x: must be less than 2^z'],
    ['0/0/1', 'y: must be less than 2^z'],
    ['7/-1/0', 'x: must be from 0 to 127, received -1'],
    ['7/1.5/0', 'x: must be an integer, received 1.5'],
  ])('tile %s is refused with "%s"', async (tile, message) => {
    const response = await requestRadar(`/radar/${TEST_TIME_MS}/${tile}.png`);
    expect(response.json()).toEqual({ error: 'invalid-request', message });
  });
});

describe('wind', () => {
  test('rows run from the south and columns from the west, with one decimal', async () => {
    const getVelocity = ({ lat, lon }) => ({ eastwardMetersPerSecond: lon, northwardMetersPerSecond: lat });
    const { server } = await createWeatherServer({
      windProvider: { fetchWindField: async () => ({ timeMs: 0, getVelocity }) },
    });
    const grid = (await server.inject('/wind/30/60')).json();
    expect(grid.eastwardMetersPerSecond.slice(119, 123)).toEqual([89.8, 90, 60, 60.3]);
    expect(grid.northwardMetersPerSecond.slice(119, 123)).toEqual([30, 30, 30.3, 30.3]);
  });

  test.each([
    ['35/-120', 'southLat: must be a multiple of 30, received 35'],
    ['90/0', 'southLat: must be from -90 to 60, received 90'],
    ['-120/0', 'southLat: must be from -90 to 60, received -120'],
    ['north/0', 'southLat: must be an integer, received north'],
    ['0x1e/0', 'southLat: must be an integer, received 0x1e'],
    ['30/-97.5', 'westLon: must be an integer, received -97.5'],
    ['30/180', 'westLon: must be from -180 to 150, received 180'],
  ])('region %s is refused with "%s"', async (region, message) => {
    const { server } = await createWeatherServer({ windProvider: createFakeWindProvider({ clock }) });
    const response = await server.inject(`/wind/${region}`);
    expect(response.json()).toEqual({ error: 'invalid-request', message });
  });
});

describe('rain', () => {
  test.each([
    [99, 200],
    [100, 429],
  ])('after %i requests in a day, an address receives %i', async (requestCount, expectedStatus) => {
    const { postRain } = await createWeatherServer({ rainProvider: createFakeRainProvider({ clock }) });
    vi.setSystemTime(TEST_TIME_MS);
    onTestFinished(() => vi.useRealTimers());
    await Promise.all(Array.from({ length: requestCount }, () => postRain()));
    vi.setSystemTime(TEST_TIME_MS + 23 * HOUR_MS);
    expect((await postRain()).statusCode).toBe(expectedStatus);
  });

  test.each([
    [{ latRounded: 35.4676, lonRounded: -97.5 }, 'latRounded'],
    [{ latRounded: 35.45, lonRounded: -97.52 }, 'lonRounded'],
    [{ latRounded: 90.05, lonRounded: 0 }, 'latRounded'],
    [{ latRounded: '35.45', lonRounded: 0 }, 'latRounded'],
    [{ latRounded: 35.45 }, 'lonRounded'],
    [{ latRounded: 0, lonRounded: 0, label: 'Home' }, 'label'],
  ])('body %j is refused for its %s', async (body, field) => {
    const { postRain } = await createWeatherServer({ rainProvider: createFakeRainProvider({ clock }) });
    const response = await postRain(body);
    expect(response.json()).toEqual({ error: 'invalid-request', message: expect.stringContaining(field) });
  });
});

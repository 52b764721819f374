import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/time';
import { createRainViewerProvider } from '@/server/weather/rainviewer-provider';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { buildPng, buildRadarIndex, decodeIntensityTile } from '@/test/support/radar-builders';
import { createWeatherServer, mockAbortTimeouts } from '@/test/support/weather-server';

const TILE_PATH = '/radar/newest2/7/29/50.png';
const RED_50_DBZ_TILE = buildPng(() => 0xc10000ff);

async function startRadar() {
  const clock = createFakeClock();
  const handlers = {
    index: (response) => response.end(JSON.stringify(buildRadarIndex(`${upstream.url}/tiles`, TEST_TIME_MS))),
    tile: (response) => response.end(RED_50_DBZ_TILE),
  };
  const upstream = await startLoopbackServer(({ url }, response) =>
    url === '/index.json' ? handlers.index(response) : handlers.tile(response),
  );
  const radarProvider = createRainViewerProvider({ indexUrl: `${upstream.url}/index.json`, clock });
  const { server } = await createWeatherServer({ clock, radarProvider });
  const requestDistinctTiles = (tileCount, getAddress = (x) => `192.0.2.${x}`) =>
    Promise.all(
      Array.from({ length: tileCount }, (_, x) =>
        server.inject({ url: `/radar/newest2/7/${x}/0.png`, remoteAddress: getAddress(x) }),
      ),
    );
  return { server, clock, handlers, requests: upstream.requests, requestDistinctTiles };
}

describe('index', () => {
  test('GET /radar describes the newest frame', async () => {
    const { server } = await startRadar();
    expect((await server.inject('/radar')).json()).toEqual({
      frameId: 'newest2',
      timeMs: TEST_TIME_MS,
      maxZoom: 7,
      attribution: { text: 'Weather data by RainViewer', url: 'https://www.rainviewer.com/' },
    });
  });

  test('a LibreWXR index is credited to LibreWXR', () => {
    const indexUrl = 'https://api.librewxr.net/public/weather-maps.json';
    const { attribution } = createRainViewerProvider({ indexUrl, clock: createFakeClock() });
    expect(attribution.text).toBe('Radar by LibreWXR');
  });

  test('is cached for 2 minutes', async () => {
    const { server, clock, requests } = await startRadar();
    await server.inject('/radar');
    clock.advanceTime(2 * MINUTE_MS);
    await server.inject('/radar');
    expect(requests).toHaveLength(1);
  });

  test('the first request after 45 minutes gets the new frame', async () => {
    const { server, clock, handlers } = await startRadar();
    await server.inject('/radar');
    clock.advanceTime(45 * MINUTE_MS);
    const newTimeMs = TEST_TIME_MS + 40 * MINUTE_MS;
    handlers.index = (response) =>
      response.end(JSON.stringify(buildRadarIndex('http://127.0.0.1', newTimeMs)));
    expect((await server.inject('/radar')).json().timeMs).toBe(newTimeMs);
  });

  test.each([
    [30, 200],
    [31, 502],
  ])(
    'a refresh that fails %i minutes after the last frame answers %i',
    async (ageMinutes, expectedStatus) => {
      const { server, clock, handlers } = await startRadar();
      await server.inject('/radar');
      handlers.index = (response) => response.writeHead(500).end();
      clock.advanceTime(ageMinutes * MINUTE_MS);
      expect((await server.inject('/radar')).statusCode).toBe(expectedStatus);
    },
  );

  test.each([
    ['status 500', (response) => response.writeHead(500).end()],
    ['an HTML body', (response) => response.end('<html></html>')],
    ['an empty frame list', (response) => response.end('{"host":"http://127.0.0.1","radar":{"past":[]}}')],
    ['a closed connection', (response) => response.destroy()],
  ])('%s is a provider failure', async (_name, handleIndex) => {
    const { server, handlers } = await startRadar();
    handlers.index = handleIndex;
    expect((await server.inject('/radar')).json().error).toBe('provider-failed');
  });

  test('a failing index receives 3 of 10 consecutive requests', async () => {
    const { server, handlers, requests } = await startRadar();
    handlers.index = (response) => response.writeHead(500).end();
    for (let count = 0; count < 10; count++) await server.inject('/radar');
    expect(requests).toHaveLength(3);
  });

  test('times out after 5 s', async () => {
    const { expireTimeoutsUpTo } = mockAbortTimeouts();
    const { server, handlers } = await startRadar();
    handlers.index = () => expireTimeoutsUpTo(5000);
    expect((await server.inject('/radar')).statusCode).toBe(502);
  });
});

describe('tile', () => {
  test("is requested under the path prefix of the index's host", async () => {
    const { server, requests } = await startRadar();
    await server.inject(TILE_PATH);
    expect(requests[1].url).toBe('/tiles/v2/radar/newest2/512/7/29/50/2/0_0.png');
  });

  test('is served as an intensity tile', async () => {
    const { server } = await startRadar();
    const { rawPayload } = await server.inject(TILE_PATH);
    expect(decodeIntensityTile(rawPayload).getPixel(0, 0)).toEqual({ grey: 255, alpha: 255 });
  });

  test('is downloaded once for concurrent and later requests', async () => {
    const { server, requests } = await startRadar();
    await Promise.all(Array.from({ length: 20 }, () => server.inject(TILE_PATH)));
    await server.inject(TILE_PATH);
    expect(requests.filter(({ url }) => url.endsWith('.png'))).toHaveLength(1);
  });

  test.each([
    ['status 404', 'provider-failed', (response) => response.writeHead(404).end()],
    ['status 429', 'provider-limit-reached', (response) => response.writeHead(429).end()],
    ['an HTML body', 'provider-failed', (response) => response.end('<html></html>')],
    ['a truncated PNG', 'provider-failed', (response) => response.end(RED_50_DBZ_TILE.subarray(0, 40))],
  ])('%s gives the error code %s', async (_name, expectedCode, handleTile) => {
    const { server, handlers } = await startRadar();
    handlers.tile = handleTile;
    expect((await server.inject(TILE_PATH)).json().error).toBe(expectedCode);
  });

  test('a failure is not cached', async () => {
    const { server, handlers } = await startRadar();
    handlers.tile = (response) => response.writeHead(500).end();
    await server.inject(TILE_PATH);
    handlers.tile = (response) => response.end(RED_50_DBZ_TILE);
    expect((await server.inject(TILE_PATH)).statusCode).toBe(200);
  });

  test('times out after 8 s', async () => {
    const { expireTimeoutsUpTo } = mockAbortTimeouts();
    const { server, handlers } = await startRadar();
    handlers.tile = () => expireTimeoutsUpTo(8000);
    expect((await server.inject(TILE_PATH)).statusCode).toBe(502);
  });
});

describe('rate limit', () => {
  test('120 distinct tiles cause 96 provider requests', async () => {
    const { requests, requestDistinctTiles } = await startRadar();
    await requestDistinctTiles(120);
    expect(requests).toHaveLength(96);
  });

  test.each([
    [59_999, 503],
    [60_000, 200],
  ])('a new tile %i ms after the limit was reached answers %i', async (elapsedMs, expectedStatus) => {
    const { server, clock, requestDistinctTiles } = await startRadar();
    await requestDistinctTiles(95);
    clock.advanceTime(elapsedMs);
    expect((await server.inject(TILE_PATH)).statusCode).toBe(expectedStatus);
  });

  test('a cached tile is served while the limit is reached', async () => {
    const { server, requestDistinctTiles } = await startRadar();
    await requestDistinctTiles(95);
    expect((await server.inject('/radar/newest2/7/0/0.png')).statusCode).toBe(200);
  });

  test('no tile is requested after the provider has answered 429', async () => {
    const { server, handlers, requests, requestDistinctTiles } = await startRadar();
    handlers.tile = (response) => response.writeHead(429).end();
    await server.inject(TILE_PATH);
    await requestDistinctTiles(10);
    expect(requests.filter(({ url }) => url.endsWith('.png'))).toHaveLength(1);
  });
});

describe('after one address has requested 120 distinct tiles', () => {
  const ADDRESS = '192.0.2.1';

  test.each([
    ['its new tile', 429, { url: TILE_PATH, remoteAddress: ADDRESS }],
    ['its cached tile', 200, { url: '/radar/newest2/7/0/0.png', remoteAddress: ADDRESS }],
    ["another address's new tile", 200, { url: TILE_PATH, remoteAddress: '192.0.2.2' }],
  ])('%s answers %i', async (_name, expectedStatus, request) => {
    const { server, requestDistinctTiles } = await startRadar();
    await requestDistinctTiles(120, () => ADDRESS);
    expect((await server.inject(request)).statusCode).toBe(expectedStatus);
  });
});

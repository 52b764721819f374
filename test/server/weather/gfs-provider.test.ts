import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { createGfsProvider } from '@/server/weather/gfs-provider';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildGfsFile, buildGribMessage } from '@/test/support/grib-builders';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { createWeatherServer, mockAbortTimeouts } from '@/test/support/weather-server';

// Each value identifies its grid point: a tenth of the longitude east of Greenwich, or of the latitude.
const GFS_FILE = buildGfsFile(
  buildGribMessage('UGRD', ({ lon }) => lon / 10),
  buildGribMessage('VGRD', ({ lat }) => lat / 10),
);

function serveGfsFile({ url, headers }, response) {
  if (url.endsWith('.idx')) response.end(GFS_FILE.inventory);
  else response.writeHead(206).end(GFS_FILE.messagesByRange.get(headers.range));
}

const serveMissingKey = (_request, response) => response.writeHead(404).end('<Error>NoSuchKey</Error>');

async function startWind(handleRequest = serveGfsFile) {
  const clock = createFakeClock();
  const bucket = { handleRequest };
  const { url, requests } = await startLoopbackServer((request, response) =>
    bucket.handleRequest(request, response),
  );
  const { server } = await createWeatherServer({ windProvider: createGfsProvider({ baseUrl: url, clock }) });
  return { clock, bucket, requests, getWind: (region = '30/-120') => server.inject(`/wind/${region}`) };
}

test.each([
  ['over Oklahoma', '30/-120', [24, 3], [27, 6]],
  ['at the prime meridian and the North Pole', '60/-30', [33, 6], [0, 9]],
  ['at the antimeridian and the South Pole', '-90/150', [15, -9], [18, -6]],
])('a region %s has the GFS values at its corners', async (_name, region, southWest, northEast) => {
  const { getWind } = await startWind();
  const grid = (await getWind(region)).json();
  const getComponents = (index) => [
    grid.eastwardMetersPerSecond.at(index),
    grid.northwardMetersPerSecond.at(index),
  ];
  expect([getComponents(0), getComponents(-1)]).toEqual([southWest, northEast]);
});

test.each([
  ['2026-06-01T17:00:00Z', '/gfs.20260601/12/atmos/gfs.t12z.pgrb2.0p25.f005.idx'],
  ['2026-06-01T16:59:00Z', '/gfs.20260601/06/atmos/gfs.t06z.pgrb2.0p25.f011.idx'],
  ['2027-01-01T02:20:00Z', '/gfs.20261231/18/atmos/gfs.t18z.pgrb2.0p25.f008.idx'],
])('at %s the nearest hour of the newest published run is %s', async (time, expectedUrl) => {
  const { clock, requests, getWind } = await startWind(serveMissingKey);
  clock.setTime(Date.parse(time));
  await getWind();
  expect(requests[0].url).toBe(expectedUrl);
});

test('a missing run is replaced by the same hour of the previous run', async () => {
  const { getWind } = await startWind((request, response) =>
    request.url.includes('gfs.t06z.pgrb2.0p25.f012')
      ? serveGfsFile(request, response)
      : serveMissingKey(request, response),
  );
  expect((await getWind()).json().timeMs).toBe(TEST_TIME_MS);
});

test('concurrent and later requests for different regions share one download', async () => {
  const { requests, getWind } = await startWind();
  await Promise.all([getWind('30/-120'), getWind('30/0')]);
  await getWind('0/90');
  expect(requests).toHaveLength(3);
});

test('the field is replaced when it is over an hour old', async () => {
  const { clock, getWind } = await startWind();
  await getWind();
  clock.advanceTime(HOUR_MS + 1);
  expect((await getWind()).json().timeMs).toBe(TEST_TIME_MS + HOUR_MS);
});

test.each([
  [12, 200],
  [13, 502],
])('a refresh that fails %i hours after the last field answers %i', async (ageHours, expectedStatus) => {
  const { clock, bucket, getWind } = await startWind();
  await getWind();
  bucket.handleRequest = serveMissingKey;
  clock.advanceTime(ageHours * HOUR_MS);
  expect((await getWind()).statusCode).toBe(expectedStatus);
});

test('a response that ignores the Range header fails before its body ends', async () => {
  const { getWind } = await startWind(({ url }, response) =>
    url.endsWith('.idx') ? response.end(GFS_FILE.inventory) : response.writeHead(200).write('GRIB'),
  );
  mockAbortTimeouts();
  expect((await getWind()).json().error).toBe('provider-failed');
});

test('a refresh times out after 13 s, including the previous run', async () => {
  const { expireTimeoutsUpTo } = mockAbortTimeouts();
  const { getWind } = await startWind(() => expireTimeoutsUpTo(13_000));
  expect((await getWind()).statusCode).toBe(502);
});

import { expect, test } from 'vitest';

import { createPirateWeatherProvider } from '@/server/weather/pirate-weather-provider';
import { createFakeClock } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { buildPirateWeatherResponse } from '@/test/support/rain-builders';
import { createWeatherServer, mockAbortTimeouts } from '@/test/support/weather-server';

const serveJson = (body) => (_request, response) => response.end(JSON.stringify(body));
/** The body repeats the URL, as error pages do. */
const serveStatus = (statusCode) => (request, response) => response.writeHead(statusCode).end(request.url);

async function startRain(handleRequest = serveJson(buildPirateWeatherResponse())) {
  const clock = createFakeClock();
  const { url, requests } = await startLoopbackServer(handleRequest);
  const rainProvider = createPirateWeatherProvider({ baseUrl: url, apiKey: 'secret-key', clock });
  return { clock, requests, ...(await createWeatherServer({ rainProvider })) };
}

test('the request has the key, the rounded location and metric units', async () => {
  const { postRain, requests } = await startRain();
  await postRain({ latRounded: 35.45, lonRounded: -97.55 });
  expect(requests[0].url).toBe(
    '/forecast/secret-key/35.45,-97.55?units=si&version=2&exclude=currently,hourly,daily,alerts',
  );
});

test("the forecast has the first 60 of the provider's 61 minutes", async () => {
  const { postRain } = await startRain();
  const { minutes } = (await postRain()).json();
  expect(minutes).toHaveLength(60);
  expect(minutes[0]).toEqual({ time: '2026-06-01T18:00:00.000Z', intensityMmH: 1.5, chance: 0.7 });
});

test.each([
  ['si', 0.5],
  ['ca', 0.5],
  ['us', 12.7],
])('an intensity of 0.5 in %s units is %d mm/h', async (units, expectedMmH) => {
  const { postRain } = await startRain(
    serveJson(buildPirateWeatherResponse({ units, precipIntensity: 0.5 })),
  );
  expect((await postRain()).json().minutes[0].intensityMmH).toBe(expectedMmH);
});

test.each([
  ['no minutely block', { flags: { units: 'si' } }],
  ['only 10 minutes', buildPirateWeatherResponse({ minuteCount: 10 })],
  ['intensities of -999', buildPirateWeatherResponse({ precipIntensity: -999 })],
])('a response with %s is outside coverage', async (_name, body) => {
  const { postRain } = await startRain(serveJson(body));
  expect((await postRain()).json()).toEqual({ status: 'outside-coverage' });
});

test('a probability of -999 does not discard the intensity', async () => {
  const { postRain } = await startRain(serveJson(buildPirateWeatherResponse({ precipProbability: -999 })));
  expect((await postRain()).json().minutes[0]).toMatchObject({ intensityMmH: 1.5, chance: 0 });
});

test.each([
  [400, 502, 'provider-failed'],
  [401, 502, 'provider-failed'],
  [404, 502, 'provider-failed'],
  [429, 503, 'provider-limit-reached'],
  [500, 502, 'provider-failed'],
  [502, 502, 'provider-failed'],
])('provider status %i answers %i %s', async (providerStatus, expectedStatus, expectedCode) => {
  const { postRain } = await startRain(serveStatus(providerStatus));
  const response = await postRain();
  expect([response.statusCode, response.json().error]).toEqual([expectedStatus, expectedCode]);
});

test.each([
  ['status 401', serveStatus(401), 'status 401'],
  ['invalid JSON', (_request, response) => response.end('[35.45,-97.55,x]'), 'is not JSON'],
  ['unknown units', serveJson(buildPirateWeatherResponse({ units: 'other' })), 'units'],
  ['a closed connection', (_request, response) => response.destroy(), 'other side closed'],
])('%s is logged without the key or the location', async (_name, handleRequest, expectedCause) => {
  const { postRain, logLines } = await startRain(handleRequest);
  await postRain();
  expect(logLines.join()).toContain(expectedCause);
  expect(logLines.join()).not.toMatch(/secret-key|35\.45|97\.55/);
});

test.each([
  [300_000, 1],
  [300_001, 2],
])('two requests %i ms apart cause %i provider requests', async (elapsedMs, expectedCount) => {
  const { postRain, clock, requests } = await startRain();
  await postRain();
  clock.advanceTime(elapsedMs);
  await postRain();
  expect(requests).toHaveLength(expectedCount);
});

test('concurrent requests cause one provider request for each location', async () => {
  const { postRain, requests } = await startRain();
  await Promise.all([postRain(), postRain(), postRain({ latRounded: 35.5, lonRounded: -97.55 })]);
  expect(requests).toHaveLength(2);
});

test('an exhausted quota stops the requests for other locations', async () => {
  const { postRain, requests } = await startRain(serveStatus(429));
  await postRain();
  await postRain({ latRounded: 10, lonRounded: 10 });
  expect(requests).toHaveLength(1);
});

test('a request times out after 10 s', async () => {
  const { expireTimeoutsUpTo } = mockAbortTimeouts();
  const { postRain } = await startRain(() => expireTimeoutsUpTo(10_000));
  expect((await postRain()).statusCode).toBe(502);
});

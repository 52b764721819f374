import { describe, expect, test } from 'vitest';

import { createNwsAlertSource } from '@/server/warnings/alerts/nws-alert-source';
import { createFakeClock } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';

const USER_AGENT = 'Afterflash/1.0 (operator@example.com)';

/** Answers each request with the next of `responders`, and repeats the last. */
async function startNws(responders, options = {}) {
  const { url, requests } = await startLoopbackServer((_request, response) =>
    (responders[requests.length - 1] ?? responders.at(-1))(response, url),
  );
  const clock = createFakeClock();
  const source = createNwsAlertSource({ baseUrl: url, userAgent: USER_AGENT, clock, ...options });
  const fetchAlerts = (signal = new AbortController().signal) => source.fetchActiveAlerts(signal);
  return { requests, clock, fetchAlerts };
}

const sendBody =
  (status, body, headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(body);
const sendFeatures = (features) => sendBody(200, JSON.stringify({ features }));
const sendPage = (features, nextOrigin?) => (response, url) =>
  response.end(JSON.stringify({ features, pagination: { next: `${nextOrigin ?? url}/alerts?cursor=abc` } }));
const sendNothing = () => undefined;

test('the request has only the status and event parameters', async () => {
  const { requests, fetchAlerts } = await startNws([sendFeatures([])]);
  await fetchAlerts();
  expect(requests[0].url).toBe(
    '/alerts/active?status=actual&event=Tornado%20Warning,Severe%20Thunderstorm%20Warning',
  );
});

test('the request identifies the application and accepts GeoJSON', async () => {
  const { requests, fetchAlerts } = await startNws([sendFeatures([])]);
  await fetchAlerts();
  expect(requests[0].headers).toMatchObject({ 'user-agent': USER_AGENT, accept: 'application/geo+json' });
});

test('features are returned without validation', async () => {
  const { fetchAlerts } = await startNws([sendFeatures([{ id: 1 }, null])]);
  expect(await fetchAlerts()).toEqual([{ id: 1 }, null]);
});

test('a redirect is followed', async () => {
  const { fetchAlerts } = await startNws([sendBody(301, '', { Location: '/moved' }), sendFeatures([1])]);
  expect(await fetchAlerts()).toEqual([1]);
});

describe('failures', () => {
  test('a 400 problem document is a failure', async () => {
    const problem = JSON.stringify({ title: 'Bad Request', status: 400, parameterErrors: [] });
    const { fetchAlerts } = await startNws([sendBody(400, problem)]);
    await expect(fetchAlerts()).rejects.toThrow('NWS answered with status 400');
  });

  test.each([204, 403, 429, 500, 502, 503, 504])(
    'status %i with an HTML body is a failure',
    async (status) => {
      const { fetchAlerts } = await startNws([sendBody(status, '<html>Error</html>')]);
      await expect(fetchAlerts()).rejects.toThrow(`NWS answered with status ${status}`);
    },
  );

  test.each(['<html>Maintenance</html>', '{"features":[', '{}', '{"features":null}'])(
    'status 200 with the body %s is a failure',
    async (body) => {
      const { fetchAlerts } = await startNws([sendBody(200, body)]);
      await expect(fetchAlerts()).rejects.toThrow(/JSON|features/);
    },
  );

  test('a reset connection is a failure', async () => {
    const { fetchAlerts } = await startNws([(response) => response.destroy()]);
    await expect(fetchAlerts()).rejects.toThrow('fetch failed');
  });

  test.each([
    ['headers', sendNothing],
    ['end of the body', (response) => response.write('{"features":')],
  ])('waiting for the %s times out', async (_stage, responder) => {
    const { fetchAlerts } = await startNws([responder], { timeoutMs: 50 });
    await expect(fetchAlerts()).rejects.toThrow('NWS did not answer within 50 ms');
  });

  test('the signal aborts a request in progress', async () => {
    const controller = new AbortController();
    const { fetchAlerts } = await startNws([() => controller.abort()]);
    await expect(fetchAlerts(controller.signal)).rejects.toThrow('aborted');
  });
});

describe('Retry-After', () => {
  async function startRateLimitedNws(retryAfter: string) {
    const nws = await startNws([sendBody(429, '', { 'Retry-After': retryAfter }), sendFeatures([1])]);
    await expect(nws.fetchAlerts()).rejects.toThrow('429');
    return nws;
  }

  test.each(['90', 'Mon, 01 Jun 2026 18:01:30 GMT'])('no request is made before "%s"', async (retryAfter) => {
    const { clock, fetchAlerts } = await startRateLimitedNws(retryAfter);
    clock.advanceTime(89_999);
    await expect(fetchAlerts()).rejects.toThrow('NWS asked for no request before 2026-06-01T18:01:30.000Z');
  });

  test.each([
    ['90', 90_000],
    ['86400', 300_000],
    ['soon', 0],
  ])('after "%s", requests resume in %i ms', async (retryAfter, delayMs) => {
    const { clock, fetchAlerts } = await startRateLimitedNws(retryAfter);
    clock.advanceTime(delayMs);
    expect(await fetchAlerts()).toEqual([1]);
  });
});

describe('pagination', () => {
  test('the features of all pages are returned', async () => {
    const { fetchAlerts } = await startNws([sendPage([1]), sendFeatures([2])]);
    expect(await fetchAlerts()).toEqual([1, 2]);
  });

  test('an empty page is the last, even with a next link', async () => {
    const { fetchAlerts } = await startNws([sendPage([1]), sendPage([])]);
    expect(await fetchAlerts()).toEqual([1]);
  });

  test('a next link to another origin is requested from the configured one', async () => {
    const otherServer = await startLoopbackServer((_request, response) => sendFeatures(['other'])(response));
    const { fetchAlerts } = await startNws([sendPage([1], otherServer.url), sendFeatures([2])]);
    expect(await fetchAlerts()).toEqual([1, 2]);
  });

  test('more than 10 pages are a failure', async () => {
    const { fetchAlerts } = await startNws([sendPage([1])]);
    await expect(fetchAlerts()).rejects.toThrow('NWS listed more than 10 pages of alerts');
  });
});

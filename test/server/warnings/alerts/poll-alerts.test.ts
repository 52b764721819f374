import { beforeEach, describe, expect, test } from 'vitest';

import { createNwsAlertSource } from '@/server/warnings/alerts/nws-alert-source';
import { buildAlertFeature, WARNING_END_MS } from '@/test/support/alert-builders';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { setUpTestDatabase } from '@/test/support/test-database';
import { createWarningsBackend } from '@/test/support/warnings-backend';

const database = setUpTestDatabase();
const failingSource = { fetchActiveAlerts: () => Promise.reject(new Error('Timeout')) };
const TORNADO_WATCH = {
  properties: { event: 'Tornado Watch' },
  parameters: { VTEC: ['/O.NEW.KDEV.TO.A.0042.260601T1800Z-260601T1845Z/'] },
};
let backend;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
  await backend.addSubscriber();
});

const getLogMessages = () => backend.logLines.map((line) => JSON.parse(line).msg);

test.each(['NEW', 'CON', 'COR', 'EXT', 'EXA', 'EXB'])(
  'a first alert with the action %s notifies',
  async (action) => {
    await backend.pollAndDeliver([buildAlertFeature({ action })]);
    expect(backend.sentPushes).toHaveLength(1);
  },
);

test.each([
  ['a test message', { properties: { status: 'Test' } }],
  ['an exercise', { properties: { status: 'Exercise' } }],
  [
    'a drill with the status Actual',
    { parameters: { VTEC: ['/T.NEW.KDEV.TO.W.0042.260601T1800Z-260601T1845Z/'] } },
  ],
  ['a tornado watch', TORNADO_WATCH],
  ['a cancellation', { action: 'CAN', properties: { messageType: 'Cancel' } }],
  ['a cancellation with the messageType Alert', { action: 'CAN' }],
  ['a cancellation without VTEC', { properties: { messageType: 'Cancel' }, parameters: { VTEC: undefined } }],
  ['an expiry statement', { action: 'EXP' }],
  ['an upgrade to another event', { action: 'UPG' }],
])('%s notifies nobody', async (_name, options) => {
  await backend.pollAndDeliver([buildAlertFeature(options)]);
  expect(backend.sentPushes).toEqual([]);
});

test('a warning that is still listed after its end notifies nobody', async () => {
  backend.clock.setTime(WARNING_END_MS + 60_000);
  await backend.pollAndDeliver([buildAlertFeature()]);
  expect(backend.sentPushes).toEqual([]);
});

describe('unusual alerts', () => {
  const alertsWithoutGeometry = [
    buildAlertFeature({ ...TORNADO_WATCH, geometry: null }),
    buildAlertFeature({ trackingNumber: 7, geometry: null }),
  ];

  test('alerts without geometry do not hide another warning', async () => {
    await backend.pollAndDeliver([...alertsWithoutGeometry, buildAlertFeature()]);
    expect(backend.sentPushes).toHaveLength(1);
  });

  test('a warning without geometry is logged, and a watch is not', async () => {
    await backend.pollFeatures(alertsWithoutGeometry);
    expect(getLogMessages()).toEqual(['Skipped a warning that has no polygon']);
  });

  test('a warning without geometry is not listed', async () => {
    await backend.pollFeatures(alertsWithoutGeometry);
    expect((await backend.getWarningList()).warnings).toEqual([]);
  });

  test('invalid alerts do not hide another warning', async () => {
    const invalidRing = buildAlertFeature({ trackingNumber: 7, ring: [[-90, 32]] });
    await backend.pollAndDeliver([null, invalidRing, buildAlertFeature()]);
    expect(backend.sentPushes).toHaveLength(1);
  });

  test('an invalid alert is logged', async () => {
    await backend.pollFeatures([buildAlertFeature({ properties: { expires: null } })]);
    expect(getLogMessages()).toEqual(['Skipped an invalid alert']);
  });

  test('a missing VTEC is logged', async () => {
    await backend.pollFeatures([buildAlertFeature({ parameters: { VTEC: undefined } })]);
    expect(getLogMessages()).toEqual(['Alert has no valid VTEC']);
  });

  test('text with a NUL, a lone surrogate and quotes is delivered unchanged', async () => {
    const description = 'a\u0000b \ud800 "c" \'d\'';
    await backend.pollAndDeliver([buildAlertFeature({ properties: { description } })]);
    expect(backend.sentPushes[0].data.warning.description).toBe(description);
  });
});

describe('failed polls', () => {
  test('a failed poll leaves the list and the time of the last success unchanged', async () => {
    await backend.pollFeatures([buildAlertFeature()]);
    backend.clock.advanceTime(30_000);
    await backend.pollSource(failingSource);
    expect(await backend.getWarningList()).toMatchObject({
      lastSuccessfulPollMs: TEST_TIME_MS,
      warnings: [{ event: 'Tornado Warning' }],
    });
  });

  test('a failed first poll is not reported as a successful empty one', async () => {
    await backend.pollSource(failingSource);
    expect(await backend.getWarningList()).toEqual({ lastSuccessfulPollMs: null, warnings: [] });
  });

  test('a device that subscribes during an outage is notified from the last list', async () => {
    await backend.pollAndDeliver([buildAlertFeature()]);
    const { subscription } = await backend.addSubscriber();
    await backend.pollSource(failingSource);
    await backend.sendBatch();
    expect(backend.sentPushes[1].pushToken).toBe(subscription.pushToken);
  });

  test('a warning is delivered after NWS has answered 502, 503, 504 and 403', async () => {
    const statuses = [502, 503, 504, 403, 200];
    const { url } = await startLoopbackServer((_request, response) => {
      response.statusCode = statuses.shift();
      response.end(
        statuses.length > 0 ? '<html></html>' : JSON.stringify({ features: [buildAlertFeature()] }),
      );
    });
    const alertSource = createNwsAlertSource({ baseUrl: url, userAgent: 'test', clock: backend.clock });
    while (statuses.length > 0) await backend.pollSource(alertSource);
    await backend.sendBatch();
    expect(backend.sentPushes).toHaveLength(1);
  });

  test('a timeout between two polls does not repeat the notification', async () => {
    const feature = buildAlertFeature();
    await backend.pollAndDeliver([feature]);
    await backend.pollSource(failingSource);
    await backend.pollAndDeliver([feature]);
    expect(backend.sentPushes).toHaveLength(1);
  });
});

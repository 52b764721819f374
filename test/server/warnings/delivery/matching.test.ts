import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { runInTransaction } from '@/database/pool';
import { saveSubscription } from '@/database/warning-subscriptions';
import { doesWarningCoverPosition } from '@/domain/warnings/coverage';
import { buildAlertFeature, buildParsedAlert, WARNED_RING } from '@/test/support/alert-builders';
import { buildRectangleRing } from '@/test/support/build-warning';
import { setUpTestDatabase } from '@/test/support/test-database';
import {
  buildSubscription,
  createWarningsBackend,
  insertSubscriptions,
} from '@/test/support/warnings-backend';

const database = setUpTestDatabase();
const issuance = buildAlertFeature();
const EASTERN_RING = buildRectangleRing(-90.1, 32.2, -89.8, 32.4);
const eastwardUpdate = buildAlertFeature({ action: 'CON', sentMinute: 10, ring: EASTERN_RING });
let backend;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
});

const getNotifiedTokens = () => backend.sentPushes.map(({ pushToken }) => pushToken).sort();

test.each([
  ['inside the polygon', 1, 32.3, -90.18],
  ['on an edge', 1, 32.4, -90.18],
  ['on a vertex', 1, 32.3, -89.9],
  ['outside, in a cell whose corner touches an edge', 1, 32.36, -89.95],
  ['one cell north of an edge', 0, 32.41, -90.18],
  ['outside the polygon but inside its bounding box', 0, 32.39, -89.91],
  ['elsewhere in the county', 0, 32.1, -90.5],
])(
  'for a subscriber %s the notification count is %i',
  async (_name, expectedCount, latRounded, lonRounded) => {
    await backend.addSubscriber({ latRounded, lonRounded });
    await backend.pollAndDeliver([issuance]);
    expect(backend.sentPushes).toHaveLength(expectedCount);
  },
);

test('a subscriber in a hole of the polygon is not notified', async () => {
  const hole = buildRectangleRing(-90.25, 32.25, -90.15, 32.35);
  await backend.addSubscriber({ pushToken: 'in-hole' });
  await backend.addSubscriber({ pushToken: 'on-hole-edge', latRounded: 32.35 });
  await backend.pollAndDeliver([
    buildAlertFeature({ geometry: { type: 'Polygon', coordinates: [WARNED_RING, hole] } }),
  ]);
  expect(getNotifiedTokens()).toEqual(['on-hole-edge']);
});

test('subscribers in any part of a MultiPolygon are notified once', async () => {
  await backend.addSubscriber({ pushToken: 'first-part' });
  await backend.addSubscriber({ pushToken: 'both-parts', lonRounded: -90 });
  await backend.addSubscriber({ pushToken: 'second-part', lonRounded: -89.85 });
  const geometry = { type: 'MultiPolygon', coordinates: [[WARNED_RING], [EASTERN_RING]] };
  await backend.pollAndDeliver([buildAlertFeature({ geometry })]);
  expect(getNotifiedTokens()).toEqual(['both-parts', 'first-part', 'second-part']);
});

test('an update that is the first alert seen notifies only its own area', async () => {
  await backend.addSubscriber({ pushToken: 'removed-area' });
  await backend.addSubscriber({ pushToken: 'remaining-area', lonRounded: -90 });
  await backend.pollAndDeliver([eastwardUpdate]);
  expect(getNotifiedTokens()).toEqual(['remaining-area']);
});

test('an update notifies the area that its polygon gains', async () => {
  await backend.addSubscriber({ lonRounded: -89.85 });
  await backend.pollAndDeliver([issuance], [eastwardUpdate]);
  expect(backend.sentPushes).toMatchObject([
    { data: { warning: { alertId: eastwardUpdate.properties.id } } },
  ]);
});

test('after a restart, a stale response is matched with the stored later polygon', async () => {
  await backend.pollFeatures([eastwardUpdate]);
  backend = await createWarningsBackend(database);
  await backend.addSubscriber({ pushToken: 'removed-area' });
  await backend.addSubscriber({ pushToken: 'gained-area', lonRounded: -89.85 });
  await backend.pollAndDeliver([issuance]);
  expect(getNotifiedTokens()).toEqual(['gained-area']);
});

test('a device that subscribes during a warning is notified', async () => {
  await backend.pollAndDeliver([issuance]);
  await backend.addSubscriber();
  await backend.pollAndDeliver([issuance]);
  expect(backend.sentPushes).toHaveLength(1);
});

test('a device that moves into a warning is notified', async () => {
  const { deviceId, subscription } = await backend.addSubscriber({ latRounded: 33 });
  await backend.pollAndDeliver([issuance]);
  await backend.putSubscription(deviceId, { ...subscription, latRounded: 32.3 });
  await backend.pollAndDeliver([issuance]);
  expect(backend.sentPushes).toHaveLength(1);
});

test('a device that subscribes after a warning has left the list is not notified', async () => {
  await backend.pollAndDeliver([issuance]);
  await backend.addSubscriber();
  await backend.pollAndDeliver([]);
  expect(backend.sentPushes).toEqual([]);
});

test('one poll queues more subscribers than one batch holds', async () => {
  await insertSubscriptions(database, 10_001);
  await backend.pollFeatures([issuance]);
  expect((await database.selectRows('warning_deliveries')).length).toBe(10_001);
});

test('the backend notifies exactly the cells for which the phone shows the banner', async () => {
  const ring = [
    [-90.19, 32.21],
    [-90.16, 32.37],
    [-90.1, 32.29],
    [-90.02, 32.37],
    [-90.05, 32.22],
    [-90.19, 32.21],
  ];
  const cells = Array.from({ length: 400 }, (_, index) => ({
    pushToken: `cell-${index}`,
    latRounded: (3220 + (index % 20)) / 100,
    lonRounded: (-9020 + Math.floor(index / 20)) / 100,
  }));
  await runInTransaction(database.pool, async (transaction) => {
    for (const cell of cells) await saveSubscription(transaction, randomUUID(), buildSubscription(cell), 0);
  });
  await backend.pollAndDeliver([buildAlertFeature({ ring })]);

  const { warning } = buildParsedAlert({ ring });
  const coveredCells = cells.filter((cell) =>
    doesWarningCoverPosition(warning, { lat: cell.latRounded, lon: cell.lonRounded }),
  );
  expect(getNotifiedTokens()).toEqual(coveredCells.map(({ pushToken }) => pushToken).sort());
});

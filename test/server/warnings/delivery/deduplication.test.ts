import { beforeEach, describe, expect, test } from 'vitest';

import { buildAlertFeature } from '@/test/support/alert-builders';
import { setUpTestDatabase } from '@/test/support/test-database';
import { createWarningsBackend, waitForBlockedTransaction } from '@/test/support/warnings-backend';

const database = setUpTestDatabase();
const issuance = buildAlertFeature();
const continuation = buildAlertFeature({ action: 'CON', sentMinute: 10 });
const cancellation = buildAlertFeature({
  action: 'CAN',
  sentMinute: 10,
  properties: { messageType: 'Cancel' },
});
let backend;
let subscriber;

beforeEach(async () => {
  backend = await createWarningsBackend(database);
  subscriber = await backend.addSubscriber();
});

test.each([
  ['one alert in two polls', [[issuance], [issuance]]],
  ['one alert twice in a response', [[issuance, issuance]]],
  ['an issuance and its update in successive polls', [[issuance], [continuation]]],
  ['an issuance and its update in one response', [[issuance, continuation]]],
  ['an alert that is absent from one poll', [[issuance], [], [issuance]]],
  ['a partial cancellation before its continuation', [[cancellation, continuation]]],
  ['a partial cancellation after its continuation', [[continuation, cancellation]]],
])('one notification is sent for %s', async (_name, responses) => {
  await backend.pollAndDeliver(...responses);
  expect(backend.sentPushes).toHaveLength(1);
});

test('one notification is sent for a warning with 12 alert ids', async () => {
  const actionsByPoll = ['NEW', 'CON', 'CON', 'CAN CON', 'COR', 'CON', 'CAN CON', 'CON', 'CON', 'EXP'];
  const responses = actionsByPoll.map((actions, sentMinute) =>
    actions.split(' ').map((action) => buildAlertFeature({ action, sentMinute })),
  );
  await backend.pollAndDeliver(...responses);
  expect(backend.sentPushes).toHaveLength(1);
});

test('one notification is sent for alerts without VTEC that are linked by references', async () => {
  const parameters = { VTEC: undefined };
  const first = buildAlertFeature({ parameters });
  const references = [{ identifier: first.properties.id, sent: first.properties.sent }];
  await backend.pollAndDeliver(
    [first],
    [buildAlertFeature({ parameters, sentMinute: 5, properties: { references } })],
  );
  expect(backend.sentPushes).toHaveLength(1);
});

test('two overlapping tornado warnings each notify', async () => {
  await backend.pollAndDeliver([issuance, buildAlertFeature({ trackingNumber: 43 })]);
  expect(backend.sentPushes.map(({ data }) => data.warning.eventKey).sort()).toEqual([
    'KDEV.TO.W.0042.260601T1845Z',
    'KDEV.TO.W.0043.260601T1845Z',
  ]);
});

test('a restarted backend does not repeat a notification', async () => {
  await backend.pollAndDeliver([issuance]);
  const restartedBackend = await createWarningsBackend(database);
  await restartedBackend.pollAndDeliver([issuance]);
  expect(restartedBackend.sentPushes).toEqual([]);
});

test.each([
  ['the same body', {}],
  ['a rotated token', { pushToken: 'rotated-token' }],
  ['another location in the warned area', { latRounded: 32.35 }],
])('a PUT with %s does not repeat a notification', async (_name, fields) => {
  await backend.pollAndDeliver([issuance]);
  await backend.putSubscription(subscriber.deviceId, { ...subscriber.subscription, ...fields });
  await backend.pollAndDeliver([issuance]);
  expect(backend.sentPushes).toHaveLength(1);
});

describe('damage threat', () => {
  const emergency = buildAlertFeature({ action: 'COR', sentMinute: 1, damageThreat: 'catastrophic' });
  const getSentTitles = () => backend.sentPushes.map(({ title }) => title);

  test.each([
    { threats: ['base', 'considerable'], expected: ['base', 'considerable'] },
    { threats: ['destructive', 'considerable'], expected: ['destructive'] },
    { threats: ['considerable', 'base', 'considerable'], expected: ['considerable'] },
  ])('the threats $threats notify as $expected', async ({ threats, expected }) => {
    const responses = threats.map((damageThreat, sentMinute) => [
      buildAlertFeature({ event: 'Severe Thunderstorm Warning', damageThreat, sentMinute }),
    ]);
    await backend.pollAndDeliver(...responses);
    expect(backend.sentPushes.map(({ data }) => data.warning.damageThreat)).toEqual(expected);
  });

  test('a tornado emergency issued as a correction notifies once more', async () => {
    await backend.pollAndDeliver([issuance], [emergency], [emergency]);
    expect(getSentTitles()).toEqual(['Tornado Warning', 'Tornado Emergency']);
  });

  test('a threat that rises before the first push is sent only at the higher level', async () => {
    await backend.pollFeatures([issuance]);
    await backend.pollAndDeliver([emergency], [emergency]);
    expect(getSentTitles()).toEqual(['Tornado Emergency']);
  });

  test('a threat that rises during the first push is sent after it', async () => {
    const suspendedPush = backend.suspendNextPush();
    const firstDelivery = backend.pollAndDeliver([issuance]);
    const endPush = await suspendedPush;
    const secondDelivery = backend.pollAndDeliver([emergency]);
    await waitForBlockedTransaction(database);
    endPush();
    await Promise.all([firstDelivery, secondDelivery]);
    expect(backend.sendPush.mock.calls.map(([, { title }]) => title)).toEqual([
      'Tornado Warning',
      'Tornado Emergency',
    ]);
  });
});

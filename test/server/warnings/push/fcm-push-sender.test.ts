import { describe, expect, onTestFinished, test } from 'vitest';

import { createFcmPushSender } from '@/server/warnings/push/fcm-push-sender';
import { buildWarningMessage } from '@/server/warnings/push/push-messages';
import { buildParsedAlert, WARNING_END_MS } from '@/test/support/alert-builders';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { startLoopbackServer } from '@/test/support/loopback-server';

const PUSH_TOKEN = 'instance:APA91b-token';
const message = buildWarningMessage(buildParsedAlert().warning);

const acceptPush = (_request, response) => response.end('{"name":"projects/storm/messages/1"}');

function refusePush(code: number, status: string, errorCode?: string) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [] },
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  const error = { code, status, message: `Cannot send to ${PUSH_TOKEN}`, details };
  return (_request, response) => response.writeHead(code).end(JSON.stringify({ error }));
}

async function startFcm(handleRequest = acceptPush, options = {}) {
  const { url, requests } = await startLoopbackServer(handleRequest);
  const sender = createFcmPushSender({
    baseUrl: url,
    projectId: 'storm',
    getAccessToken: async () => 'access-token',
    clock: createFakeClock(),
    ...options,
  });
  onTestFinished(() => sender.close());
  return { requests, sendPush: (pushMessage = message) => sender.sendPush(PUSH_TOKEN, pushMessage) };
}

describe('request', () => {
  test('goes to the project with the access token', async () => {
    const { requests, sendPush } = await startFcm();
    await sendPush();
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/v1/projects/storm/messages:send',
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  test('is a high-priority data message that expires with the warning and is tagged by event', async () => {
    const { requests, sendPush } = await startFcm();
    await sendPush();
    expect(JSON.parse(requests[0].body).message).toEqual({
      token: PUSH_TOKEN,
      android: { priority: 'high', ttl: '2700s' },
      data: {
        title: 'Tornado Warning',
        message: message.body,
        body: JSON.stringify(message.data),
        channelId: 'tornado-warnings',
        tag: 'KDEV.TO.W.0042.260601T1845Z',
      },
    });
  });

  test('never has a negative time to live', async () => {
    const { requests, sendPush } = await startFcm(acceptPush, { clock: createFakeClock(WARNING_END_MS + 1) });
    await sendPush();
    expect(JSON.parse(requests[0].body).message.android.ttl).toBe('0s');
  });

  test('has at most 4,096 bytes for an oversized warning', async () => {
    const { requests, sendPush } = await startFcm();
    const properties = { description: '"é"\n\n'.repeat(2000) };
    await sendPush(
      buildWarningMessage(buildParsedAlert({ damageThreat: 'catastrophic', properties }).warning),
    );
    expect(Buffer.byteLength(requests[0].body)).toBeLessThanOrEqual(4096);
  });
});

describe('response', () => {
  test('200 is sent', async () => {
    const { sendPush } = await startFcm();
    expect(await sendPush()).toEqual({ status: 'sent' });
  });

  test('UNREGISTERED is unregistered since the start of the request', async () => {
    const { sendPush } = await startFcm(refusePush(404, 'NOT_FOUND', 'UNREGISTERED'));
    expect(await sendPush()).toEqual({ status: 'unregistered', unregisteredAtMs: TEST_TIME_MS });
  });

  test.each([
    [400, 'INVALID_ARGUMENT', 'permanent-failure', 'INVALID_ARGUMENT'],
    [401, 'THIRD_PARTY_AUTH_ERROR', 'permanent-failure', 'UNAUTHENTICATED'],
    [403, 'SENDER_ID_MISMATCH', 'permanent-failure', 'PERMISSION_DENIED'],
    [429, 'QUOTA_EXCEEDED', 'transient-failure', 'RESOURCE_EXHAUSTED'],
    [500, 'INTERNAL', 'transient-failure', 'INTERNAL'],
    [503, 'UNAVAILABLE', 'transient-failure', 'UNAVAILABLE'],
  ])('%i %s is a %s', async (statusCode, errorCode, status, rpcStatus) => {
    const { sendPush } = await startFcm(refusePush(statusCode, rpcStatus, errorCode));
    expect(await sendPush()).toEqual({ status, reason: `FCM ${statusCode}: ${errorCode}` });
  });

  test.each([
    [401, 'UNAUTHENTICATED'],
    [404, 'NOT_FOUND'],
  ])('%i %s without an FCM error code is a transient failure', async (statusCode, rpcStatus) => {
    const { sendPush } = await startFcm(refusePush(statusCode, rpcStatus));
    expect(await sendPush()).toEqual({
      status: 'transient-failure',
      reason: `FCM ${statusCode}: ${rpcStatus}`,
    });
  });

  test('an HTML error page is a transient failure', async () => {
    const { sendPush } = await startFcm((_request, response) => response.writeHead(502).end('<html></html>'));
    expect(await sendPush()).toEqual({ status: 'transient-failure', reason: 'FCM 502: no error code' });
  });
});

test.each([
  ['a reset connection', (_request, response) => response.destroy(), {}],
  ['no response', () => undefined, { timeoutMs: 50 }],
  [
    'a refused access token request',
    acceptPush,
    { getAccessToken: () => Promise.reject(new Error('invalid_grant')) },
  ],
  [
    'an access token request that hangs',
    acceptPush,
    { getAccessToken: () => new Promise(() => undefined), timeoutMs: 50 },
  ],
])('%s is a transient failure', async (_name, handleRequest, options) => {
  const { sendPush } = await startFcm(handleRequest, options);
  expect(await sendPush()).toEqual({
    status: 'transient-failure',
    reason: expect.stringContaining('FCM request failed'),
  });
});

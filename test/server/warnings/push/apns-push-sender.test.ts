import { verify } from 'node:crypto';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createApnsPushSender } from '@/server/warnings/push/apns-push-sender';
import { buildWarningMessage } from '@/server/warnings/push/push-messages';
import { buildParsedAlert } from '@/test/support/alert-builders';
import { createFakeClock } from '@/test/support/fake-clock';
import { startLoopbackApnsServer } from '@/test/support/loopback-apns-server';

const PUSH_TOKEN = 'a1b2c3d4';
const message = buildWarningMessage(buildParsedAlert().warning);

const acceptPush = (_request, response) => response.end();
const refusePush = (status, body) => (_request, response) =>
  response.writeHead(status).end(JSON.stringify(body));

async function startApns(handleRequest = acceptPush, options = {}) {
  const server = await startLoopbackApnsServer(handleRequest);
  const sender = createApnsPushSender({
    url: server.url,
    keyFile: server.keyFile,
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    topic: 'com.example.afterflash',
    clock: createFakeClock(),
    trustedCertificates: [server.certificate],
    ...options,
  });
  onTestFinished(() => sender.close());
  return { ...server, sendPush: (pushMessage = message) => sender.sendPush(PUSH_TOKEN, pushMessage) };
}

describe('request', () => {
  test('is an immediate alert that expires with the warning and collapses by event', async () => {
    const { requests, sendPush } = await startApns();
    await sendPush();
    expect(requests[0].headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/a1b2c3d4',
      'apns-topic': 'com.example.afterflash',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': '1780339500',
      'apns-collapse-id': 'KDEV.TO.W.0042.260601T1845Z',
    });
  });

  test("is time-sensitive and has the app's data under `body`", async () => {
    const { requests, sendPush } = await startApns();
    await sendPush();
    expect(JSON.parse(requests[0].body)).toEqual({
      aps: {
        alert: { title: 'Tornado Warning', body: message.body },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      body: message.data,
    });
  });

  test("has an ES256 JWT signed with the team's key", async () => {
    const { requests, publicKey, sendPush } = await startApns();
    await sendPush();
    const [header, claims, signature] = requests[0].headers.authorization.replace('bearer ', '').split('.');
    const decodePart = (part) => Buffer.from(part, 'base64url');
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(JSON.parse(decodePart(header))).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
    expect(JSON.parse(decodePart(claims))).toEqual({ iss: 'TEAM123456', iat: expect.any(Number) });
    expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, decodePart(signature))).toBe(true);
  });

  test('has at most 4,096 bytes for an oversized warning', async () => {
    const { requests, sendPush } = await startApns();
    const properties = { description: 'd'.repeat(10_000) };
    await sendPush(
      buildWarningMessage(buildParsedAlert({ damageThreat: 'catastrophic', properties }).warning),
    );
    expect(Buffer.byteLength(requests[0].body)).toBeLessThanOrEqual(4096);
  });
});

describe('response', () => {
  test('200 is sent', async () => {
    const { sendPush } = await startApns();
    expect(await sendPush()).toEqual({ status: 'sent' });
  });

  test('410 is unregistered since its timestamp', async () => {
    const { sendPush } = await startApns(
      refusePush(410, { reason: 'Unregistered', timestamp: 1780000000000 }),
    );
    expect(await sendPush()).toEqual({ status: 'unregistered', unregisteredAtMs: 1780000000000 });
  });

  test.each([
    [400, 'BadDeviceToken', 'permanent-failure'],
    [400, 'DeviceTokenNotForTopic', 'permanent-failure'],
    [400, 'BadCollapseId', 'permanent-failure'],
    [413, 'PayloadTooLarge', 'permanent-failure'],
    [403, 'ExpiredProviderToken', 'transient-failure'],
    [403, 'InvalidProviderToken', 'transient-failure'],
    [429, 'TooManyRequests', 'transient-failure'],
    [429, 'TooManyProviderTokenUpdates', 'transient-failure'],
    [503, 'ServiceUnavailable', 'transient-failure'],
    [503, 'Shutdown', 'transient-failure'],
  ])('%i %s is a %s', async (statusCode, reason, status) => {
    const { sendPush } = await startApns(refusePush(statusCode, { reason }));
    expect(await sendPush()).toEqual({ status, reason: `APNs ${statusCode}: ${reason}` });
  });

  test('500 InternalServerError is a transient-failure', async () => {
    const { sendPush } = await startApns(refusePush(500, { reason: 'InternalServerError' }));
    expect(await sendPush()).toEqual({
      status: 'transient-failure',
      reason: expect.stringContaining('APNs 500'),
    });
  });

  test('a transient failure is not retried by the sender', async () => {
    const { requests, sendPush } = await startApns(refusePush(503, { reason: 'ServiceUnavailable' }));
    await sendPush();
    expect(requests).toHaveLength(1);
  });

  test('an expired JWT is not used again', async () => {
    const { requests, sendPush } = await startApns(refusePush(403, { reason: 'ExpiredProviderToken' }));
    for (let index = 0; index < 4; index++) await sendPush();
    expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(4);
  });
});

describe('connection', () => {
  test('100 concurrent pushes share 2 connections', async () => {
    const { sessions, sendPush } = await startApns();
    await Promise.all(Array.from({ length: 100 }, () => sendPush()));
    expect(sessions).toHaveLength(2);
  });

  test('a push after GOAWAY is sent on a new connection', async () => {
    const { sessions, sendPush } = await startApns();
    await Promise.all([sendPush(), sendPush()]);
    await Promise.all(sessions.map((session) => new Promise((resolve) => session.close(resolve))));
    expect(await sendPush()).toEqual({ status: 'sent' });
  });

  test('a connection that closes before the response is a transient failure', async () => {
    const { sendPush } = await startApns((_request, response) => response.stream.session.destroy());
    expect(await sendPush()).toMatchObject({ status: 'transient-failure' });
  });

  test('no response is a transient failure after the timeout', async () => {
    const { sendPush } = await startApns(() => undefined, { timeoutMs: 100 });
    expect(await sendPush()).toEqual({
      status: 'transient-failure',
      reason: 'APNs request failed: apn write timeout',
    });
  });

  test('connections that have stopped answering are replaced', async () => {
    const { sessions, sendPush } = await startApns(
      (_request, response) => sessions.indexOf(response.stream.session) >= 2 && response.end(),
      { timeoutMs: 300 },
    );
    await expect.poll(() => sendPush()).toEqual({ status: 'sent' });
  });

  test('nothing is sent to a server with an untrusted certificate', async () => {
    const { requests, sendPush } = await startApns(acceptPush, { trustedCertificates: undefined });
    expect(await sendPush()).toMatchObject({ status: 'transient-failure' });
    expect(requests).toEqual([]);
  });
});

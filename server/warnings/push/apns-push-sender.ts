import { readFileSync } from 'node:fs';

import { MultiProvider, Notification, type ResponseFailure } from '@parse/node-apn';

import { SECOND_MS, type Clock } from '@/domain/time';

import { PUSH_TIMEOUT_MS, type PushMessage, type PushOutcome, type PushSender } from './push-sender';

const CONNECTION_COUNT = 2;
const HTTPS_PORT = 443;

interface ApnsPushSenderOptions {
  url: string;
  /** The path of the .p8 signing key. */
  keyFile: string;
  keyId: string;
  teamId: string;
  /** The app's bundle identifier. */
  topic: string;
  clock: Clock;
  timeoutMs?: number;
  /** PEM certificates that replace Node's certificate authorities. */
  trustedCertificates?: string[];
}

export function createApnsPushSender(options: ApnsPushSenderOptions): PushSender {
  const key = readFileSync(options.keyFile);
  let provider = createProvider(options, key);

  async function sendPush(pushToken: string, message: PushMessage): Promise<PushOutcome> {
    const startMs = options.clock.getNowMs();
    const usedProvider = provider;
    const { failed } = await usedProvider.send(buildNotification(message, options.topic), pushToken);
    const [failure] = failed;
    if (!failure) return { status: 'sent' };

    // node-apn keeps using a connection that has stopped answering, so every retry would time out too.
    if (failure.status === undefined && usedProvider === provider) {
      provider = createProvider(options, key);
      await usedProvider.shutdown();
    }
    return classifyFailure(failure, startMs);
  }

  return { sendPush, close: () => provider.shutdown() };
}

function createProvider(options: ApnsPushSenderOptions, key: Buffer): MultiProvider {
  const { hostname, port } = new URL(options.url);
  return new MultiProvider({
    address: hostname,
    port: port ? Number(port) : HTTPS_PORT,
    ca: options.trustedCertificates,
    token: { key, keyId: options.keyId, teamId: options.teamId },
    clientCount: CONNECTION_COUNT,
    requestTimeout: options.timeoutMs ?? PUSH_TIMEOUT_MS,
    // The delivery queue retries, with backoff, and only while the subscription and the warning last.
    connectionRetryLimit: 0,
  });
}

function buildNotification(message: PushMessage, topic: string): Notification {
  return new Notification({
    topic,
    pushType: 'alert',
    priority: 10,
    expiry: Math.floor(message.expiresAtMs / SECOND_MS),
    collapseId: message.collapseId,
    rawPayload: {
      aps: {
        alert: { title: message.title, body: message.body },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      // expo-notifications gives the app only the value of this key.
      body: message.data,
    },
  });
}

function classifyFailure({ status, response, error }: ResponseFailure, startMs: number): PushOutcome {
  if (status === 410)
    return { status: 'unregistered', unregisteredAtMs: Number(response?.timestamp ?? startMs) };
  const reason = `APNs ${status ?? 'request failed'}: ${response?.reason ?? error?.message}`;
  // A 403 is retried: an expired JWT is signed again, and an operator can replace an invalid key in time.
  const isPermanent = status === 400 || status === 413;
  return { status: isPermanent ? 'permanent-failure' : 'transient-failure', reason };
}

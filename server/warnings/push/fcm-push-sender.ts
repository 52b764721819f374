import pTimeout from 'p-timeout';
import { Agent, request } from 'undici';
import { z } from 'zod';

import { SECOND_MS, type Clock } from '@/domain/time';

import type { FcmCredentials } from './fcm-credentials';
import { PUSH_TIMEOUT_MS, type PushMessage, type PushOutcome, type PushSender } from './push-sender';

const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const PERMANENT_ERROR_CODES = ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH', 'THIRD_PARTY_AUTH_ERROR'];

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })).default([]),
  }),
});

interface FcmPushSenderOptions extends FcmCredentials {
  baseUrl: string;
  clock: Clock;
  timeoutMs?: number;
}

/** Sends through the HTTP v1 API of Firebase Cloud Messaging. */
export function createFcmPushSender(options: FcmPushSenderOptions): PushSender {
  const { baseUrl, projectId, getAccessToken, clock, timeoutMs = PUSH_TIMEOUT_MS } = options;
  const sendUrl = new URL(`/v1/projects/${projectId}/messages:send`, baseUrl);
  // A request's signal does not interrupt its connection attempt.
  const agent = new Agent({ connectTimeout: timeoutMs });

  async function postMessage(pushToken: string, message: PushMessage): Promise<PushOutcome> {
    const startMs = clock.getNowMs();
    const signal = AbortSignal.timeout(timeoutMs);
    const accessToken = await pTimeout(getAccessToken(), timeoutMs);
    const response = await request(sendUrl, {
      dispatcher: agent,
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ message: buildFcmMessage(pushToken, message, startMs) }),
      signal,
    });
    // A proxy's error page is not JSON.
    const body = await response.body.json().catch(() => null);
    return response.statusCode === 200
      ? { status: 'sent' }
      : classifyFailure(response.statusCode, body, startMs);
  }

  return {
    sendPush: (pushToken, message) =>
      postMessage(pushToken, message).catch((error: unknown) => ({
        status: 'transient-failure',
        reason: `FCM request failed: ${String(error)}`,
      })),
    close: () => agent.destroy(),
  };
}

/** The data message that expo-notifications displays: `message` is the text, and `body` the app's data. */
function buildFcmMessage(pushToken: string, message: PushMessage, nowMs: number): object {
  const ttlSeconds = Math.max(0, Math.floor((message.expiresAtMs - nowMs) / SECOND_MS));
  return {
    token: pushToken,
    android: { priority: 'high', ttl: `${ttlSeconds}s` },
    data: {
      title: message.title,
      message: message.body,
      body: JSON.stringify(message.data),
      channelId: message.androidChannelId,
      // FCM throttles messages that have a collapse_key. A tag replaces the notification without that limit.
      tag: message.collapseId,
    },
  };
}

function classifyFailure(statusCode: number, body: unknown, startMs: number): PushOutcome {
  const error = errorBodySchema.safeParse(body).data?.error;
  const fcmError = error?.details.find((detail) => detail['@type'] === FCM_ERROR_TYPE);
  const errorCode = fcmError?.errorCode ?? error?.status ?? 'no error code';
  // FCM has answered 404 during its own faults, so only this code means that the token is invalid.
  if (errorCode === 'UNREGISTERED') return { status: 'unregistered', unregisteredAtMs: startMs };
  return {
    status: PERMANENT_ERROR_CODES.includes(errorCode) ? 'permanent-failure' : 'transient-failure',
    reason: `FCM ${statusCode}: ${errorCode}`,
  };
}

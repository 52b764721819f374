import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { createFakePushSender } from '@/dev/backend/fake-push-sender';
import type { DevDatabase } from '@/dev/dev-database';
import { createActiveAlerts } from '@/server/warnings/alerts/active-alerts';
import { pollAlerts } from '@/server/warnings/alerts/poll-alerts';
import { registerWarningListRoute } from '@/server/warnings/alerts/warning-list-route';
import { sendDeliveryBatch } from '@/server/warnings/delivery/send-delivery-batch';
import { registerSubscriptionRoutes } from '@/server/warnings/subscriptions/subscription-routes';

import { WARNED_POSITION } from './alert-builders';
import { createFakeClock } from './fake-clock';
import { createTestHttpServer } from './http-server';

/** A PUT body for WARNED_POSITION with a new token. */
export function buildSubscription(fields = {}) {
  const { lat, lon } = WARNED_POSITION;
  return { pushToken: `token-${randomUUID()}`, platform: 'ios', latRounded: lat, lonRounded: lon, ...fields };
}

/** Inserts `rowCount` iOS subscriptions at WARNED_POSITION. */
export function insertSubscriptions({ pool }: DevDatabase, rowCount: number) {
  return pool.query(
    `INSERT INTO warning_subscriptions (device_id, push_token, platform, lat_rounded, lon_rounded, updated_at)
     SELECT gen_random_uuid(), gen_random_uuid(), 'ios', $2, $3, now() FROM generate_series(1, $1)`,
    [rowCount, WARNED_POSITION.lat, WARNED_POSITION.lon],
  );
}

/** The warnings backend without its timers. Each poll and delivery is a call that the test awaits. */
export async function createWarningsBackend({ pool }: DevDatabase) {
  const { server, logLines } = await createTestHttpServer();
  const clock = createFakeClock();
  const activeAlerts = createActiveAlerts(clock);
  const pushSender = createFakePushSender();
  const sendPush = vi.spyOn(pushSender, 'sendPush');
  const dependencies = { pool, clock, logger: server.log, activeAlerts, pushSender, hasAlertSource: true };
  registerSubscriptionRoutes(server, { ...dependencies, pushSenders: { ios: pushSender } });
  registerWarningListRoute(server, dependencies);

  const putSubscription = (deviceId: string, payload: object) =>
    server.inject({ method: 'PUT', url: `/subscriptions/${deviceId}`, payload });
  const pollSource = (alertSource) =>
    pollAlerts({ ...dependencies, alertSource }, new AbortController().signal);
  const pollFeatures = (features: unknown[]) => pollSource({ fetchActiveAlerts: async () => features });
  const sendBatch = () => sendDeliveryBatch({ ...dependencies, platform: 'ios' });

  return {
    clock,
    logLines,
    sendPush,
    sentPushes: pushSender.sentPushes,
    putSubscription,
    pollSource,
    pollFeatures,
    sendBatch,
    deleteSubscription: (deviceId: string) =>
      server.inject({ method: 'DELETE', url: `/subscriptions/${deviceId}` }),
    requestTestNotification: (deviceId: string, { remoteAddress = '127.0.0.1' } = {}) =>
      server.inject({ method: 'POST', url: `/subscriptions/${deviceId}/test-notification`, remoteAddress }),
    getWarningList: async () => (await server.inject('/warnings')).json(),
    addSubscriber: async (fields = {}) => {
      const deviceId = randomUUID();
      const subscription = buildSubscription(fields);
      expect((await putSubscription(deviceId, subscription)).statusCode).toBe(204);
      return { deviceId, subscription };
    },
    /** Each argument is the feature list of one poll. */
    pollAndDeliver: async (...responses: unknown[][]) => {
      for (const features of responses) {
        await pollFeatures(features);
        await sendBatch();
      }
    },
    /** Resolves when the next push starts, with a function that ends it. */
    suspendNextPush: () =>
      new Promise<(outcome?: object) => void>((resolveStart) => {
        sendPush.mockImplementationOnce(
          () =>
            new Promise((resolvePush) =>
              resolveStart((outcome = { status: 'sent' }) => resolvePush(outcome)),
            ),
        );
      }),
  };
}

/** Waits until a transaction that uses this schema's subscriptions is blocked by another's lock. */
export function waitForBlockedTransaction({ pool }: DevDatabase) {
  const query = `SELECT FROM pg_locks
    WHERE relation = 'warning_subscriptions'::regclass AND cardinality(pg_blocking_pids(pid)) > 0`;
  return vi.waitUntil(async () => (await pool.query(query)).rowCount > 0, { timeout: 15_000 });
}

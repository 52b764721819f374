import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';

import { isInUnitedStates } from '@/domain/geo/united-states';
import { MINUTE_MS } from '@/domain/time';
import { subscriptionSchema } from '@/domain/warnings/subscription';
import { createAddressLimit } from '@/server/address-limit';
import { ApiError, NotConfiguredError, parseRequestInput, throwDatabaseError } from '@/server/api-error';

import {
  sendTestNotification,
  subscribeDevice,
  unsubscribeDevice,
  type SubscriptionDependencies,
} from './subscription-operations';

const MAX_TEST_PUSHES_PER_ADDRESS_PER_MINUTE = 5;
/** Each holds a database connection until its provider answers, and warnings need the other connections. */
const MAX_CONCURRENT_TEST_PUSHES = 4;

// Locks and hashes use the id as text, so both letter cases of a UUID must give the same string.
const parametersSchema = z.object({ deviceId: z.uuid().toLowerCase() });

export function registerSubscriptionRoutes(
  server: FastifyInstance,
  dependencies: SubscriptionDependencies & { hasAlertSource: boolean },
): void {
  const enforceTestPushLimit = createAddressLimit(server, MAX_TEST_PUSHES_PER_ADDRESS_PER_MINUTE, MINUTE_MS);
  const enqueueTestPush = pLimit(MAX_CONCURRENT_TEST_PUSHES);

  server.put('/subscriptions/:deviceId', async (request, reply) => {
    const { deviceId } = parseRequestInput(parametersSchema, request.params);
    const subscription = parseRequestInput(subscriptionSchema, request.body);
    const { platform, latRounded, lonRounded } = subscription;
    if (!isInUnitedStates({ lat: latRounded, lon: lonRounded })) {
      throw new ApiError(
        422,
        'outside-united-states',
        'latRounded, lonRounded: must be in the United States',
      );
    }
    if (!dependencies.hasAlertSource) throw new NotConfiguredError('alert');
    if (!dependencies.pushSenders[platform]) throw new NotConfiguredError(`${platform} push`);

    const result = await subscribeDevice(dependencies, deviceId, subscription).catch(throwDatabaseError);
    if (result === 'already-deleted') {
      throw new ApiError(410, 'subscription-deleted', 'deviceId: was deleted; subscribe with a new id');
    }
    return reply.code(204).send();
  });

  server.delete('/subscriptions/:deviceId', async (request, reply) => {
    const { deviceId } = parseRequestInput(parametersSchema, request.params);
    await unsubscribeDevice(dependencies, deviceId).catch(throwDatabaseError);
    return reply.code(204).send();
  });

  server.post('/subscriptions/:deviceId/test-notification', async (request, reply) => {
    const { deviceId } = parseRequestInput(parametersSchema, request.params);
    await enforceTestPushLimit(request, reply);
    const outcome = await enqueueTestPush(sendTestNotification, dependencies, deviceId).catch(
      throwDatabaseError,
    );
    switch (outcome.status) {
      case 'sent':
        return reply.code(202).send();
      case 'not-subscribed':
      case 'unregistered':
        throw new ApiError(404, 'not-found', 'deviceId: has no subscription with a registered pushToken');
      case 'not-configured':
        throw new NotConfiguredError('push');
      case 'transient-failure':
      case 'permanent-failure':
        throw new ApiError(502, 'push-failed', 'The push provider did not accept the notification', {
          cause: new Error(outcome.reason),
        });
    }
  });
}

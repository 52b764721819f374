import { BackendError, isNotConfiguredError } from '@/client/backend-error';
import type { SubscriptionApi } from '@/client/warnings/subscription-api';

import { requestBackend } from './backend-request';

/** Success needs the route's exact status, because a captive portal answers any request with 200. */
export function createBackendSubscriptionApi(backendUrl: string): SubscriptionApi {
  const getUrl = (deviceId: string): string => `${backendUrl}/subscriptions/${deviceId}`;

  return {
    putSubscription: async (deviceId, subscription) => {
      try {
        const { status } = await requestBackend(getUrl(deviceId), { method: 'PUT', body: subscription });
        return status === 204 ? 'stored' : 'server-unreachable';
      } catch (error) {
        if (isRefusal(error, 410)) return 'deleted';
        if (isRefusal(error, 422)) return 'outside-us';
        return isNotConfiguredError(error) ? 'not-configured' : 'server-unreachable';
      }
    },
    deleteSubscription: async (deviceId) => {
      try {
        const { status } = await requestBackend(getUrl(deviceId), { method: 'DELETE' });
        return status === 204 ? 'deleted' : 'server-unreachable';
      } catch {
        return 'server-unreachable';
      }
    },
    sendTestNotification: async (deviceId) => {
      try {
        const { status } = await requestBackend(`${getUrl(deviceId)}/test-notification`, { method: 'POST' });
        return status === 202 ? 'sent' : 'server-unreachable';
      } catch (error) {
        if (isRefusal(error, 404)) return 'not-subscribed';
        if (isRefusal(error, 502) || isNotConfiguredError(error)) return 'push-failed';
        return isRefusal(error, 429) ? 'rate-limited' : 'server-unreachable';
      }
    },
  };
}

/** False for the same status from a proxy, which must not turn warnings off. */
function isRefusal(error: unknown, statusCode: number): boolean {
  return error instanceof BackendError && error.code !== null && error.statusCode === statusCode;
}

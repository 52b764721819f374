import type { SubscriptionApi } from '@/client/warnings/subscription-api';
import type { Subscription } from '@/domain/warnings/subscription';

/** With `response-lost` the backend applies each request, and the phone sees a failure. */
export const NETWORK_MODES = ['online', 'offline', 'response-lost'] as const;

/** A model of the backend's subscription routes. */
export function createMemorySubscriptionApi() {
  const backend = {
    networkMode: 'online' as (typeof NETWORK_MODES)[number],
    putRefusal: null as 'outside-us' | 'not-configured' | null,
    records: new Map<string, Subscription>(),
    deletedIds: new Set<string>(),
    requests: [] as string[],
  };

  async function sendRequest<Outcome>(description: string, handleRequest: () => Outcome) {
    backend.requests.push(description);
    if (backend.networkMode === 'offline') return 'server-unreachable';
    const outcome = handleRequest();
    return backend.networkMode === 'online' ? outcome : 'server-unreachable';
  }

  const subscriptionApi: SubscriptionApi = {
    putSubscription: (deviceId, subscription) =>
      sendRequest(`PUT ${deviceId}`, () => {
        if (backend.putRefusal) return backend.putRefusal;
        if (backend.deletedIds.has(deviceId)) return 'deleted';
        backend.records.set(deviceId, subscription);
        return 'stored';
      }),
    deleteSubscription: (deviceId) =>
      sendRequest(`DELETE ${deviceId}`, () => {
        backend.records.delete(deviceId);
        backend.deletedIds.add(deviceId);
        return 'deleted';
      }),
    sendTestNotification: (deviceId) =>
      sendRequest(`POST ${deviceId}`, () => (backend.records.has(deviceId) ? 'sent' : 'not-subscribed')),
  };
  return { backend, subscriptionApi };
}

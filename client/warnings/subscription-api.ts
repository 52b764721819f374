import type { Subscription } from '@/domain/warnings/subscription';

/** `deleted` means that this deviceId has been deleted and cannot be used again. */
export type PutOutcome = 'stored' | 'deleted' | 'outside-us' | 'not-configured' | 'server-unreachable';
export type DeleteOutcome = 'deleted' | 'server-unreachable';
/** `push-failed` means that the backend could not hand the notification to APNs or FCM. */
export type TestNotificationOutcome =
  'sent' | 'push-failed' | 'not-subscribed' | 'rate-limited' | 'server-unreachable';

/** No method rejects. After `server-unreachable` the backend may or may not have applied the request. */
export interface SubscriptionApi {
  putSubscription: (deviceId: string, subscription: Subscription) => Promise<PutOutcome>;
  deleteSubscription: (deviceId: string) => Promise<DeleteOutcome>;
  sendTestNotification: (deviceId: string) => Promise<TestNotificationOutcome>;
}

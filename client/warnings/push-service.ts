import type { Unsubscribe } from '@/client/app-lifecycle';
import type { PushData } from '@/domain/warnings/push-data';
import type { Subscription } from '@/domain/warnings/subscription';

export type PushRegistration = Pick<Subscription, 'pushToken' | 'platform'>;

export interface PushService {
  /** Shows the system prompt if the user has not answered it. Resolves to true if permission is granted. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** Never prompts. Rejects if APNs or FCM does not issue a token before the timeout. */
  register: () => Promise<PushRegistration>;
  unregister: () => Promise<void>;
  /** Calls `listener` when the token that `register` returned has been replaced. */
  onTokenChange: (listener: () => void) => Unsubscribe;
  /** Calls `listener` once for each notification that the user opens, including one that launched the app. */
  onNotification: (listener: (data: PushData) => void) => Unsubscribe;
}

import type { PushService } from '@/client/warnings/push-service';
import type { PushData } from '@/domain/warnings/push-data';

/** `failure` grants permission and then issues no token. `pending` leaves the prompt unanswered. */
export const PUSH_OUTCOMES = ['granted', 'denied', 'failure', 'pending'] as const;
const FAKE_PUSH_TOKEN = 'fake-push-token';

export type PushOutcome = (typeof PUSH_OUTCOMES)[number];

export interface FakePushService extends PushService {
  /** Simulates a tap on a notification. */
  openNotification: (data: PushData) => void;
}

interface FakePushServiceOptions {
  getOutcome: () => PushOutcome;
  /** The data of the notification that launched the app. */
  launchData?: PushData;
}

export function createFakePushService({ getOutcome, launchData }: FakePushServiceOptions): FakePushService {
  const listeners = new Set<(data: PushData) => void>();
  let undeliveredData = launchData;

  const hasPermission = async (): Promise<boolean> => getOutcome() !== 'denied';

  function openNotification(data: PushData): void {
    undeliveredData = listeners.size === 0 ? data : undefined;
    listeners.forEach((listener) => listener(data));
  }

  return {
    requestPermission: () => (getOutcome() === 'pending' ? new Promise(() => {}) : hasPermission()),
    hasPermission,
    register: async () => {
      if (getOutcome() === 'failure') throw new Error('The push outcome is set to "failure"');
      return { pushToken: FAKE_PUSH_TOKEN, platform: 'ios' };
    },
    unregister: async () => {},
    onTokenChange: () => () => {},
    onNotification: (listener) => {
      listeners.add(listener);
      if (undeliveredData) openNotification(undeliveredData);
      return () => listeners.delete(listener);
    },
    openNotification,
  };
}

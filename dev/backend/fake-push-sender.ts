import type { PushData } from '@/domain/warnings/push-data';
import type { PushSender } from '@/server/warnings/push/push-sender';

export interface SentPush {
  pushToken: string;
  title: string;
  body: string;
  data: PushData;
}

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentPushes: SentPush[];
}

export function createFakePushSender(): FakePushSender {
  const sentPushes: SentPush[] = [];
  return {
    sentPushes,
    sendPush: async (pushToken, { title, body, data }) => {
      sentPushes.push({ pushToken, title, body, data });
      return { status: 'sent' };
    },
    close: async () => undefined,
  };
}

import { SECOND_MS } from '@/domain/time';
import type { PushData } from '@/domain/warnings/push-data';
import type { PushPlatform } from '@/domain/warnings/subscription';

/** Also bounds the time for which DELETE waits for a push in progress. */
export const PUSH_TIMEOUT_MS = 5 * SECOND_MS;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
  /** On the phone, a notification replaces an earlier one with the same collapseId. At most 64 bytes. */
  collapseId: string;
  androidChannelId: string;
  /** The provider discards the message if the phone is unreachable until this time. */
  expiresAtMs: number;
}

/** `reason` is logged, so it never contains the token. */
export type PushOutcome =
  | { status: 'sent' }
  | { status: 'unregistered'; unregisteredAtMs: number }
  | { status: 'transient-failure'; reason: string }
  | { status: 'permanent-failure'; reason: string };

export interface PushSender {
  /** Makes one attempt and never rejects. An unknown outcome, such as a timeout, is a transient failure. */
  sendPush: (pushToken: string, message: PushMessage) => Promise<PushOutcome>;
  close: () => Promise<void>;
}

/** A platform is absent when its provider is not configured. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

import type { Unsubscribe } from '@/client/app-lifecycle';

export interface Ringer {
  /** Reports whether the phone is in silent or vibrate mode: the current state, then each change. */
  watchMuted: (listener: (isMuted: boolean) => void) => Unsubscribe;
}

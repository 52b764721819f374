import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_PHONE_OUTCOMES } from '@/dev/fakes/phone-outcomes';
import { pushDataSchema, type PushData } from '@/domain/warnings/push-data';

// The part of the fake phone's state that outlasts a page load, which stands for a launch of the app.

const LAUNCH_NOTIFICATION_KEY = 'dev-launch-notification';

export const outcomeStore = createStore(
  persist(() => DEFAULT_PHONE_OUTCOMES, { name: 'dev-phone-outcomes' }),
);

/** Simulates a tap on a notification while the app is not running. */
export function launchFromNotification(data: PushData): void {
  localStorage.setItem(LAUNCH_NOTIFICATION_KEY, JSON.stringify(data));
  location.assign('/');
}

export function takeLaunchNotification(): PushData | undefined {
  const json = localStorage.getItem(LAUNCH_NOTIFICATION_KEY);
  localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
  return json === null ? undefined : pushDataSchema.parse(JSON.parse(json));
}

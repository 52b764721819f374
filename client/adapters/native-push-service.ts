import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/client/app-lifecycle';
import type { PushService } from '@/client/warnings/push-service';
import { SECOND_MS } from '@/domain/time';
import { CHANNEL_ID_BY_EVENT, pushDataSchema, type PushData } from '@/domain/warnings/push-data';
import { subscriptionSchema } from '@/domain/warnings/subscription';
import { WARNING_EVENTS } from '@/domain/warnings/warning';

/** Without a connection, a token request can remain unanswered. */
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;
const registrationSchema = subscriptionSchema.pick({ pushToken: true, platform: true });

/** Uses APNs and FCM device tokens. Requesting an Expo push token would register the phone with Expo. */
export function createNativePushService(): PushService {
  let latestToken: unknown = null;
  let isRegistering = false;

  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requestPermission: async () => {
      // Android 13 shows the prompt only after a channel exists.
      if (Platform.OS === 'android') await createChannels();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return hasPermission();
    },
    hasPermission,
    register: async () => {
      isRegistering = true;
      try {
        const token = await pTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
        latestToken = token.data;
        return registrationSchema.parse({ pushToken: latestToken, platform: token.type });
      } finally {
        isRegistering = false;
      }
    },
    unregister: () => pTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_TIMEOUT_MS),
    onTokenChange: (listener) => {
      // Every token request also fires this event, before or after it resolves. Forwarding that would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (isRegistering || data === latestToken) return;
        latestToken = data;
        listener();
      });
      return () => subscription.remove();
    },
    onNotification,
  };
}

/** Idempotent. An existing channel keeps, and reports, the importance that the user gave it. */
function createChannels(): Promise<(Notifications.NotificationChannel | null)[]> {
  return Promise.all(
    WARNING_EVENTS.map((event) =>
      Notifications.setNotificationChannelAsync(CHANNEL_ID_BY_EVENT[event], {
        name: `${event}s`,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      }),
    ),
  );
}

async function hasPermission(): Promise<boolean> {
  // On Android 13, `granted` ignores whether the app's notifications are enabled, and `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) return false;
  if (Platform.OS !== 'android') return true;
  const channels = await createChannels();
  return channels.some((channel) => channel?.importance !== Notifications.AndroidImportance.NONE);
}

function onNotification(listener: (data: PushData) => void): Unsubscribe {
  // The native module stores each response before it emits the event. Consuming the stored one delivers a
  // response once, whether it arrives before this subscription, after it, or while its event is in transit.
  function consumeResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const pushData = pushDataSchema.safeParse(response.notification.request.content.data);
    if (pushData.success) listener(pushData.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

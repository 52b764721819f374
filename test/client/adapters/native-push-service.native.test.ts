import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from '@/client/adapters/native-push-service';
import { buildWarning } from '@/test/support/build-warning';

jest.mock('expo-notifications', () => ({
  __esModule: true,
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  library.setNotificationChannelAsync.mockImplementation(async (_channelId, channel) => channel);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('permission', () => {
  test('on Android only, both high-importance channels exist before the prompt', async () => {
    let channelsAtPrompt;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = [...library.setNotificationChannelAsync.mock.calls];
    });
    await createNativePushService().requestPermission();
    const androidChannels = [
      ['tornado-warnings', { name: 'Tornado Warnings', importance: 6 }],
      ['severe-thunderstorm-warnings', { name: 'Severe Thunderstorm Warnings', importance: 6 }],
    ];
    expect(channelsAtPrompt).toMatchObject(isAndroid ? androidChannels : []);
  });

  test.each([
    ['granted', true, true],
    ['denied', false, false],
    // Android 13 reports this when the permission is held and the app's notifications are disabled.
    ['denied', true, false],
  ])('status %s with granted %s gives %s', async (status, granted, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, granted });
    expect(await createNativePushService().requestPermission()).toBe(expected);
  });

  test('on Android only, blocking every channel counts as no permission', async () => {
    library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await createNativePushService().hasPermission()).toBe(!isAndroid);
  });

  test('blocking one channel keeps the permission', async () => {
    library.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    expect(await createNativePushService().hasPermission()).toBe(true);
  });
});

describe('token', () => {
  function subscribeToTokenChanges() {
    const pushService = createNativePushService();
    const listener = jest.fn();
    pushService.onTokenChange(listener);
    const [emitEvent] = library.addPushTokenListener.mock.lastCall;
    return { pushService, listener, emitToken: (data: string) => emitEvent({ type: Platform.OS, data }) };
  }

  test('register returns the device token and the platform', async () => {
    expect(await createNativePushService().register()).toEqual({
      pushToken: 'token-1',
      platform: Platform.OS,
    });
  });

  test.each([
    ['register', 'getDevicePushTokenAsync'],
    ['unregister', 'unregisterForNotificationsAsync'],
  ])('%s rejects after 10 s without an answer', async (methodName, libraryFunctionName) => {
    jest.useFakeTimers();
    library[libraryFunctionName].mockReturnValue(new Promise(() => {}));
    const result = createNativePushService()[methodName]();
    jest.advanceTimersByTime(10_000);
    await expect(result).rejects.toThrow('timed out');
  });

  test('the event of a token request is ignored before the request resolves', async () => {
    const { pushService, listener, emitToken } = subscribeToTokenChanges();
    const registration = pushService.register();
    emitToken('token-1');
    await registration;
    expect(listener).not.toHaveBeenCalled();
  });

  test('the event of a token request is ignored after the request resolves', async () => {
    const { pushService, listener, emitToken } = subscribeToTokenChanges();
    await pushService.register();
    emitToken('token-1');
    expect(listener).not.toHaveBeenCalled();
  });

  test('a rotated token is reported once', async () => {
    const { pushService, listener, emitToken } = subscribeToTokenChanges();
    await pushService.register();
    emitToken('token-2');
    emitToken('token-2');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('notification', () => {
  const WARNING_DATA = { type: 'warning', warning: buildWarning() };
  const storeResponse = (data: unknown) =>
    library.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });

  function launchApp() {
    const listener = jest.fn();
    createNativePushService().onNotification(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  test('one that arrives in the foreground is shown with sound', async () => {
    createNativePushService();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('one opened while the app runs is delivered', () => {
    const { listener, emitResponse } = launchApp();
    storeResponse(WARNING_DATA);
    emitResponse();
    expect(listener.mock.calls).toEqual([[WARNING_DATA]]);
  });

  test('one that launched the app is delivered on subscription', () => {
    storeResponse(WARNING_DATA);
    expect(launchApp().listener.mock.calls).toEqual([[WARNING_DATA]]);
  });

  test('one that launched the app is not repeated by its event', () => {
    storeResponse(WARNING_DATA);
    const { listener, emitResponse } = launchApp();
    emitResponse();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('one that launched the app is not delivered at the next launch', () => {
    storeResponse(WARNING_DATA);
    launchApp();
    expect(launchApp().listener).not.toHaveBeenCalled();
  });

  test('one with invalid data is ignored', () => {
    storeResponse({ type: 'warning', warning: { event: 'Flood Warning' } });
    expect(launchApp().listener).not.toHaveBeenCalled();
  });
});

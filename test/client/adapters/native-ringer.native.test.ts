import { expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type * as NativeRingerModule from '@/client/adapters/native-ringer';

/** Loads the adapter late, because the library reads NativeModules on import. */
function watchRinger() {
  const { createNativeRinger } = jest.requireActual<typeof NativeRingerModule>(
    '@/client/adapters/native-ringer',
  );
  const listener = jest.fn();
  return { listener, unsubscribe: createNativeRinger().watchMuted(listener) };
}

if (Platform.OS === 'ios') {
  test('reports an unmuted phone although the ringer library is not linked', () => {
    expect(watchRinger().listener.mock.calls).toEqual([[false]]);
  });
} else {
  const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  NativeModules.VolumeManager = emitterMethods;
  NativeModules.VolumeManagerSilentListener = {
    ...emitterMethods,
    registerObserver: jest.fn(),
    unregisterObserver: jest.fn(),
  };

  test.each([
    { mode: 'SILENT', status: true, isMuted: true },
    { mode: 'VIBRATE', status: true, isMuted: true },
    { mode: 'NORMAL', status: false, isMuted: false },
    { mode: 'MUTED', status: true, isMuted: false },
  ])('mode $mode is reported as isMuted $isMuted', ({ mode, status, isMuted }) => {
    const { listener } = watchRinger();
    DeviceEventEmitter.emit('RNVMSilentEvent', { mode, status });
    expect(listener.mock.calls).toEqual([[isMuted]]);
  });

  test('reports nothing after unsubscribing', () => {
    const { listener, unsubscribe } = watchRinger();
    unsubscribe();
    DeviceEventEmitter.emit('RNVMSilentEvent', { mode: 'SILENT', status: true });
    expect(listener).not.toHaveBeenCalled();
  });
}

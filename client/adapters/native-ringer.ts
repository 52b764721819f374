import type { Ringer } from '@/client/thunder/ringer';

/**
 * iOS has no API for the silent switch; the ambient audio session applies it instead. Android has its own
 * file, because react-native-volume-manager is not linked on iOS and would throw on import.
 */
export function createNativeRinger(): Ringer {
  return {
    watchMuted: (listener) => {
      listener(false);
      return () => {};
    },
  };
}

import { AppState } from 'react-native';

import type { AppLifecycle } from '@/client/app-lifecycle';

export function createNativeAppLifecycle(): AppLifecycle {
  // iOS reports 'inactive' under a permission prompt or Control Center, where the app is still visible.
  const isInForeground = (): boolean => AppState.currentState !== 'background';
  return {
    isInForeground,
    onForegroundChange: (listener) => {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isInForeground() === wasInForeground) return;
        wasInForeground = isInForeground();
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}

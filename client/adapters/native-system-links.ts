import { openSettings, openURL } from 'expo-linking';

import type { SystemLinks } from '@/client/services';

export function createNativeSystemLinks(): SystemLinks {
  return {
    openUrl: (url) => void openURL(url),
    openAppSettings: () => void openSettings(),
  };
}

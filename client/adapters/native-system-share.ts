import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SystemShare } from '@/client/share/system-share';

export function createNativeSystemShare(): SystemShare {
  return {
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    shareUrl: async (url) => {
      // expo-sharing accepts only files, and Share ignores its `url` field on Android.
      await Share.share({ message: url });
    },
  };
}

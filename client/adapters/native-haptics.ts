import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/client/services';

export function createNativeHaptics(): Haptics {
  return {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
  };
}

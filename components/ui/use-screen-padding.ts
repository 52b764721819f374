import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/components/theme';

/** Keeps content clear of the status bar and the home indicator, or of the edge on a phone without them. */
export function useScreenPadding(): { paddingTop: number; paddingBottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return {
    paddingTop: Math.max(top + spacing.sm, spacing.lg),
    paddingBottom: Math.max(bottom + spacing.xs, spacing.lg),
  };
}

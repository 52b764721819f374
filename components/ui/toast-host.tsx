import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useStores } from '@/components/app-context';
import { colors, radii, shadows, spacing } from '@/components/theme';
import { SECOND_MS } from '@/domain/time';

import { FIXED_LAYOUT_TEXT_SCALE, Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useScreenPadding } from './use-screen-padding';

const TOAST_DURATION_MS = 5 * SECOND_MS;
/** Clears the map's toolbar, histogram and credits. */
const BOTTOM_OFFSET = 184;

export function ToastHost(): ReactElement | null {
  const { messages, dismissToast } = useStore(useStores().toastStore);
  const { paddingBottom } = useScreenPadding();
  const message = messages[0];
  useAnnouncement(message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, dismissToast]);

  if (!message) return null;
  return (
    <Animated.View
      key={message}
      entering={FadeIn}
      role="status"
      style={[styles.toast, { bottom: paddingBottom + BOTTOM_OFFSET }]}
    >
      <Text
        variant="bodyStrong"
        color="background"
        maxFontSizeMultiplier={FIXED_LAYOUT_TEXT_SCALE}
        isCentered
      >
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.thunderRing,
    boxShadow: shadows.panel,
    pointerEvents: 'none',
  },
});

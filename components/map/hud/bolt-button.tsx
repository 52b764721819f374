import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/components/app-context';
import { colors, radii, shadows, sizes, spacing } from '@/components/theme';
import { BoltIcon } from '@/components/ui/bolt-icon';
import { Touchable } from '@/components/ui/touchable';

const GLOW_PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '1800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export function BoltButton({ onPress }: { onPress: () => void }): ReactElement {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      aria-label="Go to the most active storm"
      accessibilityHint="Activate again for the next most active storm"
      onPress={() => {
        haptics.playImpact();
        onPress();
      }}
      style={styles.button}
    >
      <Animated.View style={[styles.glow, !isMotionReduced && GLOW_PULSE]} />
      <LinearGradient colors={[colors.boltHighlight, colors.bolt, colors.approach]} style={styles.face}>
        <BoltIcon color="onBolt" size={sizes.iconHero} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.background },
  glow: { ...StyleSheet.absoluteFill, borderRadius: radii.round, boxShadow: shadows.boltGlow },
  face: {
    width: sizes.boltButton,
    height: sizes.boltButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

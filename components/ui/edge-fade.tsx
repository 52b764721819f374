import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/components/theme';

const TRANSPARENT = applyOpacity(colors.background, 0);

/** Blends one edge of a map into the background, for the status bar or the content below it. */
export function EdgeFade({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactElement {
  return (
    <LinearGradient
      colors={edge === 'top' ? [colors.background, TRANSPARENT] : [TRANSPARENT, colors.background]}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

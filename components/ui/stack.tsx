import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/components/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and the last child to the edges. */
  isSpread?: boolean;
}

/** Centres its children vertically. */
export function Row({ isSpread, style, ...props }: RowProps): ReactElement {
  return <Column style={[styles.row, isSpread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});

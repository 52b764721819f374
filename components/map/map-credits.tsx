import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/components/theme';
import { Text } from '@/components/ui/text';

export const STRIKE_CREDIT_LINES = ['Blitzortung.org', 'CC BY-SA 4.0'];
export const STRIKE_CREDIT = STRIKE_CREDIT_LINES.join(' · ');

/** Data credits on a backing that keeps them legible over a storm. */
export function MapCredits({
  lines,
  style,
}: {
  lines: string[];
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.backing, style]}>
      <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={1}>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: colors.creditBacking,
    pointerEvents: 'none',
  },
});

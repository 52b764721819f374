import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/components/theme';
import { Text } from '@/components/ui/text';

/** The non-breaking characters keep the licence on one line. */
export const STRIKE_CREDIT = 'Blitzortung.org · CC\u00A0BY\u2011SA\u00A04.0';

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

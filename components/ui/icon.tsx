import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type ColorName } from '@/components/theme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it has the label. */
export function Icon({ glyph: Glyph, color = 'textSecondary', size = sizes.icon }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}

        size={size}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  return <ActivityIndicator color={colors[color]} aria-label="Loading" />;
}

/** The disc behind a chip's or a message's icon. */
export function IconDisc({ children }: { children: ReactElement }): ReactElement {
  return <View style={styles.disc}>{children}</View>;
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/components/theme';

import { Icon, IconDisc, Spinner } from './icon';
import { surfaces } from './surfaces';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.raised, color: 'text' },
  destructive: { backgroundColor: colors.dangerSurface, color: 'danger' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ActionProps {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  glyph?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', glyph, isBusy }: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.content, styles.button, { backgroundColor }]}
    >
      {isBusy ? <Spinner color={color} /> : glyph && <Icon glyph={glyph} color={color} />}
      <Text variant="leadStrong" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface GlyphButtonProps extends ActionProps {
  glyph: LucideIcon;
}

/** `label` is spoken, not shown. */
export function IconButton({ label, glyph, onPress }: GlyphButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <IconDisc>
        <Icon glyph={glyph} color="text" />
      </IconDisc>
    </Touchable>
  );
}

/** A compact button that floats above the map. */
export function PillButton({
  label,
  glyph,
  onPress,
  isActive,
}: GlyphButtonProps & { isActive?: boolean }): ReactElement {
  const color = isActive ? 'onAccent' : 'text';
  return (
    <Touchable onPress={onPress} style={[surfaces.panel, styles.content, isActive && styles.activePill]}>
      <Icon glyph={glyph} color={color} size={sizes.iconSmall} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  button: { minHeight: sizes.button, paddingVertical: spacing.sm },
  activePill: { backgroundColor: colors.accent },
});

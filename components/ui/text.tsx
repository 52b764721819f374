import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/components/theme';

/** Titles are large already, so they stop growing at this size. */
const MAX_SCALED_FONT_SIZE = 38;

/** The largest system text scale that a subtree follows. Content that cannot scroll lowers it. */
export const MaxTextScaleContext = createContext(2);
export const FIXED_LAYOUT_TEXT_SCALE = 1.25;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** For a number that changes while it is read. */
  hasTabularDigits?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  hasTabularDigits,
  style,
  ...props
}: TextProps): ReactElement {
  const font = typography[variant];
  const maxScale = Math.min(use(MaxTextScaleContext), MAX_SCALED_FONT_SIZE / font.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        font,
        { color: colors[color] },
        isCentered && styles.centered,
        hasTabularDigits && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

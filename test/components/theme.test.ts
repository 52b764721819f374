import { expect, test } from 'vitest';

import { colors, mapColors, warningColors } from '@/components/theme';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.textMuted,
  colors.accent,
  colors.approach,
  colors.danger,
];
const LIGHT_AND_DARK_PAIRS = [
  // The raised surface is the lightest that carries all of these.
  ...TEXT_COLORS.map((textColor) => [textColor, colors.raised]),
  ...Object.values(warningColors).map(({ text, surface }) => [colors[text], surface]),
  [colors.text, colors.control],
  [colors.accent, colors.onAccent],
  [mapColors.label, mapColors.land],
];

test.each(LIGHT_AND_DARK_PAIRS)('%s and %s have a contrast of at least 4.5', (light, dark) => {
  expect((computeLuminance(light) + 0.05) / (computeLuminance(dark) + 0.05)).toBeGreaterThanOrEqual(4.5);
});

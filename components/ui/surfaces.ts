import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/components/theme';

export const surfaces = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  /** Floats above the map. */
  panel: {
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel,
  },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  /** Groups rows on a screen. */
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  /** Groups content inside a sheet. */
  raisedCard: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.raised },
  topDivider: { borderTopWidth: sizes.border, borderTopColor: colors.hairline },
});

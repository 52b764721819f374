import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, warningColors } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MINUTE_MS } from '@/domain/time';
import type { Warning } from '@/domain/warnings/warning';
import type { WarningStatus } from '@/domain/warnings/warning-status';

import { WARNING_GLYPHS } from './warning-glyphs';

const NEUTRAL_COLORS = { surface: colors.raised, text: 'textSecondary' } as const;

export function WarningStatusPill({
  warning,
  status,
  nowMs,
}: {
  warning: Warning;
  status: WarningStatus;
  nowMs: number;
}): ReactElement {
  const isInEffect = status === 'in-effect';
  const { surface, text } = isInEffect ? warningColors[warning.event] : NEUTRAL_COLORS;
  const remainingMinutes = Math.ceil((Date.parse(warning.expires) - nowMs) / MINUTE_MS);
  const labels: Record<WarningStatus, string> = {
    'in-effect': `In effect · ${remainingMinutes} min left`,
    unlisted: 'No longer listed',
    expired: 'Expired',
  };
  return (
    <Row gap="sm" style={[styles.pill, { backgroundColor: surface }]}>
      <Icon glyph={isInEffect ? WARNING_GLYPHS[warning.event] : Clock} color={text} size={sizes.iconSmall} />
      <Text variant="captionStrong" color={text}>
        {labels[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/components/app-context';
import { colors, radii, shadows, spacing } from '@/components/theme';
import { IconDisc } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface ChipProps {
  /** The whole chip as one sentence, for a screen reader. */
  spokenLabel: string;
  icon: ReactElement;
  footer?: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}

/** The panel at the top of the map. */
export function Chip({ spokenLabel, icon, footer, onPress, children }: ChipProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'summary'}
      onPress={onPress}
      aria-label={spokenLabel}
      style={[surfaces.panel, styles.chip]}
    >
      <Row gap="md" style={styles.main}>
        <IconDisc>{icon}</IconDisc>
        <Column isFlexible>{children}</Column>
      </Row>
      {footer && (
        <Row isSpread style={[surfaces.topDivider, styles.footer]}>
          {footer}
        </Row>
      )}
    </Container>
  );
}

interface MessageChipProps {
  icon: ReactElement;
  title: string;
  detail: string;
  badge?: ReactNode;
}

export function MessageChip({ icon, title, detail, badge }: MessageChipProps): ReactElement {
  return (
    <Chip icon={icon} spokenLabel={`${title}. ${detail}`}>
      <Row gap="sm" isSpread>
        <Text variant="leadStrong">{title}</Text>
        {badge}
      </Row>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Chip>
  );
}

/** One large number with a small unit. */
export function ChipFigure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Text variant="figure" maxFontSizeMultiplier={1}>
      {value}
      <Text variant="smallFigure" color="textSecondary" maxFontSizeMultiplier={1}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

/** Renders nothing unless the feed is live. */
export function LiveBadge(): ReactElement | null {
  const isLive = useStore(useStores().strikeStore, (state) => state.feedStatus === 'live');
  if (!isLive) return null;
  return (
    <Row style={styles.badge}>
      <View style={styles.liveDot} />
      <Text variant="captionStrong" color="accent">
        Live
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.lg },
  main: { paddingVertical: spacing.md },
  footer: { flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: spacing.sm + spacing.xxs },
  badge: { alignSelf: 'flex-start', gap: spacing.xs + spacing.xxs },
  liveDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
});

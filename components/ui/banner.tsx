import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/components/theme';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { surfaces } from './surfaces';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Reports a data problem above the map. */
export function Banner({
  glyph,
  title,
  detail,
}: {
  glyph: LucideIcon;
  title: string;
  detail?: string;
}): ReactElement {
  useAnnouncement(title);
  return (
    <Row gap="md" accessible role="alert" style={[surfaces.panel, styles.banner]}>
      <Icon glyph={glyph} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
});

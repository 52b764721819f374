import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/components/theme';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatClockTime } from '@/domain/format/time';
import type { RadarFrame } from '@/domain/weather/radar';

/** The non-breaking characters keep the licence on one line. */
export const STRIKE_CREDIT = 'Blitzortung.org · CC\u00A0BY\u2011SA\u00A04.0';

export function MapCredits({ radarFrame }: { radarFrame?: RadarFrame }): ReactElement {
  return (
    <Column style={styles.credits}>
      <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={1}>
        {radarFrame && `Radar at ${formatClockTime(radarFrame.timeMs)}\n${radarFrame.attribution.text}\n`}
        {STRIKE_CREDIT}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The bottom margin leaves the base map's logo uncovered.
  credits: { flexShrink: 1, marginBottom: spacing.sm, pointerEvents: 'none' },
});

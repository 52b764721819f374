import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, strikeColors } from '@/components/theme';
import { ListRow, ListSection } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { FIXED_LAYOUT_TEXT_SCALE, Text } from '@/components/ui/text';

const AGE_SAMPLES = [
  { color: strikeColors.flash, colorName: 'White', diameter: 16, label: '0–10 s' },
  { color: strikeColors.fresh, colorName: 'Yellow', diameter: 14, label: 'to 5 min' },
  { color: strikeColors.recent, colorName: 'Orange', diameter: 11, label: 'to 20 min' },
  { color: strikeColors.old, colorName: 'Dark red', diameter: 8, label: 'to 60 min' },
];

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Reading the map" onClose={onClose}>
      <Column gap="md" style={surfaces.raisedCard}>
        <Row gap="xs" style={styles.samples}>
          {AGE_SAMPLES.map(({ color, colorName, diameter, label }) => (
            <Column key={label} isFlexible accessible aria-label={`${colorName}: ${label}`}>
              <View style={styles.dotFrame}>
                <View
                  style={[
                    styles.dot,
                    { width: diameter, backgroundColor: color, boxShadow: `0 0 ${diameter}px ${color}` },
                  ]}
                />
              </View>
              <Text
                variant="footnoteStrong"
                color="textSecondary"
                maxFontSizeMultiplier={FIXED_LAYOUT_TEXT_SCALE}
                isCentered
              >
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        <Text variant="caption" color="textMuted" isCentered>
          Strikes shrink and darken with age, so a storm is heading toward its bright end.
        </Text>
      </Column>
      <ListSection isRaised>
        <ListRow
          glyph={Radio}
          color="text"
          title="White rings are thunder"
          detail="They spread at the speed of sound. You hear it when one reaches home."
        />
        <ListRow
          glyph={CircleDot}
          color="accent"
          title="Blue rings are distance"
          detail="They are measured from your home."
        />
        <ListRow
          glyph={ChevronsRight}
          color="approach"
          title="The amber glow is approach"
          detail="Lightning on that side is moving closer."
        />
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  samples: { alignItems: 'flex-start' },
  dotFrame: { height: sizes.iconLarge + spacing.sm, alignItems: 'center', justifyContent: 'center' },
  dot: { aspectRatio: 1, borderRadius: radii.round },
});

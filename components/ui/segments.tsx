import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/components/theme';

import { Row } from './stack';
import { FIXED_LAYOUT_TEXT_SCALE, Text } from './text';
import { Touchable } from './touchable';

interface Segment {
  label: string;
  spokenLabel: string;
  /** Set on every segment of a choice, and on none of a group of actions. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Segments({ segments }: { segments: Segment[] }): ReactElement {
  return (
    <Row>
      <View style={styles.track} />
      {segments.map(({ label, spokenLabel, isSelected, onPress }) => (
        <Touchable
          key={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={spokenLabel}
          aria-checked={isSelected}
          onPress={onPress}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={FIXED_LAYOUT_TEXT_SCALE}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The track is shorter than the touch targets on it.
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  segment: {
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - spacing.xxs,
  },
  selected: { backgroundColor: colors.control },
});

import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/components/theme';

import { ListRow, type ListRowProps } from './list';

const STEP_PERCENT = 5;

interface SliderRowProps extends Pick<ListRowProps, 'glyph' | 'title'> {
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
}

export function SliderRow({ glyph, title, value, onChange }: SliderRowProps): ReactElement {
  // The native slider has single precision, so it works in whole percent.
  const percent = Math.round(value * 100);
  return (
    <ListRow glyph={glyph} title={title}>
      <Slider
        aria-label={title}
        aria-valuetext={`${percent}%`}
        value={percent}
        maximumValue={100}
        step={STEP_PERCENT}
        onValueChange={(newPercent) => onChange(Math.round(newPercent) / 100)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.control}
        thumbTintColor={colors.white}
        thumbSize={sizes.iconLarge}
        style={styles.slider}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexBasis: sizes.minSlider, maxWidth: sizes.maxSlider, height: sizes.touchTarget },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/components/app-context';
import { colors, opacities, radii, shadows, sizes, spacing } from '@/components/theme';

import { Spinner } from './icon';
import { PressableRow, type ListRowProps } from './list';
import { Row } from './stack';

const THUMB_TRAVEL = spacing.xl;
const TIMING = { duration: 160 };

/** Drawn here because Paper's Switch is the platform's widget, whose shape cannot be styled. */
function SwitchTrack({ isOn, isDisabled }: { isOn: boolean; isDisabled?: boolean }): ReactElement {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.switchOn : colors.control, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={[styles.track, isDisabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'glyph' | 'title' | 'detail'> {
  isOn: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, isDisabled, isBusy, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();
  return (
    <PressableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      accessory={
        <Row gap="sm">
          {isBusy && <Spinner />}
          <SwitchTrack isOn={isOn} isDisabled={isDisabled} />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xxs, paddingRight: spacing.xxs + THUMB_TRAVEL, borderRadius: radii.round },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: sizes.thumb,
    height: sizes.thumb,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
});

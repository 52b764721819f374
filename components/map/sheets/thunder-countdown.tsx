import Check from 'lucide-react-native/icons/check';
import EarOff from 'lucide-react-native/icons/ear-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { useSettings, useStores } from '@/components/app-context';
import { colors, sizes } from '@/components/theme';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatWholeDistance } from '@/domain/format/distance';
import { countSecondsUntil } from '@/domain/format/time';
import type { RelativeStrike } from '@/domain/strikes/strike';
import {
  computeRingRadiusKm,
  computeThunderTimeMs,
  MAX_AUDIBLE_DISTANCE_KM,
} from '@/domain/thunder/propagation';
import { SECOND_MS } from '@/domain/time';

const DIAL_SIZE = 76;
const STROKE_WIDTH = 5;
const DIAL_CIRCLE = {
  cx: DIAL_SIZE / 2,
  cy: DIAL_SIZE / 2,
  r: (DIAL_SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * DIAL_CIRCLE.r;

interface DialRowProps {
  /** From 0 to 1. */
  progress: number;
  title: string;
  detail: string;
  children: ReactNode;
}

function DialRow({ progress, title, detail, children }: DialRowProps): ReactElement {
  return (
    <Row gap="lg">
      <View aria-hidden style={styles.dial}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={styles.arc}>
          <Circle {...DIAL_CIRCLE} stroke={colors.raised} />
          {progress > 0 && (
            <Circle
              {...DIAL_CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
        {children}
      </View>
      <Column gap="xxs" isFlexible accessible>
        <Text variant="leadStrong" hasTabularDigits>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** `observerName` completes the sentence "The ring reaches …". */
export function ThunderCountdown({
  relativeStrike,
  observerName,
}: {
  relativeStrike: RelativeStrike;
  observerName: string;
}): ReactElement {
  const { units } = useSettings().settings;
  const nowMs = useStore(useStores().strikeStore, (state) => state.latestScene.nowMs);
  const thunderTimeMs = computeThunderTimeMs(relativeStrike);

  if (relativeStrike.distanceKm > MAX_AUDIBLE_DISTANCE_KM) {
    const range = formatWholeDistance(MAX_AUDIBLE_DISTANCE_KM, units);
    return (
      <DialRow
        progress={0}
        title="Too far to hear"
        detail={`Thunder plays for strikes within ${range} of ${observerName}.`}
      >
        <Icon glyph={EarOff} color="textMuted" size={sizes.iconLarge} />
      </DialRow>
    );
  }
  if (nowMs >= thunderTimeMs) {
    const delaySeconds = Math.round((thunderTimeMs - relativeStrike.strike.timeMs) / SECOND_MS);
    return (
      <DialRow
        progress={1}
        title="Thunder has passed"
        detail={`It reached ${observerName} ${delaySeconds}\u00A0s after the flash.`}
      >
        <Icon glyph={Check} color="accent" size={sizes.iconLarge} />
      </DialRow>
    );
  }
  const remainingSeconds = countSecondsUntil(thunderTimeMs, nowMs);
  return (
    <DialRow
      progress={computeRingRadiusKm(relativeStrike.strike.timeMs, nowMs) / relativeStrike.distanceKm}
      title={`Thunder in about ${remainingSeconds}\u00A0s`}
      detail={`It arrives when the ring reaches ${observerName}.`}
    >
      <Text variant="title" maxFontSizeMultiplier={1} hasTabularDigits>
        {remainingSeconds}
      </Text>
    </DialRow>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

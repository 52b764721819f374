import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MapScene } from '@/components/map/use-map-scene';
import { colors, radii, sizes, spacing, strikeColors } from '@/components/theme';
import { Row } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatStrikeCount } from '@/domain/format/count';
import type { Viewport } from '@/domain/geo/camera';
import { interpolateLinear } from '@/domain/numbers';
import { buildHistogram, type StrikeHistogram } from '@/domain/strikes/histogram';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 26;
const BAR_GAP = 1.5;
/** Keeps a single strike from filling the whole height. */
const MIN_FULL_SCALE_COUNT = 4;

function HistogramBars({ bars }: Pick<StrikeHistogram, 'bars'>): ReactElement {
  const fullScaleCount = Math.max(MIN_FULL_SCALE_COUNT, ...bars.map((bar) => bar.strikeCount));
  return (
    <Row style={styles.bars}>
      {bars.map(({ strikeCount, ageCategory }, barIndex) => {
        const height = interpolateLinear(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT, strikeCount / fullScaleCount);
        const backgroundColor = strikeCount > 0 ? strikeColors[ageCategory] : colors.control;
        return <View key={barIndex} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Row>
  );
}

interface HistogramCardProps {
  scene: MapScene;
  viewport: Viewport;
  /** Narrower, and without the small labels. */
  isCompact: boolean;
  onPress: () => void;
}

/** The last hour of strikes in view, in the age colours: both the trend and the legend. */
export function HistogramCard({ scene, viewport, isCompact, onPress }: HistogramCardProps): ReactElement {
  const sampledScene = useStore(scene.sceneStore, (state) => state.sampledScene);
  const { bars, strikeCount, strikesPerMinute } = buildHistogram(sampledScene, viewport);
  const isComplete = scene.dataStatus === 'complete';
  const rate = formatCount(strikesPerMinute < 1 ? strikesPerMinute : Math.round(strikesPerMinute));

  return (
    <Touchable
      aria-label={`Legend. ${formatStrikeCount(strikeCount)} in view${isComplete ? ' in the last hour' : ', from incomplete data'}.`}
      onPress={onPress}
      style={[surfaces.panel, styles.card, isCompact && styles.compactCard]}
    >
      <Row isSpread>
        <Text variant="captionStrong" hasTabularDigits>
          {isComplete ? rate : '–'} / min
        </Text>
        {!isCompact && (
          <Text variant="footnote" color="textMuted">
            in view
          </Text>
        )}
      </Row>
      <HistogramBars bars={bars} />
      {!isCompact && (
        <Row isSpread>
          <Text variant="footnote" color="textMuted">
            60 min
          </Text>
          <Text variant="footnote" color="textMuted">
            {scene.isLive ? 'now' : 'shared'}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: sizes.histogram,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compactCard: { width: sizes.compactHistogram },
  bars: { height: MAX_BAR_HEIGHT, alignItems: 'flex-end', gap: BAR_GAP },
  bar: { flex: 1, borderRadius: BAR_GAP },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import { applyOpacity, colors, spacing } from '@/components/theme';
import { MeasuredView } from '@/components/ui/measured-view';
import { Column, Row } from '@/components/ui/stack';
import { MaxTextScaleContext, Text } from '@/components/ui/text';
import { interpolateLinear } from '@/domain/numbers';
import { RAIN_FORECAST_MINUTE_COUNT, RAIN_THRESHOLDS_MM_H, type RainMinute } from '@/domain/weather/rain';
import { computeRainBarFraction, isWetMinute } from '@/domain/weather/rain-summary';

const CHART_HEIGHT = 140;
const LABEL_COLUMN_WIDTH = 56;
const BAR_TO_SLOT_RATIO = 0.72;
const DRY_BAR_FRACTION = 0.015;
const TIME_LABELS = ['Now', '15', '30', '45', '60 min'];
const GUIDES = [
  { label: 'Heavy', intensityMmH: RAIN_THRESHOLDS_MM_H.heavy },
  { label: 'Moderate', intensityMmH: RAIN_THRESHOLDS_MM_H.moderate },
  { label: 'Light', intensityMmH: RAIN_THRESHOLDS_MM_H.light },
].map(({ label, intensityMmH }) => ({ label, y: CHART_HEIGHT * (1 - computeRainBarFraction(intensityMmH)) }));

interface RainChartProps {
  minutes: RainMinute[];
  touchedMinute?: RainMinute;
  /** Receives no minute when the finger lifts. */
  onTouch: (minute?: RainMinute) => void;
}

function createBar(minute: RainMinute, isTouched: boolean): { value: number; frontColor: string } {
  if (!isWetMinute(minute))
    return { value: DRY_BAR_FRACTION, frontColor: isTouched ? colors.text : colors.control };
  const value = computeRainBarFraction(minute.intensityMmH);
  return {
    value,
    frontColor: isTouched ? colors.text : applyOpacity(colors.rain, interpolateLinear(0.6, 1, value)),
  };
}

function Plot({ minutes, touchedMinute, onTouch, width }: RainChartProps & { width: number }): ReactElement {
  const slotWidth = width / RAIN_FORECAST_MINUTE_COUNT;
  const barWidth = slotWidth * BAR_TO_SLOT_RATIO;
  const reportTouch = ({ x }: { x: number }): void => onTouch(minutes[Math.floor(x / slotWidth)]);
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(reportTouch)
    .onUpdate(reportTouch)
    .onFinalize(() => onTouch());

  return (
    <GestureDetector gesture={scrubGesture}>
      <View collapsable={false} style={styles.plot}>
        <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
          {GUIDES.map(({ label, y }) => (
            <Line key={label} x2={width} y1={y} y2={y} stroke={colors.control} strokeDasharray={[2, 4]} />
          ))}
        </Svg>
        <BarChart
          data={minutes.map((minute) => createBar(minute, minute === touchedMinute))}
          width={width}
          height={CHART_HEIGHT}
          maxValue={1}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          barBorderRadius={barWidth / 2}
          initialSpacing={0}
          endSpacing={0}
          yAxisExtraHeight={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
    </GestureDetector>
  );
}

/** One bar a minute on a fixed scale, so that drizzle never looks like a downpour. */
export function RainChart(props: RainChartProps): ReactElement {
  return (
    <MaxTextScaleContext value={1}>
      <Column
        gap="sm"
        accessible
        role="img"
        aria-label="Chart of rain in the next 60 minutes"
        style={styles.chart}
      >
        {GUIDES.map(({ label, y }) => (
          <Text key={label} variant="footnote" color="textMuted" style={[styles.guideLabel, { top: y }]}>
            {label}
          </Text>
        ))}
        <MeasuredView style={styles.plotFrame}>
          {({ width }) => <Plot {...props} width={width} />}
        </MeasuredView>
        <Row style={styles.timeAxis}>
          {TIME_LABELS.map((label) => (
            <Text key={label} variant="footnote" color="textMuted">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: LABEL_COLUMN_WIDTH },
  guideLabel: { position: 'absolute', left: 0, marginTop: -spacing.sm },
  plotFrame: { height: CHART_HEIGHT },
  plot: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
  timeAxis: { justifyContent: 'space-between' },
});

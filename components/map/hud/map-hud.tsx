import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCredits, STRIKE_CREDIT } from '@/components/map/map-credits';
import type { MapCamera } from '@/components/map/use-map-camera';
import type { MapModeControls } from '@/components/map/use-map-mode';
import type { MapScene } from '@/components/map/use-map-scene';
import { sizes, spacing } from '@/components/theme';
import { Column, Row } from '@/components/ui/stack';
import { FIXED_LAYOUT_TEXT_SCALE, MaxTextScaleContext } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { WarningBanner } from '@/components/warnings/warning-banner';
import { formatClockTime } from '@/domain/format/time';
import type { RadarFrame } from '@/domain/weather/radar';

import { FeedBanner } from './feed-banner';
import { HistogramCard } from './histogram-card';
import { ModeActions } from './mode-actions';
import { ModeChip } from './mode-chip';
import { Toolbar, type ToolbarSheetName } from './toolbar';

/** The height at which the base map's logo clears the toolbar. */
export function useLogoInset(): number {
  return useScreenPadding().paddingBottom + sizes.toolbar + spacing.xs;
}

interface MapHudProps {
  camera: MapCamera;
  controls: MapModeControls;
  scene: MapScene;
  radarFrame?: RadarFrame;
  onOpenSheet: (name: ToolbarSheetName | 'legend') => void;
}

/** The panels and buttons above the map. Touches between them reach the map. */
export function MapHud({ camera, controls, scene, radarFrame, onOpenSheet }: MapHudProps): ReactElement {
  const screenPadding = useScreenPadding();
  const radarCredits = radarFrame
    ? [`Radar at ${formatClockTime(radarFrame.timeMs)}`, radarFrame.attribution.text]
    : [];
  return (
    <MaxTextScaleContext value={FIXED_LAYOUT_TEXT_SCALE}>
      <View style={[styles.hud, styles.passThrough, screenPadding]}>
        <Column gap="sm" style={styles.passThrough}>
          <ModeChip mode={controls.mode} sceneStatus={scene.status} />
          <FeedBanner />
          <WarningBanner />
          <Row gap="sm" style={[styles.actions, styles.passThrough]}>
            <ModeActions camera={camera} controls={controls} />
          </Row>
        </Column>
        <Column gap="sm" style={styles.passThrough}>
          <Row gap="sm" isSpread style={[styles.legends, styles.passThrough]}>
            <MapCredits lines={[...radarCredits, STRIKE_CREDIT]} style={styles.credits} />
            <HistogramCard
              scene={scene}
              viewport={camera.idleViewport}
              isCompact={camera.size.height < sizes.compactWindowHeight}
              onPress={() => onOpenSheet('legend')}
            />
          </Row>
          <Toolbar onOpenSheet={onOpenSheet} onPressBolt={controls.showNextStorm} />
        </Column>
      </View>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  hud: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  passThrough: { pointerEvents: 'box-none' },
  actions: { flexWrap: 'wrap' },
  legends: { alignItems: 'flex-end' },
  // Leaves the base map's logo uncovered.
  credits: { marginBottom: spacing.md },
});

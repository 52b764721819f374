import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MapCredits, STRIKE_CREDIT_LINES } from '@/components/map/map-credits';
import type { MapCamera } from '@/components/map/use-map-camera';
import type { MapModeControls } from '@/components/map/use-map-mode';
import type { MapScene } from '@/components/map/use-map-scene';
import { sizes, spacing } from '@/components/theme';
import { Column, Row } from '@/components/ui/stack';
import { FIXED_LAYOUT_TEXT_SCALE, MaxTextScaleContext } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { WarningBanner } from '@/components/warnings/warning-banner';
import { formatClockTime } from '@/domain/format/time';
import type { Strike } from '@/domain/strikes/strike';
import type { RadarFrame } from '@/domain/weather/radar';

import { FeedBanner } from './feed-banner';
import { HistogramCard } from './histogram-card';
import { ModeActions } from './mode-actions';
import { ModeChip } from './mode-chip';
import { Toolbar, type ToolbarSheetName } from './toolbar';

const COMPACT_TEXT_SCALE = 1.1;

/** The height at which the base map's logo clears the toolbar. */
export function useLogoInset(): number {
  return useScreenPadding().paddingBottom + sizes.toolbar + spacing.xs;
}

function EdgeStack({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  const position = edge === 'top' ? { top: paddingTop } : { bottom: paddingBottom };
  return (
    <Column gap="sm" style={[styles.edgeStack, styles.passThrough, position]}>
      {children}
    </Column>
  );
}

interface MapHudProps {
  camera: MapCamera;
  controls: MapModeControls;
  scene: MapScene;
  radarFrame?: RadarFrame;
  /** Hides everything except the banners. */
  isSheetOpen: boolean;
  onSelectStrike: (strike: Strike) => void;
  onOpenSheet: (name: ToolbarSheetName | 'legend') => void;
}

/** The panels and buttons above the map. Touches between them reach the map. */
export function MapHud({
  camera,
  controls,
  scene,
  radarFrame,
  isSheetOpen,
  onSelectStrike,
  onOpenSheet,
}: MapHudProps): ReactElement {
  const isCompact = camera.size.height < sizes.compactWindowHeight;
  const radarCredits = radarFrame
    ? [`Radar at ${formatClockTime(radarFrame.timeMs)}`, radarFrame.attribution.text]
    : [];
  return (
    <MaxTextScaleContext value={isCompact ? COMPACT_TEXT_SCALE : FIXED_LAYOUT_TEXT_SCALE}>
      <EdgeStack edge="top">
        <WarningBanner />
        {!isSheetOpen && (
          <ModeChip mode={controls.mode} dataStatus={scene.dataStatus} onSelectStrike={onSelectStrike} />
        )}
        <FeedBanner />
        {!isSheetOpen && (
          <Row gap="sm" style={[styles.actions, styles.passThrough]}>
            <ModeActions camera={camera} controls={controls} />
          </Row>
        )}
      </EdgeStack>
      {!isSheetOpen && (
        <EdgeStack edge="bottom">
          <Row gap="sm" isSpread style={[styles.legends, styles.passThrough]}>
            <MapCredits lines={[...radarCredits, ...STRIKE_CREDIT_LINES]} style={styles.credits} />
            <HistogramCard
              scene={scene}
              viewport={camera.idleViewport}
              isCompact={isCompact}
              onPress={() => onOpenSheet('legend')}
            />
          </Row>
          <Toolbar onOpenSheet={onOpenSheet} onPressBolt={controls.showNextStorm} />
        </EdgeStack>
      )}
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  edgeStack: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'box-none' },
  actions: { flexWrap: 'wrap' },
  legends: { alignItems: 'flex-end' },
  // Leaves the base map's logo uncovered.
  credits: { marginBottom: spacing.md },
});

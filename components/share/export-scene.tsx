import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SceneStore } from '@/client/strikes/scene-store';
import type { Radar } from '@/components/layers/use-radar';
import { MapCredits, STRIKE_CREDIT } from '@/components/map/map-credits';
import { MapSurface } from '@/components/map/map-surface';
import { MapOverlay } from '@/components/map/overlay/map-overlay';
import { useMapCamera } from '@/components/map/use-map-camera';
import { colors, sizes, spacing } from '@/components/theme';
import { Logo } from '@/components/ui/logo';
import { Column, Row } from '@/components/ui/stack';
import { MaxTextScaleContext, Text } from '@/components/ui/text';
import { formatStrikeCount } from '@/domain/format/count';
import { formatDateTime } from '@/domain/format/time';
import type { Camera, Viewport } from '@/domain/geo/camera';
import { buildHistogram } from '@/domain/strikes/histogram';
import { hasDataGap } from '@/domain/strikes/nearby-activity';

/** The strip is laid out at this size and then scaled, so that an export looks the same from every phone. */
const STRIP_WIDTH = 380;
const STRIP_HEIGHT = 60;

function LogoStrip({ sceneStore, viewport }: { sceneStore: SceneStore; viewport: Viewport }): ReactElement {
  const scene = useStore(sceneStore, (state) => state.sampledScene);
  const { strikeCount } = useMemo(() => buildHistogram(scene, viewport), [scene, viewport]);
  return (
    <Row gap="sm" style={[styles.strip, { transform: [{ scale: viewport.width / STRIP_WIDTH }] }]}>
      <Logo size={sizes.iconHero} />
      <Column isFlexible>
        <Row isSpread>
          <Text variant="smallFigure">Afterflash</Text>
          <Text variant="smallFigure" color="bolt">
            {strikeCount === 0 && hasDataGap(scene) ? 'No strike data' : formatStrikeCount(strikeCount)}
          </Text>
        </Row>
        <Row isSpread>
          <Text variant="footnote" color="textMuted">
            {STRIKE_CREDIT}
          </Text>
          <Text variant="footnote" color="textMuted">
            {formatDateTime(scene.nowMs)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

interface ExportSceneProps {
  /** The width and height in dp. */
  sideLength: number;
  camera: Camera;
  sceneStore: SceneStore;
  radar: Radar['layer'];
}

/** Everything that a picture or clip shows. It is given no home and no selection, so it cannot reveal either. */
export function ExportScene({ sideLength, camera, sceneStore, radar }: ExportSceneProps): ReactElement {
  const mapSize = useMemo(
    () => ({ width: sideLength, height: Math.ceil(sideLength * (1 - STRIP_HEIGHT / STRIP_WIDTH)) }),
    [sideLength],
  );
  const mapCamera = useMapCamera(camera, mapSize);
  return (
    <MaxTextScaleContext value={1}>
      <View style={mapSize}>
        <MapSurface camera={mapCamera} summary="Preview of the map that will be shared">
          <MapOverlay camera={mapCamera} sceneStore={sceneStore} isLive={false} radar={radar} />
        </MapSurface>
        {radar && <MapCredits lines={[radar.frame.attribution.text]} style={styles.radarCredit} />}
      </View>
      <LogoStrip sceneStore={sceneStore} viewport={mapCamera.idleViewport} />
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: STRIP_WIDTH,
    height: STRIP_HEIGHT,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
    transformOrigin: 'left top',
  },
  radarCredit: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});

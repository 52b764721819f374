import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Canvas, Picture, Skia, useFont } from '@shopify/react-native-skia';
import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import type { SceneStore } from '@/client/strikes/scene-store';
import type { MapCamera } from '@/components/map/use-map-camera';
import { createViewport } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import type { Units } from '@/domain/settings';
import type { Strike } from '@/domain/strikes/strike';
import type { Warning } from '@/domain/warnings/warning';
import type { WindParticle } from '@/domain/weather/wind-particles';

import { drawAnimatedLayers } from './animated-layers';
import { drawApproachGlow } from './approach-layer';
import { drawRadar, type RadarLayer } from './radar-layer';
import { LABEL_FONT_SIZE, layOutRangeRings } from './range-ring-layer';
import { drawTrail } from './trail-layer';
import { useSceneTime } from './use-scene-time';
import { useStrikeLayers } from './use-strike-layers';
import { drawWarningAreas } from './warning-layer';

interface MapOverlayProps {
  camera: MapCamera;
  sceneStore: SceneStore;
  /** False if the scene's time changes only when its store does. */
  isLive: boolean;
  /** Where thunder is heard: home, or the storm after "Listen here". */
  observer?: Position | null;
  /** Adds the range rings, labelled in these units, and the approach glow. */
  rangeUnits?: Units;
  selectedStrike?: Strike;
  radar?: RadarLayer;
  windParticles?: WindParticle[];
  warnings?: Warning[];
}

/**
 * Draws everything above the base map, on the UI thread. The lower canvas has the layers that are expensive
 * to rasterize and change about once a second. The upper one has the few shapes that change in every frame.
 */
export function MapOverlay(props: MapOverlayProps): ReactElement {
  const {
    sceneStore,
    isLive,
    observer = null,
    rangeUnits,
    selectedStrike,
    radar,
    windParticles,
    warnings,
  } = props;
  const { liveCamera, size } = props.camera;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // The first pictures are recorded on the JavaScript thread, so overlays cannot share a recorder.
  const [recorder] = useState(() => Skia.PictureRecorder());
  const font = useFont(Inter_600SemiBold, LABEL_FONT_SIZE);
  const rangeRings = useMemo(
    () => (font && rangeUnits ? layOutRangeRings(font, rangeUnits) : null),
    [font, rangeUnits],
  );

  const viewport = useDerivedValue(() => createViewport(liveCamera.get(), size));
  const sceneTimeMs = useSceneTime(sceneStore, isLive && isFocused);
  const { trail, animations, approachBearingDeg } = useStrikeLayers(sceneStore, viewport, observer);

  const lowerPicture = useDerivedValue(() => {
    const canvas = recorder.beginRecording();
    const trailRecording = trail.get();
    const bearingDeg = rangeUnits ? approachBearingDeg.get() : null;
    if (radar) drawRadar(canvas, viewport.get(), radar);
    if (observer && bearingDeg !== null) drawApproachGlow(canvas, viewport.get(), observer, bearingDeg);
    if (warnings) drawWarningAreas(canvas, viewport.get(), warnings);
    if (trailRecording) drawTrail(canvas, viewport.get(), trailRecording);
    return recorder.finishRecordingAsPicture();
  });

  const upperPicture = useDerivedValue(() => {
    const canvas = recorder.beginRecording();
    drawAnimatedLayers(
      { canvas, viewport: viewport.get(), nowMs: sceneTimeMs.get(), isMotionReduced },
      {
        ...animations.get(),
        observer,
        rangeRings,
        selectedStrike,
        windParticles,
      },
    );
    return recorder.finishRecordingAsPicture();
  });

  return (
    <View style={styles.layer}>
      <Canvas style={styles.layer} colorSpace="srgb">
        <Picture picture={lowerPicture} />
      </Canvas>
      <Canvas style={styles.layer} colorSpace="srgb">
        <Picture picture={upperPicture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

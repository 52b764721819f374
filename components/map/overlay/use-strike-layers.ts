import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SceneStore } from '@/client/strikes/scene-store';
import type { Viewport } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { findApproachBearingDeg } from '@/domain/strikes/approach';
import { selectStrikeAnimations, type StrikeAnimations } from '@/domain/strikes/strike-animations';

import { needsNewRecording, recordTrail, type TrailRecording } from './trail-layer';

interface StrikeLayers {
  trail: SharedValue<TrailRecording | null>;
  animations: SharedValue<StrikeAnimations>;
  approachBearingDeg: SharedValue<number | null>;
}

/**
 * Reduces the scene to what the view needs and passes that to the UI thread. It follows the store and the
 * camera through subscriptions, so neither a new strike nor a pan renders a component.
 */
export function useStrikeLayers(
  sceneStore: SceneStore,
  viewport: DerivedValue<Viewport>,
  observer: Position | null,
): StrikeLayers {
  const trail = useSharedValue<TrailRecording | null>(null);
  const animations = useSharedValue<StrikeAnimations>({ flashes: [], rings: [], arrivalTimesMs: [] });
  const approachBearingDeg = useSharedValue<number | null>(null);

  const updateAnimations = useCallback(() => {
    animations.set(selectStrikeAnimations(sceneStore.getState().latestScene, viewport.get(), observer));
  }, [sceneStore, viewport, observer, animations]);

  const updateAllLayers = useCallback(() => {
    const { sampledScene } = sceneStore.getState();
    trail.set(recordTrail(sampledScene, viewport.get()));
    approachBearingDeg.set(observer && findApproachBearingDeg(sampledScene, observer));
    updateAnimations();
  }, [sceneStore, viewport, observer, trail, approachBearingDeg, updateAnimations]);

  useFocusEffect(
    useCallback(() => {
      updateAllLayers();
      return sceneStore.subscribe((state, previous) => {
        if (state.sampledScene !== previous.sampledScene) updateAllLayers();
        else if (state.latestScene !== previous.latestScene) updateAnimations();
      });
    }, [sceneStore, updateAllLayers, updateAnimations]),
  );

  useAnimatedReaction(
    () => {
      const recording = trail.get();
      return recording && needsNewRecording(recording.viewport, viewport.get()) ? recording : null;
    },
    // Each outdated recording causes one update, however many frames pass until its replacement arrives.
    (outdatedRecording, previous) => {
      if (outdatedRecording && outdatedRecording !== previous) scheduleOnRN(updateAllLayers);
    },
  );

  return { trail, animations, approachBearingDeg };
}

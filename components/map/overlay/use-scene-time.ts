import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { SceneState, SceneStore } from '@/client/strikes/scene-store';

/** About 30 frames a second, to save battery. At the home view a ring grows by 1 dp a second. */
const MIN_FRAME_INTERVAL_MS = 30;

/** The scene's time on the UI thread. While `isAdvancing`, it advances between the store's updates. */
export function useSceneTime(sceneStore: SceneStore, isAdvancing: boolean): SharedValue<number> {
  const sceneTimeMs = useSharedValue(sceneStore.getState().latestScene.nowMs);
  // The UI thread cannot call the app's clock, so it adds an offset to its own.
  const clockOffsetMs = useSharedValue(0);

  useEffect(() => {
    function synchronizeTime({ latestScene }: SceneState): void {
      if (isAdvancing) clockOffsetMs.set(latestScene.nowMs - Date.now());
      else sceneTimeMs.set(latestScene.nowMs);
    }
    synchronizeTime(sceneStore.getState());
    return sceneStore.subscribe((state, previous) => {
      if (state.latestScene !== previous.latestScene) synchronizeTime(state);
    });
  }, [sceneStore, isAdvancing, clockOffsetMs, sceneTimeMs]);

  const advanceSceneTime = useCallback(() => {
    'worklet';
    const nowMs = Date.now() + clockOffsetMs.get();
    if (Math.abs(nowMs - sceneTimeMs.get()) >= MIN_FRAME_INTERVAL_MS) sceneTimeMs.set(nowMs);
  }, [clockOffsetMs, sceneTimeMs]);
  const frameCallback = useFrameCallback(advanceSceneTime, false);
  useEffect(() => frameCallback.setActive(isAdvancing), [frameCallback, isAdvancing]);

  return sceneTimeMs;
}

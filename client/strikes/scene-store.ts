import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Scene } from '@/domain/strikes/scene';

export interface SceneState {
  /** Replaced whenever strikes arrive. Flashes, rings and thunder use it. */
  latestScene: Scene;
  /** Replaced about once a second. Whatever reads the whole hour of strikes, or renders text, uses it. */
  sampledScene: Scene;
}

/** What a map draws: the live strike store, or a fixed instant. */
export type SceneStore = Pick<StoreApi<SceneState>, 'getState' | 'getInitialState' | 'subscribe'>;

export function createSceneState(scene: Scene): SceneState {
  return { latestScene: scene, sampledScene: scene };
}

export function createFixedSceneStore(scene: Scene): StoreApi<SceneState> {
  return createStore(() => createSceneState(scene));
}

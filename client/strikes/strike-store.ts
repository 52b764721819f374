import { createStore, type StoreApi } from 'zustand/vanilla';

import { findHotspot, type Hotspot } from '@/domain/strikes/hotspot';
import { hasDataGap } from '@/domain/strikes/nearby-activity';
import { MAX_STRIKE_AGE_MS, type Strike } from '@/domain/strikes/strike';
import { mergeStrikes, selectStrikesSince } from '@/domain/strikes/strike-list';
import type { Clock } from '@/domain/time';

import { createSceneState, type SceneState } from './scene-store';

/** `reconnecting` also covers an open connection to a backend whose upstream is down. */
export type FeedStatus = 'connecting' | 'live' | 'reconnecting';

export interface StrikeState extends SceneState {
  feedStatus: FeedStatus;
  /** True from a connection's first status message until it closes. */
  isConnected: boolean;
  /** When the feed was last known to be live, or null if it has not been since launch. */
  lastLiveMs: number | null;
  historyStatus: 'loading' | 'loaded' | 'failed';
  addStrikes: (strikes: Strike[]) => void;
  /** Advances both scenes to the current time and removes expired strikes. */
  sampleScene: () => void;
}

export type StrikeStore = StoreApi<StrikeState>;

export function createStrikeStore(clock: Clock): StrikeStore {
  return createStore<StrikeState>((set, get) => ({
    ...createSceneState({ strikes: [], nowMs: clock.getNowMs() }),
    feedStatus: 'connecting',
    isConnected: false,
    lastLiveMs: null,
    historyStatus: 'loading',
    addStrikes: (additions) => {
      const strikes = mergeStrikes(get().latestScene.strikes, additions);
      set({ latestScene: { strikes, nowMs: clock.getNowMs() } });
    },
    sampleScene: () => {
      const nowMs = clock.getNowMs();
      const { strikes } = get().latestScene;
      // Limited by the newest strike, so that a jump of the device's clock cannot remove current strikes.
      const expiryMs = Math.min(nowMs, strikes.at(-1)?.timeMs ?? nowMs) - MAX_STRIKE_AGE_MS;
      set(createSceneState({ strikes: selectStrikesSince(strikes, expiryMs), nowMs }));
    },
  }));
}

/** Returns null while the history is loading, because part of it would give the wrong storm. */
export function findLoadedHotspot(state: StrikeState, excluded: Hotspot[] = []): Hotspot | null {
  return state.historyStatus === 'loading' ? null : findHotspot(state.latestScene, excluded);
}

/** Only with `complete` does an absence of strikes mean that there was no lightning. */
export type DataStatus = 'loading' | 'unreachable' | 'incomplete' | 'complete';

export function getDataStatus({ feedStatus, historyStatus, sampledScene }: StrikeState): DataStatus {
  if (feedStatus === 'reconnecting') return 'unreachable';
  if (feedStatus === 'connecting' || historyStatus === 'loading') return 'loading';
  return historyStatus === 'failed' || hasDataGap(sampledScene) ? 'incomplete' : 'complete';
}

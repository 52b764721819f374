import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createFixedSceneStore, type SceneStore } from '@/client/strikes/scene-store';
import { loadStrikesAtTime } from '@/client/strikes/strike-history';
import { getDataStatus, type DataStatus } from '@/client/strikes/strike-store';
import { useServices, useStores } from '@/components/app-context';
import { hasDataGap } from '@/domain/strikes/nearby-activity';
import { SECOND_MS } from '@/domain/time';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

export interface MapScene {
  sceneStore: SceneStore;
  isLive: boolean;
  dataStatus: DataStatus;
}

/** The live strikes, or the strikes as they were at `fixedTimeMs`. */
export function useMapScene(fixedTimeMs: number | null): MapScene {
  const { strikeHistory } = useServices();
  const { strikeStore } = useStores();
  const liveDataStatus = useStore(strikeStore, getDataStatus);
  const { data: strikes, failureCount } = useQuery({
    queryKey: ['strikes', fixedTimeMs],
    queryFn: fixedTimeMs === null ? skipToken : () => loadStrikesAtTime(strikeHistory, fixedTimeMs),
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const sceneStore = useMemo(
    () =>
      fixedTimeMs === null ? null : createFixedSceneStore({ strikes: strikes ?? [], nowMs: fixedTimeMs }),
    [strikes, fixedTimeMs],
  );

  if (!sceneStore) return { sceneStore: strikeStore, isLive: true, dataStatus: liveDataStatus };
  if (!strikes)
    return { sceneStore, isLive: false, dataStatus: failureCount > 0 ? 'unreachable' : 'loading' };
  const dataStatus = hasDataGap(sceneStore.getState().sampledScene) ? 'incomplete' : 'complete';
  return { sceneStore, isLive: false, dataStatus };
}

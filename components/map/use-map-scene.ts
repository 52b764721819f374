import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createFixedSceneStore, type SceneStore } from '@/client/strikes/scene-store';
import { loadStrikesAtTime } from '@/client/strikes/strike-history';
import { useServices, useStores } from '@/components/app-context';
import { SECOND_MS } from '@/domain/time';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

export interface MapScene {
  sceneStore: SceneStore;
  status: 'live' | 'loading' | 'loaded' | 'failed';
}

/** The live strikes, or the strikes as they were at `fixedTimeMs`. */
export function useMapScene(fixedTimeMs: number | null): MapScene {
  const { strikeHistory } = useServices();
  const { strikeStore } = useStores();
  const { data: strikes, failureCount } = useQuery({
    queryKey: ['strikes', fixedTimeMs],
    queryFn: fixedTimeMs === null ? skipToken : () => loadStrikesAtTime(strikeHistory, fixedTimeMs),
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const fixedSceneStore = useMemo(
    () =>
      fixedTimeMs === null ? null : createFixedSceneStore({ strikes: strikes ?? [], nowMs: fixedTimeMs }),
    [strikes, fixedTimeMs],
  );

  if (!fixedSceneStore) return { sceneStore: strikeStore, status: 'live' };
  if (strikes) return { sceneStore: fixedSceneStore, status: 'loaded' };
  return { sceneStore: fixedSceneStore, status: failureCount > 0 ? 'failed' : 'loading' };
}

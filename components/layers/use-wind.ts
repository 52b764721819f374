import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { catchNotConfigured } from '@/client/backend-error';
import { useServices } from '@/components/app-context';
import type { MapCamera } from '@/components/map/use-map-camera';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { listWindRegions, WIND_MIN_ZOOM, type WindField } from '@/domain/weather/wind-field';
import type { WindRegion } from '@/domain/weather/wind-grid';
import { createWindParticles, type WindParticle } from '@/domain/weather/wind-particles';

import type { LayerStatus } from './layer-status';

interface WindFieldResult {
  status: LayerStatus;
  field: WindField;
}

function combineRegions(queries: UseQueryResult<WindField[number] | null>[]): WindFieldResult {
  if (queries.length === 0) return { status: 'off', field: [] };
  if (queries.some(({ data }) => data === null)) return { status: 'not-configured', field: [] };
  if (queries.some(({ isError }) => isError)) return { status: 'failed', field: [] };
  const field = queries.flatMap(({ data }) => data ?? []);
  return { status: field.length === queries.length ? 'shown' : 'loading', field };
}

export function useWindField(regions: WindRegion[]): WindFieldResult {
  const { windSource } = useServices();
  return useQueries({
    queries: regions.map((region) =>
      queryOptions({
        queryKey: ['wind', region],
        queryFn: async () => {
          const grid = await catchNotConfigured(windSource.fetchWindGrid(region));
          return grid && { ...region, ...grid };
        },
        staleTime: HOUR_MS,
        refetchInterval: (query) => (query.state.status === 'error' ? MINUTE_MS : HOUR_MS),
        structuralSharing: false,
      }),
    ),
    combine: combineRegions,
  });
}

export function useWind(
  camera: MapCamera,
  isEnabled: boolean,
): { status: LayerStatus; particles: WindParticle[] } {
  const { idleCamera, idleViewport } = camera;
  const isVisible = isEnabled && idleCamera.zoom >= WIND_MIN_ZOOM;
  const { status, field } = useWindField(isVisible ? listWindRegions(idleViewport) : []);
  const particles = useMemo(() => createWindParticles(field, idleViewport), [field, idleViewport]);
  return { status, particles };
}

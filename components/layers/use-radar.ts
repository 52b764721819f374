import { Skia } from '@shopify/react-native-skia';
import { keepPreviousData, skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

import { catchNotConfigured } from '@/client/backend-error';
import type { RadarSource } from '@/client/weather/weather-sources';
import { useNowMs, useServices, useSettings } from '@/components/app-context';
import type { RadarLayer, RadarTile } from '@/components/map/overlay/radar-layer';
import type { Viewport } from '@/domain/geo/camera';
import { MINUTE_MS } from '@/domain/time';
import {
  isRadarFrameStale,
  RADAR_REFRESH_INTERVAL_MS,
  type RadarFrame,
  type TileIndex,
} from '@/domain/weather/radar';
import { listVisibleTiles } from '@/domain/weather/radar-tiles';

import type { LayerStatus } from './layer-status';

export interface Radar {
  status: LayerStatus;
  /** Present while `status` is 'shown'. */
  layer?: RadarLayer & { frame: RadarFrame };
}

/** Each tile is cached on its own, so that a pan requests only the tiles that it reveals. */
function loadTile(
  client: QueryClient,
  source: RadarSource,
  frameId: string,
  tile: TileIndex,
): Promise<RadarTile> {
  return client.fetchQuery({
    queryKey: ['radar-tile', frameId, tile],
    queryFn: async () => {
      const image = Skia.Image.MakeImageFromEncoded(
        Skia.Data.fromBytes(await source.fetchTile(frameId, tile)),
      );
      if (!image) throw new Error(`A tile of radar frame ${frameId} is not a valid image`);
      return { ...tile, image };
    },
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function useRadar(viewport: Viewport, isEnabled: boolean): Radar {
  const { radarSource } = useServices();
  const { radarOpacity } = useSettings().settings;
  const nowMs = useNowMs(MINUTE_MS);

  const frameQuery = useQuery({
    queryKey: ['radar-frame'],
    queryFn: () => catchNotConfigured(radarSource.fetchLatestFrame()),
    refetchInterval: RADAR_REFRESH_INTERVAL_MS,
    enabled: isEnabled,
  });
  // After a long time in the background the cached frame is stale while its replacement is requested.
  const frame = frameQuery.data && !isRadarFrameStale(frameQuery.data, nowMs) ? frameQuery.data : null;
  const tileIndices = frame ? listVisibleTiles(viewport, frame.maxZoom) : [];

  const viewQuery = useQuery({
    queryKey: ['radar-view', frame, tileIndices],
    queryFn: frame
      ? async ({ client }) => ({
          frame,
          tiles: await Promise.all(
            tileIndices.map((tile) => loadTile(client, radarSource, frame.frameId, tile)),
          ),
        })
      : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: (query) => query.state.status === 'error' && MINUTE_MS,
    staleTime: Infinity,
    structuralSharing: false,
    enabled: isEnabled,
  });

  if (!isEnabled) return { status: 'off' };
  if (frameQuery.data === null) return { status: 'not-configured' };
  if (frameQuery.isError || viewQuery.isError) return { status: 'failed' };
  if (!viewQuery.data || isRadarFrameStale(viewQuery.data.frame, nowMs)) return { status: 'loading' };
  return { status: 'shown', layer: { ...viewQuery.data, opacity: radarOpacity } };
}

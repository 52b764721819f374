import { posix } from 'node:path';

import { z } from 'zod';

import { SECOND_MS, type Clock } from '@/domain/time';
import {
  isRadarFrameStale,
  RADAR_REFRESH_INTERVAL_MS,
  type RadarAttribution,
  type TileIndex,
} from '@/domain/weather/radar';

import { createCachedLoader } from './provider-cache';
import { fetchProviderJson } from './provider-request';
import type { ListedRadarFrame, RadarProvider } from './providers';
import { createRadarTileCache } from './radar-tile-cache';

const INDEX_TIMEOUT_MS = 5 * SECOND_MS;
/** The larger of the two sizes has the detail of one more zoom level for the same number of requests. */
const TILE_SIZE_PX = 512;
const UNIVERSAL_BLUE_SCHEME_ID = 2;
/** No smoothing and no separate snow colours, so that each pixel is a colour of the rain palette. */
const TILE_OPTIONS = '0_0';

const RAINVIEWER_ATTRIBUTION = { text: 'Weather data by RainViewer', url: 'https://www.rainviewer.com/' };
const ATTRIBUTIONS_BY_HOSTNAME: Record<string, RadarAttribution> = {
  'api.librewxr.net': { text: 'Radar by LibreWXR', url: 'https://librewxr.net/' },
  'api.pirateweather.net': {
    text: 'Radar by Pirate Weather and LibreWXR',
    url: 'https://pirateweather.net/',
  },
};

const indexSchema = z.object({
  host: z.url({ protocol: /^https?$/ }),
  radar: z.object({
    past: z.array(z.object({ time: z.int(), path: z.string().regex(/^(\/\w+)+$/) })).min(1),
  }),
});

interface RainViewerOptions {
  /** The address of weather-maps.json at RainViewer or at a LibreWXR server. */
  indexUrl: string;
  clock: Clock;
}

export function createRainViewerProvider({ indexUrl, clock }: RainViewerOptions): RadarProvider {
  const tilesByUrl = createRadarTileCache(clock);

  async function downloadFrames(): Promise<ListedRadarFrame[]> {
    const { host, radar } = await fetchProviderJson(
      indexUrl,
      indexSchema,
      AbortSignal.timeout(INDEX_TIMEOUT_MS),
    );
    return radar.past.map(({ time, path }) => ({
      frameId: posix.basename(path),
      timeMs: time * SECOND_MS,
      // LibreWXR's host ends in a path prefix, which URL resolution would drop.
      requiresDownload: (tile) => !tilesByUrl.has(buildTileUrl(host + path, tile)),
      fetchTile: (tile) => tilesByUrl.forceFetch(buildTileUrl(host + path, tile)),
    }));
  }

  return {
    attribution: ATTRIBUTIONS_BY_HOSTNAME[new URL(indexUrl).hostname] ?? RAINVIEWER_ATTRIBUTION,
    fetchFrames: createCachedLoader({
      clock,
      refreshIntervalMs: RADAR_REFRESH_INTERVAL_MS,
      loadValue: downloadFrames,
      isUsable: (frames) => frames.some((frame) => !isRadarFrameStale(frame, clock.getNowMs())),
    }),
  };
}

function buildTileUrl(frameUrl: string, { z, x, y }: TileIndex): string {
  return `${frameUrl}/${TILE_SIZE_PX}/${z}/${x}/${y}/${UNIVERSAL_BLUE_SCHEME_ID}/${TILE_OPTIONS}.png`;
}

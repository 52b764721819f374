import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { SECOND_MS, type Clock } from '@/domain/time';

import { createCircuitBreaker } from './circuit-breaker';
import { fetchProviderBytes } from './provider-request';
import { createRequestLimiter } from './request-limiter';
import { convertToIntensityTile } from './universal-blue';

/** A tile request can need the index first, and both must end within the phone's timeout of 15 s. */
const TILE_TIMEOUT_MS = 8 * SECOND_MS;
/** RainViewer allows 100 requests a minute. The remainder is reserved for the index. */
const MAX_TILE_REQUESTS_PER_MINUTE = 95;
const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** Intensity tiles by the URL of the provider's tile. Each is downloaded and converted once for all users. */
export function createRadarTileCache(clock: Clock): LRUCache<string, Buffer> {
  const limiter = createRequestLimiter(clock, MAX_TILE_REQUESTS_PER_MINUTE);
  const breaker = createCircuitBreaker(clock);
  let conversionQueue = Promise.resolve();

  async function downloadTile(url: string): Promise<Buffer> {
    const png = await fetchProviderBytes(url, { signal: AbortSignal.timeout(TILE_TIMEOUT_MS) });
    // One conversion per event loop iteration, so that a burst of tiles does not delay the live feed.
    conversionQueue = conversionQueue.then(() => yieldToEventLoop());
    await conversionQueue;
    return convertToIntensityTile(png);
  }

  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    fetchMethod: async (url) => {
      limiter.reserveRequest();
      return breaker.runCall(() => downloadTile(url));
    },
  });
}

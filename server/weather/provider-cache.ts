import { LRUCache } from 'lru-cache';

import type { Clock } from '@/domain/time';
import { createExpiryOptions } from '@/server/cache-expiry';

import { createCircuitBreaker } from './circuit-breaker';

interface CachedLoaderOptions<Value> {
  clock: Clock;
  refreshIntervalMs: number;
  loadValue: () => Promise<Value>;
  /** Whether the previous value is still recent enough to be served after a failed refresh. */
  isUsable: (previousValue: Value) => boolean;
}

/** Caches one value for all users. Concurrent calls share one load. */
export function createCachedLoader<Value extends object>(
  options: CachedLoaderOptions<Value>,
): () => Promise<Value> {
  const { clock, refreshIntervalMs, loadValue, isUsable } = options;
  const breaker = createCircuitBreaker(clock);
  const cache = new LRUCache<'value', Value>({
    max: 1,
    ...createExpiryOptions(clock, refreshIntervalMs),
    fetchMethod: (_key, previousValue) =>
      breaker.runCall(loadValue).catch((error: unknown) => {
        if (previousValue && isUsable(previousValue)) return previousValue;
        throw error;
      }),
  });
  return () => cache.forceFetch('value');
}

import { LRUCache } from 'lru-cache';

import type { Clock } from '@/domain/time';

import { createCircuitBreaker } from './circuit-breaker';

interface ExpiryOptions {
  ttl: number;
  ttlResolution: number;
  perf: { now: () => number };
}

/** LRUCache options that expire an entry after `ttlMs`, as measured by `clock`. */
export function createExpiryOptions(clock: Clock, ttlMs: number): ExpiryOptions {
  return { ttl: ttlMs, ttlResolution: 0, perf: { now: clock.getNowMs } };
}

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

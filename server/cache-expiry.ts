import type { Clock } from '@/domain/time';

/** LRUCache options that expire an entry after `ttlMs`, as measured by `clock`. */
export function createExpiryOptions(
  clock: Clock,
  ttlMs: number,
): { ttl: number; ttlResolution: number; perf: { now: () => number } } {
  return { ttl: ttlMs, ttlResolution: 0, perf: { now: clock.getNowMs } };
}

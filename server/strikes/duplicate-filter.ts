import { LRUCache } from 'lru-cache';

import { computeDistanceKm } from '@/domain/geo/position';
import { convertNsToMs, type StrikeRecord } from '@/domain/strikes/feed-messages';
import { type Clock, MINUTE_MS } from '@/domain/time';
import { createExpiryOptions } from '@/server/cache-expiry';

export const DUPLICATE_TOLERANCE_NS = 1_000_000;
const DUPLICATE_TOLERANCE_KM = 30;
const RETENTION_MS = 2 * MINUTE_MS;
const MAX_RETAINED_STRIKE_COUNT = 50_000;

interface DuplicateFilter {
  /** Returns false for a duplicate of a strike that was accepted in the last 2 minutes. */
  acceptStrike: (strike: StrikeRecord) => boolean;
}

function isSameDischarge(first: StrikeRecord, second: StrikeRecord): boolean {
  const differenceNs = Math.abs(Number(BigInt(first.timeNs) - BigInt(second.timeNs)));
  return differenceNs <= DUPLICATE_TOLERANCE_NS && computeDistanceKm(first, second) <= DUPLICATE_TOLERANCE_KM;
}

/** The network locates one discharge several times, with slightly different times and positions. */
export function createDuplicateFilter(clock: Clock): DuplicateFilter {
  const strikesByTimeMs = new LRUCache<number, StrikeRecord[]>({
    maxSize: MAX_RETAINED_STRIKE_COUNT,
    sizeCalculation: (strikes) => strikes.length,
    ...createExpiryOptions(clock, RETENTION_MS),
  });
  const getStrikesAt = (timeMs: number): StrikeRecord[] => strikesByTimeMs.get(timeMs) ?? [];

  return {
    acceptStrike: (strike) => {
      const timeMs = convertNsToMs(strike.timeNs);
      const candidates = [timeMs - 1, timeMs, timeMs + 1].flatMap(getStrikesAt);
      if (candidates.some((candidate) => isSameDischarge(candidate, strike))) return false;
      strikesByTimeMs.set(timeMs, [...getStrikesAt(timeMs), strike]);
      return true;
    },
  };
}

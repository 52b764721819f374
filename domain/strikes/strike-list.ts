import { KM_PER_LATITUDE_DEGREE, type Position } from '@/domain/geo/position';

import { locateStrike, type RelativeStrike, type Strike } from './strike';

/** Strikes without duplicates, oldest first. A strike keeps its object identity from one list to the next. */
export type StrikeList = readonly Strike[];

/** Binary search for the index of the first strike at or after `timeMs`. */
export function findIndexAtTime(strikes: StrikeList, timeMs: number): number {
  let low = 0;
  let high = strikes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((strikes[middle] as Strike).timeMs < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function selectStrikesSince(strikes: StrikeList, sinceMs: number): StrikeList {
  return strikes.slice(findIndexAtTime(strikes, sinceMs));
}

/** Oldest first. */
export function findStrikesNear(strikes: StrikeList, observer: Position, radiusKm: number): RelativeStrike[] {
  // The latitude test rejects most of the world's strikes without trigonometry.
  const radiusDeg = radiusKm / KM_PER_LATITUDE_DEGREE;
  return strikes
    .filter((strike) => Math.abs(strike.lat - observer.lat) <= radiusDeg)
    .map((strike) => locateStrike(strike, observer))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
}

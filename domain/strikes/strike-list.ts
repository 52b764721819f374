import { computeBoundingBox, type Position } from '@/domain/geo/position';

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

/** `startMs` is inclusive and `endMs` exclusive. */
export function selectStrikesBetween(strikes: StrikeList, startMs: number, endMs: number): StrikeList {
  return strikes.slice(findIndexAtTime(strikes, startMs), findIndexAtTime(strikes, endMs));
}

/** Oldest first. */
export function findStrikesNear(strikes: StrikeList, observer: Position, radiusKm: number): RelativeStrike[] {
  // A bounding box rejects most strikes without trigonometry.
  const { south, north, west, east } = computeBoundingBox(observer, radiusKm);
  return strikes
    .filter(
      ({ lat, lon }) =>
        lat >= south &&
        lat <= north &&
        ((lon >= west && lon <= east) || lon >= west + 360 || lon <= east - 360),
    )
    .map((strike) => locateStrike(strike, observer))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
}

/** Returns 0 only for equal ids. A strike's id is its time and position. */
function compareStrikes(first: Strike, second: Strike): number {
  // Every timeNs has 19 digits, so text order is numeric order.
  if (first.timeNs !== second.timeNs) return first.timeNs < second.timeNs ? -1 : 1;
  return first.lat - second.lat || first.lon - second.lon;
}

/** `additions` can be in any order. An addition whose id is already in the list is ignored. */
export function mergeStrikes(strikes: StrikeList, additions: readonly Strike[]): StrikeList {
  if (additions.length === 0) return strikes;
  // Only the part of the list that overlaps the additions in time is sorted again.
  const timesMs = additions.map((strike) => strike.timeMs);
  const startIndex = findIndexAtTime(
    strikes,
    timesMs.reduce((first, second) => Math.min(first, second)),
  );
  const endIndex = findIndexAtTime(strikes, timesMs.reduce((first, second) => Math.max(first, second)) + 1);
  const overlap = strikes
    .slice(startIndex, endIndex)
    .concat(additions)
    .sort(compareStrikes)
    .filter(
      (strike, index, sorted) => index === 0 || compareStrikes(sorted[index - 1] as Strike, strike) !== 0,
    );
  return strikes.slice(0, startIndex).concat(overlap, strikes.slice(endIndex));
}

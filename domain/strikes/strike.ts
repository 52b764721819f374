import { computeMercatorX, computeMercatorY } from '@/domain/geo/mercator';
import { computeBearingDeg, computeDistanceKm, type Position } from '@/domain/geo/position';
import { HOUR_MS } from '@/domain/time';

import { convertNsToMs, type StrikeRecord } from './feed-messages';

export const MAX_STRIKE_AGE_MS = HOUR_MS;

export interface Strike extends StrikeRecord {
  timeMs: number;
  /** When the live feed delivered the strike, typically 5 s after `timeMs`. 0 for a strike from the history. */
  receivedAtMs: number;
  mercatorX: number;
  mercatorY: number;
}

/** A strike as seen from an observer's position. */
export interface RelativeStrike {
  strike: Strike;
  distanceKm: number;
  bearingDeg: number;
}

export function createStrike({ timeNs, lat, lon }: StrikeRecord, receivedAtMs = 0): Strike {
  return {
    timeNs,
    lat,
    lon,
    timeMs: convertNsToMs(timeNs),
    receivedAtMs,
    mercatorX: computeMercatorX(lon),
    mercatorY: computeMercatorY(lat),
  };
}

export function locateStrike(strike: Strike, observer: Position): RelativeStrike {
  return {
    strike,
    distanceKm: computeDistanceKm(observer, strike),
    bearingDeg: computeBearingDeg(observer, strike),
  };
}

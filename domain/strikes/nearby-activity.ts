import type { Position } from '@/domain/geo/position';
import { computeThunderTimeMs, MAX_AUDIBLE_DISTANCE_KM } from '@/domain/thunder/propagation';
import { floorToInterval, MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, type Scene } from './scene';
import { MAX_STRIKE_AGE_MS, type RelativeStrike } from './strike';
import { findIndexAtTime, findStrikesNear } from './strike-list';

export const NEARBY_RADIUS_KM = MAX_AUDIBLE_DISTANCE_KM;
export const RANGE_RING_RADII_KM = [10, 25, NEARBY_RADIUS_KM];
const WINDOW_MS = 15 * MINUTE_MS;

export type NearbyActivity =
  | { status: 'active'; nearest: RelativeStrike; nextThunderTimeMs: number | null }
  | { status: 'quiet'; latestOlder: RelativeStrike | null };

/** Describes the last 15 minutes within 50 km of `observer`. */
export function summarizeNearbyActivity(scene: Scene, observer: Position): NearbyActivity {
  const nearby = findStrikesNear(selectStrikesByAge(scene, 0, WINDOW_MS), observer, NEARBY_RADIUS_KM);
  if (nearby.length === 0) {
    const olderStrikes = selectStrikesByAge(scene, WINDOW_MS, MAX_STRIKE_AGE_MS);
    return {
      status: 'quiet',
      latestOlder: findStrikesNear(olderStrikes, observer, NEARBY_RADIUS_KM).pop() ?? null,
    };
  }
  const pendingTimesMs = nearby.map(computeThunderTimeMs).filter((timeMs) => timeMs > scene.nowMs);
  return {
    status: 'active',
    nearest: nearby.reduce((nearest, other) => (other.distanceKm <= nearest.distanceKm ? other : nearest)),
    nextThunderTimeMs: pendingTimesMs.length > 0 ? Math.min(...pendingTimesMs) : null,
  };
}

/** Earth always has lightning, so a completed minute without a strike means that data is missing. */
export function hasDataGap({ strikes, nowMs }: Scene): boolean {
  const endMs = floorToInterval(nowMs, MINUTE_MS);
  for (let minuteMs = endMs - WINDOW_MS; minuteMs < endMs; minuteMs += MINUTE_MS) {
    if (findIndexAtTime(strikes, minuteMs) === findIndexAtTime(strikes, minuteMs + MINUTE_MS)) return true;
  }
  return false;
}

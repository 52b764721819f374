import type { Position } from '@/domain/geo/position';
import type { RelativeStrike } from '@/domain/strikes/strike';
import { findStrikesNear, selectStrikesSince, type StrikeList } from '@/domain/strikes/strike-list';
import { SECOND_MS } from '@/domain/time';

import { computeThunderTimeMs, MAX_AUDIBLE_DISTANCE_KM, SPEED_OF_SOUND_KM_PER_SECOND } from './propagation';

const MAX_TRAVEL_TIME_MS = (MAX_AUDIBLE_DISTANCE_KM / SPEED_OF_SOUND_KM_PER_SECOND) * SECOND_MS;

/** The audible strikes whose thunder has yet to reach `observer`, oldest first. */
export function findPendingThunder(strikes: StrikeList, observer: Position, nowMs: number): RelativeStrike[] {
  const recentStrikes = selectStrikesSince(strikes, nowMs - MAX_TRAVEL_TIME_MS);
  return findStrikesNear(recentStrikes, observer, MAX_AUDIBLE_DISTANCE_KM).filter(
    (strike) => computeThunderTimeMs(strike) >= nowMs,
  );
}

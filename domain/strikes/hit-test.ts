import { computeDpPerKm, type Viewport } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';

import { selectStrikesByAge, type Scene } from './scene';
import { MAX_STRIKE_AGE_MS, type RelativeStrike, type Strike } from './strike';
import { findStrikesNear } from './strike-list';

const TOUCH_RADIUS_DP = 22;
/** Newer dots are larger and on top, so the oldest strike must be this much closer to win. */
const MAX_AGE_PENALTY_DP = 10;

export function findTappedStrike(scene: Scene, viewport: Viewport, tapPosition: Position): Strike | null {
  const dpPerKm = computeDpPerKm(viewport, tapPosition.lat);
  const computeScore = ({ strike, distanceKm }: RelativeStrike): number =>
    distanceKm * dpPerKm + MAX_AGE_PENALTY_DP * Math.sqrt((scene.nowMs - strike.timeMs) / MAX_STRIKE_AGE_MS);

  const visibleStrikes = selectStrikesByAge(scene, 0, MAX_STRIKE_AGE_MS);
  const candidates = findStrikesNear(visibleStrikes, tapPosition, TOUCH_RADIUS_DP / dpPerKm);
  return candidates.sort((first, second) => computeScore(first) - computeScore(second))[0]?.strike ?? null;
}

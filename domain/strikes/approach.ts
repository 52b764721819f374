import { RADIANS_PER_DEGREE, type Position } from '@/domain/geo/position';
import { computeMean } from '@/domain/numbers';
import { MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, type Scene } from './scene';
import type { RelativeStrike } from './strike';
import { findStrikesNear } from './strike-list';

const RADIUS_KM = 100;
const WINDOW_MS = 10 * MINUTE_MS;
const MIN_STRIKE_COUNT = 5;
const MIN_DISTANCE_DECREASE_KM = 2;

function computeMeanDistanceKm(strikes: RelativeStrike[]): number {
  return computeMean(strikes.map(({ distanceKm }) => distanceKm));
}

/** A circular mean: the mean of 350° and 10° is north. */
function computeMeanBearingDeg(strikes: RelativeStrike[]): number {
  const bearings = strikes.map(({ bearingDeg }) => bearingDeg * RADIANS_PER_DEGREE);
  const meanBearing = Math.atan2(computeMean(bearings.map(Math.sin)), computeMean(bearings.map(Math.cos)));
  return (meanBearing / RADIANS_PER_DEGREE + 360) % 360;
}

/** The bearing of strike activity that is moving closer to `observer`, or null if there is none. */
export function findApproachBearingDeg(scene: Scene, observer: Position): number | null {
  const latest = findStrikesNear(selectStrikesByAge(scene, 0, WINDOW_MS), observer, RADIUS_KM);
  if (latest.length < MIN_STRIKE_COUNT) return null;
  const previous = findStrikesNear(selectStrikesByAge(scene, WINDOW_MS, 2 * WINDOW_MS), observer, RADIUS_KM);
  if (previous.length === 0) return null;
  const decreaseKm = computeMeanDistanceKm(previous) - computeMeanDistanceKm(latest);
  return decreaseKm >= MIN_DISTANCE_DECREASE_KM ? computeMeanBearingDeg(latest) : null;
}

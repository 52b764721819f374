import { computeDpPerKm, expandViewport, type Viewport } from '@/domain/geo/camera';
import { convertMercatorToPosition } from '@/domain/geo/mercator';
import type { Position } from '@/domain/geo/position';
import {
  computeRingRadiusKm,
  computeThunderTimeMs,
  MAX_AUDIBLE_DISTANCE_KM,
  RING_LIFETIME_MS,
} from '@/domain/thunder/propagation';
import { floorToInterval, SECOND_MS } from '@/domain/time';

import { selectStrikesByAge, selectStrikesInView, type Scene } from './scene';
import type { Strike } from './strike';
import { FLASH_MAX_AGE_MS } from './strike-age';
import { findIndexAtTime, findStrikesNear, type StrikeList } from './strike-list';

// These limits keep a dense storm readable, and the cost of a frame independent of the strike count.
const MAX_FLASH_COUNT = 60;
const MAX_NEWEST_RING_COUNT = 10;
const RING_SAMPLING_INTERVAL_MS = 12 * SECOND_MS;
const MAX_ARRIVING_RING_COUNT = 5;

const ARRIVAL_LEAD_MS = 15 * SECOND_MS;
export const ARRIVAL_PULSE_DURATION_MS = 1.5 * SECOND_MS;

export interface ThunderRing {
  strike: Strike;
  /** From 0 to 1. It falls as newer rings displace this one, so that no ring vanishes abruptly. */
  prominence: number;
}

/** The part of a scene that changes in every frame. */
export interface StrikeAnimations {
  flashes: StrikeList;
  rings: ThunderRing[];
  /** The instants at which rings reach the observer. */
  arrivalTimesMs: number[];
}

interface RingArrival {
  strike: Strike;
  timeMs: number;
}

function findRingArrivals(ringStrikes: StrikeList, observer: Position, nowMs: number): RingArrival[] {
  return findStrikesNear(ringStrikes, observer, MAX_AUDIBLE_DISTANCE_KM)
    .map((nearby) => ({ strike: nearby.strike, timeMs: computeThunderTimeMs(nearby) }))
    .filter(({ timeMs }) => timeMs > nowMs - ARRIVAL_PULSE_DURATION_MS && timeMs < nowMs + ARRIVAL_LEAD_MS)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_ARRIVING_RING_COUNT);
}

/** The strikes in view and, unless these are enough to fill it, those whose ring can extend into it. */
function selectRingCandidates(ringStrikes: StrikeList, viewport: Viewport): StrikeList {
  const strikesInView = selectStrikesInView(ringStrikes, viewport);
  if (strikesInView.length >= RING_LIFETIME_MS / RING_SAMPLING_INTERVAL_MS) return strikesInView;
  const center = convertMercatorToPosition(viewport.centerMercatorX, viewport.centerMercatorY);
  const maxRadiusDp = computeRingRadiusKm(0, RING_LIFETIME_MS) * computeDpPerKm(viewport, center.lat);
  return selectStrikesInView(ringStrikes, expandViewport(viewport, maxRadiusDp));
}

/** The first strike of each sampling interval. Newer strikes do not displace it, so its ring grows to full size. */
function sampleStrikes(strikes: StrikeList): Strike[] {
  const samples: Strike[] = [];
  let strike = strikes[0];
  while (strike) {
    samples.push(strike);
    const nextIntervalMs =
      floorToInterval(strike.timeMs, RING_SAMPLING_INTERVAL_MS) + RING_SAMPLING_INTERVAL_MS;
    strike = strikes[findIndexAtTime(strikes, nextIntervalMs)];
  }
  return samples;
}

export function selectStrikeAnimations(
  scene: Scene,
  viewport: Viewport,
  observer: Position | null,
): StrikeAnimations {
  const ringStrikes = selectStrikesByAge(scene, 0, RING_LIFETIME_MS);
  const candidates = selectRingCandidates(ringStrikes, viewport);
  const arrivals = observer ? findRingArrivals(ringStrikes, observer, scene.nowMs) : [];

  const prominenceByStrike = new Map<Strike, number>();
  candidates.slice(-MAX_NEWEST_RING_COUNT).forEach((strike, index, { length }) => {
    const newerRingCount = length - 1 - index;
    prominenceByStrike.set(strike, 1 - newerRingCount / MAX_NEWEST_RING_COUNT);
  });
  sampleStrikes(candidates).forEach((strike) => prominenceByStrike.set(strike, 1));
  arrivals.forEach(({ strike }) => prominenceByStrike.set(strike, 1));

  return {
    flashes: selectStrikesInView(selectStrikesByAge(scene, 0, FLASH_MAX_AGE_MS), viewport).slice(
      -MAX_FLASH_COUNT,
    ),
    rings: [...prominenceByStrike].map(([strike, prominence]) => ({ strike, prominence })),
    arrivalTimesMs: arrivals.map(({ timeMs }) => timeMs),
  };
}

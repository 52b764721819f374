import type { RelativeStrike } from '@/domain/strikes/strike';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const SPEED_OF_SOUND_KM_PER_SECOND = 0.343;
export const MAX_AUDIBLE_DISTANCE_KM = 50;
export const RING_LIFETIME_MS = 3 * MINUTE_MS;

export function computeRingRadiusKm(strikeTimeMs: number, nowMs: number): number {
  'worklet';
  // strikeTimeMs can exceed nowMs by the error of the clock estimate.
  return (Math.max(0, nowMs - strikeTimeMs) / SECOND_MS) * SPEED_OF_SOUND_KM_PER_SECOND;
}

/** The instant at which the strike's ring reaches the observer and its thunder starts. */
export function computeThunderTimeMs({ strike, distanceKm }: RelativeStrike): number {
  return strike.timeMs + (distanceKm / SPEED_OF_SOUND_KM_PER_SECOND) * SECOND_MS;
}

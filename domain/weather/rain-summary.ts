import { MINUTE_MS } from '@/domain/time';

import { RAIN_THRESHOLDS_MM_H, type RainMinute } from './rain';

/** A shorter dry interval is not reported as the end of the rain. */
const MIN_DRY_INTERVAL_MINUTES = 5;
const FULL_BAR_MM_H = 16;

/** The first minute with the highest intensity. */
export interface RainPeak {
  timeMs: number;
  intensityMmH: number;
}

export type RainSummary =
  | { kind: 'dry' }
  | { kind: 'starting'; minutesUntilStart: number; peak: RainPeak }
  | { kind: 'stopping'; minutesUntilStop: number; peak: RainPeak }
  | { kind: 'continuous'; peak: RainPeak };

export function isWetMinute(minute: RainMinute): boolean {
  return minute.intensityMmH >= RAIN_THRESHOLDS_MM_H.light;
}

/** The minute that contains `nowMs` and all later ones, so that a cached forecast stays correct as it ages. */
export function getRemainingMinutes(minutes: RainMinute[], nowMs: number): RainMinute[] {
  return minutes.filter((minute) => Date.parse(minute.time) + MINUTE_MS > nowMs);
}

/** Returns null if every minute has passed: an expired forecast is not a dry one. */
export function summarizeRain(minutes: RainMinute[], nowMs: number): RainSummary | null {
  const remainingMinutes = getRemainingMinutes(minutes, nowMs);
  if (remainingMinutes.length === 0) return null;
  const start = remainingMinutes.find(isWetMinute);
  if (!start) return { kind: 'dry' };

  const peak = findPeak(remainingMinutes);
  const isRainingNow = start === remainingMinutes[0];
  if (!isRainingNow) return { kind: 'starting', minutesUntilStart: countMinutesUntil(start, nowMs), peak };
  const stop = findStartOfDryInterval(remainingMinutes);
  if (stop) return { kind: 'stopping', minutesUntilStop: countMinutesUntil(stop, nowMs), peak };
  return { kind: 'continuous', peak };
}

/** From 0 to 1. The square root keeps light rain visible on a scale that also holds heavy rain. */
export function computeRainBarFraction(intensityMmH: number): number {
  return Math.min(1, Math.sqrt(intensityMmH / FULL_BAR_MM_H));
}

function findPeak(minutes: RainMinute[]): RainPeak {
  const peak = minutes.reduce((heaviest, minute) =>
    minute.intensityMmH > heaviest.intensityMmH ? minute : heaviest,
  );
  return { timeMs: Date.parse(peak.time), intensityMmH: peak.intensityMmH };
}

function findStartOfDryInterval(minutes: RainMinute[]): RainMinute | undefined {
  return minutes.find(
    (_, index) => !minutes.slice(index, index + MIN_DRY_INTERVAL_MINUTES).some(isWetMinute),
  );
}

function countMinutesUntil(minute: RainMinute, nowMs: number): number {
  return Math.ceil((Date.parse(minute.time) - nowMs) / MINUTE_MS);
}

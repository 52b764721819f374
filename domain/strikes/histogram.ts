import type { Viewport } from '@/domain/geo/camera';
import { MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, selectStrikesInView, type Scene } from './scene';
import { MAX_STRIKE_AGE_MS } from './strike';
import { getAgeCategory, type AgeCategory } from './strike-age';

const BAR_COUNT = 24;
const BAR_DURATION_MS = MAX_STRIKE_AGE_MS / BAR_COUNT;
const RATE_WINDOW_MINUTES = 5;

export interface StrikeHistogram {
  /** Oldest first. */
  bars: { strikeCount: number; ageCategory: AgeCategory }[];
  strikeCount: number;
  strikesPerMinute: number;
}

/** Counts the last hour's strikes in view. */
export function buildHistogram({ strikes, nowMs }: Scene, viewport: Viewport): StrikeHistogram {
  const visibleScene = { strikes: selectStrikesInView(strikes, viewport), nowMs };
  const countStrikes = (minAgeMs: number, maxAgeMs: number): number =>
    selectStrikesByAge(visibleScene, minAgeMs, maxAgeMs).length;

  const bars = Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const maxAgeMs = MAX_STRIKE_AGE_MS - barIndex * BAR_DURATION_MS;
    return {
      strikeCount: countStrikes(maxAgeMs - BAR_DURATION_MS, maxAgeMs),
      ageCategory: getAgeCategory(maxAgeMs - BAR_DURATION_MS / 2),
    };
  });
  return {
    bars,
    strikeCount: countStrikes(0, MAX_STRIKE_AGE_MS),
    strikesPerMinute: countStrikes(0, RATE_WINDOW_MINUTES * MINUTE_MS) / RATE_WINDOW_MINUTES,
  };
}

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export type AgeCategory = 'flash' | 'fresh' | 'recent' | 'old';

export const FLASH_MAX_AGE_MS = 10 * SECOND_MS;
const FRESH_MAX_AGE_MS = 5 * MINUTE_MS;
const RECENT_MAX_AGE_MS = 20 * MINUTE_MS;

export function getAgeCategory(ageMs: number): AgeCategory {
  if (ageMs < FLASH_MAX_AGE_MS) return 'flash';
  if (ageMs < FRESH_MAX_AGE_MS) return 'fresh';
  if (ageMs < RECENT_MAX_AGE_MS) return 'recent';
  return 'old';
}

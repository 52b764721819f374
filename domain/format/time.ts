import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

// No formatter is cached, because it would keep its time zone after the phone's has changed.
const CLOCK_TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** "1:15 PM" */
export function formatClockTime(timeMs: number): string {
  return new Intl.DateTimeFormat(undefined, CLOCK_TIME).format(timeMs);
}

/** "1:15:09 PM" */
export function formatPreciseTime(timeMs: number): string {
  return new Intl.DateTimeFormat(undefined, { ...CLOCK_TIME, second: '2-digit' }).format(timeMs);
}

/** "Apr 12, 1:15 PM" */
export function formatDateTime(timeMs: number): string {
  return new Intl.DateTimeFormat(undefined, { ...CLOCK_TIME, month: 'short', day: 'numeric' }).format(timeMs);
}

/** "just now", "6 min ago" or "3 h ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

/** Rounded up, so that a countdown reaches 0 at `timeMs`. */
export function countSecondsUntil(timeMs: number, nowMs: number): number {
  return Math.ceil((timeMs - nowMs) / SECOND_MS);
}

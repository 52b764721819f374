import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

// Constructing a formatter is slow on Hermes, so each is constructed once. They use the phone's locale and time zone.
const clockTimeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const preciseTimeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** "1:15 PM" */
export function formatClockTime(timeMs: number): string {
  return clockTimeFormat.format(timeMs);
}

/** "1:15:09 PM" */
export function formatPreciseTime(timeMs: number): string {
  return preciseTimeFormat.format(timeMs);
}

/** "Apr 12, 1:15 PM" */
export function formatDateTime(timeMs: number): string {
  return dateTimeFormat.format(timeMs);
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

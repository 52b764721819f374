import type { Position } from '@/domain/geo/position';

/** From east to west, each with the approximate longitude of its western edge. */
const TIME_ZONES = [
  { westLon: 0, name: 'Pacific/Guam' },
  { westLon: -67.5, name: 'America/Puerto_Rico' },
  { westLon: -86, name: 'America/New_York' },
  { westLon: -103, name: 'America/Chicago' },
  { westLon: -114.5, name: 'America/Denver' },
  { westLon: -130, name: 'America/Los_Angeles' },
  { westLon: -154.5, name: 'America/Anchorage' },
];

function estimateTimeZone({ lon }: Position): string {
  return TIME_ZONES.find(({ westLon }) => lon >= westLon)?.name ?? 'Pacific/Honolulu';
}

/** "2026-06-01T13:45:00-05:00" */
export function formatLocalIsoTime(timeMs: number, position: Position): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone: estimateTimeZone(position),
    timeZoneName: 'longOffset',
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  }).formatToParts(timeMs);
  const { year, month, day, hour, minute, second, timeZoneName } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}:${second}${timeZoneName}`.replace('GMT', '');
}

/** "1:45 PM CDT" */
export function formatLocalClockTime(timeMs: number, position: Position): string {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: estimateTimeZone(position),
    timeZoneName: 'short',
    hour: 'numeric',
    minute: '2-digit',
  }).format(timeMs);
}

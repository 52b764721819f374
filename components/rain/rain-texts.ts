import { isNotConfiguredError } from '@/client/backend-error';
import { isProviderLimitError } from '@/client/weather/weather-sources';
import { formatCount } from '@/domain/format/count';
import { formatClockTime } from '@/domain/format/time';
import type { RainMinute } from '@/domain/weather/rain';
import type { RainPeak, RainSummary } from '@/domain/weather/rain-summary';

/** "9 mm/h" */
function formatIntensity(intensityMmH: number): string {
  return `${formatCount(intensityMmH)} mm/h`;
}

function describePeak({ timeMs, intensityMmH }: RainPeak): string {
  return `Heaviest around ${formatClockTime(timeMs)}, ${formatIntensity(intensityMmH)}`;
}

export function describeRainMinute({ time, intensityMmH }: RainMinute): string {
  return `${formatIntensity(intensityMmH)} at ${formatClockTime(Date.parse(time))}`;
}

export function describeRain(summary: RainSummary): { title: string; detail: string } {
  switch (summary.kind) {
    case 'dry':
      return { title: 'No rain expected', detail: 'It should stay dry for the next hour.' };
    case 'starting':
      return {
        title: `Rain starting in ${summary.minutesUntilStart}\u00A0min`,
        detail: describePeak(summary.peak),
      };
    case 'stopping':
      return {
        title: `Rain stopping in ${summary.minutesUntilStop}\u00A0min`,
        detail: describePeak(summary.peak),
      };
    case 'continuous':
      return { title: 'Rain for the next hour', detail: describePeak(summary.peak) };
  }
}

/** `error` is null if the request succeeded and the provider has no forecast for the position. */
export function describeRainFailure(error: Error | null): { cause: string; canRetry: boolean } {
  if (error === null)
    return { cause: 'There’s no minute-by-minute forecast for your area.', canRetry: false };
  if (isNotConfiguredError(error))
    return { cause: 'Rain forecasts are currently unavailable.', canRetry: false };
  if (isProviderLimitError(error))
    return { cause: 'The forecast service has reached its limit for now.', canRetry: true };
  return { cause: 'The forecast couldn’t be loaded. Check your connection.', canRetry: true };
}

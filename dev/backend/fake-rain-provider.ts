import { EventEmitter, once } from 'node:events';

import type { RainOutcome } from '@/dev/weather-outcomes';
import { floorToInterval, MINUTE_MS, type Clock } from '@/domain/time';
import { RAIN_FORECAST_MINUTE_COUNT, type RainMinute } from '@/domain/weather/rain';
import { NotConfiguredError } from '@/server/api-error';
import { ProviderLimitError } from '@/server/weather/provider-errors';
import type { RainProvider } from '@/server/weather/providers';

const MIN_REPORTED_MM_H = 0.1;
const WET_MINUTE_CHANCE = 0.9;

/** A Gaussian curve of intensity over time. */
interface Shower {
  peakMinute: number;
  peakMmH: number;
  halfWidthMinutes: number;
}

const SHOWERS_BY_OUTCOME = {
  starting: [
    { peakMinute: 29, peakMmH: 8.9, halfWidthMinutes: 10 },
    { peakMinute: 47, peakMmH: 2.5, halfWidthMinutes: 9.5 },
  ],
  stopping: [{ peakMinute: 5, peakMmH: 6, halfWidthMinutes: 11 }],
  continuous: [
    { peakMinute: 8, peakMmH: 4, halfWidthMinutes: 14 },
    { peakMinute: 40, peakMmH: 14, halfWidthMinutes: 13 },
  ],
  dry: [],
};

export interface FakeRainProvider extends RainProvider {
  /** A request made during the outcome `pending` is answered when another outcome is set. */
  setOutcome: (outcome: RainOutcome) => void;
}

export function createFakeRainProvider({ clock }: { clock: Clock }): FakeRainProvider {
  let outcome: RainOutcome = 'starting';
  const outcomeEvents = new EventEmitter();

  return {
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
      outcomeEvents.emit('change');
    },
    fetchRainForecast: async () => {
      while (outcome === 'pending') await once(outcomeEvents, 'change');
      if (outcome === 'not-configured') throw new NotConfiguredError('rain');
      if (outcome === 'limit-reached')
        throw new ProviderLimitError('The quota of the fake rain provider is used up');
      if (outcome === 'failure') throw new Error('The outcome of the fake rain provider is "failure"');
      if (outcome === 'outside-coverage') return { status: 'outside-coverage' };
      return { status: 'available', minutes: buildMinutes(SHOWERS_BY_OUTCOME[outcome], clock.getNowMs()) };
    },
  };
}

function buildMinutes(showers: Shower[], nowMs: number): RainMinute[] {
  return Array.from({ length: RAIN_FORECAST_MINUTE_COUNT }, (_, minuteIndex) => {
    const time = new Date(floorToInterval(nowMs, MINUTE_MS) + minuteIndex * MINUTE_MS).toISOString();
    const intensityMmH = showers.reduce((sum, shower) => sum + computeShowerMmH(shower, minuteIndex), 0);
    return intensityMmH < MIN_REPORTED_MM_H
      ? { time, intensityMmH: 0, chance: 0 }
      : { time, intensityMmH, chance: WET_MINUTE_CHANCE };
  });
}

function computeShowerMmH({ peakMinute, peakMmH, halfWidthMinutes }: Shower, minuteIndex: number): number {
  return peakMmH * Math.exp(-(((minuteIndex - peakMinute) / halfWidthMinutes) ** 2));
}

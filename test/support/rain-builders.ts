import { MINUTE_MS } from '@/domain/time';

import { TEST_TIME_MS } from './fake-clock';

/** 60 minutes from TEST_TIME_MS. */
export function buildRainMinutes(getIntensityMmH: (minuteIndex: number) => number) {
  return Array.from({ length: 60 }, (_, minuteIndex) => ({
    time: new Date(TEST_TIME_MS + minuteIndex * MINUTE_MS).toISOString(),
    intensityMmH: getIntensityMmH(minuteIndex),
    chance: 0.8,
  }));
}

export function buildPirateWeatherResponse({
  units = 'si',
  precipIntensity = 1.5,
  precipProbability = 0.7,
  minuteCount = 61,
} = {}) {
  const data = Array.from({ length: minuteCount }, (_, minuteIndex) => ({
    time: TEST_TIME_MS / 1000 + minuteIndex * 60,
    precipIntensity,
    precipProbability,
    precipType: 'rain',
  }));
  return { latitude: 35.45, longitude: -97.55, minutely: { data }, flags: { units } };
}

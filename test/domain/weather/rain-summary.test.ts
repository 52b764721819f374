import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/time';
import { computeRainBarFraction, getRemainingMinutes, summarizeRain } from '@/domain/weather/rain-summary';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { buildRainMinutes } from '@/test/support/rain-builders';

const summarizeSeries = (getIntensityMmH, elapsedMinutes = 0) =>
  summarizeRain(buildRainMinutes(getIntensityMmH), TEST_TIME_MS + elapsedMinutes * MINUTE_MS);

test('the remaining minutes include the current one', () => {
  const minutes = buildRainMinutes(() => 0);
  expect(getRemainingMinutes(minutes, TEST_TIME_MS + 4.5 * MINUTE_MS)).toEqual(minutes.slice(4));
});

test.each([
  [0.39, 'dry'],
  [0.4, 'continuous'],
])('an hour at %d mm/h is %s', (intensityMmH, expectedKind) => {
  expect(summarizeSeries(() => intensityMmH).kind).toBe(expectedKind);
});

test.each([
  [0, 12],
  [4, 8],
  [11.9, 1],
])('after %d min, rain from minute 12 is starting in %i min', (elapsedMinutes, minutesUntilStart) => {
  const summary = summarizeSeries((minute) => (minute >= 12 ? 3 : 0), elapsedMinutes);
  expect(summary).toMatchObject({ kind: 'starting', minutesUntilStart });
});

test('rain until minute 25 is stopping in 25 min', () => {
  const summary = summarizeSeries((minute) => (minute < 25 ? 3 : 0));
  expect(summary).toMatchObject({ kind: 'stopping', minutesUntilStop: 25 });
});

test.each([
  [4, 'continuous'],
  [5, 'stopping'],
])('rain with a dry interval of %i min is %s', (dryMinuteCount, expectedKind) => {
  const summary = summarizeSeries((minute) => (minute >= 10 && minute < 10 + dryMinuteCount ? 0 : 3));
  expect(summary.kind).toBe(expectedKind);
});

test('rain that has ended is dry', () => {
  expect(summarizeSeries((minute) => (minute < 3 ? 3 : 0), 3)).toEqual({ kind: 'dry' });
});

test('the peak is the first of the heaviest remaining minutes', () => {
  const intensitiesByMinute = { 1: 20, 29: 9, 40: 9 };
  const { peak } = summarizeSeries((minute) => intensitiesByMinute[minute] ?? 1, 2);
  expect(peak).toEqual({ timeMs: Date.parse('2026-06-01T18:29:00Z'), intensityMmH: 9 });
});

test('an expired forecast has no summary', () => {
  expect(summarizeSeries(() => 0, 60)).toBeNull();
});

test.each([
  [0, 0],
  [0.6, 0.19],
  [10, 0.79],
  [30, 1],
])('a bar of %d mm/h has %d of the full height', (intensityMmH, expectedFraction) => {
  expect(computeRainBarFraction(intensityMmH)).toBeCloseTo(expectedFraction);
});

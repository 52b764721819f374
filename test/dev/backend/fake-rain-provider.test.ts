import { expect, test } from 'vitest';

import { createFakeRainProvider } from '@/dev/backend/fake-rain-provider';
import { summarizeRain } from '@/domain/weather/rain-summary';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';

const POSITION = { lat: 35.45, lon: -97.5 };
const clock = createFakeClock(TEST_TIME_MS + 30_000);

test.each([
  ['starting', { kind: 'starting', minutesUntilStart: 12 }],
  ['stopping', { kind: 'stopping', minutesUntilStop: 24 }],
  ['continuous', { kind: 'continuous' }],
  ['dry', { kind: 'dry' }],
])('the outcome %s has the summary %j', async (outcome, expectedSummary) => {
  const provider = createFakeRainProvider({ clock });
  provider.setOutcome(outcome);
  const { minutes } = await provider.fetchRainForecast(POSITION);
  expect(summarizeRain(minutes, clock.getNowMs())).toMatchObject(expectedSummary);
});

test('a pending request is answered with the next outcome', async () => {
  const provider = createFakeRainProvider({ clock });
  provider.setOutcome('pending');
  const forecast = provider.fetchRainForecast(POSITION);
  provider.setOutcome('outside-coverage');
  expect(await forecast).toEqual({ status: 'outside-coverage' });
});

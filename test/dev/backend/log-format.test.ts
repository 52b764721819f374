import { expect, test } from 'vitest';

import { createFakeRainProvider } from '@/dev/backend/fake-rain-provider';
import { formatLogLine } from '@/dev/backend/log-format';
import { createFakeClock } from '@/test/support/fake-clock';
import { createTestHttpServer } from '@/test/support/http-server';
import { createWeatherServer } from '@/test/support/weather-server';

test('a failure that the dev panel selects is one short line', async () => {
  const rainProvider = createFakeRainProvider({ clock: createFakeClock() });
  rainProvider.setOutcome('failure');
  const { postRain, logLines } = await createWeatherServer({ rainProvider });
  await postRain();
  expect(logLines.map(formatLogLine)).toEqual([
    '[backend] POST /rain: The outcome of the fake rain provider is "failure"',
  ]);
});

test('an unexpected error keeps its stack trace', async () => {
  const { server, logLines } = await createTestHttpServer();
  server.get('/items', () => Promise.reject(new TypeError('items is undefined')));
  await server.inject('/items');
  expect(formatLogLine(logLines[0])).toContain('GET /items: TypeError: items is undefined\n    at ');
});

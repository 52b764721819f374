import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { RainSource } from '@/client/weather/weather-sources';
import { MINUTE_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { advanceTime, pressControl, renderApp, tapMap } from '@/test/support/jest/render-app';
import { HOME } from '@/test/support/stored-items';

const minutes = Array.from({ length: 60 }, (_, index) => ({
  time: new Date(TEST_TIME_MS + index * MINUTE_MS).toISOString(),
  intensityMmH: index < 12 ? 0 : 3,
  chance: 1,
}));

/** A tap on the map closes the sheet without the animation, which needs a layout. */
const closeSheet = () => tapMap(HOME);

async function renderAppWithRain() {
  const fetchRainForecast = jest.fn<RainSource['fetchRainForecast']>(async () => ({
    status: 'available',
    minutes,
  }));
  await renderApp({ services: { rainSource: { fetchRainForecast } } });
  return fetchRainForecast;
}

test('the forecast is requested only when the sheet opens, for home rounded to 0.05°', async () => {
  const fetchRainForecast = await renderAppWithRain();
  expect(fetchRainForecast).not.toHaveBeenCalled();

  await pressControl('Rain');

  expect(fetchRainForecast.mock.calls).toEqual([[{ lat: 35.45, lon: -97.5 }]]);
});

test('the chart has 60 bars', async () => {
  await renderAppWithRain();

  await pressControl('Rain');

  expect(screen.UNSAFE_getByType(BarChart).props.data).toHaveLength(60);
});

test('after 4 minutes the summary counts down without another request', async () => {
  const fetchRainForecast = await renderAppWithRain();
  await pressControl('Rain');
  expect(screen.getByText('Rain starting in 12 min')).toBeOnTheScreen();
  await closeSheet();

  jest.setSystemTime(TEST_TIME_MS + 4 * MINUTE_MS);
  await advanceTime(1000);
  await pressControl('Rain');

  expect(screen.getByText('Rain starting in 8 min')).toBeOnTheScreen();
  expect(fetchRainForecast).toHaveBeenCalledTimes(1);
});

test('a moved home does not reuse the cached forecast', async () => {
  const fetchRainForecast = await renderAppWithRain();
  await pressControl('Rain');
  await closeSheet();
  await pressControl('Settings');
  await pressControl(/^Home/);
  await tapMap({ lat: 36.154, lon: -95.993 });
  await pressControl('Save home');

  await pressControl('Rain');

  expect(fetchRainForecast).toHaveBeenLastCalledWith({ lat: 36.15, lon: -96 });
});

test('a position without minute data is "Not available here"', async () => {
  (await renderAppWithRain()).mockResolvedValue({ status: 'outside-coverage' });

  await pressControl('Rain');

  expect(screen.getByText('Not available here')).toBeOnTheScreen();
});

test('"Try again" recovers from a failed request', async () => {
  (await renderAppWithRain()).mockRejectedValueOnce(new Error('Offline'));
  await pressControl('Rain');

  await pressControl('Try again');

  expect(screen.getByText('Rain starting in 12 min')).toBeOnTheScreen();
});

test('an old forecast is not shown after its refresh fails', async () => {
  const fetchRainForecast = await renderAppWithRain();
  await pressControl('Rain');
  await closeSheet();
  jest.setSystemTime(TEST_TIME_MS + 57 * MINUTE_MS);
  fetchRainForecast.mockRejectedValue(new Error('Offline'));

  await pressControl('Rain');

  expect(screen.getByText(/The forecast couldn’t be loaded/)).toBeOnTheScreen();
});

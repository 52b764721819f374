import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { PNG } from 'pngjs';

import type { RadarSource } from '@/client/weather/weather-sources';
import { MINUTE_MS } from '@/domain/time';
import {
  advanceTime,
  dispatchEvent,
  moveCamera,
  pressControl,
  renderApp,
} from '@/test/support/jest/render-app';

const RADAR_TOAST = 'Radar isn’t available right now.';

function createRadarSource() {
  return {
    fetchLatestFrame: jest.fn<RadarSource['fetchLatestFrame']>(async () => ({
      frameId: String(Date.now()),
      timeMs: Date.now() - 6.5 * MINUTE_MS,
      maxZoom: 7,
      attribution: { text: 'Test radar', url: 'https://radar.test/' },
    })),
    fetchTile: jest.fn<RadarSource['fetchTile']>(
      async () => new Uint8Array(PNG.sync.write(new PNG({ width: 1, height: 1 }))),
    ),
  };
}

async function renderAppWithRadar(radarSource: RadarSource) {
  const app = await renderApp({ settings: { radarOn: true }, services: { radarSource } });
  await advanceTime();
  return app;
}

test('turning radar on shows the age of its frame and its credit', async () => {
  await renderApp({ services: { radarSource: createRadarSource() } });
  await pressControl('Layers');

  await pressControl(/Rain radar/, 'switch');
  await advanceTime();

  expect(screen.getByRole('switch', { name: /Rain radar/ })).toHaveTextContent(/6 min ago/);
  expect(screen.getByRole('link', { name: 'Test radar' })).toBeOnTheScreen();
});

test('after 45 minutes in the background the old frame is hidden while a new one loads', async () => {
  const radarSource = createRadarSource();
  const { appLifecycle } = await renderAppWithRadar(radarSource);
  expect(screen.getByText(/Radar at/)).toBeOnTheScreen();
  await dispatchEvent(() => appLifecycle.setForeground(false));
  jest.setSystemTime(Date.now() + 45 * MINUTE_MS);
  radarSource.fetchLatestFrame.mockReturnValue(new Promise(() => {}));

  await dispatchEvent(() => appLifecycle.setForeground(true));

  expect(radarSource.fetchLatestFrame).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/Radar at/)).toBeNull();
});

test('failing tiles show one toast, also across a pan', async () => {
  const radarSource = createRadarSource();
  radarSource.fetchTile.mockRejectedValue(new Error('Offline'));
  await renderAppWithRadar(radarSource);
  expect(screen.getByText(RADAR_TOAST)).toBeOnTheScreen();
  await advanceTime(5000);

  await moveCamera({ lat: 45, lon: 5, zoom: 7 });
  await advanceTime();

  expect(screen.queryByText(RADAR_TOAST)).toBeNull();
});

test('failing wind shows a toast and the map keeps working', async () => {
  await renderApp({
    services: { windSource: { fetchWindGrid: () => Promise.reject(new Error('Offline')) } },
  });

  expect(screen.getByText('Wind isn’t available right now.')).toBeOnTheScreen();
  expect(screen.getByText('No strikes within 50 km')).toBeOnTheScreen();
});

test.each([/Rain radar/, /Wind flow/])(
  'an unconfigured %s is unavailable at its switch, without a toast',
  async (name) => {
    await renderApp({ settings: { radarOn: true } });

    await pressControl('Layers');

    expect(screen.getByRole('switch', { name, disabled: true })).toHaveTextContent(/Currently unavailable/);
    expect(screen.queryByText(/isn’t available right now/)).toBeNull();
  },
);

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { MapOverlay } from '@/components/map/overlay/map-overlay';
import { ExportScene } from '@/components/share/export-scene';
import { HOUR_MS } from '@/domain/time';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import {
  advanceTime,
  buildStrikeNearHome,
  dispatchEvent,
  getCamera,
  pressControl,
  renderApp,
} from '@/test/support/jest/render-app';
import type { TestServiceOptions } from '@/test/support/jest/test-services';

const LINK_PATH = '/storm?lat=35.5&lon=-97.5&zoom=8';
const HOMES_IN_ONE_CELL = [
  { lat: 35.4512, lon: -97.5488, label: 'South-west corner' },
  { lat: 35.5487, lon: -97.4513, label: 'North-east corner' },
];

async function openShareSheet(options: TestServiceOptions = {}) {
  const { phone } = await renderApp(options);
  await pressControl('Share');
  return phone.outgoingUrls.getState;
}

test.each(HOMES_IN_ONE_CELL)('the link from the $label of a cell has only the grid point', async (home) => {
  const getSharedUrls = await openShareSheet({ home });

  await pressControl('Link');

  expect(getSharedUrls()).toEqual([
    expect.stringMatching(/^https:\/\/afterflash.test\/storm\?lat=35.5&lon=-97.5&zoom=8&t=\d+$/),
  ]);
});

test.each(HOMES_IN_ONE_CELL)(
  'the scene exported from the $label of a cell has only the grid point',
  async (home) => {
    await openShareSheet({ home });

    expect(screen.UNSAFE_getByType(ExportScene).findByType(MapOverlay).props).toEqual({
      camera: expect.objectContaining({ idleCamera: { lat: 35.5, lon: -97.5, zoom: 8 } }),
      sceneStore: expect.anything(),
      isLive: false,
    });
  },
);

test('the logo strip counts the strikes in the exported view', async () => {
  await openShareSheet({ strikes: [5, 20, 400].map((distanceKm) => buildStrikeNearHome({ distanceKm })) });

  expect(screen.getByText('2 strikes')).toBeOnTheScreen();
});

test.each([
  ['Picture', 'file:///exports/afterflash.png', 100],
  ['15 s clip', 'file:///exports/afterflash.mp4', 15_100],
])('"%s" shares %s', async (option, expectedUri, durationMs) => {
  const getSharedUrls = await openShareSheet();

  await pressControl(option);
  await advanceTime(durationMs);

  expect(getSharedUrls()).toEqual([expectedUri]);
});

test('"Cancel" discards the clip and shows the options again', async () => {
  const getSharedUrls = await openShareSheet();
  await pressControl('15 s clip');

  await pressControl('Cancel');
  await advanceTime(100);

  expect(screen.getByText('15 s clip')).toBeOnTheScreen();
  expect(getSharedUrls()).toEqual([]);
});

test.each([
  ['storage-full', /Storage is full/],
  ['failure', /That didn’t work/],
] as const)('the capture outcome "%s" is shown', async (capture, expectedText) => {
  await openShareSheet({ outcomes: { capture } });

  await pressControl('Picture');
  await advanceTime(100);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"Go live" replaces the strikes of a link with the current ones', async () => {
  await renderApp({
    path: `${LINK_PATH}&t=${TEST_TIME_MS - 3 * HOUR_MS}`,
    strikes: [buildStrikeNearHome({})],
  });
  expect(screen.getByLabelText(/0 strikes in view/)).toBeOnTheScreen();

  await pressControl('Go live');

  expect(screen.getByLabelText(/1 strike in view/)).toBeOnTheScreen();
});

test('a link with a malformed time opens the live view at its coordinates', async () => {
  await renderApp({ path: '/storm?lat=48.5&lon=11.5&zoom=9&t=soon&utm_source=chat' });

  expect(screen.getByText(/you’re seeing live strikes/)).toBeOnTheScreen();
  expect(getCamera()).toEqual({ lat: 48.5, lon: 11.5, zoom: 9 });
});

test('a link without usable coordinates opens home with a toast', async () => {
  const { getPathname } = await renderApp({ path: '/storm?lat=95&lon=0' });

  expect(getPathname()).toBe('/');
  expect(screen.getByText('That link doesn’t say where the storm is.')).toBeOnTheScreen();
});

test('without a home, "Back home" on a link leads to the Welcome screen', async () => {
  await renderApp({ home: null, path: `${LINK_PATH}&t=${TEST_TIME_MS}` });

  await pressControl('Back home');

  expect(screen.getByText('Use my location')).toBeOnTheScreen();
});

test('opening a notification discards a clip in progress', async () => {
  const { phone } = await renderApp();
  await pressControl('Share');
  await pressControl('15 s clip');

  await dispatchEvent(() => phone.services.pushService.openNotification({ type: 'test' }));
  await advanceTime(15_100);

  expect(phone.outgoingUrls.getState()).toEqual([]);
});

test('a link to a time for which the backend has no strikes says so', async () => {
  await renderApp({ path: `${LINK_PATH}&t=${TEST_TIME_MS - 3 * HOUR_MS}` });

  expect(screen.getByText(/Strike data incomplete/)).toBeOnTheScreen();
});

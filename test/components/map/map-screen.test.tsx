import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildStrikeNearHome,
  dispatchEvent,
  getCamera,
  moveCamera,
  pressControl,
  renderApp,
} from '@/test/support/jest/render-app';
import { StubBaseMap } from '@/test/support/jest/stub-base-map';
import { HOME } from '@/test/support/stored-items';
import { buildStrike, buildStrikes } from '@/test/support/strike-builders';

const BOLT = 'Go to the most active storm';
const CAMBRIDGE = { lat: 52.2, lon: 0.12 };
const twoStorms = [
  ...buildStrikes(30, { origin: CAMBRIDGE, ageMs: 1000 }),
  ...buildStrikes(20, { origin: { lat: 45.46, lon: 9.19 } }),
];

test('the bolt shows the count and the nearest city of the most active storm', async () => {
  await renderApp({ strikes: twoStorms });

  await pressControl(BOLT);

  expect(
    screen.getByLabelText('Most active storm now: 30 strikes in 10 min. Cambridge, United Kingdom'),
  ).toBeOnTheScreen();
});

test('a second tap flies to the next storm at zoom 7', async () => {
  await renderApp({ strikes: twoStorms });

  await pressControl(BOLT);
  await pressControl(BOLT);

  expect(getCamera()).toEqual({ lat: expect.closeTo(45.46), lon: expect.closeTo(9.19), zoom: 7 });
});

test('with no strike on Earth the bolt says "Listening for storms…"', async () => {
  const { backend } = await renderApp({ isFeedLive: false });
  backend.storedStrikes = [];
  await dispatchEvent(() => backend.sendStatus());

  await pressControl(BOLT);

  expect(screen.getByText('Listening for storms…')).toBeOnTheScreen();
});

test('a bolt pressed before the history has loaded flies once it has', async () => {
  const { backend } = await renderApp({ strikes: twoStorms, isFeedLive: false });
  await pressControl(BOLT);

  await dispatchEvent(() => backend.sendStatus());

  expect(getCamera().lat).toBeCloseTo(52.2);
});

test.each([
  [[BOLT], 0],
  [[BOLT, 'Listen here'], 1],
  [[BOLT, 'Listen here', 'Back home'], 0],
])('after pressing %j, a strike at the storm plays %s sounds', async (buttonNames, expectedCount) => {
  const { playThunder } = await renderApp({
    strikes: [...twoStorms, buildStrike({ origin: CAMBRIDGE, distanceKm: 2 })],
  });

  for (const name of buttonNames) await pressControl(name);
  await advanceTime(7000);

  expect(playThunder).toHaveBeenCalledTimes(expectedCount);
});

test('"Back home" returns from a pan and then disappears', async () => {
  await renderApp();
  await moveCamera({ lat: 40, lon: -100, zoom: 6 });

  await pressControl('Back home');

  expect(getCamera()).toMatchObject({ lat: HOME.lat, lon: HOME.lon });
  expect(screen.queryByText('Back home')).toBeNull();
});

test('a base map that does not load is reported', async () => {
  await renderApp();

  await advanceTime(8000);

  expect(screen.getByText('Map couldn’t load')).toBeOnTheScreen();
});

test('neither new strikes nor a pan in progress render the map', async () => {
  const { backend } = await renderApp();
  const { props } = screen.UNSAFE_getByType(StubBaseMap);

  await dispatchEvent(() => backend.sendStrikes([buildStrikeNearHome({ distanceKm: 5 })]));
  await dispatchEvent(() => props.liveCamera.set({ lat: 40, lon: -100, zoom: 6 }));
  await advanceTime(2000);

  expect(screen.UNSAFE_getByType(StubBaseMap).props).toBe(props);
});

test('the histogram opens the legend', async () => {
  await renderApp();

  await pressControl(/^Legend/);

  expect(screen.getByText('White rings are thunder')).toBeOnTheScreen();
});

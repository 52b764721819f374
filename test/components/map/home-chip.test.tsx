import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import {
  advanceTime,
  buildStrikeNearHome,
  dispatchEvent,
  moveCamera,
  pressControl,
  renderApp,
} from '@/test/support/jest/render-app';
import { HOME } from '@/test/support/stored-items';

const QUIET_TITLE = 'No strikes within 50 km';
const strikeAt4Km = buildStrikeNearHome({ distanceKm: 4, bearingDeg: 315, ageMs: 6 * MINUTE_MS });
const strikeAt4KmLabel = /^Nearest strike: 4 km northwest, 6 min ago/;

test('before the first status the chip says that strikes are loading', async () => {
  await renderApp({ isFeedLive: false });

  expect(screen.getByText('Loading strikes…')).toBeOnTheScreen();
});

test('the history alone fills the chip and the histogram', async () => {
  await renderApp({ strikes: [strikeAt4Km, buildStrikeNearHome({ distanceKm: 30, ageMs: 40 * MINUTE_MS })] });

  expect(screen.getByLabelText(strikeAt4KmLabel)).toBeOnTheScreen();
  expect(screen.getByLabelText(/2 strikes in view/)).toBeOnTheScreen();
});

test('a 16-minute-old strike is on the second line of the quiet chip', async () => {
  await renderApp({ strikes: [buildStrikeNearHome({ distanceKm: 3, ageMs: 16 * MINUTE_MS })] });

  expect(screen.getByLabelText(`${QUIET_TITLE}. Last: 3 km N, 16 min ago`)).toBeOnTheScreen();
});

test('the next nearest strike takes over after 15 min without a new strike', async () => {
  await renderApp({
    strikes: [strikeAt4Km, buildStrikeNearHome({ distanceKm: 1.5, ageMs: 15 * MINUTE_MS - 1500 })],
  });

  await advanceTime(3000);

  expect(screen.getByLabelText(strikeAt4KmLabel)).toBeOnTheScreen();
});

test.each([3, 11])('the nearest strike is the same at zoom %s', async (zoom) => {
  await renderApp({ strikes: [buildStrikeNearHome({ distanceKm: 45, ageMs: 6 * MINUTE_MS })] });

  await moveCamera({ ...HOME, zoom });

  expect(screen.getByLabelText(/^Nearest strike: 45 km/)).toBeOnTheScreen();
});

test('in miles, a strike at 40 km reads 25 mi', async () => {
  await renderApp({ settings: { units: 'mi' }, strikes: [buildStrikeNearHome({ distanceKm: 40 })] });

  expect(screen.getByLabelText(/^Nearest strike: 25 mi north/)).toHaveTextContent(/^25 mi N/);
});

test('a silent upstream shows the banner instead of "No strikes"', async () => {
  const { backend } = await renderApp({ isFeedLive: false });

  await dispatchEvent(() => backend.sendStatus('down'));

  expect(screen.getByText('Live feed reconnecting…')).toBeOnTheScreen();
  expect(screen.queryByText(QUIET_TITLE)).toBeNull();
});

test('the banner does not hide a known nearest strike', async () => {
  const { backend } = await renderApp({ strikes: [strikeAt4Km] });

  await dispatchEvent(backend.dropConnection);

  expect(screen.getByText('Live feed reconnecting…')).toBeOnTheScreen();
  expect(screen.getByLabelText(strikeAt4KmLabel)).toBeOnTheScreen();
});

test('a failed history request shows "Strike data incomplete" instead of "No strikes"', async () => {
  const { backend } = await renderApp({ isFeedLive: false });
  backend.isHistoryFailing = true;

  await dispatchEvent(() => backend.sendStatus());

  expect(screen.getByText('Strike data incomplete')).toBeOnTheScreen();
  expect(screen.queryByText(QUIET_TITLE)).toBeNull();
});

test('a data gap is noted under a known nearest strike', async () => {
  const { backend } = await renderApp({ isFeedLive: false });
  backend.storedStrikes = [strikeAt4Km];

  await dispatchEvent(() => backend.sendStatus());

  expect(screen.getByLabelText(strikeAt4KmLabel)).toHaveTextContent(/Strike data incomplete/);
});

test('pressing the chip opens the card of the nearest strike', async () => {
  await renderApp({ strikes: [strikeAt4Km] });

  await pressControl(strikeAt4KmLabel);

  expect(screen.getByText('NW 315°')).toBeOnTheScreen();
});

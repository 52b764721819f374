import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { buildStrikeNearHome, pressControl, renderApp, tapMap } from '@/test/support/jest/render-app';

test('in miles, no text in Settings shows km', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Miles', 'radio');

  expect(screen.getByText('16 mi')).toBeOnTheScreen();
  expect(screen.queryByText(/\d\skm/)).toBeNull();
});

test('a sample plays even if sound was off', async () => {
  const { playThunder } = await renderApp({ path: '/settings', settings: { soundOn: false } });

  await pressControl('Play thunder from 8 km away');

  expect(playThunder.mock.calls[0][0].distanceKm).toBe(8);
});

test('moving home recomputes the distance of the nearest strike', async () => {
  const strike = buildStrikeNearHome({ distanceKm: 200, ageMs: 5 * MINUTE_MS });
  await renderApp({ strikes: [strike] });
  await pressControl('Settings');
  await pressControl(/^Home/);

  await tapMap(buildStrikeNearHome({ distanceKm: 195 }));
  await pressControl('Save home');

  expect(screen.getByLabelText(/^Nearest strike: 5 km north/)).toBeOnTheScreen();
});

test('deleting home returns to the Welcome screen', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Delete home');

  await pressControl('Delete home');

  expect(screen.getByText('Use my location')).toBeOnTheScreen();
});

test('"Keep it" deletes nothing', async () => {
  const { storage } = await renderApp({ path: '/settings' });
  await pressControl('Delete home');

  await pressControl('Keep it');

  expect(storage.items.has('home')).toBe(true);
});

test('About has the disclaimer', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('About and data credits');

  expect(screen.getByText('Not an emergency service')).toBeOnTheScreen();
});

test('a credit opens the website of its source', async () => {
  const { phone } = await renderApp({ path: '/about' });

  await pressControl(/Blitzortung/, 'link');

  expect(phone.outgoingUrls.getState()).toEqual(['https://www.blitzortung.org/']);
});

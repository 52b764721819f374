import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import type { LocationResult } from '@/client/home/location-service';
import { dispatchEvent, getCamera, pressControl, renderApp, tapMap } from '@/test/support/jest/render-app';
import type { TestServiceOptions } from '@/test/support/jest/test-services';

async function searchForPlace(query: string, options: TestServiceOptions = {}) {
  const app = await renderApp({ home: null, ...options });
  await pressControl('Search for a place');
  fireEvent.changeText(screen.getByPlaceholderText('Town, city or address'), query);
  return app;
}

test('"Use my location" leads to a map centred on the phone', async () => {
  await renderApp({ home: null });

  await pressControl('Use my location');
  await pressControl('Save home');

  expect(screen.getByLabelText(/Home is Oklahoma City, Oklahoma/)).toBeOnTheScreen();
  expect(getCamera()).toMatchObject({ lat: 35.4676, lon: -97.5164 });
});

test.each([
  ['denied', /Location access is off/],
  ['unavailable', /Couldn’t find your location/],
  ['approximate', /This location is approximate. Drag the pin/],
] as const)('the location outcome "%s" is explained', async (location, expectedText) => {
  await renderApp({ home: null, outcomes: { location } });

  await pressControl('Use my location');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a search result becomes home', async () => {
  await searchForPlace('  PARIS, tx ');

  await pressControl(/Texas/);
  await pressControl('Save home');

  expect(screen.getByLabelText(/Home is Paris, Texas/)).toBeOnTheScreen();
});

test.each([
  ['qqqq', 'No town by that name'],
  ['135.4, -97.5', 'Those coordinates are out of range'],
])('the query "%s" says "%s"', async (query, expectedText) => {
  await searchForPlace(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('typed text reaches the geocoder only after "Search street addresses"', async () => {
  const geocodeAddress = jest.fn(async (_text: string) => ({ status: 'not-found' as const }));
  await searchForPlace(' 400  High Street', { services: { geocoder: { geocodeAddress } } });
  expect(geocodeAddress).not.toHaveBeenCalled();

  await pressControl(/Search street addresses/);

  expect(geocodeAddress.mock.calls).toEqual([['400 High Street']]);
});

test('a failed street search says how to continue', async () => {
  await searchForPlace('400 High Street', { outcomes: { geocoder: 'failed' } });

  await pressControl(/Search street addresses/);

  expect(screen.getByText(/Street search isn’t available.*drag the pin/)).toBeOnTheScreen();
});

test('a tap on the map moves the pin and names it after the city', async () => {
  await renderApp({ path: '/set-home' });

  await tapMap({ lat: 36.154, lon: -95.993 });

  expect(screen.getByText('Tulsa, Oklahoma')).toBeOnTheScreen();
});

test('a failed save is shown and the pin stays', async () => {
  const { storage } = await renderApp({ path: '/set-home' });
  storage.setItem = () => Promise.reject(new Error('Disk full'));

  await pressControl('Save home');

  expect(screen.getByText(/Couldn’t save your home/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Home pin')).toBeOnTheScreen();
});

test('a location that arrives after a searched home was saved is discarded', async () => {
  let resolveLocation: (result: LocationResult) => void;
  const getCurrentLocation = () => new Promise<LocationResult>((resolve) => (resolveLocation = resolve));
  const { getPathname } = await renderApp({
    home: null,
    services: { locationService: { getCurrentLocation } },
  });
  await pressControl('Use my location');
  await pressControl('Search for a place');
  await tapMap({ lat: 36.154, lon: -95.993 });
  await pressControl('Save home');

  await dispatchEvent(() =>
    resolveLocation({ status: 'found', position: { lat: 1, lon: 2 }, isApproximate: false }),
  );

  expect(getPathname()).toBe('/');
});

import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/support/jest/render-app';

test('an unknown route leads back to the map', async () => {
  const { getPathname } = await renderApp({ path: '/no-such-screen' });

  await pressControl('Open the map');

  expect(getPathname()).toBe('/');
});

test('"Try again" recovers from an error in a screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const BaseMap = jest.fn((): null => {
    throw new Error('The map failed to render');
  });
  await renderApp({ services: { BaseMap } });
  BaseMap.mockReturnValue(null);

  await pressControl('Try again');
  await advanceTime();

  expect(screen.getByLabelText(/^Lightning map/)).toBeOnTheScreen();
});

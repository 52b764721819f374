import { expect, jest, test } from '@jest/globals';
import { BackHandler, Platform } from 'react-native';

import { dispatchEvent, pressControl, renderApp } from '@/test/support/jest/render-app';

test('Android’s back button goes to an open sheet before it leaves the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { getPathname } = await renderApp();
  await pressControl('Settings');
  await pressControl('Delete home');
  // Android calls the newest listener first, and stops at the first that returns true.
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();

  await dispatchEvent(() => listeners.some((listener) => listener()));

  expect(getPathname()).toBe('/settings');
});

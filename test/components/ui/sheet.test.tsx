import { expect, jest, test } from '@jest/globals';
import { BackHandler, Platform } from 'react-native';

import { dispatchEvent, pressControl, renderApp } from '@/test/support/jest/render-app';

test.each([
  { isSheetOpen: false, expectedPath: '/' },
  { isSheetOpen: true, expectedPath: '/settings' },
])(
  'Android’s back button in Settings leads to $expectedPath if isSheetOpen is $isSheetOpen',
  async ({ isSheetOpen, expectedPath }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const { getPathname } = await renderApp();
    await pressControl('Settings');
    if (isSheetOpen) await pressControl('Delete home');
    // Android calls the newest listener first, and stops at the first that returns true.
    const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();

    await dispatchEvent(() => listeners.some((listener) => listener()));

    expect(getPathname()).toBe(expectedPath);
  },
);

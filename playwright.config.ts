import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/prerequisites';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };
const screenshots = { testDir: 'test/screenshots' };

export default defineConfig<{ textScale: number }>({
  globalSetup: './test/support/browser/global-setup.ts',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromiumPath(),
      // A phone app may play sound without a preceding tap.
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // The checks that measure a delay run first, without another browser competing for the processor.
    { name: 'timed', testDir: 'test/acceptance', grep: /@timed/, workers: 1 },
    { name: 'tests', testDir: 'test/acceptance', grepInvert: /@timed/, dependencies: ['timed'] },
    { ...screenshots, name: 'phone', use: { deviceScaleFactor: 2 } },
    { ...screenshots, name: 'small-phone', use: { deviceScaleFactor: 2, viewport: SMALL_PHONE } },
    { ...screenshots, name: 'large-phone', use: { viewport: LARGE_PHONE } },
    { ...screenshots, name: 'large-text', use: { viewport: SMALL_PHONE, textScale: 2 } },
  ],
});

import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/screenshot-fixtures';

test('welcome', async ({ app, saveScreenshot }) => {
  await app.launch({ home: null, outcomes: { location: 'denied' } });
  await expect(app.getText('Blitzortung.org').or(app.getText('Afterflash')).first()).toBeVisible();
  await saveScreenshot('welcome');
  await app.pressButton('Use my location');
  await saveScreenshot('welcome-location-denied');
});

test('welcome without a feed', async ({ app, preview, saveScreenshot }) => {
  preview.setOffline(true);
  await app.launch({ home: null, outcomes: { location: 'pending' } });
  await expect(app.getText('Afterflash')).toBeVisible();
  await saveScreenshot('welcome-no-feed');
  await app.pressButton('Use my location');
  await saveScreenshot('welcome-locating');
});

test('search', async ({ app, saveScreenshot }) => {
  await app.launch({ home: null, outcomes: { geocoder: 'failed' } });
  await app.pressButton('Search for a place');
  await saveScreenshot('set-home-empty');
  await app.getRole('textbox', 'Search').fill('400 High Street');
  await saveScreenshot('set-home-no-results');
  await app.pressButton('Search street addresses');
  await saveScreenshot('set-home-street-search-failed');
  await app.getRole('textbox', 'Search').fill('jackson');
  await saveScreenshot('set-home-results');
  await app.pressButton('Jackson Mississippi');
  await expect(app.getText('Jackson, Mississippi')).toBeVisible();
  await saveScreenshot('set-home-pin-placed');
});

test('approximate location', async ({ app, saveScreenshot }) => {
  await app.launch({ home: null, outcomes: { location: 'approximate' } });
  await app.pressButton('Use my location');
  await expect(app.getText('This location is approximate')).toBeVisible();
  await saveScreenshot('set-home-approximate');
});

test('a home with a long name outside the US', async ({ app, saveScreenshot }) => {
  const label = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, United Kingdom';
  await app.launch({ path: '/settings', home: { lat: 53.22, lon: -4.2, label }, settings: { units: 'mi' } });
  await expect(app.getText('Warnings available in the US only')).toBeVisible();
  await saveScreenshot('warnings-setting-us-only');
  await app.pressButton(/^Home/);
  await saveScreenshot('set-home-changing');
});

test('settings and about', async ({ app, saveScreenshot }) => {
  await app.launch({ path: '/settings', settings: { windOn: true } });
  await expect(app.getText('Units')).toBeVisible();
  await saveScreenshot('settings');
  await app.pressButton('Delete home');
  await saveScreenshot('settings-delete-home');
  await app.pressButton('Keep it');
  await saveScreenshot('settings-end');
  await app.pressButton('About and data credits');
  await saveScreenshot('about');
  await app.getText('Place names').scrollIntoViewIfNeeded();
  await saveScreenshot('about-credits');
});

test('unknown route', async ({ app, saveScreenshot }) => {
  await app.launch({ path: '/no-such-screen' });
  await expect(app.getText('This link leads nowhere')).toBeVisible();
  await saveScreenshot('unknown-route');
});

test('unexpected error', async ({ page, preview, saveScreenshot }) => {
  await page.addInitScript(() => {
    // The app logs the error, which would otherwise fail the test.
    console.error = () => {};
    Storage.prototype.getItem = (key) => {
      if (key === 'home') throw new Error('The storage is unreadable');
      return null;
    };
  });
  await page.goto(preview.url);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot('unexpected-error');
});

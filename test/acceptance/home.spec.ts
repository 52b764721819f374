import { expect } from '@playwright/test';

import { computeDestination } from '@/domain/geo/position';
import { test } from '@/test/support/browser/fixtures';
import { readScreenColor } from '@/test/support/browser/screen-colors';
import { HOME } from '@/test/support/stored-items';

test.use({ scenarioName: 'empty' });

test('check 1: with location denied, a searched city becomes home, with rings and no demo strikes', async ({
  app,
  page,
}) => {
  await app.launch({ home: null, outcomes: { location: 'denied' } });
  await app.pressButton('Use my location');
  await app.pressButton('Search for a place');
  await app.getRole('textbox', 'Search').fill('jackson, ms');
  await app.pressButton('Jackson Mississippi');
  await app.pressButton('Save home');

  await expect(app.getLabel('Home is Jackson, Mississippi, with rings at 10 km, 25 km, 50 km')).toBeVisible();
  await expect(app.getLabel('Legend. 0 strikes in view')).toBeVisible();
  const home = await app.readCamera();
  for (const distanceKm of [0, 10, 25, 50]) {
    const point = await app.locatePosition(computeDestination(home, distanceKm, 100));
    await expect.poll(async () => (await readScreenColor(page, point)).green).toBeGreaterThan(50);
  }
});

test('dragging the pin moves home to where it is dropped', async ({ app }) => {
  await app.launch({ path: '/set-home' });
  const from = await app.locatePosition(HOME);
  const to = await app.locatePosition({ lat: 35.5187, lon: -97.6323 });
  const pinHeadOffset = 26;

  await app.dragPointer({ x: from.x, y: from.y - pinHeadOffset }, { x: to.x, y: to.y - pinHeadOffset });
  await app.pressButton('Save home');

  await expect(app.getLabel('Lightning map')).toBeVisible();
  expect(await app.readCamera()).toMatchObject({
    lat: expect.closeTo(35.5187),
    lon: expect.closeTo(-97.6323),
  });
});

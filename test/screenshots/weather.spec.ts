import { expect } from '@playwright/test';

import { test } from '@/test/support/browser/screenshot-fixtures';

test('layers', async ({ app, saveScreenshot }) => {
  await app.launch({ settings: { soundOn: false } });
  await app.waitForMap();
  await app.pressButton('Layers');
  await saveScreenshot('layers-off');
  for (const name of ['Thunder sound', 'Wind flow', 'Rain radar']) await app.getRole('switch', name).click();
  await expect(app.getText('Radar opacity')).toBeVisible();
  await saveScreenshot('layers-on');
  await app.pressButton('Close');
  await saveScreenshot('layers-all-at-home');
  await app.pressButton('most active storm');
  await app.page.waitForResponse(/radar\/.*\.png/);
  // The layer changes once every tile of the view has arrived.
  await saveScreenshot('layers-all-on-dense-storm', 4000);
});

test('radar failed', async ({ app, backend, saveScreenshot }) => {
  backend.radarProvider.setOutcome('failure');
  await app.launch();
  await app.waitForMap();
  await app.pressButton('Layers');
  await app.getRole('switch', 'Rain radar').click();
  await app.pressButton('Close');
  await expect(app.getText('Radar isn’t available')).toBeVisible();
  await saveScreenshot('layers-radar-failed', 0);
});

test('wind failed and radar not configured', async ({ app, backend, saveScreenshot }) => {
  backend.windProvider.setOutcome('failure');
  backend.radarProvider.setOutcome('not-configured');
  await app.launch({ settings: { radarOn: true } });
  await app.pressButton('Layers');
  await app.getRole('switch', 'Wind flow').click();
  await expect(app.getText('Couldn’t load')).toBeVisible();
  await saveScreenshot('layers-wind-failed');
});

for (const outcome of [
  'pending',
  'dry',
  'starting',
  'stopping',
  'continuous',
  'outside-coverage',
  'failure',
] as const) {
  test(`rain ${outcome}`, async ({ app, backend, saveScreenshot }) => {
    backend.rainProvider.setOutcome(outcome);
    await app.launch({ settings: { radarOn: outcome === 'starting' } });
    await app.waitForMap();
    await app.pressButton('Rain');
    await saveScreenshot(`rain-${outcome}`);
    // Ends a pending request, so that the backend can close.
    backend.rainProvider.setOutcome('dry');
  });
}

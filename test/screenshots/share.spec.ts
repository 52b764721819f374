import { expect } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { test } from '@/test/support/browser/screenshot-fixtures';

const STORM_PATH = '/storm?lat=35.3&lon=-97.8&zoom=8';

test('options and recording', async ({ app, saveScreenshot }) => {
  await app.launch();
  await app.waitForMap();
  await app.pressButton('Share');
  await saveScreenshot('share-options');
  await app.pressButton('15 s clip');
  await saveScreenshot('share-recording');
});

for (const capture of ['storage-full', 'failure'] as const) {
  test(`capture ${capture}`, async ({ app, saveScreenshot }) => {
    await app.launch({ outcomes: { capture }, settings: { radarOn: capture === 'failure' } });
    await app.waitForMap();
    await app.pressButton('Share');
    await app.pressButton('Picture');
    await saveScreenshot(`share-${capture}`);
  });
}

test('opened links', async ({ app, saveScreenshot }) => {
  const queries = { shared: Date.now() - 5 * MINUTE_MS, expired: Date.now() - 25 * HOUR_MS, malformed: 'x' };
  for (const [name, time] of Object.entries(queries)) {
    await app.launch({ home: null, path: `${STORM_PATH}&t=${time}` });
    await app.waitForMap();
    await saveScreenshot(`link-${name}`);
  }
  await app.pressButton('Rain');
  await saveScreenshot('rain-without-home');
});

test('link without coordinates', async ({ app, backend, saveScreenshot }) => {
  await backend.startScenario('quiet');
  await app.launch({ path: '/storm?lat=north' });
  await expect(app.getText('That link doesn’t say')).toBeVisible();
  await saveScreenshot('link-unusable', 0);
});

test('web page', async ({ app, page, saveScreenshot }) => {
  await app.launch({ path: `/api${STORM_PATH}&t=${Date.now()}` });
  await expect(page.getByText('Open in Afterflash')).toBeVisible();
  await saveScreenshot('link-web-page');
});

import { expect } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { AppPage } from '@/test/support/browser/app-page';
import { test } from '@/test/support/browser/fixtures';

const STORM = { lat: 48.5, lon: 11.5 };
const STORM_PATH = '/storm?lat=48.5&lon=11.5&zoom=11';

test('check 11: a link opens the same view on a second device, with the shared chip', async ({
  app,
  browser,
}) => {
  await app.launch();
  await app.waitForMap();
  await app.pressButton('Share');
  await app.pressButton('Link');
  const link = await app.readOutgoingUrl();
  await expect.poll(() => app.readCamera()).toEqual({ lat: 35.5, lon: -97.5, zoom: 8 });
  await app.terminate();

  const secondDevice = new AppPage(await browser.newPage(), app.url);
  await secondDevice.launch({ home: null, path: link });

  await expect(secondDevice.getText('Viewing shared storm')).toBeVisible();
  expect(await secondDevice.readCamera()).toEqual({ lat: 35.5, lon: -97.5, zoom: 8 });
  await secondDevice.page.close();
});

test('a 3-hour-old link shows the strikes of that hour', async ({ app, backend }) => {
  const sharedAtMs = backend.clock.getNowMs();
  await backend.emitStrikes(Array(7).fill({ ...STORM, ageMs: 20 * MINUTE_MS }));
  await backend.advanceClock(3 * HOUR_MS);
  await backend.emitStrikes(Array(2).fill(STORM));

  await app.launch({ path: `${STORM_PATH}&t=${sharedAtMs}` });

  await expect(app.getLabel('Legend. 7 strikes in view')).toBeVisible();
});

test('a 25-hour-old link shows the live strikes', async ({ app, backend }) => {
  await backend.emitStrikes(Array(2).fill(STORM));

  await app.launch({ path: `${STORM_PATH}&t=${backend.clock.getNowMs() - 25 * HOUR_MS}` });

  await expect(app.getLabel('Legend. 2 strikes in view')).toBeVisible();
});

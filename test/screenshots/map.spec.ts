import { expect } from '@playwright/test';

import { computeDestination } from '@/domain/geo/position';
import { test } from '@/test/support/browser/screenshot-fixtures';
import { HOME } from '@/test/support/stored-items';

for (const scenarioName of ['storm', 'approach', 'quiet', 'quiet-with-older-strike', 'data-gap'] as const) {
  test.describe(() => {
    test.use({ scenarioName });
    test(`scenario ${scenarioName}`, async ({ app, saveScreenshot }) => {
      await app.launch({ settings: { windOn: true } });
      await app.waitForMap();
      await saveScreenshot(`map-${scenarioName}`);
    });
  });
}

test('loading', async ({ app, page, saveScreenshot }) => {
  await page.routeWebSocket('**/feed', () => {});
  await app.launch();
  await expect(app.getText('Loading strikes…')).toBeVisible();
  await saveScreenshot('map-loading');
});

test('miles, legend, pan and zoom', async ({ app, page, saveScreenshot }) => {
  await app.launch({ settings: { units: 'mi' } });
  await app.waitForMap();
  await saveScreenshot('map-miles');
  await app.pressButton('Legend');
  await saveScreenshot('map-legend');
  await app.pressButton('Close');
  await app.waitForMap();
  await app.dragPointer({ x: 60, y: 340 }, { x: 160, y: 300 });
  await saveScreenshot('map-panned-away');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 6000);
  await saveScreenshot('map-world');
});

test('base map failed', async ({ app, saveScreenshot }) => {
  await app.launch({ outcomes: { 'base map': 'failure' } });
  await expect(app.getText('Map couldn’t load')).toBeVisible();
  await saveScreenshot('map-base-map-failed');
});

const STRIKE_CARDS = [
  { name: 'counting-down', distanceKm: 24, ageMs: 40_000 },
  { name: 'thunder-passed', distanceKm: 14, ageMs: 70_000 },
  { name: 'too-far', distanceKm: 58, ageMs: 30_000 },
  { name: 'sound-off', distanceKm: 30, ageMs: 20_000, launchOptions: { settings: { soundOn: false } } },
  { name: 'muted', distanceKm: 30, ageMs: 20_000, launchOptions: { outcomes: { ringer: 'muted' as const } } },
];

for (const { name, distanceKm, ageMs, launchOptions } of STRIKE_CARDS) {
  test(`strike ${name}`, async ({ app, backend, saveScreenshot }) => {
    const position = computeDestination(HOME, distanceKm, 70);
    await backend.emitStrikes([{ ...position, ageMs }]);
    await app.launch(launchOptions);
    await app.waitForMap();
    await app.tapPosition(position);
    await saveScreenshot(`strike-${name}`);
  });
}

test('most active storm', async ({ app, saveScreenshot }) => {
  await app.launch({ settings: { windOn: true } });
  await app.waitForMap();
  await app.pressButton('most active storm');
  await saveScreenshot('hotspot');
  await app.pressButton('Listen here');
  await saveScreenshot('hotspot-listening');
  await app.pressButton('most active storm');
  await saveScreenshot('hotspot-next');
});

test('no storm yet', async ({ app, backend, saveScreenshot }) => {
  await backend.startScenario('empty');
  await app.launch();
  await app.pressButton('most active storm');
  await saveScreenshot('hotspot-searching');
});

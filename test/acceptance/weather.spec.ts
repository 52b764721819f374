import { expect, type Page } from '@playwright/test';

import { test } from '@/test/support/browser/fixtures';

/** A part of the quiet map in which only wind particles can move. */
const EMPTY_AREA = { x: 0, y: 140, width: 390, height: 120 };

async function isWindMoving(page: Page) {
  const firstFrame = await page.screenshot({ clip: EMPTY_AREA });
  for (let frameIndex = 0; frameIndex < 4; frameIndex++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
  return !firstFrame.equals(await page.screenshot({ clip: EMPTY_AREA }));
}

test('check 6: turning wind off removes the particles, also after a restart', async ({ app, page }) => {
  await app.launch({ settings: { windOn: true } });
  await app.waitForMap();
  await expect.poll(() => isWindMoving(page)).toBe(true);

  await app.pressButton('Settings');
  await app.getRole('switch', 'Wind flow').click();
  await app.pressButton(/^Back$/);
  await app.waitForMap();
  await expect.poll(() => isWindMoving(page)).toBe(false);

  await page.reload();
  await app.pressButton('Settings');
  await expect(app.getRole('switch', 'Wind flow')).not.toBeChecked();
});

test('Reduce Motion stops the wind and says so', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ settings: { windOn: true } });
  await app.waitForMap();

  await app.pressButton('Layers');

  await expect(app.getText('Hidden while Reduce Motion is on')).toBeInViewport();
  await expect.poll(() => isWindMoving(page)).toBe(false);
});

test('touching the rain chart shows the value of that minute', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Rain');
  await expect(app.getText('Rain starting in')).toBeVisible();
  await expect(app.getText('Forecast by Pirate Weather')).toBeInViewport({ ratio: 1 });

  await app.getLabel('Chart of rain').hover();
  await page.mouse.down();

  await expect(app.getText(/^[\d.]+ mm\/h at \d+:\d\d/)).toBeVisible();
});

import { expect } from '@playwright/test';

import { computeDestination } from '@/domain/geo/position';
import { convertNsToMs } from '@/domain/strikes/feed-messages';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { test } from '@/test/support/browser/fixtures';
import { readColorName, readScreenColor, waitForWhitePixel } from '@/test/support/browser/screen-colors';
import { HOME } from '@/test/support/stored-items';

const NEAR_POSITION = computeDestination(HOME, 6.86, 90);
const FAR_POSITION = computeDestination(HOME, 35, 80);

/** Runs in the page. Records the wall-clock time at which each audio source is scheduled to start. */
function recordSoundStarts() {
  const soundStartsMs: number[] = [];
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (when = 0, ...rest) {
    soundStartsMs.push(Date.now() + (when - this.context.currentTime) * 1000);
    start.call(this, when, ...rest);
  };
  Object.assign(window, { soundStartsMs });
}

test('check 2: a strike appears as a white dot within 2 s @timed', async ({ app, backend, page }) => {
  await app.launch();
  await app.waitForMap();
  const point = await app.locatePosition(NEAR_POSITION);
  // A first strike makes the software renderer compile its shaders, which takes seconds on a busy machine.
  await backend.emitStrikes([FAR_POSITION]);
  await waitForWhitePixel(page, await app.locatePosition(FAR_POSITION));
  expect(await readColorName(page, point)).toBe('dark');

  const [strike] = await backend.emitStrikes([NEAR_POSITION]);

  const delayMs = (await waitForWhitePixel(page, point)) - convertNsToMs(strike.timeNs);
  expect(delayMs).toBeLessThan(2000);
});

test('check 2: the thunder of a strike 6.86 km away plays 20 s after it @timed', async ({
  app,
  backend,
  page,
}) => {
  await page.addInitScript(recordSoundStarts);
  await app.launch();
  await app.waitForMap();

  const [strike] = await backend.emitStrikes([{ ...NEAR_POSITION, ageMs: 12 * SECOND_MS }]);

  const soundStartMs = await (await page.waitForFunction<number>('window.soundStartsMs[0]')).jsonValue();
  expect((soundStartMs - convertNsToMs(strike.timeNs)) / SECOND_MS).toBeCloseTo(20, 0);
});

test('check 2: the ring is drawn 6.86 km from the strike 20 s after it', async ({ app, backend, page }) => {
  const [strike] = await backend.emitStrikes([{ ...NEAR_POSITION, ageMs: 10 * MINUTE_MS }]);
  const readBrightnessAt = async (distanceKm: number) => {
    const point = await app.locatePosition(computeDestination(NEAR_POSITION, distanceKm, 270));
    return (await readScreenColor(page, point)).brightness;
  };

  // A link stops the map's clock, so the ring can be measured exactly.
  const timeMs = convertNsToMs(strike.timeNs) + 20 * SECOND_MS;
  await app.launch({ home: null, path: `/storm?lat=${HOME.lat}&lon=${HOME.lon}&zoom=13&t=${timeMs}` });

  await expect.poll(() => readBrightnessAt(6.86)).toBeGreaterThan(60);
  expect(await readBrightnessAt(6.76)).toBeLessThan(40);
  expect(await readBrightnessAt(6.96)).toBeLessThan(40);
});

test('check 3: a strike is orange at 12 min and gone at 61 min', async ({ app, backend, page }) => {
  await backend.emitStrikes([{ ...FAR_POSITION, ageMs: 12 * MINUTE_MS }]);
  await app.launch();
  const point = await app.locatePosition(FAR_POSITION);
  await expect.poll(() => readColorName(page, point)).toBe('orange');

  await backend.advanceClock(49 * MINUTE_MS);

  await expect.poll(() => readColorName(page, point)).toBe('dark');
});

test('check 4: the amber glow points at strikes that moved from 40 to 30 km', async ({
  app,
  backend,
  page,
}) => {
  await app.launch();
  await app.waitForMap();

  await backend.emitStrikes(Array(10).fill({ ...computeDestination(HOME, 40, 90), ageMs: 12 * MINUTE_MS }));
  await backend.emitStrikes(Array(10).fill(computeDestination(HOME, 30, 90)));

  await expect(app.getLabel('Moving closer from the east')).toBeVisible();
  await expect.poll(() => readColorName(page, { x: 386, y: 422 })).toBe('amber');
  expect(await readColorName(page, { x: 4, y: 422 })).toBe('dark');
});

test('check 5: the bolt flies to the cell with 30 strikes', async ({ app, backend }) => {
  await backend.emitStrikes(Array(30).fill({ lat: 48.5, lon: 11.5 }));
  await app.launch();
  await app.waitForMap();

  await app.pressButton('Go to the most active storm');

  await expect(app.getLabel('Most active storm now: 30 strikes in 10 min')).toBeVisible();
  await expect.poll(() => app.readCamera()).toEqual({ lat: 48.5, lon: 11.5, zoom: 7 });
});

test('check 12: the banner shows in airplane mode and clears after reconnecting', async ({
  app,
  preview,
}) => {
  await app.launch();
  await app.waitForMap();

  preview.setOffline(true);
  await expect(app.getText('Live feed reconnecting…')).toBeVisible();

  preview.setOffline(false);
  await expect(app.getText('Live feed reconnecting…')).toBeHidden();
});

test('check 12: strikes keep fading in airplane mode', async ({ app, backend, page, preview }) => {
  await app.launch();
  await app.waitForMap();
  const point = await app.locatePosition(FAR_POSITION);
  await backend.emitStrikes([FAR_POSITION]);
  await expect.poll(() => readColorName(page, point)).toBe('white');

  preview.setOffline(true);

  await expect.poll(() => readColorName(page, point)).toBe('yellow');
});

test('tapping a strike opens its card', async ({ app, backend }) => {
  await backend.emitStrikes([FAR_POSITION]);
  await app.launch();
  await app.waitForMap();

  await app.tapPosition(FAR_POSITION);

  await expect(app.getText('E 80°')).toBeVisible();
});

test('a panned camera stays through new strikes, a reconnect and a visit to Settings', async ({
  app,
  backend,
  preview,
}) => {
  await app.launch();
  await app.waitForMap();
  await app.dragPointer({ x: 100, y: 400 }, { x: 250, y: 500 });
  await expect(app.getText('Back home')).toBeVisible();
  const pannedCamera = await app.readCamera();

  await backend.emitStrikes(Array(100).fill(FAR_POSITION));
  preview.setOffline(true);
  await app.pressButton('Settings');
  preview.setOffline(false);
  await app.pressButton(/^Back$/);
  await app.waitForMap();

  expect(await app.readCamera()).toEqual(pannedCamera);
});

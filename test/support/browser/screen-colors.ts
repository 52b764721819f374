import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { ScreenPoint } from '@/domain/geo/camera';

const SAMPLE_SIZE = 3;

/** The brightest pixel within one pixel of `point`, so that a hairline is not missed. */
export async function readScreenColor(page: Page, point: ScreenPoint) {
  const clip = {
    x: Math.floor(point.x) - 1,
    y: Math.floor(point.y) - 1,
    width: SAMPLE_SIZE,
    height: SAMPLE_SIZE,
  };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const pixels = Array.from({ length: SAMPLE_SIZE ** 2 }, (_, index) => {
    const [red, green, blue] = data.subarray(index * 4);
    return { red, green, blue, brightness: (red + green + blue) / 3 };
  });
  return pixels.sort((first, second) => second.brightness - first.brightness)[0];
}

export async function readColorName(page: Page, point: ScreenPoint) {
  const { red, green, blue } = await readScreenColor(page, point);
  if (red > 240 && green > 240 && blue > 240) return 'white';
  if (red > 200 && green > 180 && blue < 120) return 'yellow';
  if (red > 200 && green > 110 && blue < 90) return 'orange';
  if (red > 90 && red > 1.8 * green) return 'ember';
  if (red > 90 && red > 2 * blue) return 'amber';
  return red < 60 ? 'dark' : `rgb(${red}, ${green}, ${blue})`;
}

/**
 * Resolves to the time of the first frame in which the topmost canvas is white at `point`.
 * It runs in the page, because a screenshot can take longer than the delay that is measured.
 */
export function waitForWhitePixel(page: Page, point: ScreenPoint) {
  return page
    .locator('canvas')
    .last()
    .evaluate(async (canvas: HTMLCanvasElement, { x, y }) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
      while (!context.getImageData(0, 0, 1, 1).data.every((channel) => channel > 240)) {
        await new Promise(requestAnimationFrame);
        context.clearRect(0, 0, 1, 1);
        context.drawImage(canvas, -Math.floor(x), -Math.floor(y));
      }
      return Date.now();
    }, point);
}

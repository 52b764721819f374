import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

const readIcon = (name) => PNG.sync.read(readFileSync(`assets/icons/${name}.png`));

/** Diameter of the centred circle that contains every mostly opaque pixel, as a fraction of the width. */
function measureContentDiameter({ width, height, data }) {
  let maxRadius = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = data[(y * width + x) * 4 + 3];
      if (alpha > 127) maxRadius = Math.max(maxRadius, Math.hypot(x - width / 2, y - height / 2));
    }
  }
  return (2 * maxRadius) / width;
}

test('the app icon is 1024 pixels square without an alpha channel, as the App Store requires', () => {
  const { width, height, alpha } = readIcon('app-icon');

  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test.each(['adaptive-foreground', 'adaptive-monochrome'])('%s is inside the launcher safe zone', (name) => {
  expect(measureContentDiameter(readIcon(name))).toBeLessThan(66 / 108);
});

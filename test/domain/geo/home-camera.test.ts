import { expect, test } from 'vitest';

import { createViewport } from '@/domain/geo/camera';
import { computeHomeCamera, isCameraAtHome } from '@/domain/geo/home-camera';
import { computeDestination } from '@/domain/geo/position';
import { projectCircle } from '@/domain/geo/screen-circle';
import { JACKSON } from '@/test/support/strike-builders';
import { PHONE_SIZE } from '@/test/support/viewport-builder';

const homeCamera = computeHomeCamera(JACKSON, PHONE_SIZE);

test.each([0, 32, 78])('the home view at latitude %s gives the 50 km ring a radius of 148 dp', (lat) => {
  const home = { lat, lon: 0 };
  const viewport = createViewport(computeHomeCamera(home, PHONE_SIZE), PHONE_SIZE);

  expect(projectCircle(viewport, home, 50).radius).toBeCloseTo(148, 0);
});

test('a camera that has drifted by 1 km is still at home', () => {
  expect(isCameraAtHome({ ...homeCamera, ...computeDestination(JACKSON, 1, 0) }, JACKSON, PHONE_SIZE)).toBe(
    true,
  );
});

test('a camera panned by 20 km has left home', () => {
  expect(isCameraAtHome({ ...homeCamera, ...computeDestination(JACKSON, 20, 0) }, JACKSON, PHONE_SIZE)).toBe(
    false,
  );
});

test('a camera zoomed out over home has left home', () => {
  expect(isCameraAtHome({ ...homeCamera, zoom: 5 }, JACKSON, PHONE_SIZE)).toBe(false);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitCamera } from '@/domain/geo/camera';
import { computeDestination } from '@/domain/geo/position';
import { computeShareCamera } from '@/domain/share/share-camera';
import { createShareQuery } from '@/domain/share/share-link';
import { JACKSON } from '@/test/support/strike-builders';

const VIEW_SIZE = { width: 390, height: 844 };

function shareDefaultView(home, spanDp = 350) {
  return computeShareCamera(fitCamera(home, 100, spanDp), VIEW_SIZE, home);
}

/** The span in dp at which the default view of `home` has `zoom`. */
function computeSpanDp(home, zoom) {
  return 350 * 2 ** (zoom - fitCamera(home, 100, 350).zoom);
}

const buildCameraNorthOfHome = (distanceKm, zoom) => ({
  ...computeDestination(JACKSON, distanceKm, 0),
  zoom,
});

test('the default view moves to the nearest 0.1° grid point at an integer zoom', () => {
  expect(shareDefaultView(JACKSON)).toEqual({ lat: 32.3, lon: -90.2, zoom: 8 });
});

test('a street-level view of home is limited to zoom 10', () => {
  expect(computeShareCamera({ ...JACKSON, zoom: 16.4 }, VIEW_SIZE, JACKSON).zoom).toBe(10);
});

test('the camera moves when home is out of view but within 50 km', () => {
  const camera = buildCameraNorthOfHome(49, 14);
  expect(computeShareCamera(camera, VIEW_SIZE, JACKSON)).toEqual({ lat: 32.7, lon: -90.2, zoom: 10 });
});

test('the camera moves when home is beyond 50 km but in view', () => {
  const camera = buildCameraNorthOfHome(300, 5.5);
  expect(computeShareCamera(camera, VIEW_SIZE, JACKSON)).toEqual({ lat: 35, lon: -90.2, zoom: 5 });
});

test('the camera is unchanged when home is out of view and beyond 50 km', () => {
  const camera = buildCameraNorthOfHome(51, 14);
  expect(computeShareCamera(camera, VIEW_SIZE, JACKSON)).toBe(camera);
});

test('the camera is unchanged without a home', () => {
  const camera = { ...JACKSON, zoom: 12.3 };
  expect(computeShareCamera(camera, VIEW_SIZE, null)).toBe(camera);
});

test('sharing again keeps the zoom when the map reports it slightly low', () => {
  const reportedCamera = { lat: 32.3000001, lon: -90.1999999, zoom: 7.998 };
  expect(computeShareCamera(reportedCamera, VIEW_SIZE, JACKSON)).toEqual({ lat: 32.3, lon: -90.2, zoom: 8 });
});

test.each([179.97, -179.97])('a home at longitude %d shares the grid point on the antimeridian', (lon) => {
  expect(shareDefaultView({ lat: -16.8, lon })).toEqual({ lat: -16.8, lon: -180, zoom: 9 });
});

test('two homes in one cell give the same link when their zooms are on both sides of 9', () => {
  const homes = [
    { lat: 32.26, lon: -90.24 },
    { lat: 32.34, lon: -90.16 },
  ];
  const spanDp = computeSpanDp({ lat: 32.3, lon: -90.2 }, 9);

  expect(homes.map((home) => Math.floor(fitCamera(home, 100, spanDp).zoom))).toEqual([9, 8]);
  expect(homes.map((home) => createShareQuery(shareDefaultView(home, spanDp), 1000))).toEqual([
    'lat=32.3&lon=-90.2&zoom=9&t=1000',
    'lat=32.3&lon=-90.2&zoom=9&t=1000',
  ]);
});

test('any two homes in one cell give the same camera at fitted zooms close to an integer', () => {
  const generateDecimal = (limit, divisor) => fc.integer({ min: -limit, max: limit }).map((n) => n / divisor);
  const gridPoints = fc.record({ lat: generateDecimal(800, 10), lon: generateDecimal(1799, 10) });
  const offsets = fc.record({ lat: generateDecimal(499, 10_000), lon: generateDecimal(499, 10_000) });
  // The prime divisor avoids a zoom exactly at the flooring threshold, where rounding error decides.
  const zooms = generateDecimal(200, 10_007).map((offset) => 9 + offset);
  const addOffset = (position, offset) => ({
    lat: position.lat + offset.lat,
    lon: position.lon + offset.lon,
  });

  fc.assert(
    fc.property(gridPoints, offsets, offsets, zooms, (gridPoint, firstOffset, secondOffset, zoom) => {
      const spanDp = computeSpanDp(gridPoint, zoom);
      expect(shareDefaultView(addOffset(gridPoint, firstOffset), spanDp)).toEqual(
        shareDefaultView(addOffset(gridPoint, secondOffset), spanDp),
      );
    }),
    { seed: 5, numRuns: 5000 },
  );
});

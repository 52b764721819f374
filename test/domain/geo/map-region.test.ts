import { expect, test } from 'vitest';

import { createViewport, unprojectPoint, type Camera } from '@/domain/geo/camera';
import { convertRegionToCamera } from '@/domain/geo/map-region';
import { PHONE_SIZE } from '@/test/support/viewport-builder';

/** The region that the native map reports for `camera`. */
function buildRegion(camera: Camera) {
  const viewport = createViewport(camera, PHONE_SIZE);
  const northWest = unprojectPoint(viewport, { x: 0, y: 0 });
  const southEast = unprojectPoint(viewport, { x: PHONE_SIZE.width, y: PHONE_SIZE.height });
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: camera.lon,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

test('the camera is at the centre of the view, not at the midpoint of its latitudes', () => {
  const region = buildRegion({ lat: 45, lon: 10, zoom: 3 });

  expect(convertRegionToCamera(region, 390)).toEqual({
    lat: expect.closeTo(45),
    lon: 10,
    zoom: expect.closeTo(3),
  });
});

test('the negative longitudeDelta of Android at the antimeridian gives the true zoom', () => {
  const region = buildRegion({ lat: -16.8, lon: 179.95, zoom: 8 });

  expect(region.longitudeDelta).toBeLessThan(0);
  expect(convertRegionToCamera(region, 390)?.zoom).toBeCloseTo(8);
});

test('a longitude above 180 from iOS is wrapped', () => {
  const region = buildRegion({ lat: -16.8, lon: 180.5, zoom: 8 });

  expect(convertRegionToCamera(region, 390)?.lon).toBeCloseTo(-179.5);
});

test('a region without a width gives no camera', () => {
  expect(
    convertRegionToCamera({ latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 }, 390),
  ).toBeNull();
});

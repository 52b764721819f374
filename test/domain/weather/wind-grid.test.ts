import { expect, test } from 'vitest';

import { findWindRegion } from '@/domain/weather/wind-grid';

test.each([
  [35.47, -97.52, 30, -120],
  [-0.1, -0.1, -30, -30],
  [30, 30, 30, 30],
  [90, 180, 60, -180],
  [-90, 179.9, -90, 150],
])('%d, %d is in the region with the corner %d, %d', (lat, lon, southLat, westLon) => {
  expect(findWindRegion({ lat, lon })).toEqual({ southLat, westLon });
});

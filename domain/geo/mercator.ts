import { clampToRange } from '@/domain/numbers';

import { RADIANS_PER_DEGREE, wrapLongitude, type Position } from './position';

// Web Mercator coordinates are fractions of the world: x from 180° W eastward, y from the north edge southward.

const MAX_MERCATOR_LAT = 85.0511;

export function computeMercatorX(lon: number): number {
  'worklet';
  return (lon + 180) / 360;
}

export function computeMercatorY(lat: number): number {
  'worklet';
  const latRadians = clampToRange(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI);
}

export function convertMercatorToPosition(mercatorX: number, mercatorY: number): Position {
  'worklet';
  return {
    lat: Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(mercatorX * 360 - 180),
  };
}

/** The shorter of the two horizontal offsets around the world, so that the antimeridian has no seam. */
export function computeWrappedOffsetX(fromMercatorX: number, toMercatorX: number): number {
  'worklet';
  const offset = toMercatorX - fromMercatorX;
  return offset - Math.round(offset);
}

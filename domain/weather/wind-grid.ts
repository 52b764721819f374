import { z } from 'zod';

import { wrapLongitude, type Position } from '@/domain/geo/position';

/** Regions are large and fixed, so that a request reveals nothing about home. */
export const WIND_REGION_SIZE_DEG = 30;
export const WIND_GRID_STEP_DEG = 0.25;
/** Includes both edges, so that interpolation inside a region never needs its neighbour. */
export const WIND_GRID_POINTS_PER_SIDE = WIND_REGION_SIZE_DEG / WIND_GRID_STEP_DEG + 1;

/** The south-west corner of a region. Both values are multiples of WIND_REGION_SIZE_DEG. */
export interface WindRegion {
  southLat: number;
  westLon: number;
}

const componentSchema = z.array(z.number()).length(WIND_GRID_POINTS_PER_SIDE ** 2);

/** The response of `GET /wind/{southLat}/{westLon}`. Rows run from the south, and columns from the west. */
export const windGridSchema = z.object({
  timeMs: z.int(),
  eastwardMetersPerSecond: componentSchema,
  northwardMetersPerSecond: componentSchema,
});

export type WindGrid = z.infer<typeof windGridSchema>;

export function findWindRegion({ lat, lon }: Position): WindRegion {
  const floorToRegion = (degrees: number): number =>
    Math.floor(degrees / WIND_REGION_SIZE_DEG) * WIND_REGION_SIZE_DEG;
  return {
    // The North Pole is the top edge of the last region.
    southLat: Math.min(floorToRegion(lat), 90 - WIND_REGION_SIZE_DEG),
    westLon: floorToRegion(wrapLongitude(lon)),
  };
}

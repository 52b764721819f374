import { unprojectPoint, type Viewport } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { interpolateLinear } from '@/domain/numbers';

import {
  findWindRegion,
  WIND_GRID_POINTS_PER_SIDE,
  WIND_GRID_STEP_DEG,
  type WindGrid,
  type WindRegion,
} from './wind-grid';

/** Further out, the view would need more regions than are worth downloading. */
export const WIND_MIN_ZOOM = 5;

export type WindField = (WindRegion & WindGrid)[];

/** In metres per second. */
export interface WindVector {
  eastward: number;
  northward: number;
}

function isSameRegion(first: WindRegion, second: WindRegion): boolean {
  return first.southLat === second.southLat && first.westLon === second.westLon;
}

/** From WIND_MIN_ZOOM a region is larger than half the view, so the view's corners and midpoints touch each one. */
export function listWindRegions(viewport: Viewport): WindRegion[] {
  const fractions = [0, 0.5, 1];
  return fractions
    .flatMap((down) => fractions.map((across) => ({ x: across * viewport.width, y: down * viewport.height })))
    .map((point) => findWindRegion(unprojectPoint(viewport, point)))
    .filter((region, index, regions) => regions.findIndex((other) => isSameRegion(region, other)) === index);
}

function interpolateGrid(values: number[], row: number, column: number): number {
  const southWestIndex = Math.floor(row) * WIND_GRID_POINTS_PER_SIDE + Math.floor(column);
  const interpolateRow = (westIndex: number): number =>
    interpolateLinear(values[westIndex] ?? 0, values[westIndex + 1] ?? 0, column % 1);
  return interpolateLinear(
    interpolateRow(southWestIndex),
    interpolateRow(southWestIndex + WIND_GRID_POINTS_PER_SIDE),
    row % 1,
  );
}

/** Returns null outside the field's regions. */
export function sampleWind(field: WindField, position: Position): WindVector | null {
  const region = findWindRegion(position);
  const grid = field.find((candidate) => isSameRegion(candidate, region));
  if (!grid) return null;
  const row = (position.lat - grid.southLat) / WIND_GRID_STEP_DEG;
  const column = (position.lon - grid.westLon) / WIND_GRID_STEP_DEG;
  return {
    eastward: interpolateGrid(grid.eastwardMetersPerSecond, row, column),
    northward: interpolateGrid(grid.northwardMetersPerSecond, row, column),
  };
}

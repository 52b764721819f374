import type { ScreenPoint, Viewport } from '@/domain/geo/camera';
import { MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, type Scene } from './scene';
import { MAX_STRIKE_AGE_MS, type Strike } from './strike';
import type { StrikeList } from './strike-list';

/** The strikes of one minute, which are drawn in one size and colour. */
export interface TrailBand {
  meanAgeMs: number;
  points: ScreenPoint[];
}

/** Dots within one cell would cover each other, so each cell keeps one. */
const CELL_SIZE_DP = 2.5;

function countCells(lengthDp: number): number {
  return Math.ceil(lengthDp / CELL_SIZE_DP);
}

/** Omits the strikes that are outside the view or in an occupied cell, and marks the cells of the others. */
function projectStrikes(strikes: StrikeList, viewport: Viewport, occupiedCells: Uint8Array): ScreenPoint[] {
  const cellsPerWorld = viewport.worldSize / CELL_SIZE_DP;
  const columnCount = countCells(viewport.width);
  const rowCount = countCells(viewport.height);
  const west = viewport.centerMercatorX - viewport.width / viewport.worldSize / 2;
  const north = viewport.centerMercatorY - viewport.height / viewport.worldSize / 2;
  const points: ScreenPoint[] = [];

  // This runs for every strike on Earth on an engine without a JIT compiler, so it uses no iterator or helper.
  for (let index = 0; index < strikes.length; index++) {
    const strike = strikes[index] as Strike;
    const row = (strike.mercatorY - north) * cellsPerWorld;
    if (row < 0 || row >= rowCount) continue;
    let column = (strike.mercatorX - west) * cellsPerWorld;
    // The view can extend across the antimeridian.
    if (column < 0) column += cellsPerWorld;
    else if (column >= cellsPerWorld) column -= cellsPerWorld;
    if (column >= columnCount) continue;
    const cellIndex = (row | 0) * columnCount + (column | 0);
    if (occupiedCells[cellIndex]) continue;
    occupiedCells[cellIndex] = 1;
    points.push({ x: column * CELL_SIZE_DP, y: row * CELL_SIZE_DP });
  }
  return points;
}

/** The non-empty bands in drawing order, oldest first. */
export function buildTrail(scene: Scene, viewport: Viewport): TrailBand[] {
  const occupiedCells = new Uint8Array(countCells(viewport.width) * countCells(viewport.height));
  const bands: TrailBand[] = [];
  // The newest band is projected first, so that it wins a contested cell.
  for (let ageMs = 0; ageMs < MAX_STRIKE_AGE_MS; ageMs += MINUTE_MS) {
    const points = projectStrikes(
      selectStrikesByAge(scene, ageMs, ageMs + MINUTE_MS),
      viewport,
      occupiedCells,
    );
    if (points.length > 0) bands.unshift({ meanAgeMs: ageMs + MINUTE_MS / 2, points });
  }
  return bands;
}

import type { ScreenPoint, Viewport } from '@/domain/geo/camera';
import { MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, type Scene } from './scene';
import { MAX_STRIKE_AGE_MS } from './strike';
import type { StrikeList } from './strike-list';

/** The strikes of one minute, which are drawn in one size and colour. */
export interface TrailBand {
  meanAgeMs: number;
  points: ScreenPoint[];
}

/** Dots within one cell would cover each other, so each cell keeps one. */
const CELL_SIZE_DP = 2;

/** The returned function projects strikes, and omits those outside the view or in an occupied cell. */
function createThinningProjector(viewport: Viewport): (strikes: StrikeList) => ScreenPoint[] {
  const { width, height, worldSize } = viewport;
  const west = viewport.centerMercatorX - width / worldSize / 2;
  const north = viewport.centerMercatorY - height / worldSize / 2;
  const columnCount = Math.ceil(width / CELL_SIZE_DP);
  const occupiedCells = new Uint8Array(columnCount * Math.ceil(height / CELL_SIZE_DP));

  return (strikes) => {
    const points: ScreenPoint[] = [];
    // The loop runs for every strike on Earth on an engine without a JIT compiler, so it calls no function.
    for (const { mercatorX, mercatorY } of strikes) {
      const y = (mercatorY - north) * worldSize;
      if (y < 0 || y >= height) continue;
      const x = ((mercatorX - west + 1) % 1) * worldSize;
      if (x >= width) continue;
      const cellIndex = ((y / CELL_SIZE_DP) | 0) * columnCount + ((x / CELL_SIZE_DP) | 0);
      if (occupiedCells[cellIndex]) continue;
      occupiedCells[cellIndex] = 1;
      points.push({ x, y });
    }
    return points;
  };
}

/** The non-empty bands in drawing order, oldest first. */
export function buildTrail(scene: Scene, viewport: Viewport): TrailBand[] {
  const projectStrikes = createThinningProjector(viewport);
  const bands: TrailBand[] = [];
  // The newest band is projected first, so that it wins a contested cell.
  for (let ageMs = 0; ageMs < MAX_STRIKE_AGE_MS; ageMs += MINUTE_MS) {
    const points = projectStrikes(selectStrikesByAge(scene, ageMs, ageMs + MINUTE_MS));
    if (points.length > 0) bands.unshift({ meanAgeMs: ageMs + MINUTE_MS / 2, points });
  }
  return bands;
}

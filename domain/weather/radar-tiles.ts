import { WORLD_SIZE_AT_ZOOM_0, type Viewport } from '@/domain/geo/camera';
import { listGridCellsInView } from '@/domain/geo/mercator-grid';

import type { TileIndex } from './radar';

/** The tiles that cover the view. Above `maxZoom` they are the tiles of `maxZoom`, which are drawn enlarged. */
export function listVisibleTiles(viewport: Viewport, maxZoom: number): TileIndex[] {
  const z = Math.min(Math.floor(Math.log2(viewport.worldSize / WORLD_SIZE_AT_ZOOM_0)), maxZoom);
  return listGridCellsInView(viewport, 2 ** z).map(({ column, row }) => ({ z, x: column, y: row }));
}

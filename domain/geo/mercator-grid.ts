import type { Viewport } from './camera';

export interface GridCell {
  column: number;
  row: number;
}

/** Divides the world into `cellsPerSide` × `cellsPerSide` squares and lists those that the view touches. */
export function listGridCellsInView(viewport: Viewport, cellsPerSide: number): GridCell[] {
  const listIndices = (center: number, lengthDp: number): number[] => {
    const halfLength = lengthDp / viewport.worldSize / 2;
    const firstIndex = Math.floor((center - halfLength) * cellsPerSide);
    const lastIndex = Math.floor((center + halfLength) * cellsPerSide);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
  };
  const rows = listIndices(viewport.centerMercatorY, viewport.height).filter(
    (row) => row >= 0 && row < cellsPerSide,
  );
  const columns = listIndices(viewport.centerMercatorX, viewport.width).map(
    (column) => (column + cellsPerSide) % cellsPerSide,
  );
  return rows.flatMap((row) => columns.map((column) => ({ column, row })));
}

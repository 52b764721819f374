import { wrapLongitude, type Position } from '@/domain/geo/position';
import { computeMean } from '@/domain/numbers';
import { MINUTE_MS } from '@/domain/time';

import { selectStrikesByAge, type Scene } from './scene';
import type { Strike } from './strike';

export const HOTSPOT_ZOOM = 7;
const WINDOW_MS = 10 * MINUTE_MS;

/** The centroid of the last 10 minutes of strikes in one 1° cell. */
export interface Hotspot extends Position {
  strikeCount: number;
}

function computeCellKey({ lat, lon }: Position): number {
  return Math.floor(lat) * 1000 + Math.floor(lon);
}

/** True for the same cell and for its eight neighbours. */
function areCellsAdjacent(first: Position, second: Position): boolean {
  const rowOffset = Math.floor(first.lat) - Math.floor(second.lat);
  const columnOffset = wrapLongitude(Math.floor(first.lon) - Math.floor(second.lon));
  return Math.abs(rowOffset) <= 1 && Math.abs(columnOffset) <= 1;
}

/** Every cell that has strikes, most active first. */
function rankCells(scene: Scene): Hotspot[] {
  const strikesByCell = new Map<number, Strike[]>();
  for (const strike of selectStrikesByAge(scene, 0, WINDOW_MS)) {
    const cellKey = computeCellKey(strike);
    const cellStrikes = strikesByCell.get(cellKey);
    if (cellStrikes) cellStrikes.push(strike);
    else strikesByCell.set(cellKey, [strike]);
  }
  return [...strikesByCell.values()]
    .map((strikes) => ({
      lat: computeMean(strikes.map(({ lat }) => lat)),
      lon: computeMean(strikes.map(({ lon }) => lon)),
      strikeCount: strikes.length,
    }))
    .sort((first, second) => second.strikeCount - first.strikeCount);
}

/** The most active storm other than `excluded`. A cell beside a more active one is part of that storm. */
export function findHotspot(scene: Scene, excluded: readonly Position[] = []): Hotspot | null {
  const hotspot = rankCells(scene).find((cell, rank, cells) =>
    [...excluded, ...cells.slice(0, rank)].every((other) => !areCellsAdjacent(cell, other)),
  );
  return hotspot ?? null;
}

/** The current count of the cell in which `hotspot` was found. */
export function countHotspotStrikes(scene: Scene, hotspot: Position): number {
  const cellKey = computeCellKey(hotspot);
  return selectStrikesByAge(scene, 0, WINDOW_MS).filter((strike) => computeCellKey(strike) === cellKey)
    .length;
}

import { roundPosition, type Position } from '@/domain/geo/position';

import { getDeliveryPriority, getThreatLevel } from './ranking';
import { SUBSCRIPTION_GRID_DEG } from './subscription';
import type { Warning } from './warning';

/** [lon, lat] in degrees, relative to the center of the cell. */
type Vertex = [x: number, y: number];
type Edge = [start: Vertex, end: Vertex];

/** The tolerance makes contact with the boundary count despite floating-point error. */
const CELL_HALF_SIZE_DEG = SUBSCRIPTION_GRID_DEG / 2 + 1e-9;

/**
 * True if the grid cell that contains `position` touches the warned area, which is the rule by which the
 * backend notifies. Testing only the rounded point would miss people up to 720 m inside the area.
 */
export function doesWarningCoverPosition(warning: Warning, position: Position): boolean {
  const center = roundPosition(position, SUBSCRIPTION_GRID_DEG);
  return warning.polygons.some((rings) => {
    const edges = rings.flatMap((ring) =>
      listEdges(ring.map(([lon, lat]) => [lon - center.lon, lat - center.lat])),
    );
    // A cell that touches no edge is wholly inside or outside. The even-odd rule accounts for holes.
    return edges.some(doesEdgeTouchCell) || edges.filter(doesEdgeCrossEastwardRay).length % 2 === 1;
  });
}

/** Sorts the most severe first: tornado before thunderstorm warnings, then by descending damage threat. */
export function compareWarningSeverity(first: Warning, second: Warning): number {
  return (
    getDeliveryPriority(first) - getDeliveryPriority(second) || getThreatLevel(second) - getThreatLevel(first)
  );
}

function listEdges(closedRing: Vertex[]): Edge[] {
  return closedRing.flatMap<Edge>((start, index) => {
    const end = closedRing[index + 1];
    return end ? [[start, end]] : [];
  });
}

/** Separating axis test on the cell's two axes and the edge's normal. */
function doesEdgeTouchCell([[startX, startY], [endX, endY]]: Edge): boolean {
  const overlapsCell = (start: number, end: number): boolean =>
    Math.min(start, end) <= CELL_HALF_SIZE_DEG && Math.max(start, end) >= -CELL_HALF_SIZE_DEG;
  const edgeOffset = Math.abs(startX * endY - endX * startY);
  const cellExtent = CELL_HALF_SIZE_DEG * (Math.abs(endX - startX) + Math.abs(endY - startY));
  return overlapsCell(startX, endX) && overlapsCell(startY, endY) && edgeOffset <= cellExtent;
}

function doesEdgeCrossEastwardRay([[startX, startY], [endX, endY]]: Edge): boolean {
  const startsNorth = startY > 0;
  const endsNorth = endY > 0;
  return startsNorth !== endsNorth && startX - (startY * (endX - startX)) / (endY - startY) > 0;
}

import { type Position, roundPosition } from '@/domain/geo/position';

const GRID_STEP_DEG = 0.1;
const MIN_STRIKE_COUNT = 4;

/** The grid points around which `strikes` cluster. The fake radar draws its rain there. */
export function findStormPositions(strikes: Position[]): Position[] {
  const countsByGridPoint = new Map<string, number>();
  const positions = [];
  for (const strike of strikes) {
    const gridPoint = roundPosition(strike, GRID_STEP_DEG);
    const key = `${gridPoint.lat},${gridPoint.lon}`;
    const strikeCount = (countsByGridPoint.get(key) ?? 0) + 1;
    countsByGridPoint.set(key, strikeCount);
    if (strikeCount === MIN_STRIKE_COUNT) positions.push(gridPoint);
  }
  return positions;
}

import type { Viewport } from '@/domain/geo/camera';

import { selectStrikesBetween, type StrikeList } from './strike-list';

/** The known strikes at one instant. Strikes after `nowMs` are not shown. */
export interface Scene {
  strikes: StrikeList;
  nowMs: number;
}

/** `minAgeMs` is inclusive and `maxAgeMs` exclusive. */
export function selectStrikesByAge(
  { strikes, nowMs }: Scene,
  minAgeMs: number,
  maxAgeMs: number,
): StrikeList {
  return selectStrikesBetween(strikes, nowMs - maxAgeMs + 1, nowMs - minAgeMs + 1);
}

export function selectStrikesInView(strikes: StrikeList, viewport: Viewport): StrikeList {
  const halfWidth = viewport.width / viewport.worldSize / 2;
  const halfHeight = viewport.height / viewport.worldSize / 2;
  const west = viewport.centerMercatorX - halfWidth;
  const east = viewport.centerMercatorX + halfWidth;
  const north = viewport.centerMercatorY - halfHeight;
  const south = viewport.centerMercatorY + halfHeight;
  // This runs for every strike on Earth, so it compares bounds instead of projecting.
  // The last two conditions cover a view that extends across the antimeridian.
  return strikes.filter(
    ({ mercatorX, mercatorY }) =>
      mercatorY >= north &&
      mercatorY < south &&
      ((mercatorX >= west && mercatorX < east) || mercatorX >= west + 1 || mercatorX < east - 1),
  );
}

import { MIN_ZOOM, WORLD_SIZE_AT_ZOOM_0, type Viewport } from '@/domain/geo/camera';
import { clampToRange, interpolateLinear } from '@/domain/numbers';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';

const NEWEST_RADIUS_DP = 3.6;
const OLDEST_RADIUS_DP = 1.4;
const FULL_SIZE_ZOOM = 9;
const SCALE_AT_MIN_ZOOM = 0.5;

/** A strike's dot shrinks with age, fastest at first, and is smaller when zoomed out. */
export function computeDotRadiusDp(ageMs: number, viewport: Viewport): number {
  'worklet';
  const zoom = Math.log2(viewport.worldSize / WORLD_SIZE_AT_ZOOM_0);
  const zoomFraction = clampToRange((zoom - MIN_ZOOM) / (FULL_SIZE_ZOOM - MIN_ZOOM), 0, 1);
  const ageFraction = Math.cbrt(clampToRange(ageMs / MAX_STRIKE_AGE_MS, 0, 1));
  return (
    interpolateLinear(NEWEST_RADIUS_DP, OLDEST_RADIUS_DP, ageFraction) *
    interpolateLinear(SCALE_AT_MIN_ZOOM, 1, zoomFraction)
  );
}

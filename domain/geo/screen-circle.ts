import { projectPosition, type ScreenPoint, type Viewport } from './camera';
import { KM_PER_LATITUDE_DEGREE, type Position } from './position';

export interface ScreenCircle extends ScreenPoint {
  radius: number;
}

/**
 * The positions at `radiusKm` from `center`. The map's scale grows towards the poles, so the circle is
 * fitted between its northernmost and southernmost points instead of being drawn around `center`.
 */
export function projectCircle(viewport: Viewport, center: Position, radiusKm: number): ScreenCircle {
  'worklet';
  const radiusDeg = radiusKm / KM_PER_LATITUDE_DEGREE;
  const north = projectPosition(viewport, { lat: center.lat + radiusDeg, lon: center.lon });
  const south = projectPosition(viewport, { lat: center.lat - radiusDeg, lon: center.lon });
  return { x: north.x, y: (north.y + south.y) / 2, radius: (south.y - north.y) / 2 };
}

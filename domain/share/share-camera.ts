import {
  computeDpPerKm,
  createViewport,
  fitCamera,
  isPointInView,
  projectPosition,
  type Camera,
  type Size,
} from '@/domain/geo/camera';
import { computeDistanceKm, roundPosition, wrapLongitude, type Position } from '@/domain/geo/position';

const NEAR_HOME_KM = 50;
const GRID_STEP_DEG = 0.1;
const MAX_ZOOM_NEAR_HOME = 10;
/** A map moved to zoom 8 can report 7.999, which must not become 7 when the view is shared again. */
const ZOOM_TOLERANCE = 0.01;

/** The camera to share. Near `home` it moves to a grid point, because the default view is centred on home. */
export function computeShareCamera(camera: Camera, viewSize: Size, home: Position | null): Camera {
  const viewport = createViewport(camera, viewSize);
  const isNearHome =
    home &&
    (isPointInView(viewSize, projectPosition(viewport, home), 0) ||
      computeDistanceKm(camera, home) <= NEAR_HOME_KM);
  if (!isNearHome) return camera;

  // A fitted zoom depends on latitude, so even its integer part can differ within one grid cell.
  // Its scale in dp per km does not, so the same scale is fitted at the grid point before flooring.
  const gridPoint = roundPosition(camera, GRID_STEP_DEG);
  const { lat, lon, zoom } = fitCamera(gridPoint, 1, computeDpPerKm(viewport, camera.lat));
  return {
    lat,
    lon: wrapLongitude(lon),
    zoom: Math.min(Math.floor(zoom + ZOOM_TOLERANCE), MAX_ZOOM_NEAR_HOME),
  };
}

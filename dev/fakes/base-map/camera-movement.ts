import {
  createViewport,
  MAX_ZOOM,
  MIN_ZOOM,
  unprojectPoint,
  type Camera,
  type ScreenPoint,
  type Size,
} from '@/domain/geo/camera';
import {
  computeMercatorX,
  computeMercatorY,
  computeWrappedOffsetX,
  convertMercatorToPosition,
} from '@/domain/geo/mercator';
import { clampToRange, interpolateLinear } from '@/domain/numbers';

/** Moves the map by `offset` dp. */
export function panCamera(camera: Camera, size: Size, offset: ScreenPoint): Camera {
  const center = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
  return { ...unprojectPoint(createViewport(camera, size), center), zoom: camera.zoom };
}

/** Keeps the position under `point` where it is. */
export function zoomCamera(camera: Camera, size: Size, point: ScreenPoint, zoomDelta: number): Camera {
  const zoom = clampToRange(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const centeredOnPoint = { ...unprojectPoint(createViewport(camera, size), point), zoom };
  return panCamera(centeredOnPoint, size, { x: point.x - size.width / 2, y: point.y - size.height / 2 });
}

/** The camera at `progress`, from 0 to 1, of a flight. A long flight zooms out halfway. */
export function interpolateFlight(from: Camera, to: Camera, progress: number): Camera {
  const fraction = (1 - Math.cos(progress * Math.PI)) / 2;
  const startX = computeMercatorX(from.lon);
  const startY = computeMercatorY(from.lat);
  const offsetX = computeWrappedOffsetX(startX, computeMercatorX(to.lon));
  const offsetY = computeMercatorY(to.lat) - startY;
  const directZoom = interpolateLinear(from.zoom, to.zoom, fraction);
  const overviewZoom = clampToRange(1 - Math.log2(Math.hypot(offsetX, offsetY)), MIN_ZOOM, directZoom);
  return {
    ...convertMercatorToPosition(startX + offsetX * fraction, startY + offsetY * fraction),
    zoom: interpolateLinear(directZoom, overviewZoom, Math.sin(progress * Math.PI)),
  };
}

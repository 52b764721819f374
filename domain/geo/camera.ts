import { clampToRange } from '@/domain/numbers';

import {
  computeMercatorX,
  computeMercatorY,
  computeWrappedOffsetX,
  convertMercatorToPosition,
} from './mercator';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from './position';

/** At this zoom the world is larger than any phone screen, so each position is in view at most once. */
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 17;
export const WORLD_SIZE_AT_ZOOM_0 = 256;

export interface Camera extends Position {
  zoom: number;
}

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** In dp from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A camera and a view size, in the form that projection needs. */
export interface Viewport extends Size {
  centerMercatorX: number;
  centerMercatorY: number;
  /** Width of the whole world in dp. */
  worldSize: number;
}

export function createViewport(camera: Camera, size: Size): Viewport {
  'worklet';
  return {
    centerMercatorX: computeMercatorX(camera.lon),
    centerMercatorY: computeMercatorY(camera.lat),
    worldSize: WORLD_SIZE_AT_ZOOM_0 * 2 ** camera.zoom,
    width: size.width,
    height: size.height,
  };
}

export function projectMercator(viewport: Viewport, mercatorX: number, mercatorY: number): ScreenPoint {
  'worklet';
  return {
    x: viewport.width / 2 + computeWrappedOffsetX(viewport.centerMercatorX, mercatorX) * viewport.worldSize,
    y: viewport.height / 2 + (mercatorY - viewport.centerMercatorY) * viewport.worldSize,
  };
}

export function projectPosition(viewport: Viewport, position: Position): ScreenPoint {
  'worklet';
  return projectMercator(viewport, computeMercatorX(position.lon), computeMercatorY(position.lat));
}

export function unprojectPoint(viewport: Viewport, point: ScreenPoint): Position {
  'worklet';
  return convertMercatorToPosition(
    viewport.centerMercatorX + (point.x - viewport.width / 2) / viewport.worldSize,
    viewport.centerMercatorY + (point.y - viewport.height / 2) / viewport.worldSize,
  );
}

/** Length of the circle of latitude, which the map draws `worldSize` dp wide. */
function computeParallelLengthKm(lat: number): number {
  'worklet';
  return 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function computeDpPerKm(viewport: Viewport, lat: number): number {
  'worklet';
  return viewport.worldSize / computeParallelLengthKm(lat);
}

/** The camera at `center` on which `spanKm` measures `spanDp`. */
export function fitCamera(center: Position, spanKm: number, spanDp: number): Camera {
  const worldSize = (spanDp / spanKm) * computeParallelLengthKm(center.lat);
  const zoom = clampToRange(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_ZOOM);
  return { lat: center.lat, lon: center.lon, zoom };
}

/** A negative `marginDp` requires the point to be that far inside the edges. */
export function isPointInView(size: Size, point: ScreenPoint, marginDp: number): boolean {
  'worklet';
  return (
    Math.abs(point.x - size.width / 2) <= size.width / 2 + marginDp &&
    Math.abs(point.y - size.height / 2) <= size.height / 2 + marginDp
  );
}

export function expandViewport(viewport: Viewport, marginDp: number): Viewport {
  return { ...viewport, width: viewport.width + 2 * marginDp, height: viewport.height + 2 * marginDp };
}

import { NEARBY_RADIUS_KM } from '@/domain/strikes/nearby-activity';

import { createViewport, fitCamera, projectPosition, type Camera, type Size } from './camera';
import type { Position } from './position';

const OUTER_RING_TO_VIEW_WIDTH = 0.76;
const MAX_CENTER_OFFSET_DP = 24;
const MAX_ZOOM_OFFSET = 0.5;

/** Centres home and fits the outermost range ring. */
export function computeHomeCamera(home: Position, size: Size): Camera {
  return fitCamera(home, 2 * NEARBY_RADIUS_KM, OUTER_RING_TO_VIEW_WIDTH * Math.min(size.width, size.height));
}

export function isCameraAtHome(camera: Camera, home: Position, size: Size): boolean {
  const { x, y } = projectPosition(createViewport(camera, size), home);
  const centerOffsetDp = Math.hypot(x - size.width / 2, y - size.height / 2);
  const zoomOffset = Math.abs(camera.zoom - computeHomeCamera(home, size).zoom);
  return centerOffsetDp <= MAX_CENTER_OFFSET_DP && zoomOffset <= MAX_ZOOM_OFFSET;
}

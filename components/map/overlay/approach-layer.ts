import type { SkCanvas } from '@shopify/react-native-skia';

import { colors, strikeColors } from '@/components/theme';
import {
  computeDpPerKm,
  isPointInView,
  projectPosition,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '@/domain/geo/camera';
import { RADIANS_PER_DEGREE, type Position } from '@/domain/geo/position';

import { createGlowPaint, drawGlow } from './paints';

const RADIUS_TO_VIEW_WIDTH = 0.5;
/** The glow's centre is this far outside the view. */
const EDGE_OFFSET_DP = 16;
/** Further out, the edge of the view is a continent away from the storm. */
const MIN_DP_PER_KM = 0.4;
const OPACITY = 0.66;

// Translucent amber looks olive on the blue map, so the glow turns orange as it fades.
const glowPaint = createGlowPaint(colors.approach, strikeColors.recent);

/** The distance from `origin`, a point in the view, to its edge along the unit vector `direction`. */
function computeDistanceToEdge(size: Size, origin: ScreenPoint, direction: ScreenPoint): number {
  'worklet';
  const horizontalSpace = direction.x > 0 ? size.width - origin.x : origin.x;
  const verticalSpace = direction.y > 0 ? size.height - origin.y : origin.y;
  return Math.min(horizontalSpace / Math.abs(direction.x), verticalSpace / Math.abs(direction.y));
}

/** Lights the edge of the view at `bearingDeg` from the observer, while the observer is in view. */
export function drawApproachGlow(
  canvas: SkCanvas,
  viewport: Viewport,
  observer: Position,
  bearingDeg: number,
): void {
  'worklet';
  const origin = projectPosition(viewport, observer);
  if (!isPointInView(viewport, origin, -1) || computeDpPerKm(viewport, observer.lat) < MIN_DP_PER_KM) return;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const direction = { x: Math.sin(bearing), y: -Math.cos(bearing) };
  const distance = computeDistanceToEdge(viewport, origin, direction) + EDGE_OFFSET_DP;
  const glow = {
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
    radius: viewport.width * RADIUS_TO_VIEW_WIDTH,
  };
  drawGlow(canvas, glow, glowPaint, OPACITY);
}

import { Skia } from '@shopify/react-native-skia';

import { applyOpacity, colors } from '@/components/theme';
import { projectPosition } from '@/domain/geo/camera';
import { computeDistanceKm, type Position } from '@/domain/geo/position';
import type { Strike } from '@/domain/strikes/strike';
import { MAX_AUDIBLE_DISTANCE_KM } from '@/domain/thunder/propagation';

import type { Frame } from './frame';
import { createFillPaint, createStrokePaint, drawCircle } from './paints';
import { projectThunderRing } from './thunder-ring-layer';

const MARKER_RADIUS_DP = 10;
const RING_FILL_OPACITY = 0.05;

const outlinePaint = createStrokePaint(colors.white, 1.5);
const fillPaint = createFillPaint(colors.white);
const connectorPaint = createStrokePaint(applyOpacity(colors.accent, 0.8), 1.5);
connectorPaint.setPathEffect(Skia.PathEffect.MakeDash([1, 6]));

/** Emphasizes the selected strike and its ring, and connects it to an observer who can hear it. */
export function drawSelection(frame: Frame, strike: Strike, observer: Position | null): void {
  'worklet';
  const { canvas, viewport } = frame;
  const { x, y } = projectPosition(viewport, strike);
  if (observer && computeDistanceKm(observer, strike) <= MAX_AUDIBLE_DISTANCE_KM) {
    const observerPoint = projectPosition(viewport, observer);
    canvas.drawLine(x, y, observerPoint.x, observerPoint.y, connectorPaint);
  }
  const ring = projectThunderRing(frame, strike);
  if (ring) {
    drawCircle(canvas, ring, fillPaint, RING_FILL_OPACITY);
    drawCircle(canvas, ring, outlinePaint, 1);
  }
  drawCircle(canvas, { x, y, radius: MARKER_RADIUS_DP }, outlinePaint, 1);
}

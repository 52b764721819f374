import { colors } from '@/components/theme';
import { projectPosition } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { interpolateLinear } from '@/domain/numbers';
import { ARRIVAL_PULSE_DURATION_MS } from '@/domain/strikes/strike-animations';

import type { Frame } from './frame';
import { createFillPaint, createGlowPaint, createStrokePaint, drawCircle, drawGlow } from './paints';

const MARKER_RADIUS_DP = 7;
const GLOW_RADIUS_DP = 30;
const GLOW_OPACITY = 0.36;

const markerPaint = createFillPaint(colors.accent);
const outlinePaint = createStrokePaint(colors.white, 2);
const pulsePaint = createStrokePaint(colors.accent, 2);
const glowPaint = createGlowPaint(colors.accent);

/** Draws the home marker, which pulses when a ring reaches it. */
export function drawObserver(frame: Frame, observer: Position, arrivalTimesMs: number[]): void {
  'worklet';
  const { canvas, viewport, nowMs, isMotionReduced } = frame;
  const { x, y } = projectPosition(viewport, observer);
  drawGlow(canvas, { x, y, radius: GLOW_RADIUS_DP }, glowPaint, GLOW_OPACITY);
  for (const arrivalTimeMs of arrivalTimesMs) {
    const progress = (nowMs - arrivalTimeMs) / ARRIVAL_PULSE_DURATION_MS;
    if (isMotionReduced || progress < 0 || progress > 1) continue;
    const radius = interpolateLinear(MARKER_RADIUS_DP, GLOW_RADIUS_DP, Math.sqrt(progress));
    drawCircle(canvas, { x, y, radius }, pulsePaint, 1 - progress);
  }
  drawCircle(canvas, { x, y, radius: MARKER_RADIUS_DP }, markerPaint, 1);
  drawCircle(canvas, { x, y, radius: MARKER_RADIUS_DP }, outlinePaint, 1);
}

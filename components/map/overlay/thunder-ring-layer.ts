import { colors } from '@/components/theme';
import { isPointInView } from '@/domain/geo/camera';
import { projectCircle, type ScreenCircle } from '@/domain/geo/screen-circle';
import type { Strike } from '@/domain/strikes/strike';
import type { ThunderRing } from '@/domain/strikes/strike-animations';
import { computeRingRadiusKm, RING_LIFETIME_MS } from '@/domain/thunder/propagation';

import type { Frame } from './frame';
import { createStrokePaint, drawCircle } from './paints';

const MIN_RADIUS_DP = 3;
const INITIAL_OPACITY = 0.56;

const ringPaint = createStrokePaint(colors.thunderRing, 1);

/** Returns null for a ring that has expired, is too small to see, or is outside the view. */
export function projectThunderRing({ viewport, nowMs }: Frame, strike: Strike): ScreenCircle | null {
  'worklet';
  if (nowMs - strike.timeMs >= RING_LIFETIME_MS) return null;
  const circle = projectCircle(viewport, strike, computeRingRadiusKm(strike.timeMs, nowMs));
  return circle.radius >= MIN_RADIUS_DP && isPointInView(viewport, circle, circle.radius) ? circle : null;
}

export function drawThunderRings(frame: Frame, rings: ThunderRing[]): void {
  'worklet';
  for (const { strike, prominence } of rings) {
    const circle = projectThunderRing(frame, strike);
    if (!circle) continue;
    const remainingFraction = 1 - (frame.nowMs - strike.timeMs) / RING_LIFETIME_MS;
    drawCircle(frame.canvas, circle, ringPaint, INITIAL_OPACITY * prominence * remainingFraction ** 1.5);
  }
}

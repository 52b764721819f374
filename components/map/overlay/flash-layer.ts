import { strikeColors } from '@/components/theme';
import { projectMercator } from '@/domain/geo/camera';
import { FLASH_MAX_AGE_MS } from '@/domain/strikes/strike-age';
import type { StrikeList } from '@/domain/strikes/strike-list';

import { computeDotRadiusDp } from './dot-size';
import type { Frame } from './frame';
import { createFillPaint, createGlowPaint, drawCircle, drawGlow } from './paints';

const HALO_DURATION_MS = 1100;
/** Radii are multiples of the dot's radius. The burst adds to the steady halo and decays. */
const STEADY_HALO = { radius: 4.5, opacity: 0.3 };
const HALO_BURST = { radius: 6, opacity: 0.6 };

const dotPaint = createFillPaint(strikeColors.flash);
const haloPaint = createGlowPaint(strikeColors.flash);

/** Draws the white dots. After 10 s each uncovers its yellow dot in the trail. */
export function drawFlashes({ canvas, viewport, nowMs, isMotionReduced }: Frame, strikes: StrikeList): void {
  'worklet';
  const radius = computeDotRadiusDp(0, viewport);
  for (const strike of strikes) {
    if (nowMs - strike.timeMs >= FLASH_MAX_AGE_MS) continue;
    const { x, y } = projectMercator(viewport, strike.mercatorX, strike.mercatorY);
    const haloProgress = (nowMs - strike.receivedAtMs) / HALO_DURATION_MS;
    const burst = isMotionReduced || haloProgress < 0 || haloProgress > 1 ? 0 : (1 - haloProgress) ** 2;
    const haloRadius = radius * (STEADY_HALO.radius + burst * HALO_BURST.radius);
    drawGlow(
      canvas,
      { x, y, radius: haloRadius },
      haloPaint,
      STEADY_HALO.opacity + burst * HALO_BURST.opacity,
    );
    drawCircle(canvas, { x, y, radius }, dotPaint, 1);
  }
}

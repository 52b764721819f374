import type { Position } from '@/domain/geo/position';
import type { Strike } from '@/domain/strikes/strike';
import type { StrikeAnimations } from '@/domain/strikes/strike-animations';
import type { WindParticle } from '@/domain/weather/wind-particles';

import { drawFlashes } from './flash-layer';
import type { Frame } from './frame';
import { drawObserver } from './observer-layer';
import { drawRangeRings, type RangeRings } from './range-ring-layer';
import { drawSelection } from './selection-layer';
import { drawThunderRings } from './thunder-ring-layer';
import { drawWind } from './wind-layer';

export interface AnimatedLayers extends StrikeAnimations {
  observer: Position | null;
  rangeRings: RangeRings | null;
  selectedStrike?: Strike;
  windParticles?: WindParticle[];
}

/** All the JavaScript of one animation frame, from the bottom layer to the top. */
export function drawAnimatedLayers(frame: Frame, layers: AnimatedLayers): void {
  'worklet';
  const { observer, rangeRings, selectedStrike, windParticles } = layers;
  if (windParticles && !frame.isMotionReduced) drawWind(frame, windParticles);
  drawThunderRings(frame, layers.rings);
  if (observer && rangeRings) drawRangeRings(frame, observer, rangeRings);
  drawFlashes(frame, layers.flashes);
  if (selectedStrike) drawSelection(frame, selectedStrike, observer);
  if (observer) drawObserver(frame, observer, layers.arrivalTimesMs);
}

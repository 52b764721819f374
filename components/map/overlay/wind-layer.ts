import { PointMode, StrokeCap } from '@shopify/react-native-skia';

import { colors } from '@/components/theme';
import { projectMercator, type ScreenPoint } from '@/domain/geo/camera';
import { computeTrackPoint, type WindParticle } from '@/domain/weather/wind-particles';

import type { Frame } from './frame';
import { createStrokePaint } from './paints';

const LIFETIME_MS = 3600;
const SEGMENT_COUNT = 3;
/** The fraction of a particle's track that one segment of its trail covers. */
const SEGMENT_LENGTH = 0.11;
/** Segments are grouped by opacity, so that a frame needs one draw call a level. */
const OPACITY_LEVEL_COUNT = 6;
const MAX_OPACITY = 0.4;

const linePaint = createStrokePaint(colors.wind, 1);
linePaint.setStrokeCap(StrokeCap.Butt);

export function drawWind({ canvas, viewport, nowMs }: Frame, particles: WindParticle[]): void {
  'worklet';
  const pointsByLevel = Array.from({ length: OPACITY_LEVEL_COUNT + 1 }, (): ScreenPoint[] => []);
  for (const particle of particles) {
    const start = projectMercator(viewport, particle.mercatorX, particle.mercatorY);
    const progress = (nowMs / LIFETIME_MS + particle.phase) % 1;
    // The particle fades in and out over its lifetime, and its trail fades towards the tail.
    const headLevel = Math.sin(progress * Math.PI) * OPACITY_LEVEL_COUNT;
    let front = computeTrackPoint(particle, start, progress);
    for (let segmentIndex = 0; segmentIndex < SEGMENT_COUNT; segmentIndex++) {
      const level = Math.round(headLevel * (1 - segmentIndex / SEGMENT_COUNT));
      if (level === 0) break;
      const back = computeTrackPoint(particle, start, progress - (segmentIndex + 1) * SEGMENT_LENGTH);
      pointsByLevel[level]?.push(front, back);
      front = back;
    }
  }
  pointsByLevel.forEach((points, level) => {
    // The native drawPoints throws on an empty array.
    if (points.length === 0) return;
    linePaint.setAlphaf((MAX_OPACITY * level) / OPACITY_LEVEL_COUNT);
    canvas.drawPoints(PointMode.Lines, points, linePaint);
  });
}

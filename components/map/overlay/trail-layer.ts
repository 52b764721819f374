import {
  BlendMode,
  PointMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';

import { colors, strikeColors } from '@/components/theme';
import { expandViewport, projectMercator, type Viewport } from '@/domain/geo/camera';
import { interpolateLinear } from '@/domain/numbers';
import type { Scene } from '@/domain/strikes/scene';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { getAgeCategory, type AgeCategory } from '@/domain/strikes/strike-age';
import { buildTrail, type TrailBand } from '@/domain/strikes/trail';

import { computeDotRadiusDp } from './dot-size';
import { createStrokePaint } from './paints';

/** A recording extends this far beyond each edge of the view, so that a pan reveals no empty area. */
const MARGIN_DP = 240;
const MAX_ZOOM_DRIFT = 0.5;
const OLDEST_OPACITY = 0.6;
const GLOW_OPACITIES: Record<AgeCategory, number> = { flash: 0.3, fresh: 0.3, recent: 0.12, old: 0 };
const GLOW_TO_DOT_RATIO = 2.6;
const GLOW_BLUR_DP = 5;

const recorder = Skia.PictureRecorder();
const dotPaint = createStrokePaint(colors.white, 1);
const glowPaint = createStrokePaint(colors.approach, 1);
glowPaint.setBlendMode(BlendMode.Plus);
const glowLayerPaint = Skia.Paint();
glowLayerPaint.setAlphaf(0.55);
glowLayerPaint.setImageFilter(Skia.ImageFilter.MakeBlur(GLOW_BLUR_DP, GLOW_BLUR_DP, TileMode.Decal));

/** The hour of strikes, recorded on the JavaScript thread for one viewport. A pan only transforms it. */
export interface TrailRecording {
  picture: SkPicture;
  viewport: Viewport;
}

function drawBandGlows(canvas: SkCanvas, bands: TrailBand[], viewport: Viewport): void {
  canvas.saveLayer(glowLayerPaint);
  for (const { meanAgeMs, points } of bands) {
    const opacity = GLOW_OPACITIES[getAgeCategory(meanAgeMs)];
    if (opacity === 0) continue;
    glowPaint.setAlphaf(opacity);
    glowPaint.setStrokeWidth(2 * GLOW_TO_DOT_RATIO * computeDotRadiusDp(meanAgeMs, viewport));
    canvas.drawPoints(PointMode.Points, points, glowPaint);
  }
  canvas.restore();
}

function drawBandDots(canvas: SkCanvas, bands: TrailBand[], viewport: Viewport): void {
  for (const { meanAgeMs, points } of bands) {
    dotPaint.setColor(Skia.Color(strikeColors[getAgeCategory(meanAgeMs)]));
    dotPaint.setAlphaf(interpolateLinear(1, OLDEST_OPACITY, meanAgeMs / MAX_STRIKE_AGE_MS));
    dotPaint.setStrokeWidth(2 * computeDotRadiusDp(meanAgeMs, viewport));
    canvas.drawPoints(PointMode.Points, points, dotPaint);
  }
}

export function recordTrail(scene: Scene, visibleViewport: Viewport): TrailRecording {
  const viewport = expandViewport(visibleViewport, MARGIN_DP);
  const bands = buildTrail(scene, viewport);
  const canvas = recorder.beginRecording();
  drawBandGlows(canvas, bands, viewport);
  drawBandDots(canvas, bands, viewport);
  return { picture: recorder.finishRecordingAsPicture(), viewport };
}

/** True once the camera has used up half of the recording's margin, or would scale its dots visibly. */
export function needsNewRecording(recorded: Viewport, current: Viewport): boolean {
  'worklet';
  const center = projectMercator(current, recorded.centerMercatorX, recorded.centerMercatorY);
  const panDistanceDp = Math.hypot(center.x - current.width / 2, center.y - current.height / 2);
  const zoomDrift = Math.abs(Math.log2(current.worldSize / recorded.worldSize));
  return panDistanceDp > MARGIN_DP / 2 || zoomDrift > MAX_ZOOM_DRIFT;
}

export function drawTrail(canvas: SkCanvas, viewport: Viewport, recording: TrailRecording): void {
  'worklet';
  const recorded = recording.viewport;
  const center = projectMercator(viewport, recorded.centerMercatorX, recorded.centerMercatorY);
  const scale = viewport.worldSize / recorded.worldSize;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(scale, scale);
  canvas.translate(-recorded.width / 2, -recorded.height / 2);
  canvas.drawPicture(recording.picture);
  canvas.restore();
}

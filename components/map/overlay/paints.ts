import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import { applyOpacity } from '@/components/theme';
import type { ScreenCircle } from '@/domain/geo/screen-circle';

// Each layer creates its paints once and only changes their opacity, so a frame allocates no native object.

export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color: string, strokeWidth: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** From the centre to the edge. They approximate a Gaussian falloff. */
const GLOW_OPACITIES = [1, 0.72, 0.32, 0.09, 0];

/** A radial gradient of radius 1 around the origin, for `drawGlow`. */
export function createGlowPaint(centerColor: string, outerColor = centerColor): SkPaint {
  const paint = Skia.Paint();
  const gradientColors = GLOW_OPACITIES.map((opacity) =>
    Skia.Color(applyOpacity(opacity > 0.5 ? centerColor : outerColor, opacity)),
  );
  paint.setShader(Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, gradientColors, null, TileMode.Clamp));
  return paint;
}

export function drawCircle(canvas: SkCanvas, circle: ScreenCircle, paint: SkPaint, opacity: number): void {
  'worklet';
  paint.setAlphaf(opacity);
  canvas.drawCircle(circle.x, circle.y, circle.radius, paint);
}

export function drawGlow(canvas: SkCanvas, circle: ScreenCircle, glowPaint: SkPaint, opacity: number): void {
  'worklet';
  canvas.save();
  canvas.translate(circle.x, circle.y);
  canvas.scale(circle.radius, circle.radius);
  drawCircle(canvas, { x: 0, y: 0, radius: 1 }, glowPaint, opacity);
  canvas.restore();
}

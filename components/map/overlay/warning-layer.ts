import { FillType, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { applyOpacity, warningColors } from '@/components/theme';
import { projectPosition, type ScreenPoint, type Viewport } from '@/domain/geo/camera';
import type { Warning, WarningEvent } from '@/domain/warnings/warning';

import { createFillPaint, createStrokePaint } from './paints';

function createAreaPaints(event: WarningEvent): SkPaint[] {
  const { accent } = warningColors[event];
  return [createFillPaint(applyOpacity(accent, 0.13)), createStrokePaint(accent, 1.75)];
}

const paintsByEvent: Record<WarningEvent, SkPaint[]> = {
  'Tornado Warning': createAreaPaints('Tornado Warning'),
  'Severe Thunderstorm Warning': createAreaPaints('Severe Thunderstorm Warning'),
};
const pathBuilder = Skia.PathBuilder.Make();

function isOutlineInView(viewport: Viewport, outline: ScreenPoint[]): boolean {
  'worklet';
  const xValues = outline.map(({ x }) => x);
  const yValues = outline.map(({ y }) => y);
  const left = Math.min(...xValues);
  const right = Math.max(...xValues);
  // On the opposite side of Earth, the vertices of one outline project to both sides of the view.
  if (right - left > viewport.worldSize / 2) return false;
  return (
    right > 0 && left < viewport.width && Math.max(...yValues) > 0 && Math.min(...yValues) < viewport.height
  );
}

/** `warnings` are sorted most severe first, and that one is drawn on top. */
export function drawWarningAreas(canvas: SkCanvas, viewport: Viewport, warnings: Warning[]): void {
  'worklet';
  for (const { event, polygons } of [...warnings].reverse()) {
    const outlines = polygons
      .flat()
      .map((ring) => ring.map(([lon, lat]) => projectPosition(viewport, { lat, lon })))
      .filter((outline) => isOutlineInView(viewport, outline));
    if (outlines.length === 0) continue;
    outlines.forEach((outline) => pathBuilder.addPoly(outline, true));
    const path = pathBuilder.setFillType(FillType.EvenOdd).detach();
    paintsByEvent[event].forEach((paint) => canvas.drawPath(path, paint));
    path.dispose();
  }
}

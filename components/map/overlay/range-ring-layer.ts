import { ClipOp, type SkFont } from '@shopify/react-native-skia';

import { colors } from '@/components/theme';
import { formatWholeDistance } from '@/domain/format/distance';
import { isPointInView } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { projectCircle } from '@/domain/geo/screen-circle';
import type { Units } from '@/domain/settings';
import { RANGE_RING_RADII_KM } from '@/domain/strikes/nearby-activity';

import type { Frame } from './frame';
import { createFillPaint, createStrokePaint, drawCircle } from './paints';

export const LABEL_FONT_SIZE = 12;
const LABEL_PADDING_DP = 5;
const RING_OPACITY = 0.32;
const MIN_RADIUS_DP = 12;
const MIN_LABELLED_RADIUS_DP = 21;

const ringPaint = createStrokePaint(colors.accent, 1.3);
const labelPaint = createFillPaint(colors.accent);
const labelOutlinePaint = createStrokePaint(colors.background, 3);

export interface RangeRings {
  font: SkFont;
  rings: { radiusKm: number; label: string; labelWidth: number }[];
}

export function layOutRangeRings(font: SkFont, units: Units): RangeRings {
  const rings = RANGE_RING_RADII_KM.map((radiusKm) => {
    const label = formatWholeDistance(radiusKm, units);
    const labelWidth = font.getGlyphWidths(font.getGlyphIDs(label)).reduce((sum, width) => sum + width, 0);
    return { radiusKm, label, labelWidth };
  });
  return { font, rings };
}

export function drawRangeRings(
  { canvas, viewport }: Frame,
  center: Position,
  { font, rings }: RangeRings,
): void {
  'worklet';
  for (const { radiusKm, label, labelWidth } of rings) {
    const circle = projectCircle(viewport, center, radiusKm);
    if (circle.radius < MIN_RADIUS_DP || !isPointInView(viewport, circle, circle.radius)) continue;
    canvas.save();
    if (circle.radius >= MIN_LABELLED_RADIUS_DP) {
      const left = circle.x - labelWidth / 2;
      const baseline = circle.y + circle.radius + LABEL_FONT_SIZE / 3;
      canvas.drawText(label, left, baseline, labelOutlinePaint, font);
      canvas.drawText(label, left, baseline, labelPaint, font);
      const labelBounds = {
        x: left - LABEL_PADDING_DP,
        y: baseline - LABEL_FONT_SIZE,
        width: labelWidth + 2 * LABEL_PADDING_DP,
        height: LABEL_FONT_SIZE,
      };
      canvas.clipRect(labelBounds, ClipOp.Difference, false);
    }
    drawCircle(canvas, circle, ringPaint, RING_OPACITY);
    canvas.restore();
  }
}

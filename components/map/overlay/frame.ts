import type { SkCanvas } from '@shopify/react-native-skia';

import type { Viewport } from '@/domain/geo/camera';

/** What every animated layer needs to draw one frame. */
export interface Frame {
  canvas: SkCanvas;
  viewport: Viewport;
  nowMs: number;
  isMotionReduced: boolean;
}

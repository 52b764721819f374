import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { radarColors } from '@/components/theme';
import { projectMercator, type Viewport } from '@/domain/geo/camera';
import type { TileIndex } from '@/domain/weather/radar';

export interface RadarTile extends TileIndex {
  /** Its grey level is the rain's intensity. */
  image: SkImage;
}

export interface RadarLayer {
  tiles: RadarTile[];
  opacity: number;
}

/** A colour matrix that maps grey levels to the theme's ramp and keeps alpha. */
function createRampMatrix(): number[] {
  const lightest = Skia.Color(radarColors.light);
  const heaviest = Skia.Color(radarColors.heavy);
  const colorRows = [...lightest.slice(0, 3)].flatMap((start, channel) => [
    (heaviest[channel] ?? 0) - start,
    0,
    0,
    0,
    start,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}

const tilePaint = Skia.Paint();
// Antialiased edges would show as seams between tiles.
tilePaint.setAntiAlias(false);
tilePaint.setColorFilter(Skia.ColorFilter.MakeMatrix(createRampMatrix()));

export function drawRadar(canvas: SkCanvas, viewport: Viewport, { tiles, opacity }: RadarLayer): void {
  'worklet';
  tilePaint.setAlphaf(opacity);
  for (const { z, x, y, image } of tiles) {
    const tilesPerSide = 2 ** z;
    const size = viewport.worldSize / tilesPerSide;
    const center = projectMercator(viewport, (x + 0.5) / tilesPerSide, (y + 0.5) / tilesPerSide);
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    const destination = { x: center.x - size / 2, y: center.y - size / 2, width: size, height: size };
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None, tilePaint);
  }
}

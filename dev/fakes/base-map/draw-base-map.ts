import { applyOpacity, mapColors, typography } from '@/components/theme';
import {
  createViewport,
  isPointInView,
  projectMercator,
  projectPosition,
  type Camera,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '@/domain/geo/camera';
import type { City } from '@/domain/places/place';

import type { Geography, Outline } from './geography';

const DETAIL_MIN_ZOOM = 6;
const LABEL_SPACING = { x: 104, y: 52 };
const MAX_LABEL_LENGTH = 16;
/** From this zoom a label is below its city, clear of the pin in Set home. Further out it is above. */
const LABEL_BELOW_MIN_ZOOM = 10;
/** Each zoom level labels cities that are this many times smaller. */
const POPULATION_RATIO_PER_ZOOM = 4;
const MIN_POPULATION_AT_ZOOM_8 = 3000;

function drawOutlines(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  outlines: Outline[],
  style: { stroke: string; fill?: string },
): void {
  for (const { centerX, centerY, extent, getPath } of outlines) {
    const center = projectMercator(viewport, centerX, centerY);
    if (!isPointInView(viewport, center, extent * viewport.worldSize)) continue;
    context.save();
    context.translate(center.x, center.y);
    context.scale(viewport.worldSize, viewport.worldSize);
    if (style.fill) {
      context.fillStyle = style.fill;
      context.fill(getPath());
    }
    // One device pixel, which the browser draws much faster than any wider line.
    context.lineWidth = 0.99 / viewport.worldSize / devicePixelRatio;
    context.strokeStyle = style.stroke;
    context.stroke(getPath());
    context.restore();
  }
}

/** `cities` are sorted largest first, so a large city displaces its neighbours. */
function drawCityLabels(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  cities: City[],
  zoom: number,
): void {
  const minPopulation = MIN_POPULATION_AT_ZOOM_8 * POPULATION_RATIO_PER_ZOOM ** (8 - zoom);
  const labelPoints: ScreenPoint[] = [];
  const isCrowded = ({ x, y }: ScreenPoint): boolean =>
    labelPoints.some(
      (other) => Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y,
    );

  context.font = `${typography.footnote.fontSize}px ${typography.footnote.fontFamily}`;
  context.textAlign = 'center';
  context.fillStyle = mapColors.label;
  for (const city of cities) {
    if (city.population < minPopulation) break;
    const point = projectPosition(viewport, city);
    if (!isPointInView(viewport, point, -36) || city.name.length > MAX_LABEL_LENGTH || isCrowded(point))
      continue;
    labelPoints.push(point);
    context.fillText(city.name, point.x, point.y + (zoom >= LABEL_BELOW_MIN_ZOOM ? 20 : -14));
  }
}

export function drawBaseMap(
  canvas: HTMLCanvasElement,
  camera: Camera,
  size: Size,
  geography: Geography,
  cities: City[],
): void {
  // Setting the size also clears the canvas and its transform.
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  // Without a GPU, as in the browser tests, a software canvas is faster than an emulated one.
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  const viewport = createViewport(camera, size);
  const isDetailed = camera.zoom >= DETAIL_MIN_ZOOM;

  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = mapColors.water;
  context.fillRect(0, 0, size.width, size.height);
  const countries = isDetailed ? geography.countries : geography.coarseCountries;
  drawOutlines(context, viewport, countries, { stroke: mapColors.border, fill: mapColors.land });
  if (isDetailed)
    drawOutlines(context, viewport, geography.counties, {
      stroke: applyOpacity(mapColors.border, Math.min(0.35 * devicePixelRatio, 1)),
    });
  drawOutlines(context, viewport, geography.states, { stroke: mapColors.border });
  drawCityLabels(context, viewport, cities, camera.zoom);
}

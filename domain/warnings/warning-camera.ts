import { fitCamera, type Camera, type Size } from '@/domain/geo/camera';
import { computeDistanceKm } from '@/domain/geo/position';

import type { Warning } from './warning';

const AREA_TO_VIEW_RATIO = 0.85;

/** The camera that shows the whole warned area, or null for a warning without polygons. */
export function computeWarningCamera({ polygons }: Warning, size: Size): Camera | null {
  const vertices = polygons.flat(2).map(([lon, lat]) => ({ lat, lon }));
  if (vertices.length === 0) return null;
  const computeMidrange = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const center = {
    lat: computeMidrange(vertices.map(({ lat }) => lat)),
    lon: computeMidrange(vertices.map(({ lon }) => lon)),
  };
  const radiusKm = Math.max(...vertices.map((vertex) => computeDistanceKm(center, vertex)));
  return fitCamera(center, 2 * radiusKm, AREA_TO_VIEW_RATIO * Math.min(size.width, size.height));
}

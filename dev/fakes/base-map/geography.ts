import type { MultiPolygon, Polygon, Position as Coordinates } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { computeMercatorX, computeMercatorY, computeWrappedOffsetX } from '@/domain/geo/mercator';

/** A polygon's outer ring, in Mercator coordinates relative to the centre of its bounds. */
export interface Outline {
  centerX: number;
  centerY: number;
  /** Half of the longer side of the bounds. */
  extent: number;
  getPath: () => Path2D;
}

export type Geography = Record<'coarseCountries' | 'countries' | 'states' | 'counties', Outline[]>;

function computeRange(values: number[]): { center: number; extent: number } {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return { center: (minimum + maximum) / 2, extent: (maximum - minimum) / 2 };
}

function createOutline(ring: Coordinates[]): Outline {
  // Each x continues from the previous one, so that a ring which crosses the antimeridian stays in one piece.
  let currentX = 0.5;
  const xValues = ring.map(
    ([lon = 0]) => (currentX += computeWrappedOffsetX(currentX, computeMercatorX(lon))),
  );
  const yValues = ring.map(([, lat = 0]) => computeMercatorY(lat));
  const xRange = computeRange(xValues);
  const yRange = computeRange(yValues);

  function createPath(): Path2D {
    const path = new Path2D();
    xValues.forEach((x, index) => path.lineTo(x - xRange.center, (yValues[index] ?? 0) - yRange.center));
    return path;
  }

  let cachedPath: Path2D | undefined;
  return {
    centerX: xRange.center,
    centerY: yRange.center,
    extent: Math.max(xRange.extent, yRange.extent),
    getPath: () => (cachedPath ??= createPath()),
  };
}

async function loadOutlines(fileName: string, objectName: string): Promise<Outline[]> {
  const topology = (await (await fetch(`/vendor/${fileName}`)).json()) as Topology;
  return feature(topology, topology.objects[objectName] as GeometryCollection)
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .flatMap((rings) => rings.slice(0, 1).map(createOutline));
}

/** Natural Earth countries, and US Census states and counties. */
export async function loadGeography(): Promise<Geography> {
  const [coarseCountries, countries, states, counties] = await Promise.all([
    loadOutlines('countries-50m.json', 'countries'),
    loadOutlines('countries-10m.json', 'countries'),
    loadOutlines('counties-10m.json', 'states'),
    loadOutlines('counties-10m.json', 'counties'),
  ]);
  return { coarseCountries, countries, states, counties };
}

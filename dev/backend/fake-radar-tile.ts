import { computeMercatorX, computeMercatorY } from '@/domain/geo/mercator';
import { EARTH_RADIUS_KM, type Position } from '@/domain/geo/position';
import type { TileIndex } from '@/domain/weather/radar';
import { encodeIntensityTile } from '@/server/weather/intensity-tile';

import { computeFractalNoise } from './fake-radar-noise';

// Distances are in the Web Mercator plane, so they are true only at the equator.

const TILE_SIZE_PX = 512;
const WORLD_SIZE_KM = 2 * Math.PI * EARTH_RADIUS_KM;
/** Each storm is a narrow convective core inside a wide area of stratiform rain. */
const CONVECTIVE_CORE = { peakDbz: 27, radiusKm: 17 };
const STRATIFORM_AREA = { peakDbz: 46, radiusKm: 105 };
/** So low that noise alone never reaches a visible echo. */
const BACKGROUND_DBZ = -22;
const MAX_ECHO_DISTANCE_KM = 2 * STRATIFORM_AREA.radiusKm;
const NOISE_AMPLITUDE_DBZ = 26;
const NOISE_FEATURE_SIZE_KM = 42;

interface PlanePoint {
  xKm: number;
  yKm: number;
}

/** Reflectivity depends only on the position, so tiles are seamless across edges and zoom levels. */
export function renderFakeRadarTile({ z, x, y }: TileIndex, stormPositions: Position[]): Buffer {
  const tileSizeKm = WORLD_SIZE_KM / 2 ** z;
  const storms = stormPositions.map(({ lat, lon }) => ({
    xKm: computeMercatorX(lon) * WORLD_SIZE_KM,
    yKm: computeMercatorY(lat) * WORLD_SIZE_KM,
  }));
  const tileCenter = { xKm: (x + 0.5) * tileSizeKm, yKm: (y + 0.5) * tileSizeKm };
  const nearbyStorms = storms.filter(
    (storm) => computeNearestDistanceKm(tileCenter, [storm]) < tileSizeKm + MAX_ECHO_DISTANCE_KM,
  );
  return encodeIntensityTile(TILE_SIZE_PX, (column, row) => {
    const xKm = (x + (column + 0.5) / TILE_SIZE_PX) * tileSizeKm;
    const yKm = (y + (row + 0.5) / TILE_SIZE_PX) * tileSizeKm;
    return computeReflectivityDbz({ xKm, yKm }, nearbyStorms);
  });
}

function computeReflectivityDbz(point: PlanePoint, storms: PlanePoint[]): number {
  const distanceKm = computeNearestDistanceKm(point, storms);
  if (distanceKm > MAX_ECHO_DISTANCE_KM) return BACKGROUND_DBZ;
  const noise = computeFractalNoise(point.xKm / NOISE_FEATURE_SIZE_KM, point.yKm / NOISE_FEATURE_SIZE_KM);
  const stormDbz =
    computeGaussianDbz(CONVECTIVE_CORE, distanceKm) + computeGaussianDbz(STRATIFORM_AREA, distanceKm);
  return Math.round(BACKGROUND_DBZ + stormDbz + NOISE_AMPLITUDE_DBZ * noise);
}

function computeNearestDistanceKm({ xKm, yKm }: PlanePoint, storms: PlanePoint[]): number {
  let minSquaredDistance = Infinity;
  for (const storm of storms) {
    minSquaredDistance = Math.min(minSquaredDistance, (storm.xKm - xKm) ** 2 + (storm.yKm - yKm) ** 2);
  }
  return Math.sqrt(minSquaredDistance);
}

function computeGaussianDbz({ peakDbz, radiusKm }: typeof CONVECTIVE_CORE, distanceKm: number): number {
  return peakDbz * Math.exp(-((distanceKm / radiusKm) ** 2));
}

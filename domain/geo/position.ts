import { z } from 'zod';

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Position {
  lat: number;
  lon: number;
}

/** Maps any longitude to the range from -180 (inclusive) to 180 (exclusive). */
export function wrapLongitude(lon: number): number {
  'worklet';
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Haversine distance. */
export function computeDistanceKm(from: Position, to: Position): number {
  'worklet';
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from north, from 0 to 360. */
export function computeBearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function computeDestination(from: Position, distanceKm: number, bearingDeg: number): Position {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const latSine = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Encloses every position within `radiusKm`. Near the antimeridian, `west` or `east` lies beyond ±180. */
export function computeBoundingBox(
  { lat, lon }: Position,
  radiusKm: number,
): Record<'south' | 'north' | 'west' | 'east', number> {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonSpan = latSpan / Math.cos(Math.min(Math.abs(lat) + latSpan, 90) * RADIANS_PER_DEGREE);
  return { south: lat - latSpan, north: lat + latSpan, west: lon - lonSpan, east: lon + lonSpan };
}

/** Rounds to a grid. `stepDeg` must divide one degree, so that the result has no floating-point noise. */
export function roundPosition(position: Position, stepDeg: number): Position {
  const stepsPerDegree = Math.round(1 / stepDeg);
  // Adding 0 converts -0 to 0.
  const roundDegrees = (degrees: number): number => Math.round(degrees * stepsPerDegree) / stepsPerDegree + 0;
  return { lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) };
}

import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@/domain/geo/camera';
import { latitudeSchema, longitudeSchema, roundPosition, wrapLongitude } from '@/domain/geo/position';
import { clampToRange } from '@/domain/numbers';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

export const SHARE_LINK_PATH = '/storm';

const LINK_LIFETIME_MS = DAY_MS;
/** On a cold start nowMs is still the device's time, which can be behind the sender's clock. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** About 1 m, or 1 dp at MAX_ZOOM. */
const COORDINATE_STEP_DEG = 0.00001;
const FALLBACK_ZOOM = 7;

export interface ShareLink {
  camera: Camera;
  timeMs: number;
}

/** As expo-router and Fastify give them: a repeated parameter is an array. */
export type QueryParameters = Record<string, string | string[] | undefined>;

/** `expired` and `malformed` open the live view at `camera`. `unusable` has no valid coordinates. */
export type ParsedShareLink =
  | ({ status: 'valid' } & ShareLink)
  | ({ status: 'expired' } & ShareLink)
  | { status: 'malformed'; camera: Camera }
  | { status: 'unusable' };

// z.coerce.number() would also accept "", " " and "0x10".
const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);
const zoomSchema = z.number().min(MIN_ZOOM).max(MAX_ZOOM);
const timeMsSchema = z.int().nonnegative();

/** Uses the first value of a repeated parameter, because messaging apps append theirs. */
function parseNumber(parameter: QueryParameters[string], schema: z.ZodType<number, number>): number | null {
  const [firstValue] = [parameter].flat();
  return decimalSchema.pipe(schema).safeParse(firstValue).data ?? null;
}

export function parseShareLink(parameters: QueryParameters, nowMs: number): ParsedShareLink {
  const lat = parseNumber(parameters.lat, latitudeSchema);
  const lon = parseNumber(parameters.lon, longitudeSchema);
  const zoom = parseNumber(parameters.zoom, zoomSchema);
  const timeMs = parseNumber(parameters.t, timeMsSchema);
  if (lat === null || lon === null) return { status: 'unusable' };

  const camera = { lat, lon, zoom: zoom ?? FALLBACK_ZOOM };
  if (zoom === null || timeMs === null || timeMs - nowMs > MAX_CLOCK_SKEW_MS) {
    return { status: 'malformed', camera };
  }
  return { status: nowMs - timeMs > LINK_LIFETIME_MS ? 'expired' : 'valid', camera, timeMs };
}

/** A query without `timeMs` opens the live view. */
export function createShareQuery(camera: Camera, timeMs?: number): string {
  const { lat, lon } = roundPosition({ ...camera, lon: wrapLongitude(camera.lon) }, COORDINATE_STEP_DEG);
  // The base map derives zoom from its visible bounds, so the value can be slightly out of range.
  const zoom = Number(clampToRange(camera.zoom, MIN_ZOOM, MAX_ZOOM).toFixed(2));
  const cameraQuery = `lat=${lat}&lon=${lon}&zoom=${zoom}`;
  return timeMs === undefined ? cameraQuery : `${cameraQuery}&t=${Math.round(timeMs)}`;
}

export function createShareUrl(publicUrl: string, { camera, timeMs }: ShareLink): string {
  return new URL(`${SHARE_LINK_PATH}?${createShareQuery(camera, timeMs)}`, publicUrl).href;
}

import { z } from 'zod';

import { MINUTE_MS } from '@/domain/time';

/** RainViewer answers a higher zoom with status 200 and a placeholder picture. */
export const RADAR_MAX_ZOOM = 7;
/** An older frame would show a storm where it no longer is, so it counts as a failure. */
export const RADAR_MAX_FRAME_AGE_MS = 30 * MINUTE_MS;
/** A frame is published every 10 minutes, up to 2 minutes late. */
export const RADAR_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** The response of `GET /radar`. */
export const radarFrameSchema = z.object({
  frameId: z.string().regex(/^\w+$/),
  timeMs: z.int(),
  maxZoom: z.int().min(0),
  /** The credit that the provider requires beside its data. */
  attribution: z.object({ text: z.string(), url: z.httpUrl() }),
});

export type RadarFrame = z.infer<typeof radarFrameSchema>;
export type RadarAttribution = RadarFrame['attribution'];

/** A Web Mercator tile: at zoom `z` the world is 2^z tiles wide, and `y` counts from the north. */
export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

export function isRadarFrameStale(frame: Pick<RadarFrame, 'timeMs'>, nowMs: number): boolean {
  return nowMs - frame.timeMs > RADAR_MAX_FRAME_AGE_MS;
}

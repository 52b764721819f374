import { z } from 'zod';

import { latitudeSchema, longitudeSchema, type Position, roundPosition } from '@/domain/geo/position';
import type { StrikeRecord } from '@/domain/strikes/feed-messages';

import { decodeLzw } from './lzw-decoder';

/** Blitzortung has changed this number before. With an outdated one, the socket opens and stays silent. */
export const SUBSCRIBE_MESSAGE = '{"a":111}';

const MAX_DECODED_LENGTH = 64 * 1024;
const POSITION_STEP_DEG = 0.0001;
const NANOSECOND_TIME_PATTERN = /("time"\s*:\s*)(\d{19})(?=\s*[,}])/g;

type BlitzortungFrame =
  { type: 'strike'; strike: StrikeRecord } | { type: 'session-end' } | { type: 'invalid'; cause: string };

export function roundStrikePosition(position: Position): Position {
  return roundPosition(position, POSITION_STEP_DEG);
}

/** Omits `sig`, which holds the positions of volunteers' stations. `latc` and `lonc` are corrections. */
const strikeMessageSchema = z
  .object({
    time: z.string().regex(/^\d{19}$/),
    lat: z.number(),
    lon: z.number(),
    latc: z.number().default(0),
    lonc: z.number().default(0),
  })
  .transform(({ time, lat, lon, latc, lonc }) => ({
    timeNs: time,
    ...roundStrikePosition({ lat: lat + latc, lon: lon + lonc }),
  }))
  .pipe(z.object({ timeNs: z.string(), lat: latitudeSchema, lon: longitudeSchema }));

export function parseFrame(frame: string): BlitzortungFrame {
  try {
    // `time` exceeds 2^53. Quoting it keeps JSON.parse from rounding it.
    const json = decodeLzw(frame, MAX_DECODED_LENGTH).replace(NANOSECOND_TIME_PATTERN, '$1"$2"');
    const message: unknown = JSON.parse(json);
    if (message instanceof Object && 'timeout' in message) return { type: 'session-end' };
    const { success, data, error } = strikeMessageSchema.safeParse(message);
    return success ? { type: 'strike', strike: data } : { type: 'invalid', cause: z.prettifyError(error) };
  } catch (error) {
    return { type: 'invalid', cause: (error as Error).message };
  }
}

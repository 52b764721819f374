import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';
import { MINUTE_MS } from '@/domain/time';

/** Length of the interval that one `GET /strikes/{startMs}` response covers. */
export const HISTORY_INTERVAL_MS = 5 * MINUTE_MS;

const strikeRecordSchema = z.object({
  /** Nanoseconds since the Unix epoch. A string, because the value exceeds 2^53. */
  timeNs: z.string().regex(/^\d{19}$/),
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export const strikeRecordsSchema = z.array(strikeRecordSchema);

export const feedMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('strikes'), strikes: strikeRecordsSchema }),
  z.object({ type: z.literal('status'), serverTimeMs: z.number(), upstreamStatus: z.enum(['live', 'down']) }),
]);

/** A strike as the backend stores and sends it. */
export type StrikeRecord = z.infer<typeof strikeRecordSchema>;
export type FeedMessage = z.infer<typeof feedMessageSchema>;
export type UpstreamStatus = Extract<FeedMessage, { type: 'status' }>['upstreamStatus'];

export function convertNsToMs(timeNs: string): number {
  return Number(timeNs.slice(0, -6));
}

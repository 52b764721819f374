import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';

/** Ascending. Tornado warnings use `catastrophic`, and severe thunderstorm warnings `destructive`. */
export const DAMAGE_THREATS = ['base', 'considerable', 'destructive', 'catastrophic'] as const;
export const WARNING_EVENTS = ['Tornado Warning', 'Severe Thunderstorm Warning'] as const;

/** GeoJSON MultiPolygon coordinates: polygons of closed [lon, lat] rings, each outer ring before its holes. */
export const warningPolygonsSchema = z.array(
  z.array(z.array(z.tuple([longitudeSchema, latitudeSchema])).min(4)).min(1),
);

export const warningSchema = z.object({
  alertId: z.string(),
  /** Identifies the warning across its updates, each of which has a new alertId. At most 64 bytes. */
  eventKey: z.string(),
  event: z.enum(WARNING_EVENTS),
  damageThreat: z.enum(DAMAGE_THREATS),
  headline: z.string(),
  /** Unwrapped text with a blank line between paragraphs, as is `instruction`. Either can be empty. */
  description: z.string(),
  instruction: z.string(),
  areaDesc: z.string(),
  /** `effective` and `expires` have the UTC offset of the warned area. */
  effective: z.iso.datetime({ offset: true }),
  expires: z.iso.datetime({ offset: true }),
  polygons: warningPolygonsSchema,
});

/** The response of `GET /warnings`. `lastSuccessfulPollMs` is null before the first successful poll. */
export const warningListSchema = z.object({
  lastSuccessfulPollMs: z.number().nullable(),
  warnings: z.array(warningSchema),
});

export type Warning = z.infer<typeof warningSchema>;
export type WarningList = z.infer<typeof warningListSchema>;
export type WarningEvent = Warning['event'];
export type DamageThreat = Warning['damageThreat'];

export function isWarningExpired(warning: Warning, nowMs: number): boolean {
  return nowMs >= Date.parse(warning.expires);
}

export function getWarningTitle({ event, damageThreat }: Warning): string {
  return damageThreat === 'catastrophic' ? 'Tornado Emergency' : event;
}

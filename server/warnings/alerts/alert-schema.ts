import { z } from 'zod';

import { WARNING_EVENTS, warningPolygonsSchema } from '@/domain/warnings/warning';

const timeSchema = z.iso.datetime({ offset: true });

/** Every parameter is an optional array. A malformed one counts as absent, so the warning is still sent. */
const parameterSchema = z
  .array(z.string())
  .catch([])
  .transform((values) => values[0]);

const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: warningPolygonsSchema.element }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: warningPolygonsSchema }),
  ])
  .transform((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates));

/** The fields that decide whether an alert of any type is relevant. */
export const alertSummarySchema = z.object({
  properties: z.object({ status: z.string(), event: z.string() }),
});

/** A tornado or severe thunderstorm warning in the GeoJSON format of api.weather.gov. */
export const warningFeatureSchema = z.object({
  geometry: geometrySchema.nullish(),
  properties: z.object({
    id: z.string().min(1).max(200),
    event: z.enum(WARNING_EVENTS),
    messageType: z.string(),
    references: z.array(z.object({ identifier: z.string(), sent: timeSchema })).catch([]),
    sent: timeSchema,
    effective: timeSchema,
    expires: timeSchema,
    ends: timeSchema.nullish(),
    areaDesc: z.string(),
    headline: z.string().nullish(),
    description: z.string().nullish(),
    instruction: z.string().nullish(),
    parameters: z
      .object({
        VTEC: parameterSchema,
        AWIPSidentifier: parameterSchema,
        tornadoDamageThreat: parameterSchema,
        thunderstormDamageThreat: parameterSchema,
      })
      .partial()
      .catch({}),
  }),
});

export type WarningFeature = z.infer<typeof warningFeatureSchema>;

import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';
import { MINUTE_MS } from '@/domain/time';

/** About 5 km. The phone rounds home to this grid before it leaves the device. */
export const RAIN_GRID_DEG = 0.05;
export const RAIN_CACHE_TIME_MS = 5 * MINUTE_MS;
export const RAIN_FORECAST_MINUTE_COUNT = 60;
/** The lowest intensity of each category. A minute below `light` counts as dry. */
export const RAIN_THRESHOLDS_MM_H = { light: 0.4, moderate: 2.5, heavy: 10 } as const;

/** The body of `POST /rain`. */
export const rainRequestSchema = z.strictObject({
  latRounded: latitudeSchema.multipleOf(RAIN_GRID_DEG),
  lonRounded: longitudeSchema.multipleOf(RAIN_GRID_DEG),
});

const rainMinuteSchema = z.object({
  /** The start of the minute. */
  time: z.iso.datetime(),
  intensityMmH: z.number().min(0),
  chance: z.number().min(0).max(1),
});

/** The response of `POST /rain`. */
export const rainForecastSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('available'), minutes: z.array(rainMinuteSchema) }),
  z.object({ status: z.literal('outside-coverage') }),
]);

export type RainRequest = z.infer<typeof rainRequestSchema>;
export type RainMinute = z.infer<typeof rainMinuteSchema>;
export type RainForecast = z.infer<typeof rainForecastSchema>;

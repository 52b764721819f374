import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';

/** About 1 km. The phone rounds a location to this grid before it leaves the device. */
export const SUBSCRIPTION_GRID_DEG = 0.01;

const hasAtMostTwoDecimals = (degrees: number): boolean => Number(degrees.toFixed(2)) === degrees;
const DECIMALS_MESSAGE = 'must have at most 2 decimals';

/** The body of `PUT /subscriptions/{deviceId}`. */
export const subscriptionSchema = z.strictObject({
  // APNs takes the token as a URL path segment, so it must not contain a separator.
  pushToken: z.string().regex(/^[\w:-]{1,1024}$/, 'must be 1 to 1024 letters, digits, "_", ":" or "-"'),
  platform: z.enum(['ios', 'android']),
  latRounded: latitudeSchema.refine(hasAtMostTwoDecimals, DECIMALS_MESSAGE),
  lonRounded: longitudeSchema.refine(hasAtMostTwoDecimals, DECIMALS_MESSAGE),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type PushPlatform = Subscription['platform'];

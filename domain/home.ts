import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './geo/position';

export const homeSchema = z.object({
  id: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  label: z.string(),
  createdAt: z.iso.datetime(),
});

export type Home = z.infer<typeof homeSchema>;

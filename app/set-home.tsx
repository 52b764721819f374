import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { SetHomeScreen } from '@/components/home/set-home-screen';
import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';

const deviceLocationSchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lon: z.coerce.number().pipe(longitudeSchema),
  isApproximate: z.stringbool(),
});

export default function SetHomeRoute(): ReactElement {
  const deviceLocation = deviceLocationSchema.safeParse(useLocalSearchParams()).data;
  return <SetHomeScreen initialPin={deviceLocation} />;
}

import type { LocationResult, LocationService } from '@/client/home/location-service';
import { SCENARIO_POSITION } from '@/dev/scenario-names';

export const LOCATION_OUTCOMES = ['precise', 'approximate', 'denied', 'unavailable', 'pending'] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

/** With the outcome 'pending', the request never settles. */
export function createFakeLocationService(getOutcome: () => LocationOutcome): LocationService {
  return {
    getCurrentLocation: async () => {
      const outcome = getOutcome();
      switch (outcome) {
        case 'precise':
        case 'approximate':
          return {
            status: 'found',
            position: SCENARIO_POSITION,
            isApproximate: outcome === 'approximate',
          };
        case 'denied':
        case 'unavailable':
          return { status: outcome };
        case 'pending':
          return new Promise<LocationResult>(() => {});
      }
    },
  };
}

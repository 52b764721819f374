import type { LocationResult, LocationService } from '@/client/home/location-service';
import type { Position } from '@/domain/geo/position';

export const LOCATION_OUTCOMES = ['precise', 'approximate', 'denied', 'unavailable', 'pending'] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

/** Oklahoma City. */
export const FAKE_DEVICE_POSITION: Position = { lat: 35.4676, lon: -97.5164 };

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
            position: FAKE_DEVICE_POSITION,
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

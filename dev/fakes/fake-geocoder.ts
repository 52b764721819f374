import type { Geocoder } from '@/client/home/geocoder';
import type { Position } from '@/domain/geo/position';

export const GEOCODER_OUTCOMES = ['found', 'not-found', 'failed'] as const;
export type GeocoderOutcome = (typeof GEOCODER_OUTCOMES)[number];

/** The Oklahoma State Capitol, which every address resolves to. */
const FAKE_ADDRESS_POSITION: Position = { lat: 35.4922, lon: -97.5033 };

export function createFakeGeocoder(getOutcome: () => GeocoderOutcome): Geocoder {
  return {
    geocodeAddress: async () => {
      const status = getOutcome();
      return status === 'found' ? { status, position: FAKE_ADDRESS_POSITION } : { status };
    },
  };
}

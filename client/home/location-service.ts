import type { Position } from '@/domain/geo/position';

export type LocationResult =
  | {
      status: 'found';
      position: Position;
      /** True if the position can be wrong by enough to mistime thunder, so the user should adjust the pin. */
      isApproximate: boolean;
    }
  | { status: 'denied' }
  /** Location services are off, or there was no fix before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Requests the while-in-use permission if necessary. Never rejects. */
  getCurrentLocation: () => Promise<LocationResult>;
}

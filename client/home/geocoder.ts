import type { Position } from '@/domain/geo/position';

export type GeocodeResult =
  { status: 'found'; position: Position } | { status: 'not-found' } | { status: 'failed' };

export interface Geocoder {
  /** Sends `text` to Apple or Google, so call it only on the user's explicit request. Never rejects. */
  geocodeAddress: (text: string) => Promise<GeocodeResult>;
}

import type { Position } from '@/domain/geo/position';

export interface Place extends Position {
  /** "Jackson" */
  name: string;
  /** "Mississippi, United States" */
  region: string;
  /** "Jackson, Mississippi" or "Paris, France" */
  label: string;
}

export interface City extends Place {
  population: number;
}

export interface NearbyCity {
  place: City;
  distanceKm: number;
}

import type { Position } from '@/domain/geo/position';

import { readClusterCities, type CityData } from './city-data';
import { searchCities } from './city-search';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { findNearestCity } from './nearby-cities';
import type { City, NearbyCity, Place } from './place';
import { describePosition } from './position-label';

export interface CityIndex {
  /** At most 6, best first. Coordinates give one result, or none if `parseCoordinates` finds them out of range. */
  searchPlaces: (query: string) => Place[];
  findNearestCity: (position: Position) => NearbyCity;
  /** "Jackson, Mississippi", "Near Jackson, Mississippi", or coordinates when far from every city. */
  describePosition: (position: Position) => string;
  /** Largest first. It parses the whole index, which is too slow for a phone's JavaScript thread. */
  listCities: () => City[];
}

function searchPlaces(data: CityData, query: string): Place[] {
  const coordinates = parseCoordinates(query);
  switch (coordinates.status) {
    case 'valid': {
      const { position } = coordinates;
      const label = describePosition(data, position);
      const name = formatCoordinates(position);
      return [{ ...position, name, region: label === name ? 'Far from any city' : label, label }];
    }
    case 'out-of-range':
      return [];
    case 'not-coordinates':
      return searchCities(data, query);
  }
}

export function createCityIndex(data: CityData): CityIndex {
  return {
    searchPlaces: (query) => searchPlaces(data, query),
    findNearestCity: (position) => findNearestCity(data, position),
    describePosition: (position) => describePosition(data, position),
    listCities: () =>
      data.clusters
        .flatMap((cluster) => readClusterCities(data, cluster))
        .sort((first, second) => second.population - first.population),
  };
}

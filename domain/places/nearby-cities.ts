import { computeDistanceKm, type Position } from '@/domain/geo/position';

import { readClusterCities, type CityData } from './city-data';
import type { NearbyCity } from './place';

export function findCitiesWithin(data: CityData, position: Position, radiusKm: number): NearbyCity[] {
  return data.clusters
    .filter((cluster) => computeDistanceKm(position, cluster) <= radiusKm + cluster.radiusKm)
    .flatMap((cluster) => readClusterCities(data, cluster))
    .map((place) => ({ place, distanceKm: computeDistanceKm(position, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
}

export function findNearestCity(data: CityData, position: Position): NearbyCity {
  // Each cluster's position is a city, so this radius contains at least one.
  const radiusKm = Math.min(...data.clusters.map((cluster) => computeDistanceKm(position, cluster)));
  return findCitiesWithin(data, position, radiusKm).reduce((nearest, city) =>
    city.distanceKm < nearest.distanceKm ? city : nearest,
  );
}

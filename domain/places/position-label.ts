import type { Position } from '@/domain/geo/position';

import type { CityData } from './city-data';
import { formatCoordinates } from './coordinates';
import { findCitiesWithin, findNearestCity } from './nearby-cities';
import type { City } from './place';

/** That of a dense city, so that an estimated radius rarely covers the neighbouring towns. */
const POPULATION_PER_SQUARE_KM = 6000;
const MAX_CITY_RADIUS_KM = 30;
const OUTSKIRTS_WIDTH_KM = 5;
const MAX_NEAR_DISTANCE_KM = 200;
const MIN_METROPOLIS_POPULATION = 1_000_000;
const MIN_CITY_TO_DISTRICT_POPULATION_RATIO = 10;

function estimateRadiusKm(city: City): number {
  return Math.sqrt(city.population / POPULATION_PER_SQUARE_KM / Math.PI);
}

/** The data has no boundaries and lists boroughs such as Brooklyn as cities, so population decides. */
function canContainDistrict(city: City, district: City): boolean {
  const minPopulation = Math.min(
    MIN_METROPOLIS_POPULATION,
    district.population * MIN_CITY_TO_DISTRICT_POPULATION_RATIO,
  );
  return city.region === district.region && city.population >= minPopulation;
}

function findEnclosingCity(data: CityData, position: Position, district: City): City | undefined {
  return findCitiesWithin(data, position, MAX_CITY_RADIUS_KM)
    .filter(({ place, distanceKm }) => distanceKm <= estimateRadiusKm(place))
    .map(({ place }) => place)
    .sort((first, second) => second.population - first.population)
    .find((city) => canContainDistrict(city, district));
}

export function describePosition(data: CityData, position: Position): string {
  const { place, distanceKm } = findNearestCity(data, position);
  if (distanceKm > MAX_NEAR_DISTANCE_KM) return formatCoordinates(position);

  const enclosingCity = findEnclosingCity(data, position, place);
  if (enclosingCity) return enclosingCity.label;
  return distanceKm <= estimateRadiusKm(place) + OUTSKIRTS_WIDTH_KM ? place.label : `Near ${place.label}`;
}

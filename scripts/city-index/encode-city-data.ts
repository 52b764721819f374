import { computeDistanceKm, type Position } from '@/domain/geo/position';
import {
  FIELD_SEPARATOR,
  ROW_SEPARATOR,
  type CityCluster,
  type CityData,
  type NameTable,
  type Region,
} from '@/domain/places/city-data';
import { createSearchKey, splitIntoSearchWords } from '@/domain/places/search-text';

const MAX_CLUSTER_SIZE = 128;

export interface SourceCity extends Position {
  name: string;
  alternateNames: string[];
  population: number;
  region: Region;
}

function measureExtent(cities: SourceCity[], axis: keyof Position): { middleDeg: number; spanDeg: number } {
  const minDeg = cities.reduce((min, city) => Math.min(min, city[axis]), Infinity);
  const maxDeg = cities.reduce((max, city) => Math.max(max, city[axis]), -Infinity);
  return { middleDeg: (minDeg + maxDeg) / 2, spanDeg: maxDeg - minDeg };
}

/** Halves the longer side of the bounding box until each part is small, which keeps the parts compact. */
function partitionCities(cities: SourceCity[]): SourceCity[][] {
  if (cities.length <= MAX_CLUSTER_SIZE) return [cities];
  const axis = measureExtent(cities, 'lat').spanDeg > measureExtent(cities, 'lon').spanDeg ? 'lat' : 'lon';
  const { middleDeg } = measureExtent(cities, axis);
  return [
    ...partitionCities(cities.filter((city) => city[axis] < middleDeg)),
    ...partitionCities(cities.filter((city) => city[axis] >= middleDeg)),
  ];
}

/** Centred on the city nearest to the middle of the bounding box. */
function findBoundingCircle(cities: SourceCity[]): Omit<CityCluster, 'rows'> {
  const middle = { lat: measureExtent(cities, 'lat').middleDeg, lon: measureExtent(cities, 'lon').middleDeg };
  const { lat, lon } = cities.reduce((nearest, city) =>
    computeDistanceKm(middle, city) < computeDistanceKm(middle, nearest) ? city : nearest,
  );
  const distancesKm = cities.map((city) => computeDistanceKm({ lat, lon }, city));
  return { lat, lon, radiusKm: Math.ceil(Math.max(...distancesKm)) };
}

interface NameEntry {
  city: SourceCity;
  /** The fields that follow the search key in a NameTable row. */
  indexes: number[];
}

function encodeNameTable(entries: NameEntry[], listSearchKeys: (city: SourceCity) => string[]): NameTable {
  const table: NameTable = {};
  for (const { city, indexes } of entries) {
    for (const searchKey of new Set(listSearchKeys(city))) {
      const initial = searchKey.charAt(0);
      table[initial] ??= ROW_SEPARATOR;
      table[initial] += [searchKey, ...indexes].join(FIELD_SEPARATOR) + ROW_SEPARATOR;
    }
  }
  return table;
}

function convertToSearchKey(name: string): string {
  return createSearchKey(splitIntoSearchWords(name));
}

function listAlternateKeys({ name, alternateNames }: SourceCity): string[] {
  return alternateNames
    .map(convertToSearchKey)
    .filter((key) => key !== '' && key !== convertToSearchKey(name));
}

export function encodeCityData(cities: SourceCity[]): CityData {
  const regions = [...new Map(cities.map(({ region }) => [region.name, region])).values()];
  const regionIndexes = new Map(regions.map(({ name }, index) => [name, index]));
  const getRegionIndex = (city: SourceCity): number => regionIndexes.get(city.region.name) as number;
  const encodeRow = (city: SourceCity): string =>
    [city.name, city.lat, city.lon, city.population, getRegionIndex(city)].join(FIELD_SEPARATOR);

  const partitions = partitionCities(cities);
  const nameEntries = partitions
    .flatMap((partition, clusterIndex) =>
      partition.map((city, rowIndex) => ({ city, indexes: [getRegionIndex(city), clusterIndex, rowIndex] })),
    )
    .sort((first, second) => second.city.population - first.city.population);

  return {
    regions,
    clusters: partitions.map((partition) => ({
      ...findBoundingCircle(partition),
      rows: partition.map(encodeRow).join(ROW_SEPARATOR),
    })),
    names: encodeNameTable(nameEntries, ({ name }) => [convertToSearchKey(name)]),
    alternateNames: encodeNameTable(nameEntries, listAlternateKeys),
  };
}

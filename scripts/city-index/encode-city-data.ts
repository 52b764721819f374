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

/** Halves `cities` at the median, on alternating axes, as a k-d tree does. */
function partitionCities(cities: SourceCity[], axis: keyof Position): SourceCity[][] {
  const sorted = [...cities].sort((first, second) => first[axis] - second[axis]);
  if (sorted.length <= MAX_CLUSTER_SIZE) return [sorted];
  const middleIndex = Math.floor(sorted.length / 2);
  const halves = [sorted.slice(0, middleIndex), sorted.slice(middleIndex)];
  return halves.flatMap((half) => partitionCities(half, axis === 'lat' ? 'lon' : 'lat'));
}

/** The smallest circle that is centred on one of `cities` and contains them all. */
function findBoundingCircle(cities: SourceCity[]): Omit<CityCluster, 'rows'> {
  return cities
    .map(({ lat, lon }) => {
      const distancesKm = cities.map((city) => computeDistanceKm({ lat, lon }, city));
      return { lat, lon, radiusKm: Math.ceil(Math.max(...distancesKm)) };
    })
    .reduce((smallest, circle) => (circle.radiusKm < smallest.radiusKm ? circle : smallest));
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

/** Omits the keys that already find the city as a prefix of its name. */
function listAlternateKeys({ name, alternateNames }: SourceCity): string[] {
  return alternateNames.map(convertToSearchKey).filter((key) => !convertToSearchKey(name).startsWith(key));
}

export function encodeCityData(cities: SourceCity[]): CityData {
  const regions = [...new Map(cities.map(({ region }) => [region.name, region])).values()];
  const regionIndexes = new Map(regions.map(({ name }, index) => [name, index]));
  const getRegionIndex = (city: SourceCity): number => regionIndexes.get(city.region.name) as number;
  const encodeRow = (city: SourceCity): string =>
    [city.name, city.lat, city.lon, city.population, getRegionIndex(city)].join(FIELD_SEPARATOR);

  const partitions = partitionCities(cities, 'lon');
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

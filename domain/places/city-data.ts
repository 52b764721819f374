import type { Position } from '@/domain/geo/position';

import type { City } from './place';

export const ROW_SEPARATOR = '\n';
export const FIELD_SEPARATOR = '|';

/** A state or province. */
export interface Region {
  /** "Mississippi, United States" */
  name: string;
  /** What follows the city's name in a label: "Mississippi" or "France". */
  shortName: string;
  /** Normalized words with a space on each side of each: " mississippi ms united states us usa ". */
  keywords: string;
}

/** Neighbouring cities. The cluster's position is that of one of them, and all are within `radiusKm` of it. */
export interface CityCluster extends Position {
  radiusKm: number;
  /** Rows of `name|lat|lon|population|regionIndex`. */
  rows: string;
}

/**
 * Maps the first character of a search key to rows of `searchKey|regionIndex|clusterIndex|rowIndex`,
 * largest city first. Every row has a ROW_SEPARATOR on both sides.
 */
export type NameTable = Record<string, string>;

/**
 * The content of assets/city-index/. Cities stay in text rows until a lookup needs them,
 * because constructing an object for each would block the JavaScript thread.
 */
export interface CityData {
  regions: Region[];
  clusters: CityCluster[];
  names: NameTable;
  /** Names of large cities in other languages, such as "München" for Munich and "Cologne" for Köln. */
  alternateNames: NameTable;
}

function parseCityRow(data: CityData, row: string): City {
  const [name = '', lat, lon, population, regionIndex] = row.split(FIELD_SEPARATOR);
  const region = data.regions[Number(regionIndex)] as Region;
  return {
    lat: Number(lat),
    lon: Number(lon),
    name,
    region: region.name,
    label: name === region.shortName ? name : `${name}, ${region.shortName}`,
    population: Number(population),
  };
}

export function readClusterCities(data: CityData, cluster: CityCluster): City[] {
  return cluster.rows.split(ROW_SEPARATOR).map((row) => parseCityRow(data, row));
}

export function readCity(data: CityData, clusterIndex: number, rowIndex: number): City {
  const { rows } = data.clusters[clusterIndex] as CityCluster;
  return parseCityRow(data, rows.split(ROW_SEPARATOR, rowIndex + 1)[rowIndex] as string);
}

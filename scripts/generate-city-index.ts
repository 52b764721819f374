import { writeFileSync } from 'node:fs';

import { roundPosition } from '@/domain/geo/position';

import { encodeCityData, type SourceCity } from './city-index/encode-city-data';
import { readGeoNamesRecords, type GeoNamesRecord } from './city-index/geonames';
import { createRegion } from './city-index/regions';

const OUTPUT_DIRECTORY = 'assets/city-index';
const ATTRIBUTION = 'Derived from GeoNames (https://www.geonames.org), CC BY 4.0';

const MIN_POPULATION = 5000;
/** Lower, because warnings are available in the US and many of their users live in small towns. */
const MIN_US_POPULATION = 1000;
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 50_000;
/** About 100 m. */
const POSITION_STEP_DEG = 0.001;
/** Historical, abandoned and destroyed settlements. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];
const LATIN_LETTER = /\p{Script=Latin}/u;
/** GeoNames writes machine transliterations in lowercase, and nobody types those. */
const CAPITALIZED_LATIN_NAME = /^(?=\p{Lu})[\p{Script=Latin} .'’-]+$/u;

function isIndexed({ population, countryCode, featureCode }: GeoNamesRecord): boolean {
  const minPopulation = countryCode === 'US' ? MIN_US_POPULATION : MIN_POPULATION;
  return population >= minPopulation && !EXCLUDED_FEATURE_CODES.includes(featureCode);
}

function createSourceCity(record: GeoNamesRecord): SourceCity {
  const alternateNames = record.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES ? record.alternateNames : [];
  return {
    ...roundPosition(record, POSITION_STEP_DEG),
    name: LATIN_LETTER.test(record.name) ? record.name : record.asciiName,
    alternateNames: alternateNames.filter((name) => CAPITALIZED_LATIN_NAME.test(name)),
    population: record.population,
    region: createRegion(record),
  };
}

function writeDataFile(fileName: string, data: object): void {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, JSON.stringify({ attribution: ATTRIBUTION, ...data }));
}

const cities = readGeoNamesRecords().filter(isIndexed).map(createSourceCity);
const { regions, clusters, names, alternateNames } = encodeCityData(cities);
// Two files, because the TypeScript language server does not read a file larger than 4 MB.
writeDataFile('cities.json', { regions, clusters });
writeDataFile('name-tables.json', { names, alternateNames });
console.log(`Wrote ${cities.length} cities to ${OUTPUT_DIRECTORY}`);

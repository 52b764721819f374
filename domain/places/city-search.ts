import {
  FIELD_SEPARATOR,
  readCity,
  ROW_SEPARATOR,
  type CityData,
  type NameTable,
  type Region,
} from './city-data';
import type { City } from './place';
import { createSearchKey, splitIntoSearchWords } from './search-text';

const MAX_RESULT_COUNT = 6;
const MAX_WORD_COUNT = 16;
/** A shorter prefix has thousands of rows, each of which would need its region tested. */
const MIN_PREFIX_LENGTH_BEFORE_REGION = 4;
const POSTAL_CODE_PATTERN = /^\d{4,}$/;

/** A match scores its population times `weight`, so Jackson precedes Jacksonville and Paris precedes Par. */
const MATCH_TYPES = [
  { tableName: 'names', isPrefix: false, minKeyLength: 1, weight: 50 },
  { tableName: 'names', isPrefix: true, minKeyLength: 1, weight: 1 },
  { tableName: 'alternateNames', isPrefix: false, minKeyLength: 2, weight: 7 },
  { tableName: 'alternateNames', isPrefix: true, minKeyLength: 4, weight: 0.01 },
] as const;

interface Match {
  city: City;
  score: number;
}

/** The largest cities whose row starts with `rowPrefix` and whose region's keywords contain every term. */
function findCities(data: CityData, table: NameTable, rowPrefix: string, regionTerms: string[]): City[] {
  const rows = table[rowPrefix.charAt(0)] ?? '';
  const searchString = ROW_SEPARATOR + rowPrefix;
  const cities: City[] = [];
  let rowStart = rows.indexOf(searchString);
  while (rowStart !== -1 && cities.length < MAX_RESULT_COUNT) {
    const rowEnd = rows.indexOf(ROW_SEPARATOR, rowStart + 1);
    const indexFields = rows.slice(rows.indexOf(FIELD_SEPARATOR, rowStart) + 1, rowEnd);
    // parseInt reads only the first field. Splitting every row would double the duration of a search.
    const { keywords } = data.regions[parseInt(indexFields, 10)] as Region;
    if (regionTerms.every((term) => keywords.includes(term))) {
      const [, clusterIndex, rowIndex] = indexFields.split(FIELD_SEPARATOR);
      cities.push(readCity(data, Number(clusterIndex), Number(rowIndex)));
    }
    rowStart = rows.indexOf(searchString, rowEnd);
  }
  return cities;
}

function findMatches(data: CityData, searchKey: string, regionTerms: string[]): Match[] {
  const allowsPrefix = regionTerms.length === 0 || searchKey.length >= MIN_PREFIX_LENGTH_BEFORE_REGION;
  return MATCH_TYPES.flatMap(({ tableName, isPrefix, minKeyLength, weight }) => {
    if (searchKey.length < minKeyLength || (isPrefix && !allowsPrefix)) return [];
    const rowPrefix = isPrefix ? searchKey : searchKey + FIELD_SEPARATOR;
    const cities = findCities(data, data[tableName], rowPrefix, regionTerms);
    return cities.map((city) => ({ city, score: city.population * weight }));
  });
}

/** Commas are optional, so this tries every division of `words` into a name and a region. */
function rankCities(data: CityData, words: string[], createRegionTerm: (word: string) => string): City[] {
  return words
    .flatMap((_, index) => {
      const searchKey = createSearchKey(words.slice(0, index + 1));
      return findMatches(data, searchKey, words.slice(index + 1).map(createRegionTerm));
    })
    .sort((first, second) => second.score - first.score)
    .map(({ city }) => city);
}

/** Best first. Of several cities with the same name and region, which a list cannot distinguish, the largest. */
export function searchCities(data: CityData, query: string): City[] {
  const words = splitIntoSearchWords(query).filter((word) => !POSTAL_CODE_PATTERN.test(word));
  if (words.length > MAX_WORD_COUNT) return [];

  // Whole region words rank first: "Jackson MI" means Michigan, although Mississippi also starts with "mi".
  const cities = [
    ...rankCities(data, words, (word) => ` ${word} `),
    ...rankCities(data, words, (word) => ` ${word}`),
  ];
  return cities
    .filter(
      (city) => city === cities.find(({ name, region }) => name === city.name && region === city.region),
    )
    .slice(0, MAX_RESULT_COUNT);
}

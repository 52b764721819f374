import cities from '@/assets/city-index/cities.json';
import nameTables from '@/assets/city-index/name-tables.json';
import { createCityIndex, type CityIndex } from '@/domain/places/city-index';

/** Works offline, so a search sends nothing from the phone. `npm run generate:cities` writes the data. */
export function createBundledCityIndex(): CityIndex {
  return createCityIndex({ ...cities, ...nameTables });
}

import cityData from '@/assets/city-index.json';
import { createCityIndex, type CityIndex } from '@/domain/places/city-index';

/** Works offline, so a search sends nothing from the phone. `npm run generate:cities` writes the data. */
export function createBundledCityIndex(): CityIndex {
  return createCityIndex(cityData);
}

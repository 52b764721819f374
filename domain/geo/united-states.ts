import { iso1A2Code } from '@rapideditor/country-coder';

import type { Position } from './position';

/** True for the 50 states, the District of Columbia, the five territories and their coastal waters. */
export function isInUnitedStates({ lat, lon }: Position): boolean {
  return iso1A2Code([lon, lat]) === 'US';
}

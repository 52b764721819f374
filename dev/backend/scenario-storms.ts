import { SCENARIO_CITY } from '@/dev/scenario-names';
import { computeDestination } from '@/domain/geo/position';

import type { Storm } from './storm-model';

export const SQUALL_LINE: Storm = {
  center: computeDestination(SCENARIO_CITY, 12, 235),
  headingDeg: 55,
  speedKmPerHour: 45,
  lengthKm: 84,
  cellCount: 4,
  strikesPerHour: 1200,
};

export const APPROACHING_CELL: Storm = {
  center: computeDestination(SCENARIO_CITY, 46, 290),
  headingDeg: 110,
  speedKmPerHour: 45,
  lengthKm: 0,
  cellCount: 1,
  strikesPerHour: 500,
};

const MOST_ACTIVE_STORM: Storm = {
  // The Po Valley, Italy.
  center: { lat: 45.25, lon: 10.55 },
  headingDeg: 55,
  speedKmPerHour: 75,
  lengthKm: 170,
  cellCount: 7,
  strikesPerHour: 6000,
};

const MINOR_STORMS: Storm[] = [
  { lat: 28.2, lon: -81.6, headingDeg: 40, cellCount: 3 }, // Florida
  { lat: 21.1, lon: -103.6, headingDeg: 280, cellCount: 2 }, // Jalisco
  { lat: 9.3, lon: -72.1, headingDeg: 300, cellCount: 3 }, // Lake Maracaibo
  { lat: -4.4, lon: -61.5, headingDeg: 260, cellCount: 2 }, // Amazonas
  { lat: -31.6, lon: -62.4, headingDeg: 60, cellCount: 5 }, // Córdoba
  { lat: 41.6, lon: -1.3, headingDeg: 50, cellCount: 1 }, // Aragon
  { lat: 10.4, lon: 6.8, headingDeg: 265, cellCount: 4 }, // Nigeria
  { lat: -1.7, lon: 27.2, headingDeg: 270, cellCount: 4 }, // Congo Basin
  { lat: -26.6, lon: 28.7, headingDeg: 45, cellCount: 2 }, // Highveld
  { lat: 24.1, lon: 89.3, headingDeg: 125, cellCount: 4 }, // Bengal
  { lat: 2.6, lon: 101.4, headingDeg: 70, cellCount: 3 }, // Strait of Malacca
  { lat: -13.2, lon: 131.5, headingDeg: 290, cellCount: 2 }, // Northern Territory
].map(({ lat, lon, headingDeg, cellCount }) => ({
  center: { lat, lon },
  headingDeg,
  speedKmPerHour: 40,
  lengthKm: 45 * cellCount,
  cellCount,
  strikesPerHour: 130 * cellCount,
}));

export const DISTANT_STORMS = [MOST_ACTIVE_STORM, ...MINOR_STORMS];

export const SCENARIO_NAMES = [
  'storm',
  'single-strike',
  'approach',
  'quiet',
  'quiet-with-older-strike',
  'data-gap',
  'empty',
  'outage',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const DEFAULT_SCENARIO_NAME: ScenarioName = 'storm';

/** The home that the scenarios are arranged around, and the position of the fake phone. */
export const SCENARIO_POSITION = { lat: 35.4676, lon: -97.5164 };
export const SCENARIO_CITY = { name: 'Oklahoma City', ...SCENARIO_POSITION };

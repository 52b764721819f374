// The first outcome of each list is the initial one.
export const RADAR_OUTCOMES = ['available', 'stale', 'failure', 'not-configured'] as const;
export const WIND_OUTCOMES = ['available', 'failure', 'not-configured'] as const;
export const RAIN_OUTCOMES = [
  'starting',
  'stopping',
  'continuous',
  'dry',
  'outside-coverage',
  'failure',
  'limit-reached',
  'pending',
  'not-configured',
] as const;

export type RadarOutcome = (typeof RADAR_OUTCOMES)[number];
export type WindOutcome = (typeof WIND_OUTCOMES)[number];
export type RainOutcome = (typeof RAIN_OUTCOMES)[number];

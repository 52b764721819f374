import { BACKGROUND_LOCATION_OUTCOMES } from './fake-background-location';
import { CAPTURE_OUTCOMES } from './fake-capture-view';
import { GEOCODER_OUTCOMES } from './fake-geocoder';
import { LOCATION_OUTCOMES } from './fake-location-service';
import { PUSH_OUTCOMES } from './fake-push-service';

/** What each fake can do. The first outcome of each is its default. */
export const PHONE_OUTCOME_OPTIONS = {
  location: LOCATION_OUTCOMES,
  'background location': BACKGROUND_LOCATION_OUTCOMES,
  geocoder: GEOCODER_OUTCOMES,
  notifications: PUSH_OUTCOMES,
  ringer: ['audible', 'muted'],
  capture: CAPTURE_OUTCOMES,
  'base map': ['loaded', 'failure'],
} as const;

export type PhoneOutcomes = {
  -readonly [Name in keyof typeof PHONE_OUTCOME_OPTIONS]: (typeof PHONE_OUTCOME_OPTIONS)[Name][number];
};

export const DEFAULT_PHONE_OUTCOMES = Object.fromEntries(
  Object.entries(PHONE_OUTCOME_OPTIONS).map(([name, outcomes]) => [name, outcomes[0]]),
) as PhoneOutcomes;

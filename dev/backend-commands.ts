import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@/domain/geo/position';
import { DAMAGE_THREATS, WARNING_EVENTS } from '@/domain/warnings/warning';

import type { SentPush } from './backend/fake-push-sender';
import { SCENARIO_NAMES } from './scenario-names';
import { RADAR_OUTCOMES, RAIN_OUTCOMES, WIND_OUTCOMES } from './weather-outcomes';

/** The dev panel's selectors for the backend. The first value of each is the initial one. */
export const BACKEND_OPTIONS = {
  scenario: SCENARIO_NAMES,
  network: ['online', 'offline'],
  alerts: ['available', 'failure'],
  radar: RADAR_OUTCOMES,
  wind: WIND_OUTCOMES,
  rain: RAIN_OUTCOMES,
} as const;

const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** The body of `POST /controls`. */
export const backendCommandSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('scenario'), value: z.enum(BACKEND_OPTIONS.scenario) }),
  z.object({ name: z.literal('network'), value: z.enum(BACKEND_OPTIONS.network) }),
  z.object({ name: z.literal('alerts'), value: z.enum(BACKEND_OPTIONS.alerts) }),
  z.object({ name: z.literal('radar'), value: z.enum(BACKEND_OPTIONS.radar) }),
  z.object({ name: z.literal('wind'), value: z.enum(BACKEND_OPTIONS.wind) }),
  z.object({ name: z.literal('rain'), value: z.enum(BACKEND_OPTIONS.rain) }),
  z.object({ name: z.literal('emit-strike'), position: positionSchema }),
  z.object({
    name: z.literal('issue-warning'),
    position: positionSchema,
    event: z.enum(WARNING_EVENTS),
    damageThreat: z.enum(DAMAGE_THREATS),
  }),
  z.object({ name: z.literal('clear-warnings') }),
]);

export type BackendCommand = z.infer<typeof backendCommandSchema>;

/** The response of both `GET /controls` and `POST /controls`. */
export interface BackendControlState {
  selectedValues: Record<string, string>;
  sentPushes: SentPush[];
}

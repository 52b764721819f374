import { z } from 'zod';

import {
  computeDistanceKm,
  latitudeSchema,
  longitudeSchema,
  roundPosition,
  type Position,
} from '@/domain/geo/position';
import { isInUnitedStates } from '@/domain/geo/united-states';

import { SUBSCRIPTION_GRID_DEG } from './subscription';

const SIGNIFICANT_MOVE_KM = 1;

const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
const homeReasonSchema = z.enum(['chosen', 'location-denied', 'position-unknown', 'phone-outside-us']);

/** The location that warnings are checked for. `position` is always rounded. */
export const coveredLocationSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('phone'), position: positionSchema }),
  z.object({ source: z.literal('home'), position: positionSchema, reason: homeReasonSchema }),
]);

export type CoveredLocation = z.infer<typeof coveredLocationSchema>;
/** Why warnings cover home instead of the phone. */
export type HomeReason = z.infer<typeof homeReasonSchema>;

/** Tests the rounded position, as the backend does. */
export function areWarningsAvailableAt(position: Position): boolean {
  return isInUnitedStates(roundPosition(position, SUBSCRIPTION_GRID_DEG));
}

export function coverHome(home: Position, reason: HomeReason): CoveredLocation {
  return { source: 'home', position: roundPosition(home, SUBSCRIPTION_GRID_DEG), reason };
}

export function coverPhoneOrHome(phonePosition: Position | null, home: Position): CoveredLocation {
  if (phonePosition === null) return coverHome(home, 'position-unknown');
  if (!areWarningsAvailableAt(phonePosition)) return coverHome(home, 'phone-outside-us');
  return { source: 'phone', position: roundPosition(phonePosition, SUBSCRIPTION_GRID_DEG) };
}

/** Takes the exact `phonePosition`, so that jitter across the edge of a grid cell does not count as a move. */
export function isSignificantMove(coveredLocation: CoveredLocation, phonePosition: Position): boolean {
  return coveredLocation.source === 'home'
    ? areWarningsAvailableAt(phonePosition)
    : computeDistanceKm(coveredLocation.position, phonePosition) > SIGNIFICANT_MOVE_KM;
}

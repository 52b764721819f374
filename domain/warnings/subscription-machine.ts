import { z } from 'zod';

import type { Position } from '@/domain/geo/position';

import { areWarningsAvailableAt, coveredLocationSchema, type CoveredLocation } from './covered-location';

const offReasonSchema = z.enum([
  // The user turned warnings off or deleted home.
  'deleted',
  'notifications-denied',
  'permission-revoked',
  // APNs or FCM issued no token.
  'push-unavailable',
  'server-unreachable',
  'not-configured',
  'outside-us',
  'storage-failure',
]);

/** `deviceIdsToDelete` lists the earlier opt-ins for which the backend may still have a record. */
const commonFields = { deviceIdsToDelete: z.array(z.string()) };
const optInFields = { ...commonFields, deviceId: z.string(), shouldFollowPhone: z.boolean() };

export const subscriptionStateSchema = z.discriminatedUnion('phase', [
  z.object({
    phase: z.literal('off'),
    ...commonFields,
    reason: offReasonSchema.nullable(),
    hasDeleteFailed: z.boolean(),
  }),
  z.object({ phase: z.literal('prompting'), ...optInFields }),
  z.object({ phase: z.literal('subscribing'), ...optInFields }),
  z.object({
    phase: z.literal('on'),
    ...optInFields,
    coveredLocation: coveredLocationSchema,
    hasUpdateFailed: z.boolean(),
  }),
]);

export type OffReason = z.infer<typeof offReasonSchema>;
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export type SubscriptionEvent =
  | { type: 'opted-in'; deviceId: string; shouldFollowPhone: boolean }
  | { type: 'prompts-answered' }
  | { type: 'follow-changed'; shouldFollowPhone: boolean }
  | { type: 'put-succeeded'; coveredLocation: CoveredLocation }
  | { type: 'put-failed'; reason: OffReason }
  | { type: 'stopped'; reason: OffReason }
  | { type: 'delete-succeeded'; deviceId: string }
  | { type: 'delete-failed' }
  | { type: 'reason-resolved' };

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = {
  phase: 'off',
  reason: null,
  deviceIdsToDelete: [],
  hasDeleteFailed: false,
};

/**
 * off ─opted-in─▶ prompting ─prompts-answered─▶ subscribing ─put-succeeded─▶ on, and `stopped` leads from any
 * phase to off. An event that does not apply to the current phase changes nothing.
 */
export function reduceSubscription(state: SubscriptionState, event: SubscriptionEvent): SubscriptionState {
  switch (event.type) {
    case 'opted-in': {
      if (state.phase !== 'off') return state;
      const { deviceId, shouldFollowPhone } = event;
      return { phase: 'prompting', deviceId, shouldFollowPhone, deviceIdsToDelete: state.deviceIdsToDelete };
    }
    case 'prompts-answered':
      return state.phase === 'prompting' ? { ...state, phase: 'subscribing' } : state;
    case 'follow-changed':
      return state.phase === 'on' ? { ...state, shouldFollowPhone: event.shouldFollowPhone } : state;
    case 'put-succeeded':
      if (state.phase !== 'subscribing' && state.phase !== 'on') return state;
      return { ...state, phase: 'on', coveredLocation: event.coveredLocation, hasUpdateFailed: false };
    case 'put-failed':
      if (state.phase === 'subscribing') return enterOffPhase(state, event.reason);
      return state.phase === 'on' ? { ...state, hasUpdateFailed: true } : state;
    case 'stopped':
      return enterOffPhase(state, event.reason);
    case 'delete-succeeded':
      return { ...state, deviceIdsToDelete: state.deviceIdsToDelete.filter((id) => id !== event.deviceId) };
    case 'delete-failed':
      return state.phase === 'off' ? { ...state, hasDeleteFailed: true } : state;
    case 'reason-resolved':
      return state.phase === 'off' ? { ...state, reason: null } : state;
  }
}

/** The state in which a new process starts. An unfinished opt-in is abandoned. */
export function restoreSubscription(storedState: SubscriptionState): SubscriptionState {
  const isUnfinished = storedState.phase === 'prompting' || storedState.phase === 'subscribing';
  return isUnfinished ? enterOffPhase(storedState, null) : storedState;
}

/** False for a state that a new process need not know about. */
export function shouldPersistSubscription(state: SubscriptionState): boolean {
  // The location task can detect a revoked permission while no screen is there to show the reason.
  return state.phase !== 'off' || state.deviceIdsToDelete.length > 0 || state.reason === 'permission-revoked';
}

export function isCurrentOptIn(state: SubscriptionState, deviceId: string): boolean {
  return state.phase !== 'off' && state.deviceId === deviceId;
}

/** Returns null if warnings can be on with this `home`. */
export function getHomeOffReason(home: Position | null): OffReason | null {
  if (home === null) return 'deleted';
  return areWarningsAvailableAt(home) ? null : 'outside-us';
}

function enterOffPhase(state: SubscriptionState, reason: OffReason | null): SubscriptionState {
  // A PUT without a response may still have created the record.
  const mayHaveRecord = state.phase === 'subscribing' || state.phase === 'on';
  const deviceIdsToDelete = mayHaveRecord
    ? [...state.deviceIdsToDelete, state.deviceId]
    : state.deviceIdsToDelete;
  return { phase: 'off', reason, deviceIdsToDelete, hasDeleteFailed: false };
}

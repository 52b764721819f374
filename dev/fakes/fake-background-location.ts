import type { BackgroundLocation } from '@/client/warnings/background-location';
import { SCENARIO_POSITION } from '@/dev/scenario-names';
import type { Position } from '@/domain/geo/position';

export const BACKGROUND_LOCATION_OUTCOMES = ['granted', 'denied'] as const;

export type BackgroundLocationOutcome = (typeof BACKGROUND_LOCATION_OUTCOMES)[number];

export interface FakeBackgroundLocation extends BackgroundLocation {
  /** Runs the location task if updates are started and permitted, and resolves when it has finished. */
  movePhone: (position: Position) => Promise<void>;
  hasStartedUpdates: () => boolean;
}

interface FakeBackgroundLocationOptions {
  getOutcome: () => BackgroundLocationOutcome;
}

export function createFakeBackgroundLocation({
  getOutcome,
}: FakeBackgroundLocationOptions): FakeBackgroundLocation {
  let phonePosition = SCENARIO_POSITION;
  let hasStartedUpdates = false;
  let handleUpdate: ((position: Position) => Promise<void>) | undefined;
  const isGranted = (): boolean => getOutcome() === 'granted';

  return {
    requestPermission: async () => {},
    hasPermission: async () => isGranted(),
    getPosition: async () => (isGranted() ? phonePosition : null),
    startUpdates: async () => {
      hasStartedUpdates = true;
    },
    stopUpdates: async () => {
      hasStartedUpdates = false;
    },
    setUpdateHandler: (handler) => {
      handleUpdate = handler;
    },
    movePhone: async (position) => {
      phonePosition = position;
      if (hasStartedUpdates && isGranted()) await handleUpdate?.(position);
    },
    hasStartedUpdates: () => hasStartedUpdates,
  };
}

import type { Position } from '@/domain/geo/position';

/** Positions are exact. The subscription store rounds them before it stores or sends them. */
export interface BackgroundLocation {
  /** Shows the system prompts for location access while the app is closed. */
  requestPermission: () => Promise<void>;
  /** Also false while the phone's location services are switched off. */
  hasPermission: () => Promise<boolean>;
  /** Resolves to null if no position is available before the timeout. */
  getPosition: () => Promise<Position | null>;
  /** Idempotent, as is `stopUpdates`. Updates continue after the app closes. */
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
  /** Sets the receiver of updates. The system can suspend the app once the handler's promise settles. */
  setUpdateHandler: (handleUpdate: (position: Position) => Promise<void>) => void;
}

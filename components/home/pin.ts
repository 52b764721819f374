import type { Position } from '@/domain/geo/position';

/** A home that is not saved yet. */
export interface Pin extends Position {
  /** Without it, the pin is named after the nearest city. */
  label?: string;
  /** True for a position from a phone that shares only its approximate location. */
  isApproximate?: boolean;
}

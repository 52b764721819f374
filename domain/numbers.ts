export function clampToRange(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `start` at fraction 0 and `end` at fraction 1. */
export function interpolateLinear(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

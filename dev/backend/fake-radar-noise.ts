import { interpolateLinear } from '@/domain/numbers';
import { createRandomGenerator } from '@/domain/random';

const LATTICE_SIZE = 256;
const LATTICE_SEED = 7;
const OCTAVE_COUNT = 6;
const OCTAVE_AMPLITUDE_RATIO = 0.7;

const generateRandom = createRandomGenerator(LATTICE_SEED);
const LATTICE = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => generateRandom() - 0.5);

function getLatticeValue(column: number, row: number): number {
  const indexMask = LATTICE_SIZE - 1;
  return LATTICE[(row & indexMask) * LATTICE_SIZE + (column & indexMask)] ?? 0;
}

const applySmoothstep = (fraction: number): number => fraction * fraction * (3 - 2 * fraction);

function computeValueNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const xFraction = applySmoothstep(x - column);
  return interpolateLinear(
    interpolateLinear(getLatticeValue(column, row), getLatticeValue(column + 1, row), xFraction),
    interpolateLinear(getLatticeValue(column, row + 1), getLatticeValue(column + 1, row + 1), xFraction),
    applySmoothstep(y - row),
  );
}

/** Continuous noise from about -1 to 1, whose largest features are one unit wide. */
export function computeFractalNoise(x: number, y: number, octaveCount = OCTAVE_COUNT): number {
  if (octaveCount === 0) return 0;
  // Each octave has twice the frequency and is rotated by 37°, which hides the axes of the lattice.
  const detail = computeFractalNoise(1.6 * x - 1.2 * y, 1.2 * x + 1.6 * y, octaveCount - 1);
  return computeValueNoise(x, y) + OCTAVE_AMPLITUDE_RATIO * detail;
}

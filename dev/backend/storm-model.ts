import { computeDestination, type Position } from '@/domain/geo/position';
import type { RandomGenerator } from '@/domain/random';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

/** A storm returns to where it was an hour before the start, so that a long session stays in view of it. */
const TRACK_PERIOD_MS = 150 * MINUTE_MS;
/** How far the ends of a line trail its center, as a fraction of its length. */
const BOW_DEPTH = 0.15;
const LAG_DEVIATION = 0.08;
const CELL_LENGTH_DEVIATION_KM = 3.4;
const CELL_WIDTH_DEVIATION_KM = 2;
/** Lightning from the anvil strikes far from the cell's core. */
const ANVIL_STRIKE_FRACTION = 0.08;
const ANVIL_SPREAD_FACTOR = 3;

/** A line of cells that moves at a right angle to its length. */
export interface Storm {
  /** The middle of the line at offset 0. */
  center: Position;
  headingDeg: number;
  speedKmPerHour: number;
  lengthKm: number;
  cellCount: number;
  strikesPerHour: number;
}

/** Returns the positions struck in the second that starts at `offsetMs`. */
export type StrikeSource = (offsetMs: number) => Position[];

/** Standard normal distribution, limited to 3 standard deviations. */
export function sampleNormal(random: RandomGenerator): number {
  return 2 * (random() + random() + random()) - 3;
}

function createCellSource(storm: Storm, cellIndex: number, random: RandomGenerator): StrikeSource {
  // From -1 at the left end of the line to 1 at the right end.
  const lineFraction = (2 * cellIndex + 0.6 + 0.8 * random()) / storm.cellCount - 1;
  const lagKm = storm.lengthKm * (BOW_DEPTH * lineFraction ** 2 + LAG_DEVIATION * sampleNormal(random));
  const driftKmPerHour = 5 * sampleNormal(random);
  const lifetimeMs = (50 + 40 * random()) * MINUTE_MS;
  const lifePhase = random();
  const meanStrikeProbability = (storm.strikesPerHour / storm.cellCount) * (SECOND_MS / HOUR_MS);

  return (offsetMs) => {
    const activity = 1 - 0.9 * Math.cos(2 * Math.PI * (offsetMs / lifetimeMs + lifePhase));
    if (random() >= meanStrikeProbability * activity) return [];
    const elapsedHours = ((offsetMs + HOUR_MS) % TRACK_PERIOD_MS) / HOUR_MS - 1;
    const spread = random() < ANVIL_STRIKE_FRACTION ? ANVIL_SPREAD_FACTOR : 0.4 + 0.4 * activity;
    const forwardKm =
      storm.speedKmPerHour * elapsedHours - lagKm + spread * CELL_WIDTH_DEVIATION_KM * sampleNormal(random);
    const rightKm =
      (lineFraction * storm.lengthKm) / 2 +
      driftKmPerHour * elapsedHours +
      spread * CELL_LENGTH_DEVIATION_KM * sampleNormal(random);
    const trackPosition = computeDestination(storm.center, forwardKm, storm.headingDeg);
    return [computeDestination(trackPosition, rightKm, storm.headingDeg + 90)];
  };
}

/** One source for each cell. A cell grows, decays and grows again. */
export function createStormSources(storm: Storm, random: RandomGenerator): StrikeSource[] {
  return Array.from({ length: storm.cellCount }, (_, cellIndex) =>
    createCellSource(storm, cellIndex, random),
  );
}

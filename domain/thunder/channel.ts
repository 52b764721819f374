import { interpolateLinear } from '@/domain/numbers';
import type { RandomGenerator } from '@/domain/random';

import { SPEED_OF_SOUND_KM_PER_SECOND } from './propagation';

const SEGMENT_LENGTH_KM = 0.04;
const MIN_HEIGHT_KM = 2;
const MAX_HEIGHT_KM = 4;
/** A segment's direction is the previous one, plus a random deviation, plus this part of the mean direction. */
const MEAN_DIRECTION_WEIGHT = 0.12;
const MAX_DEVIATION = 0.5;
/** A segment radiates half its peak energy at this cosine between its axis and the line of sight. */
const HALF_POWER_COSINE = 0.25;
/** Branches lead away from the observer to within this angle, because no sound may precede the ring. */
const MAX_BRANCH_ANGLE_RADIANS = 1.1;

/** In km from the observer: x toward the strike, y across the line of sight, z up. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

interface Segment {
  position: Vector;
  direction: Vector;
}

/** The sound of one channel segment. Both values are relative to a segment at the point of impact. */
export interface Arrival {
  delaySeconds: number;
  energy: number;
}

const IMPACT_ARRIVAL: Arrival = { delaySeconds: 0, energy: 1 };

interface ChannelArrivals {
  trunk: Arrival[];
  leftBranch: Arrival[];
  rightBranch: Arrival[];
}

function tracePath(
  start: Vector,
  meanDirection: Vector,
  lengthKm: number,
  random: RandomGenerator,
): Segment[] {
  const getDeviation = (): number => (2 * random() - 1) * MAX_DEVIATION;
  const segments: Segment[] = [];
  let position = start;
  let direction = meanDirection;
  while (segments.length * SEGMENT_LENGTH_KM < lengthKm) {
    const x = direction.x + meanDirection.x * MEAN_DIRECTION_WEIGHT + getDeviation();
    const y = direction.y + meanDirection.y * MEAN_DIRECTION_WEIGHT + getDeviation();
    const z = direction.z + meanDirection.z * MEAN_DIRECTION_WEIGHT + getDeviation();
    const magnitude = Math.hypot(x, y, z);
    direction = { x: x / magnitude, y: y / magnitude, z: z / magnitude };
    position = {
      x: position.x + direction.x * SEGMENT_LENGTH_KM,
      y: position.y + direction.y * SEGMENT_LENGTH_KM,
      z: position.z + direction.z * SEGMENT_LENGTH_KM,
    };
    segments.push({ position, direction });
  }
  return segments;
}

function computeArrival({ position, direction }: Segment, distanceKm: number): Arrival {
  const rangeKm = Math.hypot(position.x, position.y, position.z);
  const cosine = (position.x * direction.x + position.y * direction.y + position.z * direction.z) / rangeKm;
  const extraRangeKm = Math.abs(rangeKm - distanceKm);
  const directivity = 1 / (1 + (cosine / HALF_POWER_COSINE) ** 2);
  return {
    delaySeconds: extraRangeKm / SPEED_OF_SOUND_KM_PER_SECOND,
    energy: (directivity * distanceKm) / (distanceKm + extraRangeKm),
  };
}

/**
 * A random lightning channel: a trunk from the ground to the cloud, and two horizontal branches from its top.
 * Segments across the line of sight arrive together as claps, and segments along it spread into a rumble.
 */
export function traceChannel(
  distanceKm: number,
  branchLengthKm: number,
  random: RandomGenerator,
): ChannelArrivals {
  const heightKm = interpolateLinear(MIN_HEIGHT_KM, MAX_HEIGHT_KM, random());
  const traceArrivals = (startHeightKm: number, meanDirection: Vector, lengthKm: number): Arrival[] =>
    tracePath({ x: distanceKm, y: 0, z: startHeightKm }, meanDirection, lengthKm, random).map((segment) =>
      computeArrival(segment, distanceKm),
    );
  const traceBranch = (): Arrival[] => {
    const angleRadians = random() * MAX_BRANCH_ANGLE_RADIANS;
    return traceArrivals(
      heightKm,
      { x: Math.cos(angleRadians), y: Math.sin(angleRadians), z: 0 },
      branchLengthKm,
    );
  };
  return {
    trunk: [IMPACT_ARRIVAL, ...traceArrivals(0, { x: 0, y: 0, z: 1 }, heightKm)],
    leftBranch: traceBranch(),
    rightBranch: traceBranch(),
  };
}

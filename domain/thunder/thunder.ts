import type { RelativeStrike } from '@/domain/strikes/strike';

/** Everything that determines a sound. Equal values give equal samples. */
export interface Thunder {
  distanceKm: number;
  bearingDeg: number;
  seed: number;
}

export function createStrikeThunder({ strike, distanceKm, bearingDeg }: RelativeStrike): Thunder {
  const nanosecondOfSecond = Number(strike.timeNs.slice(-9));
  return { distanceKm, bearingDeg, seed: strike.timeMs ^ nanosecondOfSecond };
}

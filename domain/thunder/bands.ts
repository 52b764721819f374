import { interpolateLinear } from '@/domain/numbers';
import type { RandomGenerator } from '@/domain/random';

import type { EnvelopeShape } from './envelope';

/** One frequency range of the sound. `lowpassHz` and `gain` are the values at the peak of its envelope. */
export interface Band extends EnvelopeShape {
  /** The frequency at which the noise peaks before it is filtered. */
  pitchHz: number;
  highpassHz: number;
  lowpassHz: number;
  gain: number;
}

type BandName = 'crack' | 'clap' | 'boom' | 'rumble';

/** Strikes differ in energy, which scales their pitch and duration by up to this fraction. */
const MAX_VARIATION = 0.18;

/** The tuning of the sound. Each expression is a value at 1 km times a power of `distanceKm`. */
export function computeBands(distanceKm: number, random: RandomGenerator): Record<BandName, Band> {
  const strikeScale = interpolateLinear(1 - MAX_VARIATION, 1 + MAX_VARIATION, random());
  // N-waves lengthen as they travel.
  const pitchRatio = distanceKm ** -0.15 / strikeScale;
  // Far less steep than spherical spreading, so that one volume setting suits 1 km and 50 km.
  const gain = 0.17 * distanceKm ** -0.37;
  const timing = {
    durationSeconds: 12 * distanceKm ** 0.14 * strikeScale,
    attackSeconds: 0.12 * distanceKm,
  };
  return {
    crack: {
      durationSeconds: 3.5,
      attackSeconds: 0.01,
      decaySeconds: 0.015,
      pitchHz: 500 * pitchRatio,
      highpassHz: 700,
      lowpassHz: 8000 * distanceKm ** -0.6,
      gain: 2.2 * gain * distanceKm ** -0.15,
    },
    // Air would absorb this band within 10 km. It is kept because a phone loudspeaker reproduces nothing lower.
    clap: {
      ...timing,
      decaySeconds: 0.09 * distanceKm ** 0.15,
      pitchHz: 320 * pitchRatio,
      highpassHz: 300,
      lowpassHz: 2200 * distanceKm ** -0.38,
      gain,
    },
    boom: {
      ...timing,
      decaySeconds: 0.25,
      pitchHz: 170 * pitchRatio,
      highpassHz: 70,
      lowpassHz: 700 * distanceKm ** -0.26,
      gain: 1.1 * gain,
    },
    rumble: {
      ...timing,
      decaySeconds: 0.9,
      pitchHz: 100 * pitchRatio,
      highpassHz: 35,
      lowpassHz: 170 * distanceKm ** -0.1,
      gain: 0.55 * gain * distanceKm ** 0.13,
    },
  };
}

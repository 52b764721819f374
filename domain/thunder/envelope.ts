import type { Arrival } from './channel';

export const ENVELOPE_POINTS_PER_SECOND = 50;

export interface EnvelopeShape {
  durationSeconds: number;
  /** Time constant of the energy of one arrival. */
  decaySeconds: number;
  /** Turbulence and refraction spread the first arrivals of distant thunder over about this time. */
  attackSeconds: number;
}

const REVERBERATION_SECONDS = 1.1;
/** Total reverberant energy divided by total direct energy. */
const REVERBERATION_RATIO = 0.6;
/** The attack starts from this gain, so that even a slow attack is audible when the ring arrives. */
const ONSET_GAIN = 0.15;

function sumArrivalEnergies(arrivals: Arrival[], pointCount: number): Float32Array {
  const energies = new Float32Array(pointCount);
  for (const { delaySeconds, energy } of arrivals) {
    // Index 0 stays empty, so that the envelope starts from silence.
    const index = 1 + Math.floor(delaySeconds * ENVELOPE_POINTS_PER_SECOND);
    if (index < pointCount) energies[index] = (energies[index] as number) + energy;
  }
  return energies;
}

/** Amplitude at equal time steps. It starts and ends at 0, and its maximum is 1. */
export function computeEnvelope(arrivals: Arrival[], shape: EnvelopeShape): Float32Array {
  const lastIndex = Math.round(shape.durationSeconds * ENVELOPE_POINTS_PER_SECOND);
  const attackPointCount = shape.attackSeconds * ENVELOPE_POINTS_PER_SECOND;
  const directWeight = 1 - Math.exp(-1 / (shape.decaySeconds * ENVELOPE_POINTS_PER_SECOND));
  const reverberantWeight = 1 - Math.exp(-1 / (REVERBERATION_SECONDS * ENVELOPE_POINTS_PER_SECOND));
  let directEnergy = 0;
  let reverberantEnergy = 0;
  let peakAmplitude = 0;

  const amplitudes = sumArrivalEnergies(arrivals, lastIndex + 1).map((energy, index) => {
    directEnergy += (energy - directEnergy) * directWeight;
    reverberantEnergy += (directEnergy - reverberantEnergy) * reverberantWeight;
    const attackGain = Math.min(1, ONSET_GAIN + index / attackPointCount);
    const releaseGain = 1 - index / lastIndex;
    const amplitude =
      Math.sqrt(directEnergy + reverberantEnergy * REVERBERATION_RATIO) * attackGain * releaseGain;
    peakAmplitude = Math.max(peakAmplitude, amplitude);
    return amplitude;
  });
  return amplitudes.map((amplitude) => amplitude / peakAmplitude);
}

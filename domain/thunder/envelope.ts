import type { Arrival } from './channel';

export interface EnvelopeShape {
  durationSeconds: number;
  /** Time constant of the energy of one arrival. */
  decaySeconds: number;
  /** Turbulence and refraction spread the first arrivals of distant thunder over about this time. */
  attackSeconds: number;
}

interface Envelope {
  /** At equal time steps. The first and the last are 0. */
  amplitudes: Float32Array;
  peakAmplitude: number;
}

const ENVELOPE_POINTS_PER_SECOND = 50;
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

export function computeEnvelope(arrivals: Arrival[], shape: EnvelopeShape): Envelope {
  const lastIndex = Math.round(shape.durationSeconds * ENVELOPE_POINTS_PER_SECOND);
  const attackPointCount = shape.attackSeconds * ENVELOPE_POINTS_PER_SECOND;
  const directWeight = 1 - Math.exp(-1 / (shape.decaySeconds * ENVELOPE_POINTS_PER_SECOND));
  const reverberantWeight = 1 - Math.exp(-1 / (REVERBERATION_SECONDS * ENVELOPE_POINTS_PER_SECOND));
  let directEnergy = 0;
  let reverberantEnergy = 0;
  let peakAmplitude = 0;

  const energies = sumArrivalEnergies(arrivals, lastIndex + 1);
  const amplitudes = new Float32Array(lastIndex + 1);
  for (let index = 0; index <= lastIndex; index++) {
    directEnergy += ((energies[index] as number) - directEnergy) * directWeight;
    reverberantEnergy += (directEnergy - reverberantEnergy) * reverberantWeight;
    const attackGain = Math.min(1, ONSET_GAIN + index / attackPointCount);
    const releaseGain = 1 - index / lastIndex;
    const amplitude =
      Math.sqrt(directEnergy + reverberantEnergy * REVERBERATION_RATIO) * attackGain * releaseGain;
    amplitudes[index] = amplitude;
    if (amplitude > peakAmplitude) peakAmplitude = amplitude;
  }
  return { amplitudes, peakAmplitude };
}

/** A parameter curve that has `silenceValue` where the envelope is 0 and `peakValue` at its peak. */
export function scaleEnvelope(
  { amplitudes, peakAmplitude }: Envelope,
  silenceValue: number,
  peakValue: number,
): Float32Array {
  const scale = (peakValue - silenceValue) / peakAmplitude;
  return amplitudes.map((amplitude) => silenceValue + amplitude * scale);
}

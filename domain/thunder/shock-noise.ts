import { createRandomGenerator } from '@/domain/random';

/** The duration of an N-wave is distributed log-uniformly between these sample counts. */
const MIN_WAVE_SAMPLE_COUNT = 8;
const MAX_WAVE_SAMPLE_COUNT = 64;
const SAMPLE_COUNT = 40_000;
const WAVE_COUNT = 2000;
const SEED = 1;

/** The noise has its spectral peak at this period. The playback rate turns it into a frequency. */
export const PEAK_PERIOD_SAMPLE_COUNT = 64;

/**
 * A loopable signal made of the N-shaped pressure waves into which shocks decay.
 * Their amplitudes have a long tail, so that it crackles where Gaussian noise would hiss.
 */
export function generateShockNoise(): Float32Array<ArrayBuffer> {
  const random = createRandomGenerator(SEED);
  const samples = new Float32Array(SAMPLE_COUNT);
  for (let waveIndex = 0; waveIndex < WAVE_COUNT; waveIndex++) {
    const startIndex = Math.floor(random() * SAMPLE_COUNT);
    const sampleCount = Math.round(
      MIN_WAVE_SAMPLE_COUNT * (MAX_WAVE_SAMPLE_COUNT / MIN_WAVE_SAMPLE_COUNT) ** random(),
    );
    const amplitude = -Math.log(1 - random());
    for (let offset = 0; offset <= sampleCount; offset++) {
      const index = (startIndex + offset) % SAMPLE_COUNT;
      samples[index] = (samples[index] as number) + amplitude * (1 - (2 * offset) / sampleCount);
    }
  }
  return samples;
}

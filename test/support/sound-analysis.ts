import FFT from 'fft.js';
import { AudioBufferSourceNode, BiquadFilterNode, OfflineAudioContext } from 'node-web-audio-api';

import { SAMPLE_RATE_HZ } from './thunder-rendering';

const WINDOW_SIZE = 4096;
const BLOCK_SECONDS = 0.05;
const MIN_MAXIMA_SPACING_BLOCKS = 6;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const convertPowerToDb = (power: number) => 10 * Math.log10(power);

export function sliceSeconds(samples: Float32Array, startSeconds: number, endSeconds: number) {
  return samples.subarray(Math.round(startSeconds * SAMPLE_RATE_HZ), Math.round(endSeconds * SAMPLE_RATE_HZ));
}

function computeMoment(samples: Float32Array, order: number) {
  return samples.reduce((sum, sample) => sum + sample ** order, 0) / samples.length;
}

export function measureLevelDb(samples: Float32Array) {
  return convertPowerToDb(computeMoment(samples, 2));
}

/** Above 800 Hz. Gaussian noise has 3. */
export async function measureTrebleKurtosis(samples: Float32Array) {
  const context = new OfflineAudioContext(1, samples.length, SAMPLE_RATE_HZ);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(context, { buffer });
  source
    .connect(new BiquadFilterNode(context, { type: 'highpass', frequency: 800 }))
    .connect(context.destination);
  source.start();
  const treble = (await context.startRendering()).getChannelData(0).slice();
  return computeMoment(treble, 4) / computeMoment(treble, 2) ** 2;
}

/** Welch's method with Hann windows, from 20 Hz to 8 kHz. */
function computePowerSpectrum(samples: Float32Array) {
  const fft = new FFT(WINDOW_SIZE);
  const hannWindow = new Float32Array(WINDOW_SIZE).map(
    (_, index) => Math.sin((Math.PI * index) / WINDOW_SIZE) ** 2,
  );
  const transform = fft.createComplexArray();
  const bins = Array.from({ length: WINDOW_SIZE / 2 }, (_, index) => ({
    frequencyHz: (index * SAMPLE_RATE_HZ) / WINDOW_SIZE,
    power: 0,
  }));
  for (let start = -WINDOW_SIZE / 2; start < samples.length; start += WINDOW_SIZE / 2) {
    fft.realTransform(
      transform,
      hannWindow.map((weight, index) => weight * (samples[start + index] ?? 0)),
    );
    bins.forEach((bin, index) => (bin.power += transform[2 * index] ** 2 + transform[2 * index + 1] ** 2));
  }
  return bins.filter(({ frequencyHz }) => frequencyHz >= 20 && frequencyHz <= 8000);
}

export function measureSpectrum(samples: Float32Array) {
  const bins = computePowerSpectrum(samples);
  const computeWeightedMean = (getValue: (frequencyHz: number) => number) =>
    sumValues(bins.map((bin) => bin.power * getValue(bin.frequencyHz))) /
    sumValues(bins.map((bin) => bin.power));
  return {
    peakHz: bins.reduce((peak, bin) => (bin.power > peak.power ? bin : peak)).frequencyHz,
    centroidHz: computeWeightedMean((frequencyHz) => frequencyHz),
    percentAbove500Hz: computeWeightedMean((frequencyHz) => (frequencyHz > 500 ? 100 : 0)),
    percentAbove2000Hz: computeWeightedMean((frequencyHz) => (frequencyHz > 2000 ? 100 : 0)),
    /** A phone loudspeaker, approximated by a fourth-order Butterworth high-pass at 500 Hz. */
    loudspeakerLossDb: -convertPowerToDb(
      computeWeightedMean((frequencyHz) => 1 / (1 + (500 / frequencyHz) ** 8)),
    ),
  };
}

/** How far `levelsDb` falls below its first value before it exceeds that value. */
function measureDipDb([peakDb, ...followingDb]: number[]) {
  const higherIndex = followingDb.findIndex((levelDb) => levelDb > peakDb);
  return higherIndex === -1 ? Infinity : peakDb - Math.min(...followingDb.slice(0, higherIndex));
}

/** Maxima within 15 dB of the highest, with a prominence of 6 dB, at least 0.3 s apart. */
function countMaxima(levelsDb: number[], peakLevelDb: number) {
  const indexes = [...levelsDb.keys()].filter(
    (index) =>
      levelsDb[index] >= peakLevelDb - 15 &&
      measureDipDb(levelsDb.slice(index)) >= 6 &&
      measureDipDb(levelsDb.slice(0, index + 1).reverse()) >= 6,
  );
  return indexes.filter((index, rank) => rank === 0 || index - indexes[rank - 1] >= MIN_MAXIMA_SPACING_BLOCKS)
    .length;
}

/** The duration spans the blocks within 30 dB of the loudest, and the attack ends at the first within 6 dB. */
export function measureEnvelope(samples: Float32Array) {
  const blockCount = Math.floor(samples.length / SAMPLE_RATE_HZ / BLOCK_SECONDS);
  const levelsDb = Array.from({ length: blockCount }, (_, index) =>
    measureLevelDb(sliceSeconds(samples, index * BLOCK_SECONDS, (index + 1) * BLOCK_SECONDS)),
  );
  const peakLevelDb = Math.max(...levelsDb);
  const startIndex = levelsDb.findIndex((levelDb) => levelDb >= peakLevelDb - 30);
  const loudIndex = levelsDb.findIndex((levelDb) => levelDb >= peakLevelDb - 6);
  const endIndex = levelsDb.findLastIndex((levelDb) => levelDb >= peakLevelDb - 30);
  return {
    peakLevelDb,
    attackSeconds: (loudIndex - startIndex) * BLOCK_SECONDS,
    durationSeconds: (endIndex - startIndex) * BLOCK_SECONDS,
    maximaCount: countMaxima(levelsDb, peakLevelDb),
  };
}

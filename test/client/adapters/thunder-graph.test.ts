import type { BaseAudioContext } from 'react-native-audio-api';
import { describe, expect, test, vi } from 'vitest';

import { createThunderGraph } from '@/client/adapters/thunder-graph';
import type { ThunderSound } from '@/client/thunder/thunder-output';
import { createCountingAudioContext } from '@/test/support/counting-audio-context';
import { measureLevelDb, measureSpectrum, sliceSeconds } from '@/test/support/sound-analysis';
import { measureOnsetErrorMs } from '@/test/support/thunder-onset';
import { createOfflineGraph } from '@/test/support/thunder-rendering';

const findPeak = (samples: Float32Array) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

function renderThunder(options = {}, durationSeconds = 2) {
  const graph = createOfflineGraph(durationSeconds);
  graph.playThunder(options);
  return graph.renderAudio();
}

async function renderWithChangeAt1Second(applyChange: (sound: ThunderSound) => void, options = {}) {
  const graph = createOfflineGraph(2);
  const sound = graph.playThunder(options);
  vi.spyOn(graph.context, 'currentTime', 'get').mockReturnValue(1);
  vi.spyOn(graph.context, 'state', 'get').mockReturnValue('running');
  applyChange(sound);
  vi.restoreAllMocks();
  return (await graph.renderAudio()).mono;
}

/** The level of `samples` relative to the unchanged default sound, over one interval. */
async function measureGainDb(samples: Float32Array, startSeconds: number, endSeconds: number) {
  const { mono } = await renderThunder();
  return (
    measureLevelDb(sliceSeconds(samples, startSeconds, endSeconds)) -
    measureLevelDb(sliceSeconds(mono, startSeconds, endSeconds))
  );
}

test.each([1, 6.86, 25, 49])(
  'at %d km the audio starts within 20 ms of the ring reaching home',
  async (distanceKm) => {
    const errorMs = await measureOnsetErrorMs(distanceKm);
    expect(errorMs).toBeGreaterThanOrEqual(0);
    expect(errorMs).toBeLessThanOrEqual(20);
  },
);

test('only a strike nearer than 3 km has a crack above 2 kHz', async () => {
  const near = await renderThunder({ distanceKm: 2.9 }, 0.5);
  const far = await renderThunder({ distanceKm: 3 }, 0.5);
  expect(measureSpectrum(near.mono).percentAbove2000Hz).toBeGreaterThan(0.3);
  expect(measureSpectrum(far.mono).percentAbove2000Hz).toBeLessThan(0.03);
});

test('equal seeds give equal samples', async () => {
  const first = await renderThunder({ seed: 7 });
  const second = await renderThunder({ seed: 7 });
  expect(findPeak(first.mono.map((sample, index) => sample - second.mono[index]))).toBeLessThan(1e-6);
});

test.each([
  [90, 'right', 'left'],
  [270, 'left', 'right'],
] as const)('bearing %i is at least 6 dB louder on the %s', async (bearingDeg, nearSide, farSide) => {
  const audio = await renderThunder({ distanceKm: 8, bearingDeg });
  expect(measureLevelDb(audio[nearSide]) - measureLevelDb(audio[farSide])).toBeGreaterThan(6);
});

test('four overhead strikes on one side at full volume stay below full scale', async () => {
  const graph = createOfflineGraph(2);
  [1, 2, 3, 4].forEach((seed) => graph.playThunder({ distanceKm: 0, bearingDeg: 90, seed, volume: 1 }));
  const peak = findPeak((await graph.renderAudio()).right);
  expect(peak).toBeGreaterThan(0.9);
  expect(peak).toBeLessThan(0.99);
});

test('halving the volume lowers a playing sound by 12 dB within 150 ms', async () => {
  const samples = await renderWithChangeAt1Second((sound) => sound.setVolume(0.5));
  expect(await measureGainDb(samples, 1.15, 2)).toBeCloseTo(-12, 0);
});

test('a stopped sound fades to silence in 300 ms', async () => {
  const samples = await renderWithChangeAt1Second((sound) => sound.stopSound());
  expect(await measureGainDb(samples, 1, 1.02)).toBeGreaterThan(-4);
  expect(await measureGainDb(samples, 1.28, 1.3)).toBeLessThan(-45);
  expect(findPeak(sliceSeconds(samples, 1.35, 2))).toBeLessThan(1e-5);
});

test('a sound stopped 50 ms before its start is never heard', async () => {
  const samples = await renderWithChangeAt1Second((sound) => sound.stopSound(), { delayMs: 1050 });
  expect(findPeak(samples)).toBe(0);
});

describe('requirements of the native engine', () => {
  function playOnCountingContext() {
    const context = createCountingAudioContext();
    const onEnded = vi.fn();
    const graph = createThunderGraph(context as unknown as BaseAudioContext);
    const sound = graph.playThunder(
      { distanceKm: 1, bearingDeg: 0, seed: 1 },
      { delayMs: 0, volume: 1, onEnded },
    );
    return { context, sound, onEnded, sources: context.nodes.filter((node) => node.onEnded) };
  }

  test('no node feeds two others', () => {
    const { context } = playOnCountingContext();
    expect(new Set(context.nodes.map(({ outputs }) => outputs.length))).toEqual(new Set([1]));
  });

  test('the sound ends with its last source', () => {
    const { sources, onEnded } = playOnCountingContext();
    sources.slice(1).forEach((source) => source.onEnded?.());
    expect(onEnded).not.toHaveBeenCalled();
    sources[0].onEnded?.();
    expect(onEnded).toHaveBeenCalledOnce();
  });

  test('an ended source releases its handler', () => {
    const { sources } = playOnCountingContext();
    sources[0].onEnded?.();
    expect(sources[0].onEnded).toBeNull();
  });

  test('an interrupted sound stops without a fade that would play after the interruption', () => {
    const { context, sound, sources } = playOnCountingContext();
    Object.assign(context, { currentTime: 2, state: 'suspended' });
    sound.stopSound();
    expect(new Set(sources.map(({ stopSeconds }) => stopSeconds))).toEqual(new Set([2]));
  });
});

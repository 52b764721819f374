import { OfflineAudioContext } from 'node-web-audio-api';
import type { BaseAudioContext } from 'react-native-audio-api';

import { createThunderGraph } from '@/client/adapters/thunder-graph';

/** Half of a phone's rate: it renders twice as fast, and thunder has nothing above 12 kHz. */
export const SAMPLE_RATE_HZ = 24_000;

/** Removes two differences between node-web-audio-api and the phone's engine. */
class PhoneLikeContext extends OfflineAudioContext {
  private readonly lastStopCalls = new Map<object, () => void>();

  /** The last of several `stop` calls applies, where node-web-audio-api would throw. */
  override createBufferSource() {
    const source = super.createBufferSource();
    const stopSource = source.stop.bind(source);
    source.stop = (stopSeconds) => this.lastStopCalls.set(source, () => stopSource(stopSeconds));
    return source;
  }

  override startRendering() {
    this.lastStopCalls.forEach((stopSource) => stopSource());
    return super.startRendering();
  }

  /** Coefficients change once per render quantum, not once per sample. */
  override createBiquadFilter() {
    const filter = super.createBiquadFilter();
    filter.frequency.automationRate = 'k-rate';
    return filter;
  }
}

/** The production graph on another Web Audio engine, which renders faster than real time. */
export function createOfflineGraph(durationSeconds: number) {
  const context = new PhoneLikeContext(2, Math.round(durationSeconds * SAMPLE_RATE_HZ), SAMPLE_RATE_HZ);
  const graph = createThunderGraph(context as unknown as BaseAudioContext);
  return {
    context,
    playThunder: ({ distanceKm = 1, bearingDeg = 0, seed = 1, delayMs = 0, volume = 1 } = {}) =>
      graph.playThunder({ distanceKm, bearingDeg, seed }, { delayMs, volume, onEnded: () => {} }),
    renderAudio: async () => {
      const buffer = await context.startRendering();
      const left = buffer.getChannelData(0).slice();
      const right = buffer.getChannelData(1).slice();
      return { left, right, mono: left.map((sample, index) => (sample + (right[index] as number)) / 2) };
    },
  };
}

/** The time of the first sample above -60 dBFS. */
export function findOnsetMs(samples: Float32Array) {
  return (samples.findIndex((sample) => Math.abs(sample) > 0.001) / SAMPLE_RATE_HZ) * 1000;
}

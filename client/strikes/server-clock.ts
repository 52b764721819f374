import type { Clock } from '@/domain/time';

const SAMPLE_COUNT = 4;

/** The backend's time. One second of error in the device's clock would move every ring by 343 m. */
export interface ServerClock extends Clock {
  addSample: (serverTimeMs: number) => void;
  /** Keeps the estimate until the next sample replaces it. The device's clock can be set while disconnected. */
  discardSamples: () => void;
}

export function createServerClock(deviceClock: Clock): ServerClock {
  let sampledOffsetsMs: number[] = [];
  let offsetMs = 0;
  return {
    getNowMs: () => deviceClock.getNowMs() + offsetMs,
    addSample: (serverTimeMs) => {
      sampledOffsetsMs = [...sampledOffsetsMs, serverTimeMs - deviceClock.getNowMs()].slice(-SAMPLE_COUNT);
      // Network latency only lowers a sample, so the largest is the most accurate.
      offsetMs = Math.max(...sampledOffsetsMs);
    },
    discardSamples: () => {
      sampledOffsetsMs = [];
    },
  };
}

export const TEST_TIME_MS = Date.parse('2026-06-01T18:00:00Z');

export function createFakeClock(initialTimeMs = TEST_TIME_MS) {
  let nowMs = initialTimeMs;
  return {
    getNowMs: () => nowMs,
    setTime: (timeMs: number) => {
      nowMs = timeMs;
    },
    advanceTime: (durationMs: number) => {
      nowMs += durationMs;
    },
  };
}

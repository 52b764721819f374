import { convertNsToMs, type StrikeRecord, type UpstreamStatus } from '@/domain/strikes/feed-messages';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { type Clock, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createDuplicateFilter } from './duplicate-filter';

const MAX_FUTURE_OFFSET_MS = MINUTE_MS;
const UPSTREAM_DOWN_AFTER_MS = 30 * SECOND_MS;

interface StrikeIntake {
  receiveStrike: (strike: StrikeRecord) => void;
  countSkippedFrame: () => void;
  getUpstreamStatus: () => UpstreamStatus;
  getSkippedFrameCount: () => number;
}

/** Passes each distinct strike with a plausible time to `onAccept`, and tracks whether such strikes arrive. */
export function createStrikeIntake(clock: Clock, onAccept: (strike: StrikeRecord) => void): StrikeIntake {
  const duplicateFilter = createDuplicateFilter(clock);
  let lastValidFrameMs = -Infinity;
  let skippedFrameCount = 0;

  function countSkippedFrame(): void {
    skippedFrameCount += 1;
  }

  function receiveStrike(strike: StrikeRecord): void {
    const nowMs = clock.getNowMs();
    const ageMs = nowMs - convertNsToMs(strike.timeNs);
    // With a wrong server clock every strike ends here, so these must not make the upstream look live.
    if (ageMs > MAX_STRIKE_AGE_MS || ageMs < -MAX_FUTURE_OFFSET_MS) return countSkippedFrame();
    lastValidFrameMs = nowMs;
    if (duplicateFilter.acceptStrike(strike)) onAccept(strike);
  }

  return {
    receiveStrike,
    countSkippedFrame,
    getUpstreamStatus: () => (clock.getNowMs() - lastValidFrameMs < UPSTREAM_DOWN_AFTER_MS ? 'live' : 'down'),
    getSkippedFrameCount: () => skippedFrameCount,
  };
}

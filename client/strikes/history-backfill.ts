import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { MINUTE_MS } from '@/domain/time';

import { listIntervalStartsMs } from './strike-history';
import type { StrikeHistory } from './strike-sources';
import type { StrikeStore } from './strike-store';

/** The detection network reports a strike up to this long after it occurred. */
const MAX_REPORT_DELAY_MS = MINUTE_MS;

interface HistoryBackfill {
  /** Queues what the feed missed since `lastMessageMs`, at most the last hour. */
  addGap: (lastMessageMs: number, nowMs: number) => void;
  /** Requests the queued intervals. One that fails is queued again for the next call. */
  loadQueuedIntervals: () => void;
}

export function createHistoryBackfill(history: StrikeHistory, strikeStore: StrikeStore): HistoryBackfill {
  const queuedStartsMs = new Set<number>();
  let activeRequestCount = 0;

  async function loadQueuedInterval(startMs: number): Promise<void> {
    queuedStartsMs.delete(startMs);
    activeRequestCount += 1;
    await history
      .loadInterval(startMs, strikeStore.getState().addStrikes)
      .catch(() => queuedStartsMs.add(startMs));
    activeRequestCount -= 1;
    if (activeRequestCount > 0) return;
    strikeStore.getState().sampleScene();
    strikeStore.setState({ historyStatus: queuedStartsMs.size === 0 ? 'loaded' : 'failed' });
  }

  return {
    addGap: (lastMessageMs, nowMs) => {
      const fromMs = Math.max(lastMessageMs - MAX_REPORT_DELAY_MS, nowMs - MAX_STRIKE_AGE_MS);
      listIntervalStartsMs(Math.min(fromMs, nowMs), nowMs).forEach((startMs) => queuedStartsMs.add(startMs));
      strikeStore.setState({ historyStatus: 'loading' });
    },
    loadQueuedIntervals: () => {
      for (const startMs of [...queuedStartsMs]) void loadQueuedInterval(startMs);
    },
  };
}

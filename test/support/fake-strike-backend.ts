import type { FeedHandlers } from '@/client/strikes/strike-sources';
import { HISTORY_INTERVAL_MS, type StrikeRecord, type UpstreamStatus } from '@/domain/strikes/feed-messages';
import type { Strike } from '@/domain/strikes/strike';
import { floorToInterval } from '@/domain/time';

/** The feed and the history. The feed sends only what a test tells it to. */
export function createFakeStrikeBackend(storedStrikes: Strike[] = []) {
  let handlers: FeedHandlers | null = null;
  const backend = {
    storedStrikes: [...storedStrikes],
    isHistoryFailing: false,
    connectionTimesMs: [] as number[],
    requestedStartsMs: [] as number[],
    hasOpenConnection: () => handlers !== null,
    sendStatus: (upstreamStatus: UpstreamStatus = 'live') =>
      handlers?.onMessage({ type: 'status', serverTimeMs: Date.now(), upstreamStatus }),
    sendStrikes: (strikes: StrikeRecord[]) => handlers?.onMessage({ type: 'strikes', strikes }),
    dropConnection: () => handlers?.onDisconnect(),
    strikeFeed: {
      openConnection: (newHandlers: FeedHandlers) => {
        handlers = newHandlers;
        backend.connectionTimesMs.push(Date.now());
        return { close: () => void (handlers = null) };
      },
    },
    strikeHistory: {
      loadInterval: async (startMs: number, onChunk: (strikes: Strike[]) => void) => {
        backend.requestedStartsMs.push(startMs);
        if (backend.isHistoryFailing) throw new Error('isHistoryFailing is true');
        onChunk(
          backend.storedStrikes.filter(
            ({ timeMs }) => floorToInterval(timeMs, HISTORY_INTERVAL_MS) === startMs,
          ),
        );
      },
    },
  };
  return backend;
}

import type { FeedMessage } from '@/domain/strikes/feed-messages';
import type { Strike } from '@/domain/strikes/strike';

export interface FeedHandlers {
  onMessage: (message: FeedMessage) => void;
  onDisconnect: () => void;
}

export interface FeedConnection {
  /** No handler is called afterwards. */
  close: () => void;
}

export interface StrikeFeed {
  openConnection: (handlers: FeedHandlers) => FeedConnection;
}

export interface StrikeHistory {
  /**
   * Delivers the worldwide strikes of the HISTORY_INTERVAL_MS from `startMs`, a multiple of that interval,
   * in chunks that are small enough to store within one frame.
   */
  loadInterval: (startMs: number, onChunk: (strikes: Strike[]) => void) => Promise<void>;
}

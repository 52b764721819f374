import type { FeedMessage, StrikeRecord } from '@/domain/strikes/feed-messages';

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
  /** The worldwide strikes of the HISTORY_INTERVAL_MS from `startMs`, a multiple of that interval. */
  fetchInterval: (startMs: number) => Promise<StrikeRecord[]>;
}

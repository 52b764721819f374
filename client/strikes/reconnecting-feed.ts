import type { FeedMessage } from '@/domain/strikes/feed-messages';
import { SECOND_MS } from '@/domain/time';

import type { FeedConnection, FeedHandlers, StrikeFeed } from './strike-sources';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** The backend sends a status every 5 s. A half-open socket reports nothing, so silence counts as a disconnect. */
const STATUS_TIMEOUT_MS = 12 * SECOND_MS;

/** A connection that reports each disconnect and then connects again with exponential backoff. */
export function openReconnectingFeed(feed: StrikeFeed, handlers: FeedHandlers): FeedConnection {
  let connection: FeedConnection;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  /** The status timeout while connected, and the retry delay otherwise. */
  let timer: ReturnType<typeof setTimeout>;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection(): void {
    restartTimer(handleDisconnect, STATUS_TIMEOUT_MS);
    connection = feed.openConnection({ onMessage: handleMessage, onDisconnect: handleDisconnect });
  }

  function handleMessage(message: FeedMessage): void {
    if (message.type === 'status') {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      restartTimer(handleDisconnect, STATUS_TIMEOUT_MS);
    }
    handlers.onMessage(message);
  }

  function handleDisconnect(): void {
    connection.close();
    restartTimer(openConnection, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    handlers.onDisconnect();
  }

  openConnection();
  return {
    close: () => {
      clearTimeout(timer);
      connection.close();
    },
  };
}

import type { UpstreamStatus } from '@/domain/strikes/feed-messages';
import type { Clock } from '@/domain/time';

import { startLiveFeed, type LiveFeed } from './live-feed';

const GROUP_COUNT = 4;

/**
 * Writing one batch to 5,000 clients takes over 100 ms, which the last client would wait in addition to the
 * batch interval. Here the clients form groups whose batches are spread over the interval.
 */
export function startStaggeredFeed(clock: Clock, getUpstreamStatus: () => UpstreamStatus): LiveFeed {
  const feeds = Array.from({ length: GROUP_COUNT }, (_, index) =>
    startLiveFeed(clock, getUpstreamStatus, index / GROUP_COUNT),
  );
  let nextFeedIndex = 0;
  return {
    addClient: (socket) => {
      (feeds[nextFeedIndex] as LiveFeed).addClient(socket);
      nextFeedIndex = (nextFeedIndex + 1) % GROUP_COUNT;
    },
    publishStrike: (strike) => feeds.forEach((feed) => feed.publishStrike(strike)),
    stop: () => feeds.forEach((feed) => feed.stop()),
  };
}

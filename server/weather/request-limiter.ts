import { MINUTE_MS, type Clock } from '@/domain/time';

import { ProviderLimitError } from './provider-errors';

interface RequestLimiter {
  /** Counts one request, or throws a ProviderLimitError if it would exceed the limit. */
  reserveRequest: () => void;
}

/** The window slides, so the limit holds wherever the provider's own minute starts. */
export function createRequestLimiter(clock: Clock, maxRequestsPerMinute: number): RequestLimiter {
  let requestTimesMs: number[] = [];

  return {
    reserveRequest: () => {
      const nowMs = clock.getNowMs();
      requestTimesMs = requestTimesMs.filter((timeMs) => nowMs - timeMs < MINUTE_MS);
      if (requestTimesMs.length >= maxRequestsPerMinute) {
        throw new ProviderLimitError(
          `The limit of ${maxRequestsPerMinute} provider requests a minute is reached`,
        );
      }
      requestTimesMs.push(nowMs);
    },
  };
}

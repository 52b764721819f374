import { MINUTE_MS, type Clock } from '@/domain/time';

import { ProviderLimitError } from './provider-errors';

const MAX_CONSECUTIVE_FAILURES = 3;
/** RainViewer's rate limit clears in about a minute. */
const OPEN_DURATION_MS = MINUTE_MS;

interface CircuitBreaker {
  runCall: <Result>(call: () => Promise<Result>) => Promise<Result>;
}

/** After repeated failures or one ProviderLimitError, rejects with that error instead of calling the provider. */
export function createCircuitBreaker(clock: Clock): CircuitBreaker {
  let consecutiveFailureCount = 0;
  let openState: { untilMs: number; error: unknown } | null = null;

  return {
    runCall: async (call) => {
      if (openState && clock.getNowMs() < openState.untilMs) throw openState.error;
      try {
        const result = await call();
        consecutiveFailureCount = 0;
        return result;
      } catch (error) {
        consecutiveFailureCount += 1;
        if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES || error instanceof ProviderLimitError) {
          openState = { untilMs: clock.getNowMs() + OPEN_DURATION_MS, error };
        }
        throw error;
      }
    },
  };
}

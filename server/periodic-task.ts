import { setTimeout as waitForDelay } from 'node:timers/promises';

export interface PeriodicTask {
  /** Resolves after the run in progress, if any, has ended. */
  stop: () => Promise<void>;
}

interface PeriodicTaskOptions {
  intervalMs: number;
  /** `signal` aborts when the task is stopped. */
  run: (signal: AbortSignal) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Runs at once, then `intervalMs` after each run ends, so that runs never overlap. */
export function startPeriodicTask({ intervalMs, run, onError }: PeriodicTaskOptions): PeriodicTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((error: unknown) => {
        if (!signal.aborted) onError(error);
      });
      // The delay rejects only when the task is stopped.
      await waitForDelay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilStopped();
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}

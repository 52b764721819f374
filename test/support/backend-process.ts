import { onTestFinished } from 'vitest';

import { spawnBackend } from './spawn-backend';

/**
 * Resolves when the production backend listens, and kills it when the current test ends.
 * `stop(signal)` resolves to its exit code.
 */
export async function startBackendProcess(variables: Record<string, string>) {
  const backend = spawnBackend(variables);
  onTestFinished(async () => void (await backend.stopProcess('SIGKILL')));
  return { ...backend, url: await backend.url };
}

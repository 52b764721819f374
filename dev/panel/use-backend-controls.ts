import { useEffect, useState } from 'react';

import type { BackendCommand, BackendControlState } from '@/dev/backend-commands';
import { SECOND_MS } from '@/domain/time';

async function requestControls(init?: RequestInit): Promise<BackendControlState> {
  const response = await fetch('/controls', init);
  if (!response.ok) throw new Error(`/controls answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as BackendControlState;
}

export function useBackendControls(): BackendControlState & {
  sendCommand: (command: BackendCommand) => Promise<void>;
} {
  const [state, setState] = useState<BackendControlState>({ selectedValues: {}, sentPushes: [] });

  useEffect(() => {
    // Polling ends at the first failure, which means that the dev server has stopped.
    const timer = setInterval(
      () => void requestControls().then(setState, () => clearInterval(timer)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  async function sendCommand(command: BackendCommand): Promise<void> {
    const headers = { 'Content-Type': 'application/json' };
    setState(await requestControls({ method: 'POST', headers, body: JSON.stringify(command) }));
  }

  return { ...state, sendCommand };
}

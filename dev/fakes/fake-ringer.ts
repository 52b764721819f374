import { createStore } from 'zustand/vanilla';

import type { Ringer } from '@/client/thunder/ringer';

export interface FakeRinger extends Ringer {
  setMuted: (isMuted: boolean) => void;
}

export function createFakeRinger(): FakeRinger {
  const mutedStore = createStore(() => false);
  return {
    watchMuted: (listener) => {
      listener(mutedStore.getState());
      return mutedStore.subscribe(listener);
    },
    setMuted: (isMuted) => mutedStore.setState(isMuted),
  };
}

import { onTestFinished, vi } from 'vitest';

import { loadHomeStore } from '@/client/home/home-store';
import { loadSettingsStore } from '@/client/settings/settings-store';
import type { PlaybackOptions } from '@/client/thunder/thunder-output';
import { createThunderStore } from '@/client/thunder/thunder-store';
import { createToastStore } from '@/client/toast-store';
import { createFakeRinger } from '@/dev/fakes/fake-ringer';
import type { Strike } from '@/domain/strikes/strike';
import { SPEED_OF_SOUND_KM_PER_SECOND } from '@/domain/thunder/propagation';
import type { Thunder } from '@/domain/thunder/thunder';
import type { Clock } from '@/domain/time';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { TEST_TIME_MS } from './fake-clock';
import { createMemoryStorage } from './memory-storage';
import { buildStrike, JACKSON } from './strike-builders';

const SOUND_DURATION_MS = 10_000;
const FADE_MS = 300;
const RESUME_DURATION_MS = 150;

interface RecordedSound extends Thunder {
  /** Since TEST_TIME_MS. */
  startMs: number;
  volume: number;
  isStopped: boolean;
}

function createFakeThunderOutput(clock: Clock) {
  let isRunning = false;
  let isInterrupted = false;
  const sounds: RecordedSound[] = [];
  return {
    sounds,
    setInterrupted: (value: boolean) => {
      isInterrupted = value;
      isRunning = false;
    },
    isRunning: () => isRunning,
    resumeAudio: vi.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, RESUME_DURATION_MS));
      isRunning = !isInterrupted;
    }),
    suspendAudio: () => {
      isRunning = false;
    },
    playThunder: (thunder: Thunder, { delayMs, volume, onEnded }: PlaybackOptions) => {
      const startMs = Math.round(clock.getNowMs() + delayMs - TEST_TIME_MS);
      const sound = { ...thunder, startMs, volume, isStopped: false };
      sounds.push(sound);
      const endTimer = setTimeout(onEnded, delayMs + SOUND_DURATION_MS);
      return {
        setVolume: (newVolume: number) => {
          sound.volume = newVolume;
        },
        stopSound: () => {
          sound.isStopped = true;
          clearTimeout(endTimer);
          setTimeout(onEnded, FADE_MS);
        },
      };
    },
  };
}

/** A strike whose thunder reaches JACKSON at `dueMs` after TEST_TIME_MS. */
export function buildDueStrike({ distanceKm = 10, dueMs = 1000 } = {}) {
  return buildStrike({ distanceKm, ageMs: (distanceKm / SPEED_OF_SOUND_KM_PER_SECOND) * 1000 - dueMs });
}

/** A started thunder store with home at JACKSON, on fake timers that start at TEST_TIME_MS. */
export async function startThunderPlayback(strikes: Strike[] = [], { deviceClockErrorMs = 0 } = {}) {
  vi.useFakeTimers({ now: TEST_TIME_MS + deviceClockErrorMs });
  onTestFinished(() => void vi.useRealTimers());
  const clock = { getNowMs: () => Date.now() - deviceClockErrorMs };
  const storage = createMemoryStorage();
  const dependencies = {
    clock,
    thunderOutput: createFakeThunderOutput(clock),
    ringer: createFakeRinger(),
    appLifecycle: createFakeAppLifecycle(),
    homeStore: await loadHomeStore({ storage, deviceClock: clock, createUuid: () => 'home-id' }),
    settingsStore: await loadSettingsStore({ storage, localeUnits: 'km', toastStore: createToastStore() }),
    getStrikes: () => strikes.toSorted((first, second) => first.timeMs - second.timeMs),
  };
  await dependencies.homeStore.getState().saveHome(JACKSON, 'Jackson');
  const store = createThunderStore(dependencies);
  return {
    ...dependencies,
    store,
    sounds: dependencies.thunderOutput.sounds,
    updateSettings: dependencies.settingsStore.getState().updateSettings,
    stopPlayback: store.getState().startPlayback(),
  };
}

import type { Thunder } from '@/domain/thunder/thunder';
import { SECOND_MS, type Clock } from '@/domain/time';

import { createThunderMixer } from './thunder-mixer';
import type { ThunderOutput } from './thunder-output';

const RESUME_RETRY_INTERVAL_MS = SECOND_MS;
const PREVIEW_TIMEOUT_MS = 2 * SECOND_MS;

export interface ThunderPlayer {
  /** Call periodically. Returns whether the output is running, which `scheduleThunder` requires. */
  prepareOutput: (hasPendingThunder: boolean) => boolean;
  scheduleThunder: (thunder: Thunder, delayMs: number) => void;
  /** Plays as soon as the output runs, unless that takes more than PREVIEW_TIMEOUT_MS. */
  previewThunder: (thunder: Thunder) => void;
  applyVolume: () => void;
  stopSounds: () => void;
}

interface ThunderPlayerDependencies {
  clock: Clock;
  thunderOutput: ThunderOutput;
  getVolume: () => number;
}

/** Runs the output only while thunder is pending or audible, because silence also uses battery. */
export function createThunderPlayer({
  clock,
  thunderOutput,
  getVolume,
}: ThunderPlayerDependencies): ThunderPlayer {
  const mixer = createThunderMixer({ thunderOutput, getVolume, onSoundEnded: updateOutput });
  let isThunderPending = false;
  let preview: { thunder: Thunder; deadlineMs: number } | null = null;
  let nextResumeMs = 0;

  function updateOutput(): void {
    if (preview && clock.getNowMs() > preview.deadlineMs) preview = null;
    if (thunderOutput.isRunning()) updateRunningOutput();
    else updateStoppedOutput();
  }

  function updateRunningOutput(): void {
    nextResumeMs = 0;
    if (preview) mixer.previewThunder(preview.thunder);
    preview = null;
    if (!isThunderPending && mixer.isSilent()) thunderOutput.suspendAudio();
  }

  function updateStoppedOutput(): void {
    // Sounds that an interruption paused would otherwise continue after it.
    mixer.stopSounds();
    const isOutputNeeded = isThunderPending || preview !== null;
    if (!isOutputNeeded || clock.getNowMs() < nextResumeMs) return;
    nextResumeMs = clock.getNowMs() + RESUME_RETRY_INTERVAL_MS;
    void thunderOutput.resumeAudio().then(updateOutput);
  }

  return {
    prepareOutput: (hasPendingThunder) => {
      isThunderPending = hasPendingThunder;
      updateOutput();
      return thunderOutput.isRunning();
    },
    scheduleThunder: mixer.scheduleThunder,
    previewThunder: (thunder) => {
      preview = { thunder, deadlineMs: clock.getNowMs() + PREVIEW_TIMEOUT_MS };
      updateOutput();
    },
    applyVolume: mixer.applyVolume,
    stopSounds: () => {
      isThunderPending = false;
      preview = null;
      mixer.stopSounds();
      updateOutput();
    },
  };
}

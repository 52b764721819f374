import type { Thunder } from '@/domain/thunder/thunder';

import type { ThunderOutput, ThunderSound } from './thunder-output';

const MAX_SOUND_COUNT = 4;

export interface ThunderMixer {
  scheduleThunder: (thunder: Thunder, delayMs: number) => void;
  /** Plays at once, in place of the previous preview. */
  previewThunder: (thunder: Thunder) => void;
  applyVolume: () => void;
  stopSounds: () => void;
  /** False until the last fade has finished. */
  isSilent: () => boolean;
}

interface ThunderMixerDependencies {
  thunderOutput: ThunderOutput;
  getVolume: () => number;
  onSoundEnded: () => void;
}

interface ActiveSound {
  sound: ThunderSound;
  distanceKm: number;
}

/** When one more than MAX_SOUND_COUNT is due, the most distant strike's sound is dropped, never a preview. */
export function createThunderMixer({
  thunderOutput,
  getVolume,
  onSoundEnded,
}: ThunderMixerDependencies): ThunderMixer {
  const activeSounds = new Set<ActiveSound>();
  const fadingSounds = new Set<ActiveSound>();
  let preview: ActiveSound | undefined;

  function startSound(thunder: Thunder, delayMs: number): ActiveSound {
    const onEnded = (): void => {
      activeSounds.delete(activeSound);
      fadingSounds.delete(activeSound);
      onSoundEnded();
    };
    const sound = thunderOutput.playThunder(thunder, { delayMs, volume: getVolume(), onEnded });
    const activeSound = { sound, distanceKm: thunder.distanceKm };
    activeSounds.add(activeSound);
    return activeSound;
  }

  function stopSound(activeSound: ActiveSound): void {
    if (!activeSounds.delete(activeSound)) return;
    fadingSounds.add(activeSound);
    activeSound.sound.stopSound();
  }

  /** Returns undefined while there is capacity for another sound. */
  function findSoundToDrop(): ActiveSound | undefined {
    if (activeSounds.size < MAX_SOUND_COUNT) return undefined;
    const strikeSounds = [...activeSounds].filter((activeSound) => activeSound !== preview);
    return strikeSounds.sort((first, second) => second.distanceKm - first.distanceKm)[0];
  }

  return {
    scheduleThunder: (thunder, delayMs) => {
      const soundToDrop = findSoundToDrop();
      if (soundToDrop && soundToDrop.distanceKm <= thunder.distanceKm) return;
      if (soundToDrop) stopSound(soundToDrop);
      startSound(thunder, delayMs);
    },
    previewThunder: (thunder) => {
      if (preview) stopSound(preview);
      const soundToDrop = findSoundToDrop();
      if (soundToDrop) stopSound(soundToDrop);
      preview = startSound(thunder, 0);
    },
    applyVolume: () => activeSounds.forEach(({ sound }) => sound.setVolume(getVolume())),
    stopSounds: () => activeSounds.forEach(stopSound),
    isSilent: () => activeSounds.size === 0 && fadingSounds.size === 0,
  };
}

import type { Thunder } from '@/domain/thunder/thunder';

import type { ThunderOutput, ThunderSound } from './thunder-output';

const MAX_SOUND_COUNT = 4;
/** The user asked for a preview, so it ranks as nearer than any strike and is never the sound dropped. */
const PREVIEW_RANK_KM = -1;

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

/** When one more than MAX_SOUND_COUNT is due, the most distant is dropped. */
export function createThunderMixer({
  thunderOutput,
  getVolume,
  onSoundEnded,
}: ThunderMixerDependencies): ThunderMixer {
  const rankKmBySound = new Map<ThunderSound, number>();
  const fadingSounds = new Set<ThunderSound>();

  function stopSound(sound: ThunderSound): void {
    rankKmBySound.delete(sound);
    fadingSounds.add(sound);
    sound.stopSound();
  }

  function stopSoundWithRank(rankKm: number): void {
    const sound = [...rankKmBySound.keys()].find((candidate) => rankKmBySound.get(candidate) === rankKm);
    if (sound) stopSound(sound);
  }

  function playThunder(thunder: Thunder, delayMs: number, rankKm: number): void {
    if (rankKmBySound.size === MAX_SOUND_COUNT) {
      const farthestKm = Math.max(...rankKmBySound.values());
      if (rankKm >= farthestKm) return;
      stopSoundWithRank(farthestKm);
    }
    const sound = thunderOutput.playThunder(thunder, {
      delayMs,
      volume: getVolume(),
      onEnded: () => {
        rankKmBySound.delete(sound);
        fadingSounds.delete(sound);
        onSoundEnded();
      },
    });
    rankKmBySound.set(sound, rankKm);
  }

  return {
    scheduleThunder: (thunder, delayMs) => playThunder(thunder, delayMs, thunder.distanceKm),
    previewThunder: (thunder) => {
      stopSoundWithRank(PREVIEW_RANK_KM);
      playThunder(thunder, 0, PREVIEW_RANK_KM);
    },
    applyVolume: () => [...rankKmBySound.keys()].forEach((sound) => sound.setVolume(getVolume())),
    stopSounds: () => [...rankKmBySound.keys()].forEach(stopSound),
    isSilent: () => rankKmBySound.size === 0 && fadingSounds.size === 0,
  };
}

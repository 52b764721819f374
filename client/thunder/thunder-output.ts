import type { Thunder } from '@/domain/thunder/thunder';

export interface PlaybackOptions {
  delayMs: number;
  /** The volume setting, from 0 to 1. */
  volume: number;
  /** Called when the sound has finished or faded out. Unlike a timer, it also fires in the background. */
  onEnded: () => void;
}

export interface ThunderSound {
  setVolume: (volume: number) => void;
  /** Fades the sound out, or cancels it if it is not playing. */
  stopSound: () => void;
}

export interface ThunderOutput {
  /** False until resumed, and after an interruption such as a call, which pauses the sounds. */
  isRunning: () => boolean;
  /** Starts the audio hardware. Also resolves if the system refuses; `isRunning` then stays false. */
  resumeAudio: () => Promise<void>;
  suspendAudio: () => void;
  /** Requires `isRunning`: only the audio thread empties the native graph queue, and a full queue blocks. */
  playThunder: (thunder: Thunder, options: PlaybackOptions) => ThunderSound;
}

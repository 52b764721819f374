import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { ThunderOutput } from '@/client/thunder/thunder-output';

import { createThunderGraph } from './thunder-graph';

interface AudioEngine extends Pick<ThunderOutput, 'playThunder'> {
  context: AudioContext;
}

function createAudioEngine(): AudioEngine {
  // An ambient session obeys the silent switch and mixes with music. On Android no audio focus is requested.
  AudioManager.setAudioSessionOptions({ iosCategory: 'ambient', iosMode: 'default' });
  const context = new AudioContext();
  return { context, ...createThunderGraph(context) };
}

export function createNativeThunderOutput(): ThunderOutput {
  // Each native context starts a worklet runtime, so there is only one, and it is created on first use.
  let engine: AudioEngine | null = null;
  const getEngine = (): AudioEngine => (engine ??= createAudioEngine());

  return {
    isRunning: () => engine?.context.state === 'running',
    // iOS refuses to activate the session during a call. The player retries.
    resumeAudio: () =>
      getEngine()
        .context.resume()
        .catch(() => {}),
    suspendAudio: () => void engine?.context.suspend(),
    playThunder: (thunder, options) => getEngine().playThunder(thunder, options),
  };
}

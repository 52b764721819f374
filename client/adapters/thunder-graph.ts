import type { AudioBuffer, AudioBufferSourceNode, AudioNode, BaseAudioContext } from 'react-native-audio-api';

import type { ThunderOutput } from '@/client/thunder/thunder-output';
import { generateShockNoise, PEAK_PERIOD_SAMPLE_COUNT } from '@/domain/thunder/shock-noise';
import { synthesizeThunder, type ThunderLayer } from '@/domain/thunder/synthesis';
import { SECOND_MS } from '@/domain/time';

// The native engine differs from Web Audio in three ways that shape this graph:
// - A node processes its input in place, so no node may feed two others.
// - A parameter holds at most 64 events, so each envelope is a single curve.
// - A buffer's own sample rate is ignored, so the playback rate alone sets the pitch.

const FADE_SECONDS = 0.3;
const TIME_CONSTANTS_PER_FADE = 6;
const VOLUME_TIME_CONSTANT_SECONDS = 0.02;
const BUTTERWORTH_Q_DB = -3;
const LIMITER_MAX_INPUT = 4;
const LIMITER_MAX_OUTPUT = 0.98;
/** Odd, so that silence maps to exactly 0. */
const LIMITER_POINT_COUNT = 513;

/** The library has no compressor. A tanh curve leaves quiet sounds unchanged and rounds the loudest peaks. */
function connectLimiter(context: BaseAudioContext): AudioNode {
  const input = context.createGain();
  input.gain.value = 1 / LIMITER_MAX_INPUT;
  const shaper = context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: LIMITER_POINT_COUNT }, (_, index) => {
    const shaperInput = (2 * index) / (LIMITER_POINT_COUNT - 1) - 1;
    return LIMITER_MAX_OUTPUT * Math.tanh(shaperInput * LIMITER_MAX_INPUT);
  });
  input.connect(shaper).connect(context.destination);
  return input;
}

function createNoiseBuffer(context: BaseAudioContext): AudioBuffer {
  const samples = generateShockNoise();
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

function createLowpass(context: BaseAudioContext, layer: ThunderLayer, startSeconds: number): AudioNode {
  const lowpass = context.createBiquadFilter();
  lowpass.type = 'lowpass';
  lowpass.Q.value = BUTTERWORTH_Q_DB;
  lowpass.frequency.setValueCurveAtTime(layer.lowpassCurveHz, startSeconds, layer.durationSeconds);
  return lowpass;
}

function startLayer(
  layer: ThunderLayer,
  noise: AudioBuffer,
  output: AudioNode,
  startSeconds: number,
): AudioBufferSourceNode {
  const { context } = output;
  const source = context.createBufferSource();
  source.buffer = noise;
  source.loop = true;
  source.playbackRate.value = (layer.pitchHz * PEAK_PERIOD_SAMPLE_COUNT) / context.sampleRate;

  const highpass = context.createBiquadFilter();
  highpass.type = 'highpass';
  highpass.frequency.value = layer.highpassHz;
  const envelope = context.createGain();
  envelope.gain.setValueCurveAtTime(layer.gainCurve, startSeconds, layer.durationSeconds);
  const panner = context.createStereoPanner();
  panner.pan.value = layer.pan;

  // Air absorbs highs steeply. A single low-pass would leave a hiss.
  source
    .connect(highpass)
    .connect(createLowpass(context, layer, startSeconds))
    .connect(createLowpass(context, layer, startSeconds))
    .connect(envelope)
    .connect(panner)
    .connect(output);
  source.start(startSeconds, layer.noiseOffset * noise.duration);
  source.stop(startSeconds + layer.durationSeconds);
  return source;
}

function callWhenEnded(sources: AudioBufferSourceNode[], callback: () => void): void {
  let remainingCount = sources.length;
  for (const source of sources) {
    source.onEnded = () => {
      // The native event registry would otherwise retain the handler, and through it every node of the sound.
      source.onEnded = null;
      remainingCount--;
      if (remainingCount === 0) callback();
    };
  }
}

/** Loudness is roughly logarithmic, so a linear gain would crowd it into the low end of the slider. */
function convertVolumeToGain(volume: number): number {
  return volume ** 2;
}

export function createThunderGraph(context: BaseAudioContext): Pick<ThunderOutput, 'playThunder'> {
  const limiter = connectLimiter(context);
  const noise = createNoiseBuffer(context);

  return {
    playThunder: (thunder, { delayMs, volume, onEnded }) => {
      const startSeconds = context.currentTime + delayMs / SECOND_MS;
      const fader = context.createGain();
      fader.gain.value = convertVolumeToGain(volume);
      fader.connect(limiter);
      const sources = synthesizeThunder(thunder).map((layer) =>
        startLayer(layer, noise, fader, startSeconds),
      );
      callWhenEnded(sources, () => {
        fader.disconnect();
        onEnded();
      });

      return {
        setVolume: (newVolume) => {
          fader.gain.setTargetAtTime(
            convertVolumeToGain(newVolume),
            context.currentTime,
            VOLUME_TIME_CONSTANT_SECONDS,
          );
        },
        stopSound: () => {
          const nowSeconds = context.currentTime;
          const isPlaying = context.state === 'running' && nowSeconds > startSeconds;
          const fadeSeconds = isPlaying ? FADE_SECONDS : 0;
          fader.gain.setTargetAtTime(0, nowSeconds, fadeSeconds / TIME_CONSTANTS_PER_FADE);
          sources.forEach((source) => source.stop(nowSeconds + fadeSeconds));
        },
      };
    },
  };
}

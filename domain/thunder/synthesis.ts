import { RADIANS_PER_DEGREE } from '@/domain/geo/position';
import { createRandomGenerator, type RandomGenerator } from '@/domain/random';

import { computeBands, type Band } from './bands';
import { traceChannel, type Arrival } from './channel';
import { computeEnvelope, scaleEnvelope } from './envelope';
import type { Thunder } from './thunder';

/** Nearer strikes sound as if at this distance, which bounds the gain. */
const MIN_DISTANCE_KM = 0.7;
const CRACK_DISTANCE_LIMIT_KM = 3;
const RETURN_STROKE_COUNT = 4;
const MAX_STROKE_INTERVAL_SECONDS = 0.16;
/** Above the speed of sound, because a branch is not straight. Its arrivals then fill the sound's duration. */
const BRANCH_KM_PER_SECOND = 0.5;
const MAX_PAN = 0.6;
const BRANCH_PAN_OFFSET = 0.4;
/** Quiet passages are reflections, which have lost their highs: in silence the cutoff is this part of its peak. */
const MIN_LOWPASS_RATIO = 0.55;

/** Shock noise through two filters, an envelope and a panner. Both curves span `durationSeconds`. */
export interface ThunderLayer extends Pick<Band, 'durationSeconds' | 'pitchHz' | 'highpassHz'> {
  /** Where playback starts in the noise, from 0 to 1. */
  noiseOffset: number;
  lowpassCurveHz: Float32Array;
  gainCurve: Float32Array;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

function createReturnStrokes(random: RandomGenerator): Arrival[] {
  return Array.from({ length: RETURN_STROKE_COUNT }, (_, index) => ({
    delaySeconds: index * random() * MAX_STROKE_INTERVAL_SECONDS,
    energy: index === 0 ? 1 : random(),
  }));
}

function createLayer(band: Band, arrivals: Arrival[], pan: number, random: RandomGenerator): ThunderLayer {
  const { durationSeconds, pitchHz, highpassHz, lowpassHz, gain } = band;
  const envelope = computeEnvelope(arrivals, band);
  return {
    durationSeconds,
    pitchHz,
    highpassHz,
    noiseOffset: random(),
    lowpassCurveHz: scaleEnvelope(envelope, lowpassHz * MIN_LOWPASS_RATIO, lowpassHz),
    gainCurve: scaleEnvelope(envelope, 0, gain),
    pan,
  };
}

/** The layers of one sound, which all start together. The observer faces north, as the map does. */
export function synthesizeThunder(thunder: Thunder): ThunderLayer[] {
  const random = createRandomGenerator(thunder.seed);
  const distanceKm = Math.max(thunder.distanceKm, MIN_DISTANCE_KM);
  const pan = MAX_PAN * Math.sin(thunder.bearingDeg * RADIANS_PER_DEGREE);
  const { crack, clap, boom, rumble } = computeBands(distanceKm, random);
  const branchLengthKm = rumble.durationSeconds * BRANCH_KM_PER_SECOND;
  const { trunk, leftBranch, rightBranch } = traceChannel(distanceKm, branchLengthKm, random);
  const wholeChannel = trunk.concat(leftBranch, rightBranch);

  const layers = [
    createLayer(rumble, wholeChannel, pan, random),
    createLayer(boom, wholeChannel, pan, random),
    createLayer(clap, trunk.concat(leftBranch), pan - BRANCH_PAN_OFFSET, random),
    createLayer(clap, trunk.concat(rightBranch), pan + BRANCH_PAN_OFFSET, random),
  ];
  if (distanceKm < CRACK_DISTANCE_LIMIT_KM)
    layers.push(createLayer(crack, createReturnStrokes(random), pan, random));
  return layers;
}

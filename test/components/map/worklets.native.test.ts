import { expect, test } from '@jest/globals';

import { drawAnimatedLayers } from '@/components/map/overlay/animated-layers';
import { drawApproachGlow } from '@/components/map/overlay/approach-layer';
import { drawRadar } from '@/components/map/overlay/radar-layer';
import { drawTrail, needsNewRecording } from '@/components/map/overlay/trail-layer';
import { drawWarningAreas } from '@/components/map/overlay/warning-layer';
import { createViewport, unprojectPoint } from '@/domain/geo/camera';
import { convertRegionToCamera } from '@/domain/geo/map-region';

const UI_THREAD_FUNCTIONS = {
  convertRegionToCamera,
  createViewport,
  drawAnimatedLayers,
  drawApproachGlow,
  drawRadar,
  drawTrail,
  drawWarningAreas,
  needsNewRecording,
  unprojectPoint,
};

/** A browser runs such code without error, but on a phone it crashes the UI thread. */
function findClosureFaults(path: string, value: any): string[] {
  if (value === undefined) return [`${path} is defined after the worklet that captures it`];
  if (typeof value !== 'function') return [];
  if (!value.__workletHash) return [`${path} is not a worklet`];
  return Object.entries(value.__closure).flatMap(([name, captured]) =>
    findClosureFaults(`${path} > ${name}`, captured),
  );
}

test.each(Object.entries(UI_THREAD_FUNCTIONS))('%s calls only worklets', (name, worklet) => {
  expect(findClosureFaults(name, worklet)).toEqual([]);
});

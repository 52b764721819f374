import { useImperativeHandle, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { CLIP_FRAME_COUNT, CLIP_FRAME_INTERVAL_MS, type CaptureHandle } from '@/client/share/capture-handle';
import type { CaptureViewProps } from '@/components/share/capture-view';

export const CAPTURE_OUTCOMES = ['success', 'storage-full', 'failure'] as const;
export type CaptureOutcome = (typeof CAPTURE_OUTCOMES)[number];

/** Writes no file. A clip steps through its frames at about real time. */
export function createFakeCaptureView(getOutcome: () => CaptureOutcome): ComponentType<CaptureViewProps> {
  async function captureFrame(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, CLIP_FRAME_INTERVAL_MS));
    if (getOutcome() !== 'success') throw new Error(`The capture outcome is ${getOutcome()}`);
  }

  const handle: CaptureHandle = {
    capturePicture: captureFrame,
    recordClip: async ({ onFrame, signal }) => {
      for (let frameIndex = 0; frameIndex < CLIP_FRAME_COUNT; frameIndex++) {
        if (signal.aborted) throw new Error(`signal aborted at frameIndex ${frameIndex}`);
        onFrame(frameIndex);
        await captureFrame();
      }
    },
  };

  return function FakeCaptureView({ ref, style, children }: CaptureViewProps): ReactElement {
    useImperativeHandle(ref, () => handle, []);
    return <View style={style}>{children}</View>;
  };
}

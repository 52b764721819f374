import { useImperativeHandle, useRef, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { CLIP_FRAME_COUNT, CLIP_FRAME_INTERVAL_MS, type ClipOptions } from '@/client/share/capture-handle';
import type { CaptureViewProps } from '@/components/share/capture-view';

export const CAPTURE_OUTCOMES = ['success', 'storage-full', 'failure'] as const;
export type CaptureOutcome = (typeof CAPTURE_OUTCOMES)[number];

/** Writes no file. A clip steps through its frames at about real time. */
export function createFakeCaptureView(getOutcome: () => CaptureOutcome): ComponentType<CaptureViewProps> {
  return function FakeCaptureView({ ref, style, children }: CaptureViewProps): ReactElement {
    const viewRef = useRef<View>(null);

    async function captureFrame(): Promise<void> {
      await new Promise((resolve) => setTimeout(resolve, CLIP_FRAME_INTERVAL_MS));
      // The native recorder also fails once its view is gone, even if another has replaced it.
      if (!viewRef.current) throw new Error('The view was unmounted during the capture');
      if (getOutcome() !== 'success') throw new Error(`The capture outcome is ${getOutcome()}`);
    }

    async function recordClip({ onFrame, signal }: ClipOptions): Promise<void> {
      for (let frameIndex = 0; frameIndex < CLIP_FRAME_COUNT; frameIndex++) {
        if (signal.aborted) throw new Error(`signal aborted at frameIndex ${frameIndex}`);
        onFrame(frameIndex);
        await captureFrame();
      }
    }

    useImperativeHandle(ref, () => ({ capturePicture: captureFrame, recordClip }));
    return (
      <View ref={viewRef} style={style}>
        {children}
      </View>
    );
  };
}

import { useImperativeHandle, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { RecordingView, useViewRecorder } from 'react-native-view-recorder';

import { CLIP_FRAME_COUNT, CLIP_FRAMES_PER_SECOND } from '@/client/share/capture-handle';
import type { CaptureViewProps } from '@/components/share/capture-view';

const PICTURE_SIZE_PIXELS = 1080;
/** A multiple of 16, which some Android encoders require. */
const CLIP_SIZE_PIXELS = 720;
/** About three times the library's default, because thunder rings are hairlines on a dark map. */
const CLIP_BITS_PER_SECOND = 4_000_000;

/** The recorder's native code takes a file system path, not a URI. */
function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

/** `snapshot` treats its size as points on iOS and as pixels on Android. */
function getSnapshotSize(): number {
  return Platform.OS === 'ios' ? PICTURE_SIZE_PIXELS / PixelRatio.get() : PICTURE_SIZE_PIXELS;
}

/**
 * Pictures use the recorder too. On Android it copies the composited window, which contains the
 * TextureViews of the map and of Skia in their z-order.
 */
export function NativeCaptureView({ ref, style, children }: CaptureViewProps): ReactElement {
  const recorder = useViewRecorder();

  useImperativeHandle(
    ref,
    () => ({
      capturePicture: async (fileUri) => {
        const size = getSnapshotSize();
        await recorder.snapshot({
          output: convertUriToPath(fileUri),
          format: 'png',
          width: size,
          height: size,
        });
      },
      recordClip: async ({ fileUri, onFrame, signal }) => {
        await recorder.record({
          output: convertUriToPath(fileUri),
          codec: 'h264',
          width: CLIP_SIZE_PIXELS,
          height: CLIP_SIZE_PIXELS,
          bitrate: CLIP_BITS_PER_SECOND,
          fps: CLIP_FRAMES_PER_SECOND,
          totalFrames: CLIP_FRAME_COUNT,
          onFrame: ({ frameIndex }) => onFrame(frameIndex),
          signal,
        });
      },
    }),
    [recorder],
  );

  return (
    <RecordingView sessionId={recorder.sessionId} style={style}>
      {children}
    </RecordingView>
  );
}

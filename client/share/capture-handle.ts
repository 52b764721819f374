import { SECOND_MS } from '@/domain/time';

export const CLIP_DURATION_MS = 15 * SECOND_MS;
/** Must divide 1,000,000: Android's recorder truncates the frame interval to whole microseconds. */
export const CLIP_FRAMES_PER_SECOND = 25;
export const CLIP_FRAME_INTERVAL_MS = SECOND_MS / CLIP_FRAMES_PER_SECOND;
export const CLIP_FRAME_COUNT = CLIP_DURATION_MS / CLIP_FRAME_INTERVAL_MS;

export interface ClipOptions {
  fileUri: string;
  /** Called before each frame is captured. The encoder sets the pace, which is not real time. */
  onFrame: (frameIndex: number) => void;
  signal: AbortSignal;
}

/** Writes the content of a CaptureView to a `file://` URI. Both methods reject on failure. */
export interface CaptureHandle {
  /** Writes a PNG. */
  capturePicture: (fileUri: string) => Promise<void>;
  /** Writes an H.264 MP4 of CLIP_FRAME_COUNT frames. Rejects before the next frame if `signal` aborts. */
  recordClip: (options: ClipOptions) => Promise<void>;
}

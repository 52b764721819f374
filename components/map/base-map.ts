import type { Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Camera, Size } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';

export interface BaseMapHandle {
  /** A `durationMs` of 0 moves without animation. `onCameraIdle` follows in both cases. */
  moveCamera: (camera: Camera, durationMs: number) => void;
}

/** The base map draws geography and handles pan and zoom. Everything else is drawn above it. */
export interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  size: Size;
  initialCamera: Camera;
  /** The base map writes every camera change here, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** Distance in dp of the provider's logo from the bottom edge. It does not move the camera's centre. */
  logoInset: number;
  isInteractive: boolean;
  onCameraIdle: (camera: Camera) => void;
  onPress: (position: Position) => void;
  /** Called when the first tiles are drawn. A failure to load them has no event. */
  onLoaded: () => void;
}

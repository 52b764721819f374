import { useCallback, useMemo, useState } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createViewport, type Camera, type Size, type Viewport } from '@/domain/geo/camera';

import type { BaseMapHandle } from './base-map';

const FLIGHT_DURATION_MS = 1200;

export interface MapCamera {
  size: Size;
  initialCamera: Camera;
  /** Follows every movement, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** Changes only when a movement ends. */
  idleCamera: Camera;
  idleViewport: Viewport;
  /** Without animation if Reduce Motion is on. */
  flyToCamera: (camera: Camera) => void;
  /** For MapSurface, as is `setIdleCamera`. */
  setBaseMap: (baseMap: BaseMapHandle | null) => void;
  setIdleCamera: (camera: Camera) => void;
}

/** Only the first `startCamera` is used. */
export function useMapCamera(startCamera: Camera, size: Size): MapCamera {
  const [initialCamera] = useState(startCamera);
  const [idleCamera, setIdleCamera] = useState(startCamera);
  const [baseMap, setBaseMap] = useState<BaseMapHandle | null>(null);
  const liveCamera = useSharedValue(startCamera);
  const isMotionReduced = useReducedMotion();

  const idleViewport = useMemo(() => createViewport(idleCamera, size), [idleCamera, size]);
  const flyToCamera = useCallback(
    (camera: Camera) => baseMap?.moveCamera(camera, isMotionReduced ? 0 : FLIGHT_DURATION_MS),
    [baseMap, isMotionReduced],
  );
  return {
    size,
    initialCamera,
    liveCamera,
    idleCamera,
    idleViewport,
    flyToCamera,
    setBaseMap,
    setIdleCamera,
  };
}

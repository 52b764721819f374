import { useImperativeHandle } from 'react';

import type { BaseMapProps } from '@/components/map/base-map';

/** Draws nothing, and completes each camera movement at once. */
export function StubBaseMap({ ref, liveCamera, onCameraIdle }: BaseMapProps) {
  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera) => {
        liveCamera.set(camera);
        onCameraIdle(camera);
      },
    }),
    [liveCamera, onCameraIdle],
  );
  return null;
}

import Ear from 'lucide-react-native/icons/ear';
import House from 'lucide-react-native/icons/house';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useHome, useStores } from '@/components/app-context';
import type { MapCamera } from '@/components/map/use-map-camera';
import type { MapModeControls } from '@/components/map/use-map-mode';
import { useEnableSound } from '@/components/settings/use-enable-sound';
import { PillButton } from '@/components/ui/button';
import { computeHomeCamera, isCameraAtHome } from '@/domain/geo/home-camera';
import type { Position } from '@/domain/geo/position';

function ListenButton({ position, camera }: { position: Position; camera: MapCamera }): ReactElement {
  const { observerOverride, setObserverOverride } = useStore(useStores().thunderStore);
  const enableSound = useEnableSound();

  function startListening(): void {
    enableSound();
    setObserverOverride(position);
    camera.flyToCamera(computeHomeCamera(position, camera.size));
  }

  return observerOverride ? (
    <PillButton label="Listening" glyph={Ear} isActive onPress={() => setObserverOverride(null)} />
  ) : (
    <PillButton label="Listen here" glyph={Ear} onPress={startListening} />
  );
}

/** The buttons below the chip. */
export function ModeActions({
  camera,
  controls,
}: {
  camera: MapCamera;
  controls: MapModeControls;
}): ReactElement {
  const home = useHome();
  const { mode, showHome, showLiveStrikes } = controls;
  const isAtHome = mode.type === 'home' && home && isCameraAtHome(camera.idleCamera, home, camera.size);
  return (
    <>
      {!isAtHome && <PillButton label="Back home" glyph={House} onPress={showHome} />}
      {mode.type === 'hotspot' && <ListenButton position={mode.hotspot} camera={camera} />}
      {mode.type === 'shared' && mode.fixedTimeMs !== null && (
        <PillButton label="Go live" glyph={Radio} onPress={showLiveStrikes} />
      )}
    </>
  );
}

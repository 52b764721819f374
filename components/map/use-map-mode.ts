import { useCallback, useEffect, useState } from 'react';

import { findLoadedHotspot } from '@/client/strikes/strike-store';
import { useStores } from '@/components/app-context';
import { navigateToStart } from '@/components/ui/navigation';
import { computeHomeCamera } from '@/domain/geo/home-camera';
import { HOTSPOT_ZOOM, type Hotspot } from '@/domain/strikes/hotspot';

import type { MapStart, SharedView } from './map-start';
import type { MapCamera } from './use-map-camera';

/** What the map is about. It selects the chip and the buttons below it. */
export type MapMode =
  | { type: 'home' }
  | { type: 'searching' }
  | { type: 'hotspot'; hotspot: Hotspot; previousHotspots: Hotspot[] }
  /** `fixedTimeMs` is null while the view shows live strikes. */
  | { type: 'shared'; linkStatus: SharedView['status']; fixedTimeMs: number | null };

export interface MapModeControls {
  mode: MapMode;
  /** The most active storm, or the next one while a storm is shown. */
  showNextStorm: () => void;
  showHome: () => void;
  showLiveStrikes: () => void;
}

function getInitialMode(start: MapStart): MapMode {
  if (start.status === 'home') return { type: 'home' };
  return {
    type: 'shared',
    linkStatus: start.status,
    fixedTimeMs: start.status === 'valid' ? start.timeMs : null,
  };
}

export function useMapMode(start: MapStart, { size, flyToCamera }: MapCamera): MapModeControls {
  const { strikeStore, thunderStore } = useStores();
  const [mode, setMode] = useState(() => getInitialMode(start));

  const showStorm = useCallback(
    (hotspot: Hotspot, previousHotspots: Hotspot[]) => {
      setMode({ type: 'hotspot', hotspot, previousHotspots });
      flyToCamera({ lat: hotspot.lat, lon: hotspot.lon, zoom: HOTSPOT_ZOOM });
    },
    [flyToCamera],
  );

  useEffect(() => {
    if (mode.type !== 'searching') return;
    return strikeStore.subscribe((state) => {
      const hotspot = findLoadedHotspot(state);
      if (hotspot) showStorm(hotspot, []);
    });
  }, [mode.type, strikeStore, showStorm]);

  // "Listen here" applies to one storm, so it ends with each new mode and each new map screen.
  useEffect(() => thunderStore.getState().setObserverOverride(null), [mode, thunderStore]);

  function showNextStorm(): void {
    const shownHotspots = mode.type === 'hotspot' ? [...mode.previousHotspots, mode.hotspot] : [];
    const nextHotspot = findLoadedHotspot(strikeStore.getState(), shownHotspots);
    if (nextHotspot) return showStorm(nextHotspot, shownHotspots);
    // After the last storm, the sequence starts again.
    const firstHotspot = findLoadedHotspot(strikeStore.getState());
    if (firstHotspot) showStorm(firstHotspot, []);
    else setMode({ type: 'searching' });
  }

  return {
    mode,
    showNextStorm,
    showHome: () => {
      if (start.status !== 'home') return navigateToStart();
      setMode({ type: 'home' });
      flyToCamera(computeHomeCamera(start.home, size));
    },
    showLiveStrikes: () => setMode({ type: 'shared', linkStatus: 'valid', fixedTimeMs: null }),
  };
}

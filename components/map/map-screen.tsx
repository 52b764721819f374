import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useHome, useSettings, useStores } from '@/components/app-context';
import { useFailureToast } from '@/components/layers/layer-status';
import { LayersSheet } from '@/components/layers/layers-sheet';
import { useRadar } from '@/components/layers/use-radar';
import { useWind } from '@/components/layers/use-wind';
import { RainSheet } from '@/components/rain/rain-sheet';
import { ShareSheet } from '@/components/share/share-sheet';
import { MeasuredView } from '@/components/ui/measured-view';
import { SheetAvoidingView } from '@/components/ui/sheet-avoiding-view';
import { surfaces } from '@/components/ui/surfaces';
import { useActiveWarnings } from '@/components/warnings/use-active-warnings';
import { projectPosition, type Camera, type Size } from '@/domain/geo/camera';
import { computeHomeCamera } from '@/domain/geo/home-camera';
import type { Position } from '@/domain/geo/position';
import { clampToRange } from '@/domain/numbers';
import { computeShareCamera } from '@/domain/share/share-camera';
import { findTappedStrike } from '@/domain/strikes/hit-test';
import type { Scene } from '@/domain/strikes/scene';
import type { Strike } from '@/domain/strikes/strike';

import { MapHud, useLogoInset } from './hud/map-hud';
import type { MapStart } from './map-start';
import { describeMap } from './map-summary';
import { MapSurface } from './map-surface';
import { MapOverlay } from './overlay/map-overlay';
import { LegendSheet } from './sheets/legend-sheet';
import { StrikeSheet } from './sheets/strike-sheet';
import { useMapCamera } from './use-map-camera';
import { useMapMode } from './use-map-mode';
import { useMapScene } from './use-map-scene';

type OpenSheet =
  | { name: 'rain' | 'layers' | 'legend' }
  | { name: 'strike'; strike: Strike; focusFraction: number }
  | { name: 'share'; camera: Camera; scene: Scene };

function SizedMapScreen({ start, size }: { start: MapStart; size: Size }): ReactElement {
  const home = useHome();
  const { settings } = useSettings();
  const observer = useStore(useStores().thunderStore, (state) => state.observerOverride) ?? home;
  const logoInset = useLogoInset();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isSheetOpen = sheet !== null;
  const selection = sheet?.name === 'strike' ? sheet : null;

  const camera = useMapCamera(
    start.status === 'home' ? computeHomeCamera(start.home, size) : start.camera,
    size,
  );
  const controls = useMapMode(start, camera);
  const scene = useMapScene(controls.mode.type === 'shared' ? controls.mode.fixedTimeMs : null);

  // Radar, wind and warnings describe the present, so a past scene is drawn without them.
  const { isLive } = scene;
  const radar = useRadar(camera.idleViewport, isLive && settings.radarOn);
  const wind = useWind(camera, isLive && settings.windOn);
  const warnings = useActiveWarnings();
  useFailureToast(radar.status, 'Radar isn’t available right now.', isSheetOpen);
  useFailureToast(wind.status, 'Wind isn’t available right now.', isSheetOpen);

  const closeSheet = (): void => setSheet(null);

  function openStrikeSheet(strike: Strike): void {
    const { y } = projectPosition(camera.idleViewport, strike);
    setSheet({ name: 'strike', strike, focusFraction: clampToRange(y / size.height, 0, 1) });
  }

  function handleMapPress(position: Position): void {
    const strike = findTappedStrike(scene.sceneStore.getState().latestScene, camera.idleViewport, position);
    if (strike) openStrikeSheet(strike);
    else closeSheet();
  }

  function openShareSheet(): void {
    const shareCamera = computeShareCamera(camera.liveCamera.get(), size, home);
    camera.flyToCamera(shareCamera);
    setSheet({ name: 'share', camera: shareCamera, scene: scene.sceneStore.getState().latestScene });
  }

  function renderSheet(openSheet: OpenSheet): ReactElement {
    switch (openSheet.name) {
      case 'strike':
        return <StrikeSheet strike={openSheet.strike} observer={observer} onClose={closeSheet} />;
      case 'legend':
        return <LegendSheet onClose={closeSheet} />;
      case 'layers':
        return <LayersSheet radar={radar} windStatus={wind.status} onClose={closeSheet} />;
      case 'rain':
        return <RainSheet onClose={closeSheet} />;
      case 'share':
        return <ShareSheet {...openSheet} radar={radar.layer} screenSize={size} onClose={closeSheet} />;
    }
  }

  return (
    <SheetAvoidingView
      height={size.height}
      focusFraction={selection?.focusFraction}
      fixedContent={
        <MapHud
          camera={camera}
          controls={controls}
          scene={scene}
          radarFrame={radar.layer?.frame}
          isSheetOpen={isSheetOpen}
          onSelectStrike={openStrikeSheet}
          onOpenSheet={(name) => (name === 'share' ? openShareSheet() : setSheet({ name }))}
        />
      }
      sheet={sheet && renderSheet(sheet)}
      isSheetModal={sheet?.name === 'share'}
    >
      <MapSurface
        camera={camera}
        summary={describeMap(home, settings.units)}
        logoInset={logoInset}
        onPress={handleMapPress}
      >
        <MapOverlay
          camera={camera}
          sceneStore={scene.sceneStore}
          isLive={isLive}
          observer={observer}
          rangeUnits={settings.units}
          selectedStrike={selection?.strike}
          radar={radar.layer}
          windParticles={wind.particles}
          warnings={isLive ? warnings : undefined}
        />
      </MapSurface>
    </SheetAvoidingView>
  );
}

export function MapScreen({ start }: { start: MapStart }): ReactElement {
  return (
    <MeasuredView style={surfaces.screen}>
      {(size) => <SizedMapScreen start={start} size={size} />}
    </MeasuredView>
  );
}

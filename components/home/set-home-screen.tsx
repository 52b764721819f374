import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useHome } from '@/components/app-context';
import { MapSurface } from '@/components/map/map-surface';
import { useMapCamera } from '@/components/map/use-map-camera';
import { spacing } from '@/components/theme';
import { EdgeFade } from '@/components/ui/edge-fade';
import { MeasuredView } from '@/components/ui/measured-view';
import { surfaces } from '@/components/ui/surfaces';
import { FIXED_LAYOUT_TEXT_SCALE, MaxTextScaleContext } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { MIN_ZOOM, type Camera, type Size } from '@/domain/geo/camera';

import { DraggablePin } from './draggable-pin';
import type { Pin } from './pin';
import { PlaceSearch } from './place-search';
import { SaveHomePanel } from './save-home-panel';

const NORTH_AMERICA_CAMERA: Camera = { lat: 39, lon: -96, zoom: MIN_ZOOM };
const PIN_ZOOM = 10.5;
/** The map extends this far above the screen, which lifts its centre clear of the panel. */
const MAP_OVERHANG_DP = 120;

function createPinCamera({ lat, lon }: Pin): Camera {
  return { lat, lon, zoom: PIN_ZOOM };
}

function HomePicker({ initialPin, size }: { initialPin: Pin | null; size: Size }): ReactElement {
  const { paddingTop, paddingBottom } = useScreenPadding();
  const mapSize = useMemo(() => ({ ...size, height: size.height + MAP_OVERHANG_DP }), [size]);
  const camera = useMapCamera(initialPin ? createPinCamera(initialPin) : NORTH_AMERICA_CAMERA, mapSize);
  const [pin, setPin] = useState(initialPin);
  const [isSearching, setIsSearching] = useState(initialPin === null);
  const [panelHeight, setPanelHeight] = useState(0);

  function placePin(newPin: Pin): void {
    Keyboard.dismiss();
    setIsSearching(false);
    setPin(newPin);
  }

  function selectResult(result: Pin): void {
    placePin(result);
    camera.flyToCamera(createPinCamera(result));
  }

  return (
    <>
      <View style={styles.map}>
        <MapSurface
          camera={camera}
          summary="Map. Tap it to place the home pin."
          logoInset={Math.max(panelHeight, paddingBottom)}
          // A tap that closes the search leaves an existing pin where it is.
          onPress={(position) => placePin(isSearching && pin ? pin : position)}
        >
          {pin && <DraggablePin camera={camera} position={pin} onDrop={placePin} />}
        </MapSurface>
      </View>
      <EdgeFade edge="top" height={paddingTop} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.overlay, styles.searchArea, { paddingTop }]}>
          <PlaceSearch
            isExpanded={isSearching}
            onExpand={() => setIsSearching(true)}
            onSelect={selectResult}
          />
        </View>
      </KeyboardAvoidingView>
      <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
        <MaxTextScaleContext value={FIXED_LAYOUT_TEXT_SCALE}>
          {pin && !isSearching && <SaveHomePanel pin={pin} />}
        </MaxTextScaleContext>
      </View>
    </>
  );
}

/** Without `initialPin` it starts at the current home, or with the search if there is none. */
export function SetHomeScreen({ initialPin }: { initialPin?: Pin }): ReactElement {
  const home = useHome();
  return (
    <MeasuredView style={surfaces.screen}>
      {(size) => <HomePicker initialPin={initialPin ?? home} size={size} />}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, top: -MAP_OVERHANG_DP },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  searchArea: { padding: spacing.lg },
});

import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera as GoogleCamera, type MapViewProps } from 'react-native-maps';
import { createAnimatedComponent, useEvent } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { BaseMapProps } from '@/components/map/base-map';
import { colors } from '@/components/theme';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '@/domain/geo/camera';
import { convertRegionToCamera, type MapRegion } from '@/domain/geo/map-region';

import { GOOGLE_MAP_STYLE } from './google-map-style';

// MapView.Animated uses React Native's Animated, which cannot run a worklet for an event.
const AnimatedMapView = createAnimatedComponent(MapView);

function convertToGoogleCamera({ lat, lon, zoom }: Camera): GoogleCamera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

export function GoogleBaseMap(props: BaseMapProps): ReactElement {
  const { ref, size, initialCamera, liveCamera, logoInset, isInteractive, onCameraIdle, onPress, onLoaded } =
    props;
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, durationMs) => {
        // animateCamera replaces a duration of 0 with 500.
        if (durationMs === 0) mapRef.current?.setCamera(convertToGoogleCamera(camera));
        else mapRef.current?.animateCamera(convertToGoogleCamera(camera), { duration: durationMs });
      },
    }),
    [],
  );

  const regionHandler = useEvent<{ region: MapRegion }>(
    ({ eventName, region }) => {
      'worklet';
      const camera = convertRegionToCamera(region, size.width);
      if (!camera) return;
      liveCamera.set(camera);
      if (eventName.endsWith('onRegionChangeComplete')) scheduleOnRN(onCameraIdle, camera);
    },
    ['onRegionChange', 'onRegionChangeComplete'],
    // Rebuilds the worklet on each render, so that it has the current props.
    true,
  );

  return (
    <AnimatedMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      loadingBackgroundColor={colors.background}
      initialCamera={convertToGoogleCamera(initialCamera)}
      // On iOS an omitted limit becomes 0.
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Equal padding at the top keeps the camera's target at the centre of the view.
      mapPadding={{ top: logoInset, bottom: logoInset, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // A region event has only a bounding box, from which the overlay cannot derive rotation or pitch.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      // Reanimated registers the handler for both of its events. Its type has the native event's signature.
      onRegionChange={regionHandler as unknown as MapViewProps['onRegionChange']}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onMapLoaded={onLoaded}
    />
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});

import { expect, jest, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';
import { makeMutable } from 'react-native-reanimated';

import type { BaseMapHandle } from '@/components/map/base-map';
import { GoogleBaseMap } from '@/components/native/google-base-map';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MockMapView extends Component {
    setCamera = jest.fn();
    animateCamera = jest.fn();
    render = () => null;
  }
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: 'google' };
});

const CAMERA = { lat: 0, lon: 10, zoom: 7 };
const GOOGLE_CAMERA = { center: { latitude: 0, longitude: 10 }, zoom: 7, heading: 0, pitch: 0 };
/** What a view of 256 × 256 dp shows of CAMERA. */
const REGION = { latitude: 0, longitude: 10, latitudeDelta: 2.8, longitudeDelta: 360 / 2 ** 7 };

function renderMap() {
  const initialCamera = { lat: 50, lon: 50, zoom: 3 };
  const props = {
    ref: createRef<BaseMapHandle>(),
    liveCamera: makeMutable(initialCamera),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLoaded: jest.fn(),
  };
  render(
    <GoogleBaseMap
      {...props}
      initialCamera={initialCamera}
      size={{ width: 256, height: 256 }}
      logoInset={100}
      isInteractive
    />,
  );
  return { ...props, mapView: screen.UNSAFE_getByType(MapView).instance };
}

test('a region change updates the live camera without reporting it as idle', () => {
  const { mapView, liveCamera, onCameraIdle } = renderMap();

  mapView.props.onRegionChange({ nativeEvent: { region: REGION } });

  expect(liveCamera.get()).toEqual({ lat: expect.closeTo(0), lon: 10, zoom: 7 });
  expect(onCameraIdle).not.toHaveBeenCalled();
});

test('a completed region change reports the idle camera', async () => {
  const { mapView, onCameraIdle } = renderMap();

  mapView.props.onRegionChangeComplete({ nativeEvent: { region: REGION } });

  await waitFor(() =>
    expect(onCameraIdle).toHaveBeenCalledWith({ lat: expect.closeTo(0), lon: 10, zoom: 7 }),
  );
});

test('a move with a duration is animated', () => {
  const { mapView, ref } = renderMap();

  ref.current?.moveCamera(CAMERA, 1200);

  expect(mapView.animateCamera).toHaveBeenCalledWith(GOOGLE_CAMERA, { duration: 1200 });
});

test('a move without a duration sets the camera', () => {
  const { mapView, ref } = renderMap();

  ref.current?.moveCamera(CAMERA, 0);

  expect(mapView.setCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
});

test('a press reports its coordinate', () => {
  const { mapView, onPress } = renderMap();

  mapView.props.onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

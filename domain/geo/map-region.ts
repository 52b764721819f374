import { WORLD_SIZE_AT_ZOOM_0, type Camera } from './camera';
import { computeMercatorX, computeMercatorY, convertMercatorToPosition } from './mercator';

/** The visible bounds as react-native-maps reports them. */
export interface MapRegion {
  /** The arithmetic midpoint of the bounds, which is not the centre of the view. */
  latitude: number;
  /** Can exceed 180 on iOS. */
  longitude: number;
  latitudeDelta: number;
  /** Negative on Android when the bounds cross the antimeridian, and 0 before the map has a size. */
  longitudeDelta: number;
}

export function convertRegionToCamera(region: MapRegion, viewWidthDp: number): Camera | null {
  'worklet';
  if (region.longitudeDelta === 0) return null;
  const spanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const northY = computeMercatorY(region.latitude + region.latitudeDelta / 2);
  const southY = computeMercatorY(region.latitude - region.latitudeDelta / 2);
  const { lat, lon } = convertMercatorToPosition(computeMercatorX(region.longitude), (northY + southY) / 2);
  return { lat, lon, zoom: Math.log2((viewWidthDp * 360) / spanDeg / WORLD_SIZE_AT_ZOOM_0) };
}

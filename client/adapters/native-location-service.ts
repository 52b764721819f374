import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import pTimeout from 'p-timeout';

import type { LocationResult, LocationService } from '@/client/home/location-service';
import { SECOND_MS } from '@/domain/time';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
/** About one second of thunder delay. */
const MAX_PRECISE_ERROR_METERS = 350;

async function requestLocation(): Promise<LocationResult> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), FIX_TIMEOUT_MS);
  const isCoarseGrant = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return {
    status: 'found',
    position: { lat: coords.latitude, lon: coords.longitude },
    isApproximate: isCoarseGrant || (coords.accuracy ?? 0) > MAX_PRECISE_ERROR_METERS,
  };
}

export function createNativeLocationService(): LocationService {
  return { getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })) };
}

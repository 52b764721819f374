import { geocodeAsync, requestForegroundPermissionsAsync } from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { Geocoder, GeocodeResult } from '@/client/home/geocoder';
import { SECOND_MS } from '@/domain/time';

const GEOCODE_TIMEOUT_MS = 10 * SECOND_MS;

async function requestGeocode(text: string): Promise<GeocodeResult> {
  // On Android geocodeAsync rejects without this permission, although it reads no location.
  if (Platform.OS === 'android') await requestForegroundPermissionsAsync();

  const [match] = await pTimeout(geocodeAsync(text), GEOCODE_TIMEOUT_MS);
  if (!match) return { status: 'not-found' };
  return { status: 'found', position: { lat: match.latitude, lon: match.longitude } };
}

export function createNativeGeocoder(): Geocoder {
  return { geocodeAddress: (text) => requestGeocode(text).catch(() => ({ status: 'failed' })) };
}

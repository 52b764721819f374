import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { geocodeAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import { createNativeGeocoder } from '@/client/adapters/native-geocoder';

jest.mock('expo-location', () => ({ geocodeAsync: jest.fn(), requestForegroundPermissionsAsync: jest.fn() }));

const ADDRESS = '2300 N Lincoln Blvd, Oklahoma City';
const { geocodeAddress } = createNativeGeocoder();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  geocodeAsync.mockResolvedValue([]);
});

afterEach(() => {
  jest.useRealTimers();
});

test('the first match gives the position', async () => {
  geocodeAsync.mockResolvedValue([
    { latitude: 35.4922, longitude: -97.5033 },
    { latitude: 40.8, longitude: -96.7 },
  ]);

  expect(await geocodeAddress(ADDRESS)).toEqual({
    status: 'found',
    position: { lat: 35.4922, lon: -97.5033 },
  });
});

test('an empty list of matches is reported as not found', async () => {
  expect(await geocodeAddress(ADDRESS)).toEqual({ status: 'not-found' });
});

test('a native error is reported as failed', async () => {
  geocodeAsync.mockRejectedValue(new Error('Not authorized to use location services'));

  expect(await geocodeAddress(ADDRESS)).toEqual({ status: 'failed' });
});

test('no response within 10 s is reported as failed', async () => {
  geocodeAsync.mockReturnValue(new Promise(() => {}));

  const result = geocodeAddress(ADDRESS);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'failed' });
});

test('location permission is requested on Android only', async () => {
  await geocodeAddress(ADDRESS);

  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes({ android: 1, ios: 0 }[Platform.OS]);
});

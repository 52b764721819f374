import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { createNativeLocationService } from '@/client/adapters/native-location-service';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const { getCurrentLocation } = createNativeLocationService();
const buildFix = (accuracy) => ({ coords: { latitude: 35.4676, longitude: -97.5164, accuracy } });

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue(buildFix(10));
});

afterEach(() => {
  jest.useRealTimers();
});

test('a precise fix gives its position', async () => {
  expect(await getCurrentLocation()).toEqual({
    status: 'found',
    position: { lat: 35.4676, lon: -97.5164 },
    isApproximate: false,
  });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'a grant with %j is approximate',
  async (details) => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect(await getCurrentLocation()).toMatchObject({ isApproximate: true });
  },
);

test('a fix with an error of 1500 m is approximate', async () => {
  getCurrentPositionAsync.mockResolvedValue(buildFix(1500));

  expect(await getCurrentLocation()).toMatchObject({ isApproximate: true });
});

test('a refused permission is reported as denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
});

test('a native error is reported as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('no fix within 15 s is reported as unavailable', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('time at the permission prompt does not count toward the timeout', async () => {
  requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })),
  );

  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toMatchObject({ status: 'found' });
});

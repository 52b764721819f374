import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createNativeBackgroundLocation } from '@/client/adapters/native-background-location';
import { defineLocationTask } from '@/client/warnings/location-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2, Balanced: 3 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const backgroundLocation = createNativeBackgroundLocation();
const buildLocation = (latitude: number, longitude: number) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  jest.resetAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('permission', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('foreground permission %s leads to %i background prompts', async (granted, promptCount) => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    await backgroundLocation.requestPermission();
    expect(library.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  });

  test.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])('background permission %s with location services %s gives %s', async (granted, isEnabled, expected) => {
    library.getBackgroundPermissionsAsync.mockResolvedValue({ granted });
    library.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    expect(await backgroundLocation.hasPermission()).toBe(expected);
  });
});

describe('position', () => {
  test('is requested without the system settings dialog', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(buildLocation(35.4676, -97.5164));
    expect(await backgroundLocation.getPosition()).toEqual({ lat: 35.4676, lon: -97.5164 });
    expect(library.getCurrentPositionAsync.mock.lastCall).toMatchObject([
      { mayShowUserSettingsDialog: false },
    ]);
  });

  test('falls back to the last known one after 5 s', async () => {
    jest.useFakeTimers();
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    library.getLastKnownPositionAsync.mockResolvedValue(buildLocation(36.15, -95.99));
    const position = backgroundLocation.getPosition();
    jest.advanceTimersByTime(5000);
    expect(await position).toEqual({ lat: 36.15, lon: -95.99 });
  });

  test('is null if both requests fail', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Unavailable'));
    library.getLastKnownPositionAsync.mockRejectedValue(new Error('Unauthorized'));
    expect(await backgroundLocation.getPosition()).toBeNull();
  });
});

describe('updates', () => {
  test('start at low accuracy every 1000 m, without pausing or a foreground service', async () => {
    await backgroundLocation.startUpdates();
    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith('warning-location', {
      accuracy: 2,
      distanceInterval: 1000,
      timeInterval: 300_000,
      pausesUpdatesAutomatically: false,
    });
  });

  test('are not restarted while they run', async () => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await backgroundLocation.startUpdates();
    expect(library.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test.each([
    [true, [['warning-location']]],
    [false, []],
  ])('are stopped only if they run (running: %s)', async (isRunning, expectedCalls) => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);
    await backgroundLocation.stopUpdates();
    expect(library.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});

describe('task', () => {
  async function runTask(taskBody: object) {
    const handledPositions = [];
    backgroundLocation.setUpdateHandler(async (position) => {
      // Records the position late, so that a task that did not wait for its handler would miss it.
      await new Promise((resolve) => setImmediate(resolve));
      handledPositions.push(position);
    });
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
    await executeTask(taskBody);
    return [...handledPositions];
  }

  test('is defined before the store has loaded', () => {
    defineLocationTask(backgroundLocation, new Promise(() => {}));
    expect(defineTask).toHaveBeenCalledWith('warning-location', expect.any(Function));
  });

  test('handles the newest location of a batch before it finishes', async () => {
    const locations = [buildLocation(35, -97), buildLocation(36, -96)];
    expect(await runTask({ data: { locations }, error: null })).toEqual([{ lat: 36, lon: -96 }]);
  });

  test('ignores an error event', async () => {
    expect(await runTask({ data: {}, error: { code: 0, message: 'Location unknown' } })).toEqual([]);
  });
});

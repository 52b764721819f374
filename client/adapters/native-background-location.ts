import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';

import type { BackgroundLocation } from '@/client/warnings/background-location';
import type { Position } from '@/domain/geo/position';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

/** Installed apps have registered this name with the system, so it must not change. */
const TASK_NAME = 'warning-location';
const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Low,
  distanceInterval: 1000,
  timeInterval: 5 * MINUTE_MS,
  // iOS resumes paused updates only when the app is opened.
  pausesUpdatesAutomatically: false,
};

export function createNativeBackgroundLocation(): BackgroundLocation {
  return {
    requestPermission: async () => {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) await Location.requestBackgroundPermissionsAsync();
    },
    hasPermission: async () => {
      const { granted } = await Location.getBackgroundPermissionsAsync();
      return granted && Location.hasServicesEnabledAsync();
    },
    getPosition: async () => {
      const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
      const location = await pTimeout(Location.getCurrentPositionAsync(options), POSITION_TIMEOUT_MS)
        .catch(() => Location.getLastKnownPositionAsync())
        .catch(() => null);
      return location && extractPosition(location);
    },
    startUpdates: async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) return;
      await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
    },
    stopUpdates: async () => {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    setUpdateHandler: (handleUpdate) => {
      // `data` is empty when the system reports an error. Batched locations are ordered oldest first.
      TaskManager.defineTask<{ locations?: Location.LocationObject[] }>(TASK_NAME, async ({ data }) => {
        const newestLocation = data.locations?.at(-1);
        if (newestLocation) await handleUpdate(extractPosition(newestLocation));
      });
    },
  };
}

function extractPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

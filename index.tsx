import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createBackendServices } from '@/client/adapters/backend-services';
import { readLocaleUnits } from '@/client/adapters/locale-units';
import { createNativeAppLifecycle } from '@/client/adapters/native-app-lifecycle';
import { createNativeBackgroundLocation } from '@/client/adapters/native-background-location';
import { createNativeExportFiles } from '@/client/adapters/native-export-files';
import { createNativeGeocoder } from '@/client/adapters/native-geocoder';
import { createNativeHaptics } from '@/client/adapters/native-haptics';
import { createNativeLocationService } from '@/client/adapters/native-location-service';
import { createNativePushService } from '@/client/adapters/native-push-service';
import { createNativeRinger } from '@/client/adapters/native-ringer';
import { createNativeSystemLinks } from '@/client/adapters/native-system-links';
import { createNativeSystemShare } from '@/client/adapters/native-system-share';
import { createNativeThunderOutput } from '@/client/adapters/native-thunder-output';
import { createBundledCityIndex } from '@/client/home/bundled-city-index';
import { defineLocationTask } from '@/client/warnings/location-task';
import { GoogleBaseMap } from '@/components/native/google-base-map';
import { NativeCaptureView } from '@/components/native/native-capture-view';

import { registerApp } from './register-app';

const backendUrlSchema = z.url('EXPO_PUBLIC_BACKEND_URL must be set to a URL when the app is bundled');
const backendUrl = new URL(backendUrlSchema.parse(process.env.EXPO_PUBLIC_BACKEND_URL)).origin;
const backgroundLocation = createNativeBackgroundLocation();

const storesPromise = registerApp({
  ...createBackendServices(backendUrl),
  publicUrl: backendUrl,
  localeUnits: readLocaleUnits(),
  deviceClock: { getNowMs: Date.now },
  createUuid: randomUUID,
  storage: AsyncStorage,
  appLifecycle: createNativeAppLifecycle(),
  haptics: createNativeHaptics(),
  systemLinks: createNativeSystemLinks(),
  cityIndex: createBundledCityIndex(),
  locationService: createNativeLocationService(),
  geocoder: createNativeGeocoder(),
  thunderOutput: createNativeThunderOutput(),
  ringer: createNativeRinger(),
  pushService: createNativePushService(),
  backgroundLocation,
  systemShare: createNativeSystemShare(),
  exportFiles: createNativeExportFiles(),
  BaseMap: GoogleBaseMap,
  CaptureView: NativeCaptureView,
});

defineLocationTask(backgroundLocation, storesPromise);

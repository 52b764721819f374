import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'app.afterflash';
// Expo cannot import other TypeScript files here. A test compares these three with their originals.
const BACKGROUND_COLOR = '#070B16';
const ACCENT_COLOR = '#5CD6FF';
const SHARE_LINK_PATH = '/storm';

const FOREGROUND_LOCATION_TEXT =
  'Afterflash uses your location to time thunder at your home and, if you turn them on, for storm warnings. ' +
  'Your exact location stays on this phone.';
const BACKGROUND_LOCATION_TEXT =
  'Afterflash sends tornado and severe thunderstorm warnings for where you are, even when it’s closed. ' +
  'It stores your location rounded to about 1 km, and deletes it when you turn warnings off.';

/** Without its key, the Google map crashes on Android and is blank on iOS. */
const REQUIRED_VARIABLES_BY_PLATFORM = {
  ios: ['GOOGLE_MAPS_IOS_API_KEY', 'EXPO_PUBLIC_BACKEND_URL'],
  android: ['GOOGLE_MAPS_ANDROID_API_KEY', 'EXPO_PUBLIC_BACKEND_URL'],
};

function assertNativeBuildVariables(): void {
  // npm_lifecycle_event is the name of the running script, as in `npm run ios`.
  const platform = process.env.EAS_BUILD_PLATFORM ?? process.env.npm_lifecycle_event;
  if (platform !== 'ios' && platform !== 'android') return;

  const { env } = process;
  const missingNames = REQUIRED_VARIABLES_BY_PLATFORM[platform].filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `The ${platform} build requires ${missingNames.join(' and ')} in .env or the EAS environment`,
    );
  }
}

/** Both platforms open an app only from https links. */
function getAppLinkHost(backendUrl: string | undefined): string | undefined {
  if (!backendUrl) return undefined;
  if (!/^https?:\/\//.test(backendUrl) || !URL.canParse(backendUrl)) {
    throw new Error(`EXPO_PUBLIC_BACKEND_URL must be an http or https URL, received ${backendUrl}`);
  }
  const { protocol, hostname } = new URL(backendUrl);
  return protocol === 'https:' ? hostname : undefined;
}

/** By default Firebase registers the phone with Google at first launch, before warnings are turned on. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });

/** expo-task-manager always adds this mode. The only task is for location, and App Review rejects unused modes. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

assertNativeBuildVariables();
const appLinkHost = getAppLinkHost(process.env.EXPO_PUBLIC_BACKEND_URL);

const config: ExpoConfig = {
  name: 'Afterflash',
  slug: 'afterflash',
  scheme: 'afterflash',
  // The web platform exists for the development preview.
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/app-icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    ...(appLinkHost && { associatedDomains: [`applinks:${appLinkHost}`] }),
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would upload the home address to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    ...(appLinkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: appLinkHost, path: SHARE_LINK_PATH },
        },
      ],
    }),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // react-native-view-recorder captures frames with an API that Android 8 introduced.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: FOREGROUND_LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT_COLOR }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    // Thunder is synthesized and plays only in the foreground, so it needs no decoder or service.
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default withoutBackgroundFetch(withoutFirebaseAutoInit(config));

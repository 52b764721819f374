import { readdirSync, readFileSync, existsSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { colors } from '@/components/theme';
import { SHARE_LINK_PATH } from '@/domain/share/share-link';
import packageLock from '@/package-lock.json';

import { introspectNativeConfig } from './expo-cli';

const { ios, android } = await introspectNativeConfig({
  EXPO_PUBLIC_BACKEND_URL: 'https://afterflash.example',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
});

describe('iOS', () => {
  const usageDescriptionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('declares no permission other than location', () => {
    expect(usageDescriptionKeys.toSorted()).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('each location prompt states its purpose', () => {
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('to time thunder');
    expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('thunderstorm warnings');
  });

  test('location is the only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('is entitled to push, time-sensitive notifications and links to the backend', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.associated-domains': ['applinks:afterflash.example'],
    });
  });

  test('registers the afterflash URL scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('afterflash');
  });

  test('has the iOS Google Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const getName = (element) => element.$['android:name'];
  const getMetaData = (name) =>
    application['meta-data'].find((item) => getName(item) === name).$['android:value'];
  const gradleProperties = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));

  /** Gradle merges these into the app's manifest. Those of Maven dependencies, such as Firebase, are not on disk. */
  function listLibraryPermissions() {
    return Object.keys(packageLock.packages)
      .map((packageDirectory) => `./${packageDirectory}/android/src/main`)
      .filter(existsSync)
      .flatMap((directory) => readdirSync(directory).map((name) => `${directory}/${name}`))
      .filter((path) => /AndroidManifest\w*\.xml$/.test(path))
      .flatMap((path) => [
        ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ])
      .map(([, permission]) => permission);
  }

  test('requests only the permissions in use, including those that libraries add', () => {
    const elements = manifest['uses-permission'];
    const blocked = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
    const declared = new Set([...elements.map(getName), ...listLibraryPermissions()]);

    expect([...declared].filter((permission) => !blocked.includes(permission)).sort()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, which throws without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares no foreground service', () => {
    expect(application.service).toBeUndefined();
  });

  test('is excluded from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('does not register with Firebase at launch', () => {
    expect(getMetaData('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test('has the Android Google Maps key', () => {
    expect(getMetaData('com.google.android.geo.API_KEY')).toBe('android-key');
  });

  test('opens share links on the backend as verified app links', () => {
    const intentFilter = application.activity[0]['intent-filter'].find(
      ({ $ }) => $?.['android:autoVerify'] === 'true',
    );

    expect(intentFilter.data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'afterflash.example',
          'android:path': SHARE_LINK_PATH,
        },
      },
    ]);
  });

  test('requires API level 26', () => {
    expect(gradleProperties['android.minSdkVersion']).toBe('26');
  });

  test('builds the audio library without FFmpeg and codecs', () => {
    expect(gradleProperties).toMatchObject({
      disableAudioapiFFmpeg: 'true',
      disableAudioapiStaticExternalLibs: 'true',
    });
  });

  test('native colours equal those of the theme', () => {
    const nativeColors = Object.fromEntries(
      android.colors.resources.color.map((color) => [color.$.name, color._]),
    );

    expect(nativeColors).toMatchObject({
      activityBackground: colors.background,
      splashscreen_background: colors.background,
      notification_icon_color: colors.accent,
    });
  });
});

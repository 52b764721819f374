import { afterEach, beforeEach, expect, test, vi } from 'vitest';

async function loadAppConfig(environment) {
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  vi.resetModules();
  return (await import('@/app.config')).default;
}

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_BACKEND_URL', undefined);
  vi.stubEnv('GOOGLE_MAPS_ANDROID_API_KEY', undefined);
  vi.stubEnv('GOOGLE_MAPS_IOS_API_KEY', undefined);
});

afterEach(() => vi.unstubAllEnvs());

test('outside a native build no variable is required', async () => {
  expect(await loadAppConfig({})).toMatchObject({ name: 'Afterflash' });
});

test('npm run ios names every missing variable', async () => {
  await expect(loadAppConfig({ npm_lifecycle_event: 'ios' })).rejects.toThrow(
    'The ios build requires GOOGLE_MAPS_IOS_API_KEY and EXPO_PUBLIC_BACKEND_URL',
  );
});

test('an EAS build treats an empty key as missing', async () => {
  const environment = {
    EAS_BUILD_PLATFORM: 'android',
    EXPO_PUBLIC_BACKEND_URL: 'https://afterflash.example',
    GOOGLE_MAPS_ANDROID_API_KEY: '',
  };

  await expect(loadAppConfig(environment)).rejects.toThrow(
    'The android build requires GOOGLE_MAPS_ANDROID_API_KEY in',
  );
});

test('an Android build does not require the iOS key', async () => {
  const environment = {
    npm_lifecycle_event: 'android',
    EXPO_PUBLIC_BACKEND_URL: 'https://afterflash.example',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  };

  expect(await loadAppConfig(environment)).toMatchObject({ android: { package: 'app.afterflash' } });
});

test('an http backend gets no app links', async () => {
  const { ios, android } = await loadAppConfig({ EXPO_PUBLIC_BACKEND_URL: 'http://192.168.1.20:8080' });

  expect(ios.associatedDomains).toBeUndefined();
  expect(android.intentFilters).toBeUndefined();
});

test.each(['afterflash.example', 'localhost:8080', 'https://'])(
  'the backend URL %s is rejected',
  async (url) => {
    await expect(loadAppConfig({ EXPO_PUBLIC_BACKEND_URL: url })).rejects.toThrow(
      `EXPO_PUBLIC_BACKEND_URL must be an http or https URL, received ${url}`,
    );
  },
);

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseConfig } from '@/server/config';
import { listDisabledProviders } from '@/server/providers';

const DATABASE_URL = 'postgres://localhost/afterflash';

test('DATABASE_URL alone gives a loopback server without providers', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 1200,
    NWS_POLL_INTERVAL_MS: 30_000,
    ANDROID_CERTIFICATE_FINGERPRINTS: [],
  });
});

test('an empty variable counts as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '', APNS_KEY_ID: '' })).toEqual(parseConfig({ DATABASE_URL }));
});

test('a list is split at commas and trimmed', () => {
  const config = parseConfig({ DATABASE_URL, BLITZORTUNG_URLS: 'wss://a.test, ws://127.0.0.1:9000' });
  expect(config.BLITZORTUNG_URLS).toEqual(['wss://a.test', 'ws://127.0.0.1:9000']);
});

test('a base URL loses its trailing slash', () => {
  expect(parseConfig({ DATABASE_URL, GFS_BASE_URL: 'https://gfs.test/' }).GFS_BASE_URL).toBe(
    'https://gfs.test',
  );
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is not set'],
  [{ PORT: 'http' }, 'PORT: '],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE: '],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: expected an IP address or a CIDR range'],
  [{ BLITZORTUNG_URLS: 'a.test' }, 'BLITZORTUNG_URLS: expected a URL such as wss://host'],
  [{ GFS_BASE_URL: 'https://user:password@gfs.test' }, 'GFS_BASE_URL: expected a URL without a user name'],
  [{ IOS_APP_ID: 'app.afterflash' }, 'IOS_APP_ID: expected a team id and a bundle id'],
  [{ NWS_BASE_URL: 'https://nws.test' }, 'NWS_USER_AGENT is not set'],
  [{ APNS_TOPIC: 'app.afterflash' }, 'APNS_URL is not set; APNS_KEY_FILE is not set'],
  [{ PIRATE_WEATHER_API_KEY: 'key' }, 'PIRATE_WEATHER_BASE_URL is not set'],
])('%j is refused with "%s"', (variables, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, ...variables })).toThrow(expectedMessage);
});

test('an error omits the value of the variable', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://admin:s3cret@localhost' })).toThrow(
    new Error(
      'Invalid configuration. DATABASE_URL: expected a URL such as postgres://user:password@host/name',
    ),
  );
});

test('.env.example configures every provider once its variables are uncommented', () => {
  const text = readFileSync('.env.example', 'utf8').replaceAll(/^# (?=[A-Z_]+=)/gm, '');
  expect(listDisabledProviders(parseConfig(parseEnv(text)))).toEqual([]);
});

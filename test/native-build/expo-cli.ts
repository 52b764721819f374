import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Offline, and independent of the developer's .env file and build variables. */
const BASE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  NODE_ENV: undefined,
  EXPO_PUBLIC_BACKEND_URL: undefined,
  GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  GOOGLE_MAPS_IOS_API_KEY: undefined,
  GOOGLE_SERVICES_FILE: undefined,
};

/** Resolves to stdout. A rejection's message contains stderr. */
export async function runExpoCli(args, environment = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...BASE_ENVIRONMENT, ...environment },
  });
  return stdout;
}

/** The native files as the config plugins leave them, by platform. */
export async function introspectNativeConfig(environment = {}) {
  const json = await runExpoCli(['config', '--type', 'introspect', '--json'], environment);
  return JSON.parse(json)._internal.modResults;
}

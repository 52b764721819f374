import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { promisify } from 'node:util';

import getPort from 'get-port';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const ENTRY_FILE = 'dev/browser.ts';
/** The path in index.html. */
const BUNDLE_PATH = 'dev/browser.bundle';
const BUNDLE_QUERY = 'platform=web&dev=true';
const RETRY_DELAY_MS = 500;

/** The preview needs no Expo account, telemetry or service discovery. */
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts Metro for the lifetime of this process. Resolves to its URL once it has built the bundle. */
export async function startMetro(): Promise<string> {
  const port = await getPort();
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());

  const url = `http://localhost:${port}`;
  while (metro.exitCode === null) {
    // The request fails until Metro listens.
    const response = await fetch(`${url}/${BUNDLE_PATH}?${BUNDLE_QUERY}`, { method: 'HEAD' }).catch(
      () => null,
    );
    if (response) return url;
    await waitForDelay(RETRY_DELAY_MS);
  }
  throw new Error(`Metro exited with code ${metro.exitCode}`);
}

/** Writes a production-mode bundle of the preview, with its assets, for the browser tests. */
export async function buildStaticBundle(outputDirectory: string): Promise<void> {
  const cliArguments = [
    ...[
      'export:embed',
      '--platform',
      'web',
      '--entry-file',
      ENTRY_FILE,
      '--dev',
      'false',
      '--minify',
      'false',
    ],
    ...['--bundle-output', path.join(outputDirectory, BUNDLE_PATH), '--assets-dest', outputDirectory],
  ];
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], { env });
}

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/time';

import { runExpoCli } from './expo-cli';

const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;
/** The Hermes compiler has no binary for Linux on Arm. */
const BYTECODE_ARGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const outputDirectory = mkdtempSync(join(tmpdir(), 'afterflash-export-'));

beforeAll(async () => {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...BYTECODE_ARGS];
  await runExpoCli([
    ...args,
    '--max-workers',
    String(availableParallelism()),
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Paths from the project root, such as "/index.tsx". */
function listBundledSources(platform) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(join(directory, sourceMapName), 'utf8')).sources;
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains the production entry point and the routes', () => {
    expect(listBundledSources(platform)).toEqual(expect.arrayContaining(['/index.tsx', '/app/_layout.tsx']));
  });

  test('contains nothing from dev/, test/, server/ or database/', () => {
    const isForbidden = (path) => /^\/(dev|test|server|database)\//.test(path);

    expect(listBundledSources(platform).filter(isForbidden)).toEqual([]);
  });
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Resolves to the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'afterflash-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { readFcmCredentials } from '@/server/warnings/push/fcm-credentials';

// No test calls getAccessToken, because google-auth-library would contact Google.
const ACCOUNT = { project_id: 'storm', client_email: 'push@example.com', private_key: 'unused' };

async function writeServiceAccountFile(account: object) {
  const directory = await mkdtemp(path.join(tmpdir(), 'afterflash-fcm-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const file = path.join(directory, 'service-account.json');
  await writeFile(file, JSON.stringify(account));
  return file;
}

test('the project id comes from the service account file', async () => {
  expect(readFcmCredentials(await writeServiceAccountFile(ACCOUNT)).projectId).toBe('storm');
});

test('the error for a file without a private key names the field', async () => {
  const file = await writeServiceAccountFile({ ...ACCOUNT, private_key: undefined });
  expect(() => readFcmCredentials(file)).toThrow('private_key');
});

import { expect, test } from 'vitest';

import { readFcmCredentials } from '@/server/warnings/push/fcm-credentials';
import { writeTemporaryFile } from '@/test/support/temporary-file';

// No test calls getAccessToken, because google-auth-library would contact Google.
const ACCOUNT = { project_id: 'storm', client_email: 'push@example.com', private_key: 'unused' };

test('the project id comes from the service account file', async () => {
  const file = await writeTemporaryFile('account.json', JSON.stringify(ACCOUNT));
  expect(readFcmCredentials(file).projectId).toBe('storm');
});

test('the error for a file without a private key names the field', async () => {
  const file = await writeTemporaryFile(
    'account.json',
    JSON.stringify({ ...ACCOUNT, private_key: undefined }),
  );
  expect(() => readFcmCredentials(file)).toThrow('private_key');
});

test('the error for malformed JSON names the variable and does not quote the file', async () => {
  const file = await writeTemporaryFile('account.json', '{"private_key": secret}');
  expect(() => readFcmCredentials(file)).toThrow(
    new Error('FCM_SERVICE_ACCOUNT_FILE is not JSON (23 bytes)'),
  );
});

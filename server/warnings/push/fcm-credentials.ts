import { readFileSync } from 'node:fs';

import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { parseJson } from '@/server/parse-json';

import { PUSH_TIMEOUT_MS } from './push-sender';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

export interface FcmCredentials {
  projectId: string;
  getAccessToken: () => Promise<string>;
}

/** Reads the JSON key of a Google service account. google-auth-library caches and renews the access token. */
export function readFcmCredentials(serviceAccountFile: string): FcmCredentials {
  const account = parseJson(
    readFileSync(serviceAccountFile),
    serviceAccountSchema,
    'FCM_SERVICE_ACCOUNT_FILE',
  );
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { timeout: PUSH_TIMEOUT_MS },
  });
  return {
    projectId: account.project_id,
    getAccessToken: async () => z.string().parse((await client.getAccessToken()).token),
  };
}

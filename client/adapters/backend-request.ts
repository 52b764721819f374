import { z } from 'zod';

import { BackendError } from '@/client/backend-error';
import { SECOND_MS } from '@/domain/time';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const errorBodySchema = z.object({ error: z.string() });

interface BackendRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON. */
  body?: object;
}

/** Rejects with a BackendError for a status outside 200 to 299. */
export async function requestBackend(url: string, { method, body }: BackendRequest = {}): Promise<Response> {
  const response = await fetch(url, {
    method,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (response.ok) return response;
  const errorBody = errorBodySchema.safeParse(await response.json().catch(() => null));
  throw new BackendError(response.status, errorBody.data?.error ?? null);
}

import type { z } from 'zod';

import { parseJson } from '@/server/parse-json';

import { ProviderLimitError } from './provider-errors';

// A URL or a response body can contain an API key or a user's location, so no error here quotes either.

interface ProviderRequest {
  signal: AbortSignal;
  /** Inclusive offsets, such as "0-99". */
  byteRange?: string;
}

export async function fetchProviderBytes(
  url: string,
  { signal, byteRange }: ProviderRequest,
): Promise<Buffer> {
  const response = await fetch(url, { signal, headers: byteRange ? { Range: `bytes=${byteRange}` } : {} });
  const expectedStatus = byteRange ? 206 : 200;
  if (response.status === expectedStatus) return Buffer.from(await response.arrayBuffer());

  await response.body?.cancel();
  const message = `The provider answered with status ${response.status}, expected ${expectedStatus}`;
  throw response.status === 429 ? new ProviderLimitError(message) : new Error(message);
}

export async function fetchProviderJson<Output>(
  url: string,
  schema: z.ZodType<Output>,
  signal: AbortSignal,
): Promise<Output> {
  return parseJson(await fetchProviderBytes(url, { signal }), schema, "The provider's response");
}

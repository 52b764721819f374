import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { HISTORY_INTERVAL_MS } from '@/domain/strikes/feed-messages';
import { MAX_STRIKE_AGE_MS } from '@/domain/strikes/strike';
import { type Clock, HOUR_MS, SECOND_MS } from '@/domain/time';
import { parseRequestInput, throwDatabaseError } from '@/server/api-error';
import { createExpiryOptions } from '@/server/cache-expiry';
import { createIntegerParameterSchema } from '@/server/integer-parameter';

/** Keeps the time in nanoseconds within PostgreSQL's bigint. */
const MAX_START_MS = 9e12;
/** Time for every instance to store the last strike that it accepted. */
const WRITE_MARGIN_MS = 10 * SECOND_MS;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_INTERVAL_COUNT = 1000;

const MUTABLE_POLICY = { ttlMs: 5 * SECOND_MS, cacheControl: 'no-cache' };
const IMMUTABLE_POLICY = { ttlMs: HOUR_MS, cacheControl: 'public, max-age=86400, immutable' };

/** Sends a gzip body unchanged, and inflates it for a client that does not accept gzip. */
const PRECOMPRESSED_ROUTE: RouteShorthandOptions = {
  compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0, syncThreshold: Infinity },
};

const parametersSchema = z.object({
  startMs: createIntegerParameterSchema({ min: 0, max: MAX_START_MS, step: HISTORY_INTERVAL_MS }),
});

const compressWithGzip = promisify(gzip);

export function registerHistoryRoute(
  server: FastifyInstance,
  clock: Clock,
  loadStrikesJson: (startMs: number, endMs: number) => Promise<string>,
): void {
  // Concurrent requests for one interval share one call of fetchMethod.
  const responses = new LRUCache<number, { gzipBody: Buffer; cacheControl: string }>({
    max: MAX_CACHED_INTERVAL_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ gzipBody }) => gzipBody.length,
    ...createExpiryOptions(clock, MUTABLE_POLICY.ttlMs),
    ignoreFetchAbort: true,
    fetchMethod: async (startMs, _staleResponse, { options }) => {
      const endMs = startMs + HISTORY_INTERVAL_MS;
      const isImmutable = clock.getNowMs() - endMs > MAX_STRIKE_AGE_MS + WRITE_MARGIN_MS;
      const { ttlMs, cacheControl } = isImmutable ? IMMUTABLE_POLICY : MUTABLE_POLICY;
      options.ttl = ttlMs;
      const body = `{"strikes":${await loadStrikesJson(startMs, endMs)}}`;
      return { gzipBody: await compressWithGzip(body), cacheControl };
    },
  });

  server.get('/strikes/:startMs', PRECOMPRESSED_ROUTE, async (request, reply) => {
    const { startMs } = parseRequestInput(parametersSchema, request.params);
    const { gzipBody, cacheControl } = await responses.forceFetch(startMs).catch(throwDatabaseError);
    return reply.type('application/json').header('Cache-Control', cacheControl).send(gzipBody);
  });
}

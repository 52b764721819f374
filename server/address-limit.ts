import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

/**
 * Returns a function that counts a request and answers 429 above `maxRequestCount` for its client address.
 * Unlike a route's `config.rateLimit`, it applies in addition to the server's limit.
 */
export function createAddressLimit(
  server: FastifyInstance,
  maxRequestCount: number,
  windowMs: number,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const countRequest = server.createRateLimit({ max: maxRequestCount, timeWindow: windowMs });
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('Retry-After', limit.ttlInSeconds);
    throw new ApiError(
      429,
      'rate-limited',
      `Over ${maxRequestCount} requests, retry in ${limit.ttlInSeconds} s`,
    );
  };
}

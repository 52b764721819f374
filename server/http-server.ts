import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { ApiError } from './api-error';
import { sendErrorResponse } from './error-response';
import { createRedactingLogger } from './redacting-logger';

const MAX_BODY_BYTES = 8 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30 * SECOND_MS;
/** How long `close` lets requests in progress continue. */
const CLOSE_TIMEOUT_MS = 3 * SECOND_MS;

export interface HttpServerOptions {
  logger: FastifyBaseLogger;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is accepted. */
  trustProxy: string[] | false;
  rateLimitPerMinute: number;
}

/** A server without routes, with the limits, error format and logging that all routes share. */
export async function createHttpServer(options: HttpServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: createRedactingLogger(options.logger),
    // Request logs would contain the client address, and URLs contain device ids and coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  });
  server.setErrorHandler(sendErrorResponse);
  // Without this default, a proxy or the phone's HTTP cache could serve an old warning list.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  await server.register(rateLimit, { max: options.rateLimitPerMinute, timeWindow: MINUTE_MS });
  await server.register(compress, { globalDecompression: false });
  await server.register(websocket, { options: { maxPayload: MAX_BODY_BYTES } });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (request) => {
    throw new ApiError(404, 'not-found', `No ${request.method} route matches the path`);
  });
  server.addHook('preClose', async () => {
    const closeTimer = setTimeout(() => server.server.closeAllConnections(), CLOSE_TIMEOUT_MS);
    server.server.on('close', () => clearTimeout(closeTimer));
  });
  return server;
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'body-too-large',
  415: 'unsupported-media-type',
  429: 'rate-limited',
};

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new ApiError(500, 'internal-error', 'The request failed on the server');
  return new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid-request', message);
}

/** Answers with `{"error", "message"}`. The cause of a server fault goes to the log, not to the client. */
export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error);
  // An unconfigured provider is logged once, at startup.
  if (statusCode >= 500 && code !== 'not-configured') {
    // routeOptions.url is the route's pattern, without parameter values.
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'Request failed',
    );
  }
  reply.code(statusCode).type('application/json').header('Cache-Control', 'no-store');
  reply.send({ error: code, message });
}

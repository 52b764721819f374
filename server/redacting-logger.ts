import type { FastifyBaseLogger } from 'fastify';

/** Omits all other fields: PostgreSQL errors quote the failing row, and HTTP client errors the request. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack, cause: cause === undefined ? undefined : serializeError(cause) };
}

/** A child of `logger` without the fields in which libraries log device ids, tokens, locations and URLs. */
export function createRedactingLogger(logger: FastifyBaseLogger): FastifyBaseLogger {
  return logger.child(
    {},
    { serializers: { err: serializeError }, redact: { paths: ['req', 'path'], remove: true } },
  );
}

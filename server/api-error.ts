import type { z } from 'zod';

/** Thrown by a route to answer with `{"error": code, "message": message}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class NotConfiguredError extends ApiError {
  constructor(providerName: string) {
    super(503, 'not-configured', `No ${providerName} provider is configured`);
  }
}

/** Validates a request's parameters or body. Answers 400 with the name of each invalid field. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ApiError(400, 'invalid-request', causes.join('; '));
}

/** Converts the failure of a database operation to a 503 response. Only the log receives its cause. */
export function throwDatabaseError(error: unknown): never {
  throw new ApiError(503, 'database-unavailable', 'The database is unavailable', { cause: error });
}

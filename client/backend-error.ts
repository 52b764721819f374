/** The backend answered with an error status. A network failure or a timeout is any other error. */
export class BackendError extends Error {
  constructor(
    readonly statusCode: number,
    /** The `error` field of the response, or null if a proxy answered instead of the backend. */
    readonly code: string | null,
  ) {
    super(`The backend answered with status ${statusCode} and error code ${code}`);
  }
}

/** True if the operator has not configured the provider behind the requested route. */
export function isNotConfiguredError(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'not-configured';
}

/** Resolves to null for an unconfigured provider, which is a lasting state rather than a failure. */
export function catchNotConfigured<Result>(request: Promise<Result>): Promise<Result | null> {
  return request.catch((error: unknown) => {
    if (isNotConfiguredError(error)) return null;
    throw error;
  });
}

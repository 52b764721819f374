interface LoggedError {
  code?: string;
  message: string;
  stack?: string;
  cause?: LoggedError;
}

/**
 * Converts one of pino's JSON lines to text. An error with a code is an expected failure, such as one that
 * the dev panel selects, so it has no stack trace.
 */
export function formatLogLine(jsonLine: string): string {
  const { msg, route, err } = JSON.parse(jsonLine) as { msg: string; route?: string; err?: LoggedError };
  const detail = err?.code ? (err.cause ?? err).message : (err?.stack ?? err?.message);
  return [`[backend] ${route ?? msg}`, detail].filter(Boolean).join(': ');
}

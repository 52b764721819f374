/**
 * The part of an error that may be logged. Its other properties may not: a PostgreSQL error has the
 * row's device id, token and location in `detail`.
 */
export function describeError(error: unknown): string {
  // Node reports a failed connection to a host with several addresses this way, with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

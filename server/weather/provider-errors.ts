import { ApiError } from '@/server/api-error';

/** The provider's rate limit or quota is used up. */
export class ProviderLimitError extends ApiError {
  constructor(message: string) {
    super(503, 'provider-limit-reached', message);
  }
}

/** Converts the failure of a provider call to a 502 response. Only the log receives its cause. */
export function throwProviderFailure(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError(502, 'provider-failed', 'The request to the weather provider failed', { cause: error });
}

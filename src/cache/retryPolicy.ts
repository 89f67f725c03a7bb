import { GbifError, getErrorKind } from '~/gbif/errors';
import type { RequestFailure } from '~/lib/loadState';

/** Allows one automatic retry, for HTTP 429 and 5xx only. */
export function shouldRetryRequest(failureCount: number, error: unknown): boolean {
  return failureCount === 0 && getErrorKind(error) === 'busy';
}

export function getRetryDelayMs(_failureCount: number, error: unknown): number {
  return error instanceof GbifError ? error.retryDelayMs : 0;
}

/** Reduces an error to the failures that the interface distinguishes. */
export function getRequestFailure(error: unknown): RequestFailure {
  const kind = getErrorKind(error);
  return kind === 'network' || kind === 'busy' || kind === 'timeout' ? kind : 'unexpected';
}

type GbifErrorKind =
  | 'network'
  | 'timeout'
  /** Status 429 or 5xx. */
  | 'busy'
  | 'notFound'
  | 'invalidResponse'
  /** Any other 4xx status: repeating the request cannot succeed. */
  | 'rejected'
  | 'aborted';

export const DEFAULT_RETRY_DELAY_MS = 2_000;
/** A longer wait looks like a hang, so the error state is more useful. */
const MAX_RETRY_DELAY_MS = 30_000;

export class GbifError extends Error {
  readonly kind: GbifErrorKind;
  readonly retryDelayMs: number;

  constructor(kind: GbifErrorKind, message: string, retryDelayMs = DEFAULT_RETRY_DELAY_MS) {
    super(message);
    this.name = 'GbifError';
    this.kind = kind;
    this.retryDelayMs = retryDelayMs;
  }
}

export function getErrorKind(error: unknown): GbifError['kind'] | null {
  return error instanceof GbifError ? error.kind : null;
}

/** Converts a Retry-After value, in seconds or as an HTTP date, to a delay within the limits. */
function parseRetryDelayMs(retryAfter: string | null): number {
  if (retryAfter === null) return DEFAULT_RETRY_DELAY_MS;
  const seconds = Number(retryAfter);
  const delayMs = Number.isNaN(seconds) ? Date.parse(retryAfter) - Date.now() : seconds * 1_000;
  return delayMs > DEFAULT_RETRY_DELAY_MS
    ? Math.min(delayMs, MAX_RETRY_DELAY_MS)
    : DEFAULT_RETRY_DELAY_MS;
}

export function createStatusError({ status, headers }: Response, path: string): GbifError {
  const message = `GET ${path} returned status ${status}`;
  if (status === 429 || status >= 500) {
    return new GbifError('busy', message, parseRetryDelayMs(headers.get('Retry-After')));
  }
  return new GbifError(status === 404 ? 'notFound' : 'rejected', message);
}

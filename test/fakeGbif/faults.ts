import { createTextResponse } from './http';

export type Fault =
  | { type: 'status'; status: number; retryAfterSeconds?: number }
  | { type: 'hang' }
  | { type: 'networkFailure' }
  | { type: 'htmlBody' }
  | { type: 'truncatedJson' }
  | { type: 'delay'; delayMs: number }
  /** Withholds the normal response until `until` resolves. */
  | { type: 'defer'; until: Promise<unknown> };

export interface FaultOptions {
  /** Selects the requests to affect. Defaults to all. */
  matches?: (url: URL) => boolean;
  /** How many requests to affect. Defaults to no limit. */
  count?: number;
}

function waitForDelay(delayMs: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => clearTimeout(timer));
  });
}

export async function applyFault(
  fault: Fault,
  getResponse: () => Promise<Response>,
  signal?: AbortSignal | null,
): Promise<Response> {
  switch (fault.type) {
    case 'status': {
      const { status, retryAfterSeconds } = fault;
      const headers =
        retryAfterSeconds === undefined ? {} : { 'Retry-After': String(retryAfterSeconds) };
      return createTextResponse(status, `Injected status ${status}`, headers);
    }
    case 'hang':
      return new Promise(() => {});
    case 'networkFailure':
      throw new TypeError('Network request failed');
    case 'htmlBody':
      return new Response('<!doctype html><title>Sign in to this network</title>', {
        headers: { 'Content-Type': 'text/html' },
      });
    case 'truncatedJson': {
      const response = await getResponse();
      const text = await response.text();
      return new Response(text.slice(0, text.length / 2), { headers: response.headers });
    }
    case 'delay':
      await waitForDelay(fault.delayMs, signal);
      return getResponse();
    case 'defer':
      await fault.until;
      return getResponse();
  }
}

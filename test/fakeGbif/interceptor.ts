import { applyFault, type Fault, type FaultOptions } from './faults';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface LoggedRequest {
  url: URL;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  credentials: RequestCredentials | undefined;
  /** True when the signal aborted the request before it had a response. */
  isAborted: boolean;
  /** Undefined while the request is pending, and after an abort or a network failure. */
  status?: number;
}

export interface Interceptor {
  fetch: Fetch;
  requests: LoggedRequest[];
  /** The earliest matching fault applies. Returns a function that removes this one. */
  addFault(fault: Fault, options?: FaultOptions): () => void;
  clearFaults(): void;
}

/** Uses only what React Native's AbortSignal has. Like expo/fetch, rejects without an AbortError. */
function runUntilAborted<Result>(run: () => Promise<Result>, signal?: AbortSignal | null) {
  return new Promise<Result>((resolve, reject) => {
    const handleAbort = () => reject(new Error('fetch failed: The operation was aborted'));
    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    run()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Adds a request log, fault injection and abort handling to `baseFetch`. */
export function createInterceptor(baseFetch: Fetch): Interceptor {
  const requests: LoggedRequest[] = [];
  const rules = new Set<Required<FaultOptions> & { fault: Fault }>();

  function getResponse(url: URL, init: RequestInit): Promise<Response> {
    const getBaseResponse = () => baseFetch(url.href, init);
    const rule = [...rules].find(({ count, matches }) => count > 0 && matches(url));
    if (!rule) return getBaseResponse();
    rule.count -= 1;
    return applyFault(rule.fault, getBaseResponse, init.signal);
  }

  return {
    requests,
    async fetch(url, init = {}) {
      const request: LoggedRequest = {
        url: new URL(url),
        headers: Object.fromEntries(new Headers(init.headers)),
        credentials: init.credentials,
        isAborted: false,
      };
      requests.push(request);
      try {
        const response = await runUntilAborted(() => getResponse(request.url, init), init.signal);
        request.status = response.status;
        return response;
      } catch (error) {
        request.isAborted = init.signal?.aborted ?? false;
        throw error;
      }
    },
    addFault(fault, { matches = () => true, count = Infinity } = {}) {
      const rule = { fault, matches, count };
      rules.add(rule);
      return () => rules.delete(rule);
    },
    clearFaults: () => rules.clear(),
  };
}

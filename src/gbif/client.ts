import type { z } from 'zod';

import { createStatusError, DEFAULT_RETRY_DELAY_MS, GbifError } from './errors';
import { createRequestQueues, type QueueName } from './requestQueues';

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions {
  signal: AbortSignal;
  /** A background request waits behind every queued foreground request. */
  isBackground?: boolean;
}

/** An array repeats the parameter. An empty array and undefined omit it. */
export type QueryParameters = Record<
  string,
  string | number | boolean | readonly (string | number)[] | undefined
>;

interface GbifRequest {
  queueName: QueueName;
  path: string;
  parameters?: QueryParameters;
}

type BodyReader<Body> = (response: Response) => Promise<Body>;

export interface GbifClient {
  /** Rejects only with a GbifError. The timeout runs from dequeuing until readBody settles. */
  request<Body>(
    request: GbifRequest,
    readBody: BodyReader<Body>,
    options: RequestOptions,
  ): Promise<Body>;
}

interface GbifClientConfig {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** The origin without a version or a trailing slash. */
  baseUrl: string;
  headers: Record<string, string>;
}

export function buildUrl(
  baseUrl: string,
  { path, parameters = {} }: Omit<GbifRequest, 'queueName'>,
): string {
  const entries = Object.entries(parameters).flatMap(([name, values = []]) =>
    [values].flat().map((value): [string, string] => [name, String(value)]),
  );
  return entries.length > 0 ? `${baseUrl}${path}?${new URLSearchParams(entries)}` : baseUrl + path;
}

/** Runs the task unless signal is aborted, and rejects on abort without waiting for the task. */
function runUntilAborted<Result>(
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new GbifError('aborted', 'The request was aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/** Passes the task a signal that aborts with callerSignal or after REQUEST_TIMEOUT_MS. */
async function runWithTimeout<Result>(
  callerSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, REQUEST_TIMEOUT_MS);
  callerSignal.addEventListener('abort', abortTask);
  if (callerSignal.aborted) abortTask();
  try {
    return await runUntilAborted(controller.signal, () => task(controller.signal));
  } catch (error) {
    const isTimedOut = controller.signal.aborted && !callerSignal.aborted;
    throw isTimedOut
      ? new GbifError('timeout', `The request exceeded ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timer);
    callerSignal.removeEventListener('abort', abortTask);
  }
}

export function createGbifClient({ fetch, baseUrl, headers }: GbifClientConfig): GbifClient {
  const queues = createRequestQueues();

  async function sendRequest<Body>(
    request: GbifRequest,
    readBody: BodyReader<Body>,
    signal: AbortSignal,
  ): Promise<Body> {
    try {
      const url = buildUrl(baseUrl, request);
      const response = await fetch(url, { headers, credentials: 'omit', signal });
      if (!response.ok) throw createStatusError(response, request.path);
      return await readBody(response);
    } catch (error) {
      if (!(error instanceof GbifError)) {
        throw new GbifError('network', `GET ${request.path} failed: ${String(error)}`);
      }
      if (error.retryDelayMs > DEFAULT_RETRY_DELAY_MS) queues.pause(error.retryDelayMs);
      throw error;
    }
  }

  return {
    request: (request, readBody, { signal, isBackground = false }) =>
      runUntilAborted(signal, () =>
        queues.enqueue(request.queueName, isBackground, () =>
          runWithTimeout(signal, (fetchSignal) => sendRequest(request, readBody, fetchSignal)),
        ),
      ),
  };
}

/** Validates the response body against schema. An empty body is validated as undefined. */
export async function fetchJson<Body>(
  client: GbifClient,
  request: GbifRequest,
  schema: z.ZodType<Body>,
  options: RequestOptions,
): Promise<Body> {
  const text = await client.request(request, (response) => response.text(), options);
  try {
    return schema.parse(text === '' ? undefined : JSON.parse(text));
  } catch (error) {
    const message = `GET ${request.path} returned an invalid body: ${String(error)}`;
    throw new GbifError('invalidResponse', message);
  }
}

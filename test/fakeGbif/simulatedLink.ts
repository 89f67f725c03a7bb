import type { Fetch } from './interceptor';
import { getModelledSize } from './responseSize';

export interface LinkProfile {
  roundTripMs: number;
  kilobitsPerSecond: number;
}

export const SLOW_LINK: LinkProfile = { roundTripMs: 400, kilobitsPerSecond: 750 };
export const FAST_LINK: LinkProfile = { roundTripMs: 60, kilobitsPerSecond: 20_000 };

const SEARCH_SERVER_TIME_MS = 300;
const OTHER_SERVER_TIME_MS = 30;

export interface Transfer {
  url: URL;
  kind: 'search' | 'lookup' | 'image';
  state: 'pending' | 'complete' | 'aborted';
  byteCount: number;
  occurrenceCount: number;
  /** Epoch milliseconds. Undefined while the transfer is pending. */
  endTime?: number;
}

interface SimulatedLink {
  fetch: Fetch;
  transfers: Transfer[];
}

function getTransferKind({ pathname }: URL): Transfer['kind'] {
  if (pathname === '/v1/occurrence/search') return 'search';
  return pathname.startsWith('/v1/image/') ? 'image' : 'lookup';
}

/** Divides the bandwidth equally among the bodies in transmission, to the millisecond. */
function createSharedBandwidth(bytesPerMs: number) {
  const bodies = new Set<{ remainingByteCount: number; onComplete: () => void }>();
  let updateTime = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function deliverElapsedBytes() {
    const byteCountPerBody = ((Date.now() - updateTime) * bytesPerMs) / bodies.size;
    updateTime = Date.now();
    for (const body of bodies) {
      body.remainingByteCount -= byteCountPerBody;
      if (body.remainingByteCount >= 1) continue;
      bodies.delete(body);
      body.onComplete();
    }
  }

  function updateBodies(changeBodies?: () => void) {
    deliverElapsedBytes();
    changeBodies?.();
    clearTimeout(timer);
    if (bodies.size === 0) return;
    const minByteCount = Math.min(...[...bodies].map((body) => body.remainingByteCount));
    timer = setTimeout(updateBodies, Math.ceil((minByteCount * bodies.size) / bytesPerMs));
  }

  /** Returns a function that cancels the transmission. */
  return function transmitBody(byteCount: number, onComplete: () => void) {
    const body = { remainingByteCount: byteCount, onComplete };
    updateBodies(() => bodies.add(body));
    return () => updateBodies(() => bodies.delete(body));
  };
}

/**
 * Delays each response of `baseFetch` by one round trip, the server time and the transmission of
 * its modelled size. It uses only Date.now and setTimeout, so fake timers make it deterministic.
 */
export function createSimulatedLink(baseFetch: Fetch, profile: LinkProfile): SimulatedLink {
  const transmitBody = createSharedBandwidth(profile.kilobitsPerSecond / 8);
  const transfers: Transfer[] = [];

  function waitForArrival({ kind, byteCount }: Transfer, signal?: AbortSignal | null) {
    return new Promise<'complete' | 'aborted'>((resolve) => {
      if (signal?.aborted) return resolve('aborted');
      const serverTimeMs = kind === 'search' ? SEARCH_SERVER_TIME_MS : OTHER_SERVER_TIME_MS;
      let cancelTransmission: (() => void) | undefined;
      const timer = setTimeout(() => {
        cancelTransmission = transmitBody(byteCount, () => resolve('complete'));
      }, profile.roundTripMs + serverTimeMs);
      signal?.addEventListener('abort', () => {
        clearTimeout(timer);
        cancelTransmission?.();
        resolve('aborted');
      });
    });
  }

  return {
    transfers,
    async fetch(urlText, init) {
      const url = new URL(urlText);
      const response = await baseFetch(urlText, init);
      const size = await getModelledSize(url, response.clone());
      const transfer: Transfer = { url, kind: getTransferKind(url), state: 'pending', ...size };
      transfers.push(transfer);
      transfer.state = await waitForArrival(transfer, init?.signal);
      transfer.endTime = Date.now();
      if (transfer.state === 'aborted') throw new Error('fetch failed: The operation was aborted');
      return response;
    },
  };
}

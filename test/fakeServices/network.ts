import type { NetworkService } from '~/services/types';

interface FakeNetworkService extends NetworkService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkService({ isOnline = true } = {}): FakeNetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns a fetch that fails like a phone's while `network` is offline. */
export function restrictFetchToOnline(
  baseFetch: (url: string, init: RequestInit) => Promise<Response>,
  network: FakeNetworkService,
): typeof baseFetch {
  return async (url, init) => {
    if (!network.isOnline()) throw new TypeError('Network request failed');
    return baseFetch(url, init);
  };
}

export type LoadState = 'idle' | 'locating' | 'loading' | 'ready' | 'empty' | 'error' | 'offline';

export type LocationFailure = 'locationTimeout' | 'locationDisabled' | 'locationUnavailable';
export type RequestFailure = 'network' | 'busy' | 'timeout' | 'unexpected';

interface LoadStatus {
  hasSearchCenter: boolean;
  /** True while the search waits for its first fix. */
  isAwaitingFix: boolean;
  isOnline: boolean;
  locationFailure: LocationFailure | null;
  requestFailure: RequestFailure | null;
  content: 'none' | 'empty' | 'available';
}

export function deriveLoadState(status: LoadStatus): LoadState {
  // Without any position, a fix can still select a saved area, so it is awaited even offline.
  if (status.isAwaitingFix && !status.hasSearchCenter) return 'locating';
  if (!status.isOnline || status.requestFailure === 'network') return 'offline';
  if (status.locationFailure || status.requestFailure) return 'error';
  if (status.isAwaitingFix) return 'locating';
  if (!status.hasSearchCenter) return 'idle';
  if (status.content === 'none') return 'loading';
  return status.content === 'empty' ? 'empty' : 'ready';
}

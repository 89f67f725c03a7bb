import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppRuntime } from './useAppRuntime';

/** An entry outlives its 24 h by at most this interval while the app stays in the foreground. */
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Removes expired cache entries periodically, and when the app enters or leaves the foreground. */
export function useCacheExpiry() {
  const { removeExpiredEntries } = useAppRuntime().resultCache;
  useEffect(() => {
    const timer = setInterval(removeExpiredEntries, EXPIRY_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', removeExpiredEntries);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [removeExpiredEntries]);
}

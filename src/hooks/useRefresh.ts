import { useState } from 'react';

import { useAppRuntime } from './useAppRuntime';

import { invalidateSearch } from '~/cache/cachedSearches';
import { buildSearchQuery } from '~/stores/currentSearch';

/**
 * Reloads the current search, bypassing the cache. A new fix is requested first when `relocates` is
 * set, and when there is no valid fix.
 */
export function useRefresh({ relocates = false } = {}) {
  const { queryClient, settingsStore, locationStore, imageCacheStore } = useAppRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    const { fix, failure, updateFix } = locationStore.getState();
    const usesDevicePosition = settingsStore.getState().manualSearchCenter === null;
    if (usesDevicePosition && (relocates || !fix || failure)) await updateFix();

    imageCacheStore.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
    const searchQuery = buildSearchQuery(settingsStore.getState(), locationStore.getState());
    if (searchQuery) await invalidateSearch(queryClient, searchQuery);
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh: () => void refresh() };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { useAppRuntime, useIsOnline, useSavedAreaStore } from './useAppRuntime';
import type { CurrentSearch } from './useCurrentSearch';

import { listCachedSearches, type CachedSearch } from '~/cache/cachedSearches';
import type { QueryKind } from '~/cache/queryKinds';
import { getRequestFailure } from '~/cache/retryPolicy';
import { computeDistanceMeters } from '~/lib/coordinates';
import {
  deriveLoadState,
  type LoadState,
  type LocationFailure,
  type RequestFailure,
} from '~/lib/loadState';
import type { SavedArea } from '~/lib/savedArea';
import { findContainingArea, findNearbySearch } from '~/lib/searchFallback';
import type { DataTab } from '~/stores/loadStateStore';

export type ResultOrigin =
  | { type: 'exact' }
  | { type: 'nearbySearch'; distanceMeters: number }
  | { type: 'savedArea'; name: string };

/** Data to display, with the search that it answers. That is another search for a fallback. */
export interface AreaSnapshot<TData> extends CachedSearch<TData> {
  origin: ResultOrigin;
}

export interface AreaResult<TData> {
  loadState: LoadState;
  /** The cause of the 'error' load state. */
  failure: LocationFailure | RequestFailure | null;
  snapshot: AreaSnapshot<TData> | null;
  isEmpty: boolean;
}

interface AreaResultOptions<TData> {
  /** The tab whose header reports the load state. */
  tab?: DataTab;
  kind: QueryKind;
  search: CurrentSearch;
  query: UseQueryResult<TData>;
  selectSavedData: (area: SavedArea) => TData;
  isDataEmpty: (data: TData) => boolean;
}

/** A fallback is read from the cache without an observer, so nothing else reports its expiry. */
function useRenderOnRemoval(kind: QueryKind) {
  const queryCache = useAppRuntime().queryClient.getQueryCache();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(
    () =>
      queryCache.subscribe(({ type, query }) => {
        if (type === 'removed' && query.queryKey[0] === kind) requestRender();
      }),
    [queryCache, kind],
  );
}

/** Combines a tab's query with the location, the network status and the offline fallbacks. */
export function useAreaResult<TData>(options: AreaResultOptions<TData>): AreaResult<TData> {
  const { tab, kind, search, query, selectSavedData, isDataEmpty } = options;
  const { searchQuery, isAwaitingFix, hasCurrentCenter, isDebouncing } = search;
  const { queryClient, loadStateStore } = useAppRuntime();
  const savedAreas = useSavedAreaStore((state) => state.areas);
  const isOnline = useIsOnline();
  useRenderOnRemoval(kind);

  // A search without data that is about to be sent is loading, whatever failed before it.
  const needsRequest = hasCurrentCenter && query.data === undefined;
  const locationFailure = needsRequest ? null : search.locationFailure;
  const error = needsRequest && isDebouncing ? null : query.error;
  const requestFailure = error && getRequestFailure(error);

  function selectSnapshot(): AreaSnapshot<TData> | null {
    if (!searchQuery) return null;
    if (query.data !== undefined) {
      const { data, dataUpdatedAt } = query;
      return { data, searchQuery, fetchedAt: dataUpdatedAt, origin: { type: 'exact' } };
    }

    const nearby = findNearbySearch(listCachedSearches<TData>(queryClient, kind), searchQuery);
    if (nearby) {
      const { searchCenter } = nearby.searchQuery;
      const distanceMeters = computeDistanceMeters(searchCenter, searchQuery.searchCenter);
      return { ...nearby, origin: { type: 'nearbySearch', distanceMeters } };
    }

    // Unlike `error`, errorUpdateCount stays set during a retry, which can take 15 s.
    const isUnreachable = !isOnline || query.errorUpdateCount > 0;
    const area = isUnreachable && findContainingArea(savedAreas, searchQuery);
    if (!area) return null;
    return {
      data: selectSavedData(area),
      searchQuery: area.searchQuery,
      fetchedAt: area.savedAt,
      origin: { type: 'savedArea', name: area.name },
    };
  }

  const snapshot = selectSnapshot();
  const isEmpty = snapshot !== null && isDataEmpty(snapshot.data);
  const exactContent = isEmpty ? 'empty' : 'available';
  const loadState = deriveLoadState({
    hasSearchCenter: searchQuery !== null,
    isAwaitingFix,
    isOnline,
    locationFailure,
    requestFailure,
    content: query.data === undefined ? 'none' : exactContent,
  });

  useEffect(() => {
    if (tab) loadStateStore.setState({ [tab]: loadState });
  }, [loadStateStore, tab, loadState]);

  return { loadState, failure: locationFailure ?? requestFailure, snapshot, isEmpty };
}

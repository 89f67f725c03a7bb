import { onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { useAppRuntime } from './useAppRuntime';
import { useAreaResult } from './useAreaResult';
import { useCurrentSearch } from './useCurrentSearch';

import { buildFirstGalleryPageQuery, buildLaterGalleryPagesQuery } from '~/cache/areaQueries';
import { getRequestFailure } from '~/cache/retryPolicy';
import type { OccurrencePage } from '~/gbif/newestOccurrences';

/** The first page decides the tab's load state. A later page reports its failure separately. */
export function useGallery() {
  const { gbifClient } = useAppRuntime();
  const search = useCurrentSearch();
  const firstPageQuery = useQuery({
    ...buildFirstGalleryPageQuery(gbifClient, search.searchQuery),
    enabled: search.canFetch,
  });
  const result = useAreaResult<OccurrencePage>({
    tab: 'Gallery',
    kind: 'firstGalleryPage',
    search,
    query: firstPageQuery,
    selectSavedData: (area) => ({ records: area.galleryRecords, nextCursor: null }),
    isDataEmpty: ({ records }) => records.length === 0,
  });
  const { snapshot } = result;
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery(
    buildLaterGalleryPagesQuery(gbifClient, snapshot),
  );

  const firstRecords = snapshot?.data.records;
  const records = useMemo(
    () => [...(firstRecords ?? []), ...(data?.pages.flatMap((page) => page.records) ?? [])],
    [firstRecords, data],
  );
  const lastPage = data?.pages.at(-1) ?? snapshot?.data;
  const hasNextPage =
    search.canFetch && snapshot?.origin.type === 'exact' && Boolean(lastPage?.nextCursor);
  const nextPageFailure = hasNextPage && error && !isFetching ? getRequestFailure(error) : null;
  const loadNextPage = useCallback(
    () => void fetchNextPage({ cancelRefetch: false }),
    [fetchNextPage],
  );

  useEffect(() => {
    if (nextPageFailure) return onlineManager.subscribe((isOnline) => isOnline && loadNextPage());
  }, [nextPageFailure, loadNextPage]);

  return { result, records, hasNextPage, nextPageFailure, loadNextPage };
}

export type Gallery = ReturnType<typeof useGallery>;

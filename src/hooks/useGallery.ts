import { useInfiniteQuery } from '@tanstack/react-query';

import { useAppRuntime } from './useAppRuntime';
import { useAreaResult } from './useAreaResult';
import { useCurrentSearch } from './useCurrentSearch';

import { buildGalleryQuery } from '~/cache/areaQueries';
import { getRequestFailure } from '~/cache/retryPolicy';
import type { OccurrenceRecord } from '~/lib/occurrence';

export interface GalleryData {
  pages: { records: OccurrenceRecord[] }[];
}

export function useGallery() {
  const { gbifClient } = useAppRuntime();
  const search = useCurrentSearch();
  const {
    data,
    dataUpdatedAt,
    error,
    isFetchNextPageError,
    isFetching,
    hasNextPage,
    fetchNextPage,
  } = useInfiniteQuery({
    ...buildGalleryQuery(gbifClient, search.searchQuery),
    enabled: search.canFetch,
  });
  const result = useAreaResult<GalleryData>({
    tab: 'Gallery',
    kind: 'gallery',
    search,
    // A failed next page is reported below the grid and leaves the tab's load state alone.
    query: { data, dataUpdatedAt, error: isFetchNextPageError ? null : error },
    selectSavedData: (area) => ({ pages: [{ records: area.galleryRecords }] }),
    isDataEmpty: ({ pages }) => pages.every(({ records }) => records.length === 0),
  });

  return {
    result,
    hasNextPage: hasNextPage && search.canFetch,
    nextPageFailure: isFetchNextPageError && !isFetching ? getRequestFailure(error) : null,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

export type Gallery = ReturnType<typeof useGallery>;

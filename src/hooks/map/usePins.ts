import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { buildPinsQuery, listCachedPinAreas } from '~/cache/pinQueries';
import { getRequestFailure } from '~/cache/retryPolicy';
import { useAppRuntime } from '~/hooks/useAppRuntime';
import { DEBOUNCE_MS, useCurrentSearch } from '~/hooks/useCurrentSearch';
import { containsRectangles, convertRegionToRectangles } from '~/lib/map/bounds';
import type { MapRegion } from '~/lib/map/camera';
import {
  countTotalRecords,
  isUncappedArea,
  listPinRecords,
  type RecordSelection,
} from '~/lib/map/pins';

/** Loads the records in `region` page by page. Nothing is requested while `region` is null. */
export function usePins(selection: RecordSelection, region: MapRegion | null) {
  const { gbifClient, queryClient } = useAppRuntime();
  const search = useCurrentSearch();
  const rectangles = useMemo(() => region && convertRegionToRectangles(region), [region]);
  // The first move of a series loads at once; only the moves that follow it wait.
  const [debouncedRectangles] = useDebounce(rectangles, DEBOUNCE_MS, { leading: true });
  const canFetch = search.canFetch && rectangles !== null && rectangles === debouncedRectangles;

  const enclosingArea = listCachedPinAreas(queryClient, selection).find(
    (area) =>
      rectangles &&
      isUncappedArea(area.pages, area.rectangles) &&
      containsRectangles(area.rectangles, rectangles),
  );
  const query = useInfiniteQuery({
    ...buildPinsQuery(gbifClient, selection, enclosingArea?.rectangles ?? rectangles),
    enabled: canFetch,
  });
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;

  useEffect(() => {
    if (canFetch && hasNextPage && !isFetching && !error) {
      void fetchNextPage({ cancelRefetch: false });
    }
    // `data` restarts the effect for a page that arrives before isFetching has rendered.
  }, [canFetch, hasNextPage, isFetching, error, data, fetchNextPage]);

  const isComplete = data !== undefined && !hasNextPage;
  const records = useMemo(() => {
    // Until the last page arrives, overlapping areas keep their pins on the map.
    const otherAreas = isComplete ? [] : listCachedPinAreas(queryClient, selection);
    const pages = [...(data?.pages ?? []), ...otherAreas.flatMap((area) => area.pages)];
    return listPinRecords(pages, rectangles ?? []);
  }, [data, isComplete, queryClient, selection, rectangles]);

  const requestFailure = error && !isFetching ? getRequestFailure(error) : null;
  const failure = requestFailure ?? (isComplete ? null : search.locationFailure);
  return {
    records,
    /** Exceeds the number of `records` only in an area of more than 300. */
    totalRecordCount: data && !enclosingArea ? countTotalRecords(data.pages) : records.length,
    isLoading: !isComplete && !failure,
    failure,
    /** Null when only a refresh can help, because the failure is not the request's. */
    retryRequest: requestFailure
      ? () => void (query.isFetchNextPageError ? fetchNextPage() : query.refetch())
      : null,
  };
}

export type Pins = ReturnType<typeof usePins>;

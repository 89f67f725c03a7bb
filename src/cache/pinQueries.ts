import {
  infiniteQueryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

import type { GbifClient } from '~/gbif/client';
import { fetchViewportOccurrences } from '~/gbif/viewportOccurrences';
import type { Bounds } from '~/lib/coordinates';
import {
  FIRST_PIN_PAGE_REQUEST,
  getNextPinPageRequest,
  type PinPage,
  type RecordSelection,
} from '~/lib/map/pins';

/** The query is skipped while `rectangles` is null. */
export function buildPinsQuery(
  client: GbifClient,
  selection: RecordSelection,
  rectangles: Bounds[] | null,
) {
  return infiniteQueryOptions({
    queryKey: ['pins', selection, rectangles],
    initialPageParam: FIRST_PIN_PAGE_REQUEST,
    queryFn: rectangles
      ? async ({ pageParam, signal }): Promise<PinPage> => {
          const { rectangleIndex, offset, limit } = pageParam;
          const request = { ...selection, bounds: rectangles[rectangleIndex]!, offset, limit };
          return { ...pageParam, ...(await fetchViewportOccurrences(client, request, { signal })) };
        }
      : skipToken,
    getNextPageParam: (_lastPage, pages: PinPage[]) =>
      getNextPinPageRequest(pages, rectangles ?? []),
  });
}

/** Lists the areas for which pins of `selection` are cached. */
export function listCachedPinAreas(queryClient: QueryClient, selection: RecordSelection) {
  return queryClient
    .getQueriesData<InfiniteData<PinPage>>({
      queryKey: ['pins'],
      // A key filter matches partially, so an empty filter array would match every other one.
      predicate: ({ queryKey }) => isEqual(queryKey[1], selection),
    })
    .flatMap(([queryKey, data]) =>
      data ? [{ rectangles: queryKey[2] as Bounds[], pages: data.pages }] : [],
    );
}

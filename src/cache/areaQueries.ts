import { infiniteQueryOptions, queryOptions, skipToken } from '@tanstack/react-query';

import type { CachedSearch } from './cachedSearches';
import type { QueryKind } from './queryKinds';

import type { GbifClient } from '~/gbif/client';
import { fetchNewestOccurrences, type OccurrencePage } from '~/gbif/newestOccurrences';
import { fetchAreaRanking, fetchDatasetContribution, fetchSpeciesStatistics } from '~/gbif/ranking';
import { fetchSpeciesPhotos } from '~/gbif/speciesPhotos';
import { fetchSpeciesMatches } from '~/gbif/speciesSearch';
import type { SearchQuery } from '~/lib/searchQuery';

// Every key here is [kind, searchQuery, ...]. The refresh and the offline fallback rely on that.

const GALLERY_PAGE_SIZE = 30;
const LATEST_RECORD_COUNT = 20;

/** Defines a query within a search area. It is skipped while `searchQuery` is null. */
function defineAreaQuery<TData, TArguments extends string[]>(
  kind: QueryKind,
  fetchValue: (
    request: { client: GbifClient; searchQuery: SearchQuery; signal: AbortSignal },
    ...queryArguments: TArguments
  ) => Promise<TData>,
) {
  return (client: GbifClient, searchQuery: SearchQuery | null, ...queryArguments: TArguments) =>
    queryOptions<TData>({
      queryKey: [kind, searchQuery, ...queryArguments],
      queryFn: searchQuery
        ? ({ signal }) => fetchValue({ client, searchQuery, signal }, ...queryArguments)
        : skipToken,
    });
}

export const buildRankingQuery = defineAreaQuery('ranking', ({ client, searchQuery, signal }) =>
  fetchAreaRanking(client, searchQuery, { signal }),
);

export const buildSpeciesStatisticsQuery = defineAreaQuery(
  'speciesStatistics',
  ({ client, searchQuery, signal }, speciesKey: string) =>
    fetchSpeciesStatistics(client, searchQuery, speciesKey, { signal }),
);

export const buildSpeciesPhotosQuery = defineAreaQuery(
  'speciesPhotos',
  ({ client, searchQuery, signal }, speciesKey: string) =>
    fetchSpeciesPhotos(client, searchQuery, speciesKey, { signal }),
);

export const buildLatestRecordsQuery = defineAreaQuery(
  'latestRecords',
  async ({ client, searchQuery, signal }, speciesKey: string) => {
    const request = { query: searchQuery, speciesKey, pageSize: LATEST_RECORD_COUNT };
    return (await fetchNewestOccurrences(client, request, null, { signal })).records;
  },
);

export const buildDatasetContributionQuery = defineAreaQuery(
  'datasetContribution',
  ({ client, searchQuery, signal }, datasetKey: string) =>
    fetchDatasetContribution(client, searchQuery, datasetKey, { signal }),
);

export const buildSpeciesSearchQuery = defineAreaQuery(
  'speciesSearch',
  ({ client, searchQuery, signal }, searchText: string) =>
    fetchSpeciesMatches(client, searchQuery, searchText, { signal }),
);

function fetchGalleryPage(
  client: GbifClient,
  searchQuery: SearchQuery,
  cursor: OccurrencePage['nextCursor'],
  signal: AbortSignal,
) {
  const request = { query: searchQuery, requiresPhoto: true, pageSize: GALLERY_PAGE_SIZE };
  return fetchNewestOccurrences(client, request, cursor, { signal });
}

export const buildFirstGalleryPageQuery = defineAreaQuery(
  'firstGalleryPage',
  ({ client, searchQuery, signal }) => fetchGalleryPage(client, searchQuery, null, signal),
);

/**
 * The pages that follow `firstPage`, loaded by fetchNextPage() alone. A refetch would download all
 * of them again in sequence, so a refresh replaces the first page, whose fetch time is in this key.
 */
export function buildLaterGalleryPagesQuery(
  client: GbifClient,
  firstPage: CachedSearch<OccurrencePage> | null,
) {
  return infiniteQueryOptions({
    queryKey: ['laterGalleryPages', firstPage?.searchQuery, firstPage?.fetchedAt],
    enabled: false,
    initialPageParam: firstPage?.data.nextCursor ?? null,
    queryFn: firstPage
      ? ({ pageParam, signal }) =>
          fetchGalleryPage(client, firstPage.searchQuery, pageParam, signal)
      : skipToken,
    getNextPageParam: (lastPage: OccurrencePage) => lastPage.nextCursor,
  });
}

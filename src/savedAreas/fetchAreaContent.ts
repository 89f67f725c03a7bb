import type { QueryClient } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';

import { buildFirstGalleryPageQuery, buildRankingQuery } from '~/cache/areaQueries';
import { createBulkLookup } from '~/cache/bulkLookup';
import {
  buildCommonNamesQuery,
  buildDatasetQuery,
  buildOrganizationTitleQuery,
  buildSpeciesProfileQuery,
  type LookupQueryBuilder,
} from '~/cache/lookupQueries';
import { observeQuery } from '~/cache/observeQuery';
import type { GbifClient } from '~/gbif/client';
import type { SavedAreaContent } from '~/lib/savedArea';
import type { SearchQuery } from '~/lib/searchQuery';

interface ContentOptions {
  signal: AbortSignal;
  bypassesCache: boolean;
  /** Receives each fetched value and the completed fraction, from 0 to 1. */
  onProgress: (value: unknown, fraction: number) => void;
}

/** Fetches everything in a saved area but its images. Any failure except a 404 look-up rejects. */
export async function fetchAreaContent(
  { gbifClient, queryClient }: { gbifClient: GbifClient; queryClient: QueryClient },
  searchQuery: SearchQuery,
  { signal, bypassesCache, onProgress }: ContentOptions,
): Promise<SavedAreaContent> {
  const freshness = bypassesCache ? { staleTime: 0 } : {};
  const rankingQuery = { ...buildRankingQuery(gbifClient, searchQuery), ...freshness };
  const galleryQuery = { ...buildFirstGalleryPageQuery(gbifClient, searchQuery), ...freshness };
  const [ranking, { records: galleryRecords }] = await Promise.all([
    observeQuery(queryClient, rankingQuery, signal),
    observeQuery(queryClient, galleryQuery, signal),
  ]);
  onProgress([ranking, galleryRecords], 0);

  const speciesKeys = uniq([
    ...ranking.species.map(({ key }) => key),
    ...galleryRecords.flatMap(({ speciesKey }) => speciesKey ?? []),
  ]);
  const datasetKeys = uniq([
    ...ranking.datasets.map(({ key }) => key),
    ...galleryRecords.map(({ datasetKey }) => datasetKey),
  ]);
  // Each species has a profile and names; each dataset has a description and at most one publisher.
  const maxLookupCount = 2 * (speciesKeys.length + datasetKeys.length);
  let completedLookupCount = 0;
  const lookUpValue = createBulkLookup({ gbifClient, queryClient }, signal);

  async function fetchByKey<TData>(buildQuery: LookupQueryBuilder<TData>, keys: string[]) {
    const valueByKey: Record<string, TData> = {};
    await Promise.all(
      keys.map(async (key) => {
        const value = await lookUpValue(buildQuery, key);
        if (value !== undefined) valueByKey[key] = value;
        completedLookupCount += 1;
        onProgress(value ?? null, completedLookupCount / maxLookupCount);
      }),
    );
    return valueByKey;
  }

  const [profiles, commonNames, datasets] = await Promise.all([
    fetchByKey(buildSpeciesProfileQuery, speciesKeys),
    fetchByKey(buildCommonNamesQuery, speciesKeys),
    fetchByKey(buildDatasetQuery, datasetKeys),
  ]);
  const organizationTitles = await fetchByKey(
    buildOrganizationTitleQuery,
    uniq(Object.values(datasets).flatMap((dataset) => dataset.publishingOrganizationKey ?? [])),
  );

  return {
    savedAt: Date.now(),
    searchQuery,
    ranking,
    profiles,
    commonNames,
    datasets,
    organizationTitles,
    galleryRecords,
  };
}

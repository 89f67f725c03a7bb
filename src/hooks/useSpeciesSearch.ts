import { isEqual, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useAppRuntime, useIsOnline, useSavedAreaStore, useSettingsStore } from './useAppRuntime';
import { useAreaRanking } from './useAreaRanking';
import { DEBOUNCE_MS, useCurrentSearch } from './useCurrentSearch';
import { useRefresh } from './useRefresh';
import { useSectionQuery } from './useSectionQuery';

import { buildSpeciesSearchQuery } from '~/cache/areaQueries';
import { listKnownSpecies } from '~/cache/cachedSpecies';
import { getRankedCount } from '~/lib/ranking';
import { matchesSearchText, normalizeText } from '~/lib/textSearch';

const MIN_SEARCH_TEXT_LENGTH = 2;

/** Searches GBIF by name, and at once the names on the phone, which are all there is offline. */
export function useSpeciesSearch(inputText: string) {
  const { gbifClient, queryClient } = useAppRuntime();
  const savedAreas = useSavedAreaStore((state) => state.areas);
  const nameLanguage = useSettingsStore((state) => state.nameLanguage);
  const isOnline = useIsOnline();
  const { searchQuery, canFetch } = useCurrentSearch();
  const { snapshot, failure: areaFailure } = useAreaRanking();
  const { refresh } = useRefresh();
  const [knownSpecies] = useState(() => listKnownSpecies(queryClient, savedAreas));

  const searchText = normalizeText(inputText);
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_MS);
  const hasSearchText = searchText.length >= MIN_SEARCH_TEXT_LENGTH;
  const remoteSearch = useSectionQuery(
    buildSpeciesSearchQuery(gbifClient, searchQuery, searchText.toLowerCase()),
    hasSearchText && canFetch && searchText === debouncedText,
  );

  const countedQuery = remoteSearch.data ? searchQuery : (snapshot?.searchQuery ?? searchQuery);
  const ranking = isEqual(snapshot?.searchQuery, countedQuery) ? snapshot?.data : undefined;
  const localMatches = knownSpecies
    .filter(({ canonicalName, commonNames }) =>
      [canonicalName, ...(commonNames[nameLanguage] ?? [])].some((name) =>
        matchesSearchText(name, searchText),
      ),
    )
    .map((species) => ({
      ...species,
      count: ranking ? getRankedCount(ranking, species.speciesKey) : null,
    }));
  const matches = uniqBy(
    [...(remoteSearch.data ?? []), ...localMatches],
    (match) => match.speciesKey,
  )
    .map(({ speciesKey, count, canonicalName, commonNames }) => ({
      speciesKey,
      count,
      knownNames: {
        scientificName: canonicalName,
        commonName: commonNames[nameLanguage]?.[0] ?? null,
      },
    }))
    .sort((first, second) => (second.count ?? 0) - (first.count ?? 0));

  const onlineFailure = remoteSearch.failure ?? (canFetch ? null : areaFailure);
  const failure = isOnline ? onlineFailure : 'network';
  return {
    searchText,
    hasSearchText,
    matches,
    /** The search that the counts belong to. Offline, it can be a saved area's. */
    searchQuery: countedQuery,
    failure: remoteSearch.data ? null : failure,
    isSearching: !remoteSearch.data && !failure,
    // Without a current position, the retry requests one instead of sending the stored position.
    retry: canFetch ? remoteSearch.retry : refresh,
  };
}

export type SpeciesSearch = ReturnType<typeof useSpeciesSearch>;

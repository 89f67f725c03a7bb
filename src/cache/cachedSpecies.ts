import type { QueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import type { QueryKind } from './queryKinds';

import { findSavedValue, type SavedArea } from '~/lib/savedArea';
import type { CommonNames, SpeciesMatch, SpeciesTaxon } from '~/lib/species';

/** Lists every species whose name is on the phone, in the cache or in a saved area. */
export function listKnownSpecies(queryClient: QueryClient, savedAreas: SavedArea[]) {
  const listCachedData = <TData>(kind: QueryKind) =>
    queryClient.getQueriesData<TData>({ queryKey: [kind] }).flatMap(([, data]) => data ?? []);

  // A search result carries its own names, so it comes first among duplicates.
  const taxa: (SpeciesTaxon & Partial<SpeciesMatch>)[] = [
    ...listCachedData<SpeciesMatch[]>('speciesSearch').flat(),
    ...listCachedData<SpeciesTaxon>('speciesProfile'),
    ...listCachedData<SpeciesTaxon>('speciesTaxon'),
    ...savedAreas.flatMap(({ profiles }) => Object.values(profiles)),
  ];

  return uniqBy(taxa, ({ speciesKey }) => speciesKey).map(
    ({ speciesKey, canonicalName, commonNames = {} }) => ({
      speciesKey,
      canonicalName,
      commonNames:
        queryClient.getQueryData<CommonNames>(['commonNames', speciesKey]) ??
        findSavedValue(savedAreas, (area) => area.commonNames[speciesKey]) ??
        commonNames,
    }),
  );
}

import type { QueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { findSavedValue, type SavedArea } from '~/lib/savedArea';
import type { CommonNames, SpeciesTaxon } from '~/lib/species';

/** Lists every species whose name is on the phone, in the cache or in a saved area. */
export function listKnownSpecies(queryClient: QueryClient, savedAreas: SavedArea[]) {
  const cachedTaxa = ['speciesProfile', 'speciesTaxon']
    .flatMap((kind) => queryClient.getQueriesData<SpeciesTaxon>({ queryKey: [kind] }))
    .flatMap(([, taxon]) => taxon ?? []);
  const savedTaxa = savedAreas.flatMap(({ profiles }) => Object.values(profiles));

  return uniqBy([...cachedTaxa, ...savedTaxa], ({ speciesKey }) => speciesKey).map(
    ({ speciesKey, canonicalName }) => ({
      speciesKey,
      canonicalName,
      commonNames:
        queryClient.getQueryData<CommonNames>(['commonNames', speciesKey]) ??
        findSavedValue(savedAreas, (area) => area.commonNames[speciesKey]) ??
        {},
    }),
  );
}

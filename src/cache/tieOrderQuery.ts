import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { buildSpeciesProfileQuery, buildSpeciesTaxonQuery } from './lookupQueries';
import { observeQuery } from './observeQuery';

import type { GbifClient } from '~/gbif/client';
import { findSavedValue, type SavedArea } from '~/lib/savedArea';
import { compareScientificNames } from '~/lib/tieGroups';

interface TieOrderRequest {
  gbifClient: GbifClient;
  savedAreas: SavedArea[];
  speciesKeys: string[];
  /** True when every row of the group is visible and loads its profile anyway. */
  usesProfiles: boolean;
}

async function loadScientificName(
  queryClient: QueryClient,
  { gbifClient, savedAreas, usesProfiles }: TieOrderRequest,
  speciesKey: string,
  signal: AbortSignal,
): Promise<string | null> {
  const profileQuery = buildSpeciesProfileQuery(gbifClient, speciesKey);
  const taxonQuery = buildSpeciesTaxonQuery(gbifClient, speciesKey);
  const knownTaxon =
    queryClient.getQueryData(profileQuery.queryKey) ??
    queryClient.getQueryData(taxonQuery.queryKey) ??
    findSavedValue(savedAreas, (area) => area.profiles[speciesKey]);
  if (knownTaxon) return knownTaxon.canonicalName;

  const profile = usesProfiles
    ? await observeQuery(queryClient, profileQuery, signal).catch(() => null)
    : null;
  const taxon = profile ?? (await observeQuery(queryClient, taxonQuery, signal).catch(() => null));
  return taxon?.canonicalName ?? null;
}

/** Sorts species with equal counts by name. The order holds until a refresh invalidates it. */
export function buildTieOrderQuery(request: TieOrderRequest) {
  return queryOptions({
    queryKey: ['tieOrder', request.speciesKeys],
    staleTime: Infinity,
    async queryFn({ client, signal }) {
      const entries = await Promise.all(
        request.speciesKeys.map(async (speciesKey) => ({
          speciesKey,
          name: await loadScientificName(client, request, speciesKey, signal),
        })),
      );
      return entries
        .sort((first, second) => compareScientificNames(first.name, second.name))
        .map(({ speciesKey }) => speciesKey);
    },
  });
}

import { queryOptions } from '@tanstack/react-query';

import type { QueryKind } from './queryKinds';

import type { GbifClient, RequestOptions } from '~/gbif/client';
import { fetchDataset, fetchOrganizationTitle } from '~/gbif/datasets';
import { fetchCommonNames, fetchSpeciesProfile, fetchSpeciesTaxon } from '~/gbif/species';

/** Defines a query by one GBIF key. It does not depend on the area, so every search shares it. */
function defineLookupQuery<TData>(
  kind: QueryKind,
  fetchValue: (client: GbifClient, key: string, options: RequestOptions) => Promise<TData>,
) {
  return (client: GbifClient, key: string, { isBackground = false } = {}) =>
    queryOptions({
      queryKey: [kind, key],
      queryFn: ({ signal }) => fetchValue(client, key, { signal, isBackground }),
    });
}

export type LookupQueryBuilder<TData> = ReturnType<typeof defineLookupQuery<TData>>;

export const buildSpeciesProfileQuery = defineLookupQuery('speciesProfile', fetchSpeciesProfile);
export const buildSpeciesTaxonQuery = defineLookupQuery('speciesTaxon', fetchSpeciesTaxon);
export const buildCommonNamesQuery = defineLookupQuery('commonNames', fetchCommonNames);
export const buildDatasetQuery = defineLookupQuery('dataset', fetchDataset);
export const buildOrganizationTitleQuery = defineLookupQuery(
  'organizationTitle',
  fetchOrganizationTitle,
);

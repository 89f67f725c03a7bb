import { orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { fetchJson, type GbifClient, type RequestOptions } from './client';
import { fetchFacets } from './occurrenceSearch';
import { createLenientArraySchema } from './responseSchemas';
import { BACKBONE_CHECKLIST_KEY, buildAreaParameters } from './searchParameters';
import { convertToTaxon, nameUsageSchema, vernacularNamesSchema } from './speciesSchemas';

import { rankCommonNames } from '~/lib/commonNames';
import type { SearchQuery } from '~/lib/searchQuery';
import type { SpeciesMatch } from '~/lib/species';

/** A result is about 1.2 KB plus its names, and the search runs at each pause in typing. */
const MAX_RESULT_COUNT = 20;

const acceptedSpeciesListSchema = createLenientArraySchema(
  nameUsageSchema.extend({
    rank: z.literal('SPECIES'),
    synonym: z.literal(false).optional(),
    vernacularNames: vernacularNamesSchema.catch([]),
  }),
);
const nameSearchResponseSchema = z.object({ results: acceptedSpeciesListSchema });

/** The full-text search matches whole words of any name; suggest completes scientific names. */
async function fetchMatchingSpecies(client: GbifClient, text: string, options: RequestOptions) {
  const parameters = {
    q: text,
    datasetKey: BACKBONE_CHECKLIST_KEY,
    rank: 'SPECIES',
    limit: MAX_RESULT_COUNT,
  };
  const [{ results }, suggestions] = await Promise.all([
    fetchJson(
      client,
      {
        queueName: 'lookup',
        path: '/v1/species/search',
        parameters: { ...parameters, status: 'ACCEPTED', qField: ['VERNACULAR', 'SCIENTIFIC'] },
      },
      nameSearchResponseSchema,
      options,
    ),
    fetchJson(
      client,
      { queueName: 'lookup', path: '/v1/species/suggest', parameters },
      acceptedSpeciesListSchema,
      options,
    ),
  ]);
  return uniqBy([...results, ...suggestions], ({ key }) => key);
}

/**
 * Returns matches by record count in the area, then by GBIF's relevance. A match of a scientific
 * prefix alone has empty commonNames, because suggestions carry no vernacular names.
 */
export async function fetchSpeciesMatches(
  client: GbifClient,
  query: SearchQuery,
  text: string,
  options: RequestOptions,
): Promise<SpeciesMatch[]> {
  // GBIF ignores an empty q and would return arbitrary species.
  if (text.trim() === '') return [];
  const usages = await fetchMatchingSpecies(client, text.trim(), options);
  if (usages.length === 0) return [];

  const { getCounts } = await fetchFacets(
    client,
    { ...buildAreaParameters(query), speciesKey: usages.map(({ key }) => key) },
    { speciesKey: usages.length },
    options,
  );
  const matches = usages.map((usage) => ({
    ...convertToTaxon(usage),
    commonNames: rankCommonNames(usage.vernacularNames),
    count: getCounts('speciesKey').find(({ key }) => key === usage.key)?.count ?? 0,
  }));
  return orderBy(matches, ['count'], ['desc']);
}

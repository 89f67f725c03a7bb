import { z } from 'zod';

import { fetchJson, type GbifClient, type QueryParameters, type RequestOptions } from './client';
import { createLenientArraySchema, textSchema } from './responseSchemas';

import type { FacetCount } from '~/lib/ranking';

const SEARCH_PATH = '/v1/occurrence/search';

/** Maps each facet's request name to its name in the response. */
const FACET_FIELDS = {
  speciesKey: 'SPECIES_KEY',
  datasetKey: 'DATASET_KEY',
  year: 'YEAR',
  month: 'MONTH',
  startDayOfYear: 'START_DAY_OF_YEAR',
};
type FacetName = keyof typeof FACET_FIELDS;

const facetCountSchema = z
  .object({ name: textSchema, count: z.int() })
  .transform(({ name, count }): FacetCount => ({ key: name, count }));

const facetResponseSchema = z.object({
  count: z.int(),
  facets: z
    .array(z.object({ field: z.string(), counts: createLenientArraySchema(facetCountSchema) }))
    .default([]),
});

/** Counts the matching records by each facet of facetLimits, in one request without records. */
export async function fetchFacets<Name extends FacetName>(
  client: GbifClient,
  filterParameters: QueryParameters,
  facetLimits: Record<Name, number>,
  options: RequestOptions,
) {
  const limitParameters = Object.entries<number>(facetLimits).map(
    ([name, limit]) => [`${name}.facetLimit`, limit] as const,
  );
  const parameters = {
    ...filterParameters,
    limit: 0,
    facet: Object.keys(facetLimits),
    ...Object.fromEntries(limitParameters),
  };
  const { count, facets } = await fetchJson(
    client,
    { queueName: 'facetSearch', path: SEARCH_PATH, parameters },
    facetResponseSchema,
    options,
  );
  const findFacet = (name: Name) => facets.find(({ field }) => field === FACET_FIELDS[name]);
  return {
    totalRecordCount: count,
    hasFacet: (name: Name) => findFacet(name) !== undefined,
    /** Returns the buckets of a facet by count descending. */
    getCounts: (name: Name): FacetCount[] => findFacet(name)?.counts ?? [],
  };
}

/**
 * Fetches one page of records in GBIF's order: year descending, month ascending, key ascending.
 * Records that fail recordSchema are dropped.
 */
export async function fetchOccurrences<Item>(
  client: GbifClient,
  parameters: QueryParameters & { offset?: number; limit: number },
  recordSchema: z.ZodType<Item>,
  options: RequestOptions,
) {
  const { offset = 0, limit } = parameters;
  const { count, results } = await fetchJson(
    client,
    { queueName: 'search', path: SEARCH_PATH, parameters },
    z.object({ count: z.int(), results: createLenientArraySchema(recordSchema) }),
    options,
  );
  return { records: results, totalRecordCount: count, isLastPage: offset + limit >= count };
}

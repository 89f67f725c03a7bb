import { createFakeGbif, DEFAULT_LOCATION, type FakeGbifData } from '../../fakeGbif';

import { createGbifClient, type RequestOptions } from '~/gbif/client';
import { EMPTY_FILTERS, type SearchFilters, type SearchQuery } from '~/lib/searchQuery';

export const OPTIONS: RequestOptions = { signal: new AbortController().signal };

/** The key of a default buildSpecies() and buildOccurrence(). */
export const SPARROW_KEY = '5231190';

export const QUERY: SearchQuery = {
  searchCenter: DEFAULT_LOCATION,
  radiusMeters: 1_000,
  group: 'all',
  filters: EMPTY_FILTERS,
};

export function buildFilteredQuery(filters: Partial<SearchFilters>): SearchQuery {
  return { ...QUERY, filters: { ...EMPTY_FILTERS, ...filters } };
}

/** Returns a client of a fake GBIF that holds data, and counters of what it has downloaded. */
export function createTestClient(data?: Partial<FakeGbifData>) {
  const gbif = createFakeGbif(data);
  const traffic = { recordCount: 0, maxRecordsPerResponse: 0 };
  const client = createGbifClient({
    baseUrl: gbif.baseUrl,
    headers: { 'User-Agent': 'Nearwild/test' },
    async fetch(url, init) {
      const response = await gbif.fetch(url, init);
      if (url.includes('/occurrence/search')) {
        const recordCount = (await response.clone().text()).split('"gbifID"').length - 1;
        traffic.recordCount += recordCount;
        traffic.maxRecordsPerResponse = Math.max(traffic.maxRecordsPerResponse, recordCount);
      }
      return response;
    },
  });
  return { gbif, client, traffic };
}

/** Returns a client whose every request is answered by createResponse. */
export function createStubClient(createResponse: (url: URL) => Response) {
  return createGbifClient({
    baseUrl: 'https://gbif.test',
    headers: {},
    fetch: async (url) => createResponse(new URL(url)),
  });
}

export function createJsonResponse(body: unknown): Response {
  return new Response(JSON.stringify(body));
}

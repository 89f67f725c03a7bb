import { computeFacets, getFacetParameters } from './facets';
import {
  createJsonResponse,
  HttpError,
  rejectUnknownParameters,
  requireEntity,
  selectPage,
} from './http';
import { FILTER_PARAMETERS, filterOccurrences } from './occurrenceFilters';
import type { Endpoint } from './router';
import { serializeOccurrence } from './serializeOccurrence';

const MAX_PAGE_SIZE = 300;
const MAX_RESULT_WINDOW = 100_000;

export const searchOccurrences: Endpoint = ({ url, index }) => {
  const facetParameters = getFacetParameters(url);
  rejectUnknownParameters(url, ['limit', 'offset', ...FILTER_PARAMETERS, ...facetParameters]);
  const records = filterOccurrences(index, url);
  const page = selectPage(records, url, MAX_PAGE_SIZE);
  if (page.offset + page.limit > MAX_RESULT_WINDOW) {
    throw new HttpError(
      400,
      `offset + limit must be at most ${MAX_RESULT_WINDOW}, received ${page.offset} + ${page.limit}`,
    );
  }
  return createJsonResponse({
    ...page,
    count: records.length,
    results: page.results.map(serializeOccurrence),
    facets: computeFacets(records, url),
  });
};

export const getOccurrence: Endpoint = ({ url, pathParameters, index }) => {
  rejectUnknownParameters(url, []);
  const record = index.find(({ occurrence }) => occurrence.key === Number(pathParameters.key));
  return createJsonResponse(serializeOccurrence(requireEntity(record, url)));
};

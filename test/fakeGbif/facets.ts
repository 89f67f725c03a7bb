import { constantCase } from 'es-toolkit';

import { getInteger, getValues, HttpError } from './http';
import { getChecklist } from './occurrenceFilters';
import type { Checklist, IndexedOccurrence } from './occurrenceIndex';

type FacetValue = string | number;
type FacetField = (record: IndexedOccurrence, checklist: Checklist) => FacetValue | undefined;

const DEFAULT_FACET_LIMIT = 10;
const MAX_FACET_LIMIT = 1000;
const MAX_FACET_OFFSET = 10_000;

const FACET_FIELDS: Partial<Record<string, FacetField>> = {
  speciesKey: (record, checklist) => record.taxonKeys[checklist].speciesKey,
  kingdomKey: (record, checklist) => record.taxonKeys[checklist].kingdomKey,
  datasetKey: ({ occurrence }) => occurrence.datasetKey,
  basisOfRecord: ({ occurrence }) => occurrence.basisOfRecord,
  year: ({ date }) => date.year,
  month: ({ date }) => date.month,
  day: ({ date }) => date.day,
  startDayOfYear: ({ date }) => date.startDayOfYear,
};

/** A per-field parameter is known only while its field is requested. */
export function getFacetParameters(url: URL): string[] {
  const perFieldParameters = getValues(url, 'facet').flatMap((field) => [
    `${field}.facetLimit`,
    `${field}.facetOffset`,
  ]);
  return ['facet', 'facetLimit', 'facetOffset', 'facetMincount', ...perFieldParameters];
}

/** Either per-field parameter replaces both global ones. */
function getFacetPage(url: URL, field: string) {
  const hasOwnPage =
    url.searchParams.has(`${field}.facetLimit`) || url.searchParams.has(`${field}.facetOffset`);
  const prefix = hasOwnPage ? `${field}.` : '';
  const offset = getInteger(url, `${prefix}facetOffset`, 0);
  if (offset > MAX_FACET_OFFSET) {
    throw new HttpError(400, `facetOffset must be at most ${MAX_FACET_OFFSET}, received ${offset}`);
  }
  const limit = getInteger(url, `${prefix}facetLimit`, DEFAULT_FACET_LIMIT);
  return { offset, limit: Math.min(limit, MAX_FACET_LIMIT) };
}

function computeFacet(records: IndexedOccurrence[], url: URL, field: string) {
  const getValue = FACET_FIELDS[field];
  if (!getValue) throw new HttpError(400, `Unknown facet ${field}`);

  const checklist = getChecklist(url);
  const countByValue = new Map<FacetValue, number>();
  for (const record of records) {
    const value = getValue(record, checklist);
    if (value !== undefined) countByValue.set(value, (countByValue.get(value) ?? 0) + 1);
  }

  const minCount = getInteger(url, 'facetMincount', 1);
  const { offset, limit } = getFacetPage(url, field);
  // Ties are by key. Taxon keys are indexed as strings, so "10" precedes "9".
  const counts = [...countByValue]
    .map(([value, count]) => ({ value, count }))
    .filter(({ count }) => count >= minCount)
    .sort((left, right) => right.count - left.count || (left.value < right.value ? -1 : 1))
    .slice(offset, offset + limit)
    .map(({ value, count }) => ({ name: String(value), count }));
  return { field: constantCase(field), counts };
}

/** GBIF does not keep the request's facet order; reversing it exposes selection by index. */
export function computeFacets(records: IndexedOccurrence[], url: URL) {
  return getValues(url, 'facet')
    .map((field) => computeFacet(records, url, field))
    .reverse();
}

import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { GbifClient, QueryParameters, RequestOptions } from '../client';
import { GbifError } from '../errors';
import { fetchFacets } from '../occurrenceSearch';

import type { Period } from './dateOrder';

import type { FacetCount } from '~/lib/ranking';

/** GBIF's maximum, and more years than it holds. */
const YEAR_FACET_LIMIT = 1_000;

export interface OccurrenceSearch {
  client: GbifClient;
  parameters: QueryParameters;
  options: RequestOptions;
}

export interface Bucket extends Period {
  year: number;
  month?: number;
  day?: number;
  count: number;
}

export const yearHistogramSchema = z.object({
  /** [year, count] pairs, which keep a stored cursor small. */
  yearCounts: z.array(z.tuple([z.int(), z.int()])),
  /** The offset of the first record without a year, or null when there is none. */
  undatedOffset: z.int().nullable(),
});
export type YearHistogram = z.infer<typeof yearHistogramSchema>;

/** GBIF sorts the records that lack a year or month last, after all that its facet counts. */
function getRemainderOffset(counts: FacetCount[], totalRecordCount: number): number | null {
  const offset = sumBy(counts, ({ count }) => count);
  return offset < totalRecordCount ? offset : null;
}

export async function fetchYearHistogram(search: OccurrenceSearch): Promise<YearHistogram> {
  const { totalRecordCount, getCounts } = await fetchFacets(
    search.client,
    search.parameters,
    { year: YEAR_FACET_LIMIT },
    search.options,
  );
  return {
    yearCounts: getCounts('year').map(({ key, count }) => [Number(key), count]),
    undatedOffset: getRemainderOffset(getCounts('year'), totalRecordCount),
  };
}

/**
 * Counts the records of a year by month and by day in one request. A day's count is an upper
 * bound: startDayOfYear also counts the intervals that start on it, which have no day field.
 */
export async function fetchMonthAndDayHistograms(search: OccurrenceSearch, year: number) {
  const { totalRecordCount, hasFacet, getCounts } = await fetchFacets(
    search.client,
    { ...search.parameters, year },
    { month: 12, startDayOfYear: 366 },
    search.options,
  );
  // GBIF ignores a facet that it does not know. Without days, large months would be skipped.
  if (getCounts('month').length > 0 && !hasFacet('startDayOfYear')) {
    throw new GbifError('invalidResponse', `Expected a startDayOfYear facet for year ${year}`);
  }
  return {
    months: getCounts('month').map(({ key, count }): Bucket => ({
      year,
      month: Number(key),
      count,
    })),
    days: getCounts('startDayOfYear').map(({ key, count }): Bucket => {
      const date = new Date(Date.UTC(year, 0, Number(key)));
      return { year, month: date.getUTCMonth() + 1, day: date.getUTCDate(), count };
    }),
    monthlessOffset: getRemainderOffset(getCounts('month'), totalRecordCount),
  };
}

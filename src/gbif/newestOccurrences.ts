import { z } from 'zod';

import type { GbifClient, RequestOptions } from './client';
import { getDateCode, getSortKey, sortKeySchema } from './newest/dateOrder';
import { fetchYearHistogram, yearHistogramSchema } from './newest/histograms';
import { RecordCollector } from './newest/recordCollector';
import { collectNewestRecords } from './newest/traversal';
import { buildAreaParameters } from './searchParameters';

import { occurrenceRecordSchema } from '~/lib/occurrence';
import type { SearchQuery } from '~/lib/searchQuery';

/** The last record returned, plus the year histogram, which saves each later page a request. */
const occurrenceCursorSchema = sortKeySchema.extend({
  sameDateCount: z.int(),
  yearHistogram: yearHistogramSchema,
});
export type OccurrenceCursor = z.infer<typeof occurrenceCursorSchema>;

export const occurrencePageSchema = z.object({
  records: z.array(occurrenceRecordSchema),
  nextCursor: occurrenceCursorSchema.nullable(),
});
export type OccurrencePage = z.infer<typeof occurrencePageSchema>;

interface NewestOccurrencesRequest {
  query: SearchQuery;
  speciesKey?: string;
  /** Selects records with a still image. Their photos are empty when no image is usable. */
  requiresPhoto?: boolean;
  pageSize: number;
}

/**
 * Returns the page after cursor, ordered by year, month and day descending with a missing value
 * last. GBIF cannot sort that way, so facets locate the periods to download and sort here.
 * Omits only a record without a day in a month of more than 60 records.
 */
export async function fetchNewestOccurrences(
  client: GbifClient,
  { query, speciesKey, requiresPhoto, pageSize }: NewestOccurrencesRequest,
  cursor: OccurrenceCursor | null,
  options: RequestOptions,
): Promise<OccurrencePage> {
  const mediaType = requiresPhoto ? 'StillImage' : undefined;
  const parameters = { ...buildAreaParameters(query), speciesKey, mediaType };
  const search = { client, parameters, options };
  const yearHistogram = cursor?.yearHistogram ?? (await fetchYearHistogram(search));

  // One look-ahead record tells whether a next page exists.
  const collector = new RecordCollector(search, cursor, pageSize + 1);
  await collectNewestRecords(collector, yearHistogram);
  const records = collector.records.slice(0, pageSize);
  const lastRecord = records.at(-1);
  if (!lastRecord || collector.missingCount > 0) return { records, nextCursor: null };

  const { dateCode, key } = getSortKey(lastRecord);
  const sameDateCount =
    records.filter((record) => getDateCode(record) === dateCode).length +
    (cursor?.dateCode === dateCode ? cursor.sameDateCount : 0);
  return { records, nextCursor: { dateCode, key, sameDateCount, yearHistogram } };
}

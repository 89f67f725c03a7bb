import { sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { containsCoordinates } from './bounds';

import type { Bounds } from '~/lib/coordinates';
import { occurrenceRecordSchema, type OccurrenceRecord } from '~/lib/occurrence';
import type { Group, SearchCircle, SearchFilters } from '~/lib/searchQuery';

/** Which records the heatmap and the pins show, independent of the viewport. */
export interface RecordSelection {
  group: Group;
  filters: SearchFilters;
  speciesKey: string | null;
  /** Set by the list that replaces the map. Pins also show records outside the circle. */
  circle?: SearchCircle;
}

/** A focused species replaces the criteria that choose among species. */
export function buildRecordSelection(
  group: Group,
  filters: SearchFilters,
  speciesKey: string | null,
): RecordSelection {
  if (speciesKey === null) return { group, filters, speciesKey };
  const recordFilters = { ...filters, animalGroup: null, redListCategories: [] };
  return { group: 'all', filters: recordFilters, speciesKey };
}

const pinPageRequestSchema = z.object({
  rectangleIndex: z.number(),
  offset: z.number(),
  limit: z.number(),
});
export type PinPageRequest = z.infer<typeof pinPageRequestSchema>;

export const pinPageSchema = pinPageRequestSchema.extend({
  records: z.array(occurrenceRecordSchema),
  /** The number of records in the page's rectangle. */
  totalRecordCount: z.number(),
  isLastPage: z.boolean(),
});
export type PinPage = z.infer<typeof pinPageSchema>;

const MAX_PIN_COUNT = 300;
/** At 6.6 KB a record and 750 kbit/s, 30 records arrive in 2.8 s, and 300 would take 21.8 s. */
const FIRST_PAGE_SIZE = 30;
/** 7 s on the same link, which leaves half of the 15 s timeout for concurrent requests. */
const NEXT_PAGE_SIZE = 90;

export const FIRST_PIN_PAGE_REQUEST: PinPageRequest = {
  rectangleIndex: 0,
  offset: 0,
  limit: FIRST_PAGE_SIZE,
};

/** Returns the last page of each rectangle that has a page, in the order of the rectangles. */
function listLatestPages(pages: PinPage[]): PinPage[] {
  return [...new Map(pages.map((page) => [page.rectangleIndex, page])).values()];
}

/**
 * Returns null when every record or MAX_PIN_COUNT records are loaded. Each rectangle gets its first
 * page before any gets a second, so that the total count is known early.
 */
export function getNextPinPageRequest(
  pages: PinPage[],
  rectangles: Bounds[],
): PinPageRequest | null {
  const latestPages = listLatestPages(pages);
  if (latestPages.length < rectangles.length) {
    return { ...FIRST_PIN_PAGE_REQUEST, rectangleIndex: latestPages.length };
  }
  const requestedCount = sumBy(latestPages, (page) =>
    Math.min(page.offset + page.limit, page.totalRecordCount),
  );
  const limit = Math.min(NEXT_PAGE_SIZE, MAX_PIN_COUNT - requestedCount);
  const openPage = latestPages.find((page) => !page.isLastPage);
  if (!openPage || limit <= 0) return null;
  const { rectangleIndex } = openPage;
  return { rectangleIndex, offset: openPage.offset + openPage.limit, limit };
}

export function countTotalRecords(pages: PinPage[]): number {
  return sumBy(listLatestPages(pages), (page) => page.totalRecordCount);
}

/** Returns whether the area's pages hold, or will hold, every one of its records. */
export function isUncappedArea(pages: PinPage[], rectangles: Bounds[]): boolean {
  const hasTotalCount = listLatestPages(pages).length === rectangles.length;
  return hasTotalCount && countTotalRecords(pages) <= MAX_PIN_COUNT;
}

/** Lists the records within `rectangles` once each; ingestion at GBIF can repeat one on two pages. */
export function listPinRecords(pages: PinPage[], rectangles: Bounds[]): OccurrenceRecord[] {
  const records = pages
    .flatMap((page) => page.records)
    .filter((record) => containsCoordinates(rectangles, record.coordinates));
  return uniqBy(records, (record) => record.key).slice(0, MAX_PIN_COUNT);
}

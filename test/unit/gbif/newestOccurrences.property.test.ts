import { chunk, orderBy, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { buildOccurrence, type FakeOccurrence } from '../../fakeGbif';
import { interpretEventDate } from '../../fakeGbif/eventDate';

import { buildFilteredQuery, createTestClient, OPTIONS } from './support';

import {
  fetchNewestOccurrences,
  occurrencePageSchema,
  type OccurrenceCursor,
} from '~/gbif/newestOccurrences';
import type { SearchFilters } from '~/lib/searchQuery';

type DateFilters = Pick<SearchFilters, 'months' | 'yearRange'>;

const MAX_COMPLETE_MONTH_SIZE = 60;

// Few distinct values make records share years, months and days. 2024 is a leap year.
const yearArbitrary = fc.constantFrom(1987, 2023, 2024, 2024, 2024, 2025);
const monthArbitrary = fc.constantFrom('01', '02', '03', '03', '12');
const dayArbitrary = fc.constantFrom('01', '02', '15', '27');

const eventDateArbitrary = fc
  .tuple(yearArbitrary, monthArbitrary, dayArbitrary)
  .chain(([year, month, day]) => {
    const date = `${year}-${month}-${day}`;
    const impreciseDates = [
      `${year}-${month}`,
      `${year}`,
      `${date}/${year}-${month}-28`,
      `${date}/${year}-12-31`,
      `${date}/${year + 1}-01-01`,
      undefined,
    ];
    return fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(date, `${date}T16:12`) },
      { weight: 1, arbitrary: fc.constantFrom('2024-02-29', `${year}-12-31`) },
      { weight: 3, arbitrary: fc.constantFrom(...impreciseDates) },
    );
  });

const groupSizeArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 1, max: 8 }) },
  { weight: 2, arbitrary: fc.integer({ min: 9, max: 35 }) },
  { weight: 1, arbitrary: fc.integer({ min: 55, max: 70 }) },
);

/** Shuffled, so that key order is unrelated to date order. */
const occurrencesArbitrary = fc
  .array(fc.tuple(eventDateArbitrary, groupSizeArbitrary), { maxLength: 30, size: 'max' })
  .map((groups) => groups.flatMap(([eventDate, size]) => range(size).map(() => eventDate)))
  .chain((eventDates) => fc.shuffledSubarray(eventDates, { minLength: eventDates.length }))
  .map((dates) => dates.map((eventDate, index) => buildOccurrence({ key: index + 1, eventDate })));

const filtersArbitrary = fc.record({
  months: fc.oneof(fc.constant<number[]>([]), fc.subarray([1, 2, 3, 12])),
  yearRange: fc.option(
    yearArbitrary.chain((from) =>
      fc.record({ from: fc.constant(from), to: fc.integer({ min: from, max: 2026 }) }),
    ),
    { freq: 2 },
  ),
});

function computeExpectedKeys(occurrences: FakeOccurrence[], { months, yearRange }: DateFilters) {
  const matches = occurrences
    .map(({ key, eventDate }) => {
      const { year = 0, month = 0, day = 0 } = interpretEventDate(eventDate);
      return { key, year, month, day };
    })
    .filter(({ month }) => months.length === 0 || months.includes(month))
    .filter(({ year }) => !yearRange || (yearRange.from <= year && year <= yearRange.to));
  const selectable = matches.filter(({ year, month, day }) => {
    const monthSize = matches.filter((item) => item.year === year && item.month === month).length;
    return day > 0 || month === 0 || monthSize <= MAX_COMPLETE_MONTH_SIZE;
  });
  const sorted = orderBy(
    selectable,
    ['year', 'month', 'day', 'key'],
    ['desc', 'desc', 'desc', 'asc'],
  );
  return sorted.map(({ key }) => key);
}

/** Passes each page through JSON and its schema, as the cache does. */
async function fetchAllPages(
  occurrences: FakeOccurrence[],
  filters: DateFilters,
  pageSize: number,
) {
  const { client, traffic } = createTestClient({ occurrences });
  const request = { query: buildFilteredQuery(filters), pageSize };
  const keysByPage: number[][] = [];
  let cursor: OccurrenceCursor | null = null;
  do {
    const response = await fetchNewestOccurrences(client, request, cursor, OPTIONS);
    const page = occurrencePageSchema.parse(JSON.parse(JSON.stringify(response)));
    keysByPage.push(page.records.map(({ key }) => key));
    cursor = page.nextCursor;
  } while (cursor);
  return { keysByPage, traffic };
}

const scenarioArbitrary = fc.tuple(
  occurrencesArbitrary,
  filtersArbitrary,
  fc.constantFrom(7, 20, 30, 100),
);

test('paging returns each selectable record once, newest first, in full pages', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ([occurrences, filters, pageSize]) => {
      const { keysByPage } = await fetchAllPages(occurrences, filters, pageSize);
      const expectedKeys = computeExpectedKeys(occurrences, filters);
      expect(keysByPage).toEqual(expectedKeys.length > 0 ? chunk(expectedKeys, pageSize) : [[]]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('no response holds more than 60 records', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { traffic } = await fetchAllPages(...scenario);
      expect(traffic.maxRecordsPerResponse).toBeLessThanOrEqual(60);
    }),
    { seed: 2, numRuns: 30 },
  );
});

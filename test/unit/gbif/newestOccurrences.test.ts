import { range } from 'es-toolkit';

import { buildMedia, buildOccurrence, buildOccurrences, type FakeOccurrence } from '../../fakeGbif';

import { createJsonResponse, createStubClient, createTestClient, OPTIONS, QUERY } from './support';

import { fetchNewestOccurrences, type OccurrenceCursor } from '~/gbif/newestOccurrences';

const PAGE_SIZE = 30;

function createPager(occurrences: FakeOccurrence[]) {
  const { gbif, client, traffic } = createTestClient({ occurrences });
  const fetchPage = (cursor: OccurrenceCursor | null = null) =>
    fetchNewestOccurrences(client, { query: QUERY, pageSize: PAGE_SIZE }, cursor, OPTIONS);
  return { gbif, traffic, fetchPage };
}

/** Builds countPerDay records on each of the first dayCount days of year. */
function buildDailyOccurrences(year: number, dayCount: number, countPerDay: number) {
  return range(dayCount).flatMap((index) => {
    const eventDate = new Date(Date.UTC(year, 0, index + 1)).toISOString().slice(0, 10);
    return buildOccurrences(countPerDay, { eventDate });
  });
}

describe('order', () => {
  test('September precedes January of the same year', async () => {
    const { records } = await createPager([
      ...buildOccurrences(40, { eventDate: '2026-01-15' }),
      ...buildOccurrences(2, { eventDate: '2026-09-01' }),
    ]).fetchPage();
    expect(records.slice(0, 3).map(({ month }) => month)).toEqual([9, 9, 1]);
  });

  test('a missing value is last at each level', async () => {
    const expectedDates = ['2026-09-01', '2026-09', '2026-01-15', '2026', '1987-12-31', undefined];
    const occurrences = [...expectedDates]
      .reverse()
      .map((eventDate) => buildOccurrence({ eventDate }));
    const { records } = await createPager(occurrences).fetchPage();
    expect(records.map(({ eventDate }) => eventDate ?? undefined)).toEqual(expectedDates);
  });
});

describe('pages', () => {
  test.each([0, PAGE_SIZE])('%i records are a single page', async (recordCount) => {
    const { records, nextCursor } = await createPager(buildOccurrences(recordCount)).fetchPage();
    expect(records).toHaveLength(recordCount);
    expect(nextCursor).toBeNull();
  });

  test('malformed records do not shorten a page', async () => {
    const occurrences = [...buildOccurrences(40, { datasetKey: '' }), ...buildOccurrences(100)];
    expect((await createPager(occurrences).fetchPage()).records).toHaveLength(PAGE_SIZE);
  });

  test('records ingested between two pages cause no duplicate', async () => {
    const ingestedOccurrences = buildOccurrences(500);
    const occurrences = buildOccurrences(45);
    const { gbif, fetchPage } = createPager(occurrences);
    const firstPage = await fetchPage();
    gbif.setData({ occurrences: [...ingestedOccurrences, ...occurrences] });
    const secondPage = await fetchPage(firstPage.nextCursor);
    expect([...firstPage.records, ...secondPage.records].map(({ key }) => key)).toEqual(
      occurrences.map(({ key }) => key),
    );
  });

  test.each([
    [{ requiresPhoto: true }, { media: [buildMedia()] }],
    [{ speciesKey: '7' }, { speciesKey: 7 }],
  ])('%j selects only matching records', async (selection, overrides) => {
    const occurrences = [buildOccurrence(), buildOccurrence({ ...overrides, key: 1 })];
    const { client } = createTestClient({ occurrences });
    const request = { query: QUERY, pageSize: PAGE_SIZE, ...selection };
    const { records } = await fetchNewestOccurrences(client, request, null, OPTIONS);
    expect(records).toMatchObject([{ key: 1 }]);
  });
});

describe('request counts', () => {
  const cases = [1, 3, 12, 29, 45, 100].flatMap((countPerDay) =>
    [244, 245, 255].map((dayCount) => [countPerDay, dayCount] as const),
  );

  test.each(cases)(
    'the first page of %i records a day for %i days takes at most 4 searches and 60 records',
    async (countPerDay, dayCount) => {
      const pager = createPager(buildDailyOccurrences(2026, dayCount, countPerDay));
      await pager.fetchPage();
      expect(pager.gbif.requests.length).toBeLessThanOrEqual(4);
      expect(pager.traffic.recordCount).toBeLessThanOrEqual(60);
    },
  );

  test('12 records this year and 50,000 last year take 4 searches and 31 records', async () => {
    const { gbif, traffic, fetchPage } = createPager([
      ...buildDailyOccurrences(2027, 6, 2),
      ...buildDailyOccurrences(2026, 365, 137),
    ]);
    await fetchPage();
    expect([gbif.requests.length, traffic.recordCount]).toEqual([4, 31]);
  });

  describe('2 records a year for 100 years', () => {
    const occurrences = range(1927, 2027).flatMap((year) => buildDailyOccurrences(year, 2, 1));

    test('the first page takes 2 searches', async () => {
      const { gbif, fetchPage } = createPager(occurrences);
      await fetchPage();
      expect(gbif.requests).toHaveLength(2);
    });

    test('the second page takes 1 search', async () => {
      const { nextCursor } = await createPager(occurrences).fetchPage();
      const { gbif, fetchPage } = createPager(occurrences);
      await fetchPage(nextCursor);
      expect(gbif.requests).toHaveLength(1);
    });
  });
});

test('a response without the startDayOfYear facet fails instead of skipping a month', async () => {
  const client = createStubClient(() =>
    createJsonResponse({
      count: 100,
      facets: [
        { field: 'YEAR', counts: [{ name: '2026', count: 100 }] },
        { field: 'MONTH', counts: [{ name: '5', count: 100 }] },
      ],
    }),
  );

  await expect(
    fetchNewestOccurrences(client, { query: QUERY, pageSize: 30 }, null, OPTIONS),
  ).rejects.toThrow('Expected a startDayOfYear facet for year 2026');
});

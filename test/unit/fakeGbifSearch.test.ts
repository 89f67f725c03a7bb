import {
  buildMedia,
  buildOccurrence,
  buildOccurrences,
  buildSpecies,
  COL_CHECKLIST_KEY,
  createFakeGbif,
  type FakeGbif,
  type FakeOccurrence,
} from '../fakeGbif';

function requestSearch(gbif: FakeGbif, query: string): Promise<Response> {
  return gbif.fetch(`${gbif.baseUrl}/v1/occurrence/search?${query}`);
}

async function searchOccurrences(occurrences: FakeOccurrence[], query: string) {
  const response = await requestSearch(createFakeGbif({ occurrences }), query);
  return response.json();
}

async function searchEventDates(eventDates: (string | undefined)[], query: string) {
  const occurrences = eventDates.map((eventDate) => buildOccurrence({ eventDate }));
  const { results } = await searchOccurrences(occurrences, query);
  return results.map((record: { eventDate?: string }) => record.eventDate);
}

describe('fake occurrence search', () => {
  test('sorts by year descending, month ascending and key, with missing values last', async () => {
    const eventDates = [undefined, '2023-01-01', '2024', '2024-09-01', '2024-01-20', '2024-01-05'];

    expect(await searchEventDates(eventDates, '')).toEqual([
      '2024-01-20',
      '2024-01-05',
      '2024-09-01',
      '2024',
      '2023-01-01',
      undefined,
    ]);
  });

  test.each([
    ['year=2022,2023', ['2023-12-31', '2022-06']],
    ['month=12&month=1', ['2024-01-02', '2023-12-31']],
    ['year=2022,2023&year=2024', []],
    ['startDayOfYear=365', ['2023-12-31']],
    ['eventDate=2022-06-02,*', ['2024-01-02', '2023-12-31']],
    ['eventDate=2022', ['2022-06']],
  ])('%s selects %j', async (query, expectedDates) => {
    const eventDates = ['2024-01-02', '2023-12-31', '2022-06', undefined];

    expect(await searchEventDates(eventDates, query)).toEqual(expectedDates);
  });

  test('omits the month and the day of an interval that spans two months', async () => {
    const { results } = await searchOccurrences(
      [buildOccurrence({ eventDate: '2020-04-02/2020-05-09' })],
      '',
    );

    expect([results[0].year, results[0].month, results[0].day]).toEqual([
      2020,
      undefined,
      undefined,
    ]);
  });

  test.each([
    ['', 2],
    ['occurrenceStatus=PRESENT', 1],
  ])('counts an absence and a sighting with "%s" as %i', async (query, expectedCount) => {
    const occurrences = [buildOccurrence(), buildOccurrence({ occurrenceStatus: 'ABSENT' })];

    expect((await searchOccurrences(occurrences, query)).count).toBe(expectedCount);
  });

  test.each([
    ['geoDistance=0,180,1112m', 1],
    ['geoDistance=0,180,1.111km', 0],
    ['decimalLongitude=-180,-179.99', 1],
    ['decimalLatitude=0.1,1', 0],
    ['taxonKey=359&taxonKey=212', 1],
    ['kingdomKey=6', 0],
    [`kingdomKey=1&checklistKey=${COL_CHECKLIST_KEY}`, 0],
    ['mediaType=Sound', 1],
    ['mediaType=StillImage', 0],
    ['iucnRedListCategory=VU', 0],
    ['basisOfRecord=HUMAN_OBSERVATION', 1],
  ])('counts a bird sound 1,111.95 m from 0,180 with %s as %i', async (query, expectedCount) => {
    const media = [buildMedia({ type: 'Sound' })];
    const occurrence = buildOccurrence({ latitude: 0, longitude: -179.99, media });

    expect((await searchOccurrences([occurrence], query)).count).toBe(expectedCount);
  });

  test.each([
    ['', 20],
    ['limit=500', 300],
    ['limit=30&offset=300', 1],
  ])('returns a page for "%s" with %i of 301 records', async (query, expectedLength) => {
    expect((await searchOccurrences(buildOccurrences(301), query)).results).toHaveLength(
      expectedLength,
    );
  });

  test('orders facet ties by the key as a string and applies the per-field limit', async () => {
    const speciesKeys = [9, 10, 11, 12, 12];
    const gbif = createFakeGbif({
      occurrences: speciesKeys.map((speciesKey) => buildOccurrence({ speciesKey })),
      species: speciesKeys.map((speciesKey) => buildSpecies({ speciesKey })),
    });

    const response = await requestSearch(gbif, 'facet=speciesKey&speciesKey.facetLimit=2');

    expect((await response.json()).facets).toEqual([
      {
        field: 'SPECIES_KEY',
        counts: [
          { name: '12', count: 2 },
          { name: '10', count: 1 },
        ],
      },
    ]);
  });

  test.each([
    'sortBy=eventDate',
    'facet=color',
    'year.facetLimit=5',
    'geoDistance=91,0,1km',
    'decimalLatitude=1e-7,1',
    'decimalLongitude=179,-179',
    'month=13',
    'basisOfRecord=RUMOR',
    'offset=99990&limit=20',
  ])('rejects %s with status 400', async (query) => {
    expect((await requestSearch(createFakeGbif(), query)).status).toBe(400);
  });
});

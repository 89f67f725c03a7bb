import { buildMedia, buildOccurrence, buildOccurrences, type FakeOccurrence } from '../../fakeGbif';

import { createTestClient, OPTIONS } from './support';

import { fetchViewportOccurrences } from '~/gbif/viewportOccurrences';
import { EMPTY_FILTERS } from '~/lib/searchQuery';

type ViewportRequest = Parameters<typeof fetchViewportOccurrences>[1];

const REQUEST: ViewportRequest = {
  bounds: { south: 43, west: 11, north: 44, east: 12 },
  group: 'all',
  filters: EMPTY_FILTERS,
  speciesKey: null,
  offset: 0,
  limit: 30,
};

function fetchPage(occurrences: FakeOccurrence[], overrides: Partial<ViewportRequest> = {}) {
  const { client } = createTestClient({ occurrences });
  return fetchViewportOccurrences(client, { ...REQUEST, ...overrides }, OPTIONS);
}

async function fetchRecord(overrides: Partial<FakeOccurrence>) {
  return (await fetchPage([buildOccurrence(overrides)])).records[0];
}

describe('fetchViewportOccurrences', () => {
  test('returns only records inside the bounds', async () => {
    const occurrences = [buildOccurrence({ key: 1 }), buildOccurrence({ key: 2, latitude: 45 })];
    expect((await fetchPage(occurrences)).records).toMatchObject([{ key: 1 }]);
  });

  test('returns only records of speciesKey', async () => {
    const occurrences = [buildOccurrence(), buildOccurrence({ speciesKey: 7 })];
    const { records } = await fetchPage(occurrences, { speciesKey: '7' });
    expect(records).toMatchObject([{ speciesKey: '7' }]);
  });

  test.each([
    [0, false],
    [30, true],
  ])('at offset %i of 60 records, isLastPage is %s', async (offset, isLastPage) => {
    const page = await fetchPage(buildOccurrences(60), { offset });
    expect(page).toMatchObject({ totalRecordCount: 60, isLastPage });
  });

  test('sends clamped bounds with four decimals', async () => {
    const { gbif, client } = createTestClient();
    const bounds = { south: 89.98765, west: -0.00004, north: 90.02, east: 1e-7 };
    await fetchViewportOccurrences(client, { ...REQUEST, bounds }, OPTIONS);
    expect(Object.fromEntries(gbif.requests[0]!.url.searchParams)).toMatchObject({
      decimalLatitude: '89.9877,90.0000',
      decimalLongitude: '0.0000,0.0000',
    });
  });
});

describe('record parsing', () => {
  test('drops a malformed record and keeps the others', async () => {
    const occurrences = [buildOccurrence({ datasetKey: '' }), buildOccurrence({ key: 2 })];
    expect((await fetchPage(occurrences)).records).toMatchObject([{ key: 2 }]);
  });

  test('keeps an unknown basisOfRecord', async () => {
    expect((await fetchRecord({ basisOfRecord: 'DRONE' }))?.basisOfRecord).toBe('DRONE');
  });

  test('converts missing fields to null', async () => {
    const missingFields = { speciesKey: undefined, eventDate: undefined, recordedBy: undefined };
    expect(await fetchRecord(missingFields)).toMatchObject({
      scientificName: null,
      speciesKey: null,
      eventDate: null,
      year: null,
      recordedBy: null,
    });
  });

  test('keeps only still images that have an identifier', async () => {
    const media = [
      buildMedia({ type: 'Sound', format: 'audio/mpeg' }),
      buildMedia({ identifier: undefined }),
      buildMedia({ format: 'text/html' }),
      buildMedia({ identifier: 'http://example.org/a.tif', format: 'image/tiff', creator: 'TIFF' }),
      buildMedia({ type: undefined, creator: 'Untyped JPEG' }),
    ];
    expect((await fetchRecord({ media }))?.photos).toMatchObject([
      { creator: 'TIFF' },
      { creator: 'Untyped JPEG' },
    ]);
  });

  test('addresses a photo by the MD5 of its identifier', async () => {
    const identifier =
      'https://inaturalist-open-data.s3.amazonaws.com/photos/31610070/original.jpg';
    expect((await fetchRecord({ media: [buildMedia({ identifier })] }))?.photos).toMatchObject([
      { mediaHash: '568639b65b65ddb9090d3d6ef1abce14' },
    ]);
  });

  test('keeps the licenses of the record and its photo separate', async () => {
    const license = 'http://creativecommons.org/publicdomain/zero/1.0/legalcode';
    const media = [buildMedia({ license: '© All rights reserved' })];
    expect(await fetchRecord({ license, media })).toMatchObject({
      license,
      photos: [{ license: '© All rights reserved' }],
    });
  });
});

import { range } from 'es-toolkit';

import { buildOccurrence, buildOccurrences } from '../../fakeGbif';

import { buildFilteredQuery, createTestClient, OPTIONS, QUERY, SPARROW_KEY } from './support';

import { fetchAreaRanking, fetchDatasetContribution, fetchSpeciesStatistics } from '~/gbif/ranking';
import { BACKBONE_CHECKLIST_KEY, getTaxonKeys } from '~/gbif/searchParameters';
import type { SearchQuery } from '~/lib/searchQuery';

async function getSentParameters(query: SearchQuery) {
  const { gbif, client } = createTestClient();
  await fetchAreaRanking(client, query, OPTIONS);
  return gbif.requests[0]!.url.searchParams;
}

describe('fetchAreaRanking', () => {
  test('returns 100 species and 50 datasets from one request', async () => {
    const occurrences = range(120).map((index) =>
      buildOccurrence({ speciesKey: index + 1, datasetKey: `dataset-${index}` }),
    );
    const { gbif, client } = createTestClient({ occurrences });
    const { totalRecordCount, species, datasets } = await fetchAreaRanking(client, QUERY, OPTIONS);
    expect([totalRecordCount, species.length, datasets.length]).toEqual([120, 100, 50]);
    expect(gbif.requests).toHaveLength(1);
  });

  test('ignores records of absence', async () => {
    const { client } = createTestClient({
      occurrences: [
        ...buildOccurrences(40, { speciesKey: 1, occurrenceStatus: 'ABSENT' }),
        ...buildOccurrences(3, { speciesKey: 2 }),
      ],
    });
    const { species } = await fetchAreaRanking(client, QUERY, OPTIONS);
    expect(species).toEqual([{ key: '2', count: 3 }]);
  });

  test('counts records that are not identified to species', async () => {
    const occurrences = buildOccurrences(5, { speciesKey: undefined });
    const ranking = await fetchAreaRanking(
      createTestClient({ occurrences }).client,
      QUERY,
      OPTIONS,
    );
    expect(ranking).toMatchObject({ totalRecordCount: 5, species: [] });
  });
});

describe('area parameters', () => {
  test('select located records in the backbone taxonomy', async () => {
    expect(Object.fromEntries(await getSentParameters(QUERY))).toMatchObject({
      hasCoordinate: 'true',
      hasGeospatialIssue: 'false',
      checklistKey: BACKBONE_CHECKLIST_KEY,
    });
  });

  test.each(['kingdomKey', 'taxonKey', 'basisOfRecord', 'month', 'year'])(
    'omit %s for all life without filters',
    async (name) => expect((await getSentParameters(QUERY)).has(name)).toBe(false),
  );

  test('have no minus zero and no exponent', async () => {
    const searchCenter = { latitude: -0.00004, longitude: 1e-7 };
    const parameters = await getSentParameters({ ...QUERY, searchCenter });
    expect(parameters.get('geoDistance')).toBe('0.0000,0.0000,1000m');
  });

  test.each([
    [{ animalGroup: 'reptiles' as const }, 'taxonKey', ['11592253', '11418114', '11493978']],
    [{ months: [1, 12] }, 'month', ['1', '12']],
    [{ yearRange: { from: 2000, to: 2010 } }, 'year', ['2000,2010']],
    [{ redListCategories: ['CR', 'EN'] }, 'iucnRedListCategory', ['CR', 'EN']],
    [{ basisOfRecord: ['OBSERVATION'] }, 'basisOfRecord', ['OBSERVATION']],
  ])('send the filter %j as %s', async (filters, name, expectedValues) => {
    const parameters = await getSentParameters({
      ...buildFilteredQuery(filters),
      group: 'animals',
    });
    expect(parameters.getAll(name)).toEqual(expectedValues);
  });
});

test.each([
  ['all', null, []],
  ['plants', null, ['6']],
  ['animals', 'birds', ['212']],
] as const)('getTaxonKeys(%s, %s) returns %j', (group, animalGroup, expectedKeys) => {
  expect(getTaxonKeys(group, animalGroup)).toEqual(expectedKeys);
});

test('fetchDatasetContribution counts only the records of that dataset', async () => {
  const { client } = createTestClient({
    occurrences: [...buildOccurrences(2, { datasetKey: 'survey' }), ...buildOccurrences(5)],
  });
  expect(await fetchDatasetContribution(client, QUERY, 'survey', OPTIONS)).toEqual({
    totalRecordCount: 2,
    species: [{ key: SPARROW_KEY, count: 2 }],
  });
});

describe('fetchSpeciesStatistics', () => {
  const occurrences = ['2024-01-05', '2024-05-12', '2023-05', '2022'].map((eventDate) =>
    buildOccurrence({ eventDate }),
  );
  const fetchStatistics = (query: SearchQuery) =>
    fetchSpeciesStatistics(createTestClient({ occurrences }).client, query, SPARROW_KEY, OPTIONS);

  test('includes records without a month in recordCount', async () => {
    expect((await fetchStatistics(QUERY)).recordCount).toBe(4);
  });

  test('applies the months filter to recordCount but not to monthCounts', async () => {
    expect(await fetchStatistics(buildFilteredQuery({ months: [5] }))).toEqual({
      recordCount: 2,
      monthCounts: [1, 0, 0, 0, 2, 0, 0, 0, 0, 0, 0, 0],
    });
  });
});

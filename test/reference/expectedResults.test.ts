import path from 'node:path';

import { orderBy } from 'es-toolkit';

import { loadSampleData } from '../fakeGbif/loadSampleData';
import { createTestClient, OPTIONS } from '../unit/gbif/support';

import { describeWithReferenceData, readReferenceFile, REFERENCE_DIRECTORY } from './referenceData';

import type { GbifClient } from '~/gbif/client';
import { fetchNewestOccurrences } from '~/gbif/newestOccurrences';
import { fetchAreaRanking } from '~/gbif/ranking';
import { fetchSpeciesTaxon } from '~/gbif/species';
import { MAX_RANKED_SPECIES_COUNT } from '~/lib/ranking';
import { EMPTY_FILTERS, type Group, type RadiusMeters, type SearchQuery } from '~/lib/searchQuery';
import { THREATENED_CATEGORIES } from '~/lib/species';

interface ExpectedResult {
  latitude: number;
  longitude: number;
  radiusMeters: RadiusMeters;
  group: Group;
  totalRecordCount: number;
  speciesCount: number;
  topSpecies: [name: string, count: number][];
  topDatasetCounts: number[];
  photoRecordCount: number;
  newestPhotoDates: string[];
}

const PRISTINA = { latitude: 42.6629, longitude: 21.1655 };
const PEJA = { latitude: 42.6593, longitude: 20.2887 };

describeWithReferenceData('real records from Kosovo', () => {
  let client: GbifClient;
  let cases: { query: SearchQuery; expected: ExpectedResult }[];

  beforeAll(() => {
    ({ client } = createTestClient(loadSampleData(path.join(REFERENCE_DIRECTORY, 'sample-data'))));
    const results: ExpectedResult[] = JSON.parse(
      readReferenceFile('sample-data/expected-results.json'),
    );
    cases = results.map((expected) => {
      const { latitude, longitude, radiusMeters, group } = expected;
      const searchCenter = { latitude, longitude };
      return { query: { searchCenter, radiusMeters, group, filters: EMPTY_FILTERS }, expected };
    });
  });

  /** Returns [name, count] pairs by count descending, with ties by name. */
  async function fetchNamedRanking(query: SearchQuery) {
    const { species } = await fetchAreaRanking(client, query, OPTIONS);
    const rows = await Promise.all(
      species.map(async ({ key, count }) => ({
        name: (await fetchSpeciesTaxon(client, key, OPTIONS)).canonicalName,
        count,
      })),
    );
    return orderBy(rows, ['count', 'name'], ['desc', 'asc']).map((row) => [row.name, row.count]);
  }

  function fetchPhotoPage(query: SearchQuery, pageSize: number) {
    return fetchNewestOccurrences(client, { query, requiresPhoto: true, pageSize }, null, OPTIONS);
  }

  test('record and species counts equal the expected results', async () => {
    for (const { query, expected } of cases) {
      const { totalRecordCount, species } = await fetchAreaRanking(client, query, OPTIONS);
      expect(totalRecordCount).toBe(expected.totalRecordCount);
      expect(species).toHaveLength(Math.min(expected.speciesCount, MAX_RANKED_SPECIES_COUNT));
    }
  });

  test('rankings equal the expected results', async () => {
    for (const { query, expected } of cases) {
      const ranking = await fetchNamedRanking(query);
      expect(ranking.slice(0, expected.topSpecies.length)).toEqual(expected.topSpecies);
    }
  });

  test('dataset counts equal the expected results', async () => {
    for (const { query, expected } of cases) {
      const { datasets } = await fetchAreaRanking(client, query, OPTIONS);
      const counts = datasets.map(({ count }) => count);
      expect(counts.slice(0, expected.topDatasetCounts.length)).toEqual(expected.topDatasetCounts);
    }
  });

  test('newest photo dates equal the expected results', async () => {
    for (const { query, expected } of cases) {
      const { records } = await fetchPhotoPage(query, 30);
      const dates = records.map(({ eventDate }) => eventDate?.slice(0, 10));
      expect(dates.slice(0, expected.newestPhotoDates.length)).toEqual(expected.newestPhotoDates);
    }
  });

  test('photo record counts equal the expected results', async () => {
    for (const { query, expected } of cases) {
      const { records } = await fetchPhotoPage(query, 1_000);
      expect(records).toHaveLength(expected.photoRecordCount);
    }
  });

  test('birds in May within 25 km of Peja are 68 species in 114 records', async () => {
    const query: SearchQuery = {
      searchCenter: PEJA,
      radiusMeters: 25_000,
      group: 'animals',
      filters: { ...EMPTY_FILTERS, animalGroup: 'birds', months: [5] },
    };
    const { species, totalRecordCount } = await fetchAreaRanking(client, query, OPTIONS);
    expect([species.length, totalRecordCount]).toEqual([68, 114]);
  });

  test('threatened species within 10 km of Pristina include Testudo hermanni', async () => {
    const ranking = await fetchNamedRanking({
      searchCenter: PRISTINA,
      radiusMeters: 10_000,
      group: 'all',
      filters: { ...EMPTY_FILTERS, redListCategories: THREATENED_CATEGORIES },
    });
    expect(ranking.map(([name]) => name)).toContain('Testudo hermanni');
  });
});

import { createJsonResponse, createStubClient, OPTIONS, QUERY } from '../unit/gbif/support';

import { describeWithReferenceData, readReferenceFile } from './referenceData';

import { fetchDataset, fetchOrganizationTitle } from '~/gbif/datasets';
import { fetchFacets } from '~/gbif/occurrenceSearch';
import { fetchAreaRanking } from '~/gbif/ranking';
import { fetchCommonNames, fetchSpeciesProfile, fetchSpeciesTaxon } from '~/gbif/species';
import { fetchSpeciesMatches } from '~/gbif/speciesSearch';
import { fetchViewportOccurrences } from '~/gbif/viewportOccurrences';
import { datasetSchema } from '~/lib/dataset';
import { occurrenceRecordSchema } from '~/lib/occurrence';

interface Recording {
  file: string;
  status: number;
}

interface RecordedOccurrence {
  key: number;
  decimalLatitude?: number;
  species?: string;
}

const VIEWPORT_REQUEST = {
  bounds: { south: -90, west: -180, north: 90, east: 180 },
  group: QUERY.group,
  filters: QUERY.filters,
  speciesKey: null,
  offset: 0,
  limit: 300,
};

function readRecording(file: string): string {
  return readReferenceFile(`gbif-recordings/${file}`);
}

function listRecordings(filePrefix: string): Recording[] {
  const recordings: Recording[] = JSON.parse(readRecording('index.json'));
  const matches = recordings.filter(({ file }) => file.startsWith(filePrefix));
  expect(matches).not.toEqual([]);
  return matches;
}

function createReplayClient(file: string, status = 200) {
  return createStubClient(() => new Response(readRecording(file), { status }));
}

function readOccurrences(file: string): RecordedOccurrence[] {
  return JSON.parse(readRecording(file)).results;
}

describeWithReferenceData('recorded GBIF responses', () => {
  test('every located occurrence becomes a valid record', async () => {
    for (const { file } of listRecordings('occurrence-search-')) {
      const page = await fetchViewportOccurrences(
        createReplayClient(file),
        VIEWPORT_REQUEST,
        OPTIONS,
      );
      const located = readOccurrences(file).filter((item) => item.decimalLatitude !== undefined);
      const records = occurrenceRecordSchema.array().parse(page.records);
      expect(records.map(({ key }) => key)).toEqual(located.map(({ key }) => key));
    }
  });

  test('every occurrence of a species gives a profile with the accepted binomial', async () => {
    const occurrences = listRecordings('occurrence-search-').flatMap(({ file }) =>
      readOccurrences(file),
    );
    for (const occurrence of occurrences.filter(({ species }) => species)) {
      const client = createStubClient(() =>
        createJsonResponse({ count: 1, results: [occurrence] }),
      );
      const { canonicalName } = await fetchSpeciesProfile(client, '1', OPTIONS);
      expect(canonicalName).toBe(occurrence.species);
    }
  });

  test('a profile has the authorship, category and both keys of its occurrence', async () => {
    const client = createReplayClient('occurrence-search-iucn-category.json');
    expect(await fetchSpeciesProfile(client, '5341760', OPTIONS)).toMatchObject({
      speciesKey: '5341760',
      colTaxonKey: 'NFDD',
      authorship: '(Ruiz & Pav.) D.Don',
      redListCategory: 'EW',
    });
  });

  test('every facet response gives its record count', async () => {
    for (const { file } of listRecordings('occurrence-facet-')) {
      const ranking = await fetchAreaRanking(createReplayClient(file), QUERY, OPTIONS);
      expect(ranking.totalRecordCount).toBe(JSON.parse(readRecording(file)).count);
    }
  });

  test('the year facet gives its buckets', async () => {
    const client = createReplayClient('occurrence-facet-year.json');
    const { getCounts } = await fetchFacets(client, {}, { year: 10 }, OPTIONS);
    expect(getCounts('year')[0]).toEqual({ key: '2024', count: 342_382_865 });
  });

  test('a taxon with an empty authorship parses', async () => {
    const client = createReplayClient('species-single-kingdom-animalia.json');
    expect(await fetchSpeciesTaxon(client, '1', OPTIONS)).toMatchObject({
      canonicalName: 'Animalia',
      authorship: null,
    });
  });

  test('the category NE becomes null', async () => {
    const fileByPath: Record<string, string> = {
      '/v1/occurrence/search': 'occurrence-search-empty-checklist-key-mismatch.json',
      '/v1/species/1': 'species-single-kingdom-animalia.json',
      '/v1/species/1/iucnRedListCategory': 'species-iucn-category-not-evaluated.json',
    };
    const client = createStubClient(
      (url) => new Response(readRecording(fileByPath[url.pathname]!)),
    );
    expect((await fetchSpeciesProfile(client, '1', OPTIONS)).redListCategory).toBeNull();
  });

  test('the house sparrow gets its most used names', async () => {
    const client = createStubClient(({ searchParams }) => {
      const page = searchParams.get('offset') === '0' ? 'house-sparrow-first-100' : 'empty';
      return new Response(readRecording(`species-vernacular-names-${page}.json`));
    });
    const { eng, deu } = await fetchCommonNames(client, '5231190', OPTIONS);
    expect([eng?.[0], deu?.[0]]).toEqual(['House Sparrow', 'Haussperling']);
  });

  test('a name search returns each accepted species', async () => {
    const searchBody = readRecording('species-search-100-species.json');
    const bodyByPath: Record<string, string> = {
      '/v1/species/search': searchBody,
      '/v1/species/suggest': '[]',
      '/v1/occurrence/search': readRecording('occurrence-search-count-only.json'),
    };
    const client = createStubClient(({ pathname }) => new Response(bodyByPath[pathname]));
    const usages: { key: number; synonym: boolean }[] = JSON.parse(searchBody).results;
    const matches = await fetchSpeciesMatches(client, QUERY, 'any', OPTIONS);
    expect(matches.map(({ speciesKey }) => Number(speciesKey))).toEqual(
      usages.filter(({ synonym }) => !synonym).map(({ key }) => key),
    );
  });

  test('a dataset has a bare DOI and a description without tags', async () => {
    const client = createReplayClient('dataset-single-artportalen.json');
    expect(datasetSchema.parse(await fetchDataset(client, 'any', OPTIONS))).toMatchObject({
      doi: expect.stringMatching(/^10\.15468\//),
      description: expect.stringMatching(/^[^<>]{100,601}$/),
    });
  });

  test('every organization gives its title', async () => {
    for (const { file } of listRecordings('organization-')) {
      const title = await fetchOrganizationTitle(createReplayClient(file), 'any', OPTIONS);
      expect(title).toBe(JSON.parse(readRecording(file)).title);
    }
  });

  test('every error response rejects with the kind of its status', async () => {
    for (const { file, status } of listRecordings('error-')) {
      const ranking = fetchAreaRanking(createReplayClient(file, status), QUERY, OPTIONS);
      await expect(ranking).rejects.toMatchObject({
        kind: status === 404 ? 'notFound' : 'rejected',
      });
    }
  });
});

import { buildOccurrences, buildSpecies } from '../../fakeGbif';

import { createTestClient, OPTIONS, QUERY } from './support';

import { fetchSpeciesMatches } from '~/gbif/speciesSearch';

const DATA = {
  species: [
    buildSpecies(),
    buildSpecies({
      speciesKey: 2,
      canonicalName: 'Passer montanus',
      vernacularNames: [{ vernacularName: 'Tree Sparrow', language: 'eng' }],
    }),
  ],
  occurrences: buildOccurrences(3, { speciesKey: 2 }),
};

test.each([
  ['a common name', 'house sparrow'],
  ['a scientific name', 'Passer domesticus'],
  ['a scientific prefix', 'Passer dom'],
])('fetchSpeciesMatches finds a species once by %s', async (_, text) => {
  expect(
    await fetchSpeciesMatches(createTestClient(DATA).client, QUERY, text, OPTIONS),
  ).toMatchObject([{ canonicalName: 'Passer domesticus', authorship: '(Linnaeus, 1758)' }]);
});

test('fetchSpeciesMatches lists species recorded nearby first, with their counts', async () => {
  const matches = await fetchSpeciesMatches(
    createTestClient(DATA).client,
    QUERY,
    'sparrow',
    OPTIONS,
  );
  expect(matches).toMatchObject([
    { commonNames: { eng: ['Tree Sparrow'] }, count: 3 },
    { commonNames: { eng: ['House Sparrow'] }, count: 0 },
  ]);
});

test('fetchSpeciesMatches makes no occurrence search when no name matches', async () => {
  const { gbif, client } = createTestClient(DATA);
  expect(await fetchSpeciesMatches(client, QUERY, 'unicorn', OPTIONS)).toEqual([]);
  expect(gbif.requests.map(({ url }) => url.pathname)).not.toContain('/v1/occurrence/search');
});

test('fetchSpeciesMatches makes no request for blank text', async () => {
  const { gbif, client } = createTestClient(DATA);
  expect(await fetchSpeciesMatches(client, QUERY, '  ', OPTIONS)).toEqual([]);
  expect(gbif.requests).toEqual([]);
});

test('fetchSpeciesMatches sends URL syntax as text', async () => {
  const { gbif, client } = createTestClient(DATA);
  await fetchSpeciesMatches(client, QUERY, 'tit&limit=1#?%', OPTIONS);
  expect(gbif.requests[0]?.url.searchParams.get('q')).toBe('tit&limit=1#?%');
});

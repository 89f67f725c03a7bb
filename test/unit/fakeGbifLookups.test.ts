import {
  buildDataset,
  buildMedia,
  buildOccurrence,
  buildSpecies,
  createFakeGbif,
} from '../fakeGbif';

// The example of GBIF's image documentation.
const MEDIA_IDENTIFIER =
  'https://inaturalist-open-data.s3.amazonaws.com/photos/31610070/original.jpg';
const MEDIA_PATH = 'occurrence/2005380410/media/568639b65b65ddb9090d3d6ef1abce14';

const gbif = createFakeGbif({
  occurrences: [
    buildOccurrence({ key: 2005380410, media: [buildMedia({ identifier: MEDIA_IDENTIFIER })] }),
  ],
  species: [
    buildSpecies({
      vernacularNames: [
        { vernacularName: 'House Sparrow', language: 'eng' },
        { vernacularName: 'Gorrión común', language: 'spa', preferred: true },
        { vernacularName: 'Dacklüün', language: 'deu' },
      ],
    }),
  ],
  datasets: [buildDataset({ key: 'first' }), buildDataset({ key: 'second', doi: '10.5072/b' })],
});

async function fetchJson(path: string) {
  return (await gbif.fetch(`${gbif.baseUrl}${path}`)).json();
}

describe('fake GBIF look-ups', () => {
  test('lists vernacular names alphabetically, unflagged before preferred', async () => {
    const { results } = await fetchJson('/v1/species/5231190/vernacularNames');

    expect(results).toMatchObject([{ language: 'deu' }, { language: 'eng' }, { language: 'spa' }]);
  });

  test.each([
    ['q=gorrion', 1],
    ['q=sparr', 0],
    ['q=sparrow&qField=SCIENTIFIC', 0],
  ])('species search with %s finds %i species', async (query, expectedCount) => {
    expect((await fetchJson(`/v1/species/search?${query}`)).count).toBe(expectedCount);
  });

  test('species suggest completes a scientific name', async () => {
    expect(await fetchJson('/v1/species/suggest?q=passer dom')).toMatchObject([{ key: 5231190 }]);
  });

  test('a dataset has no publisher name', async () => {
    expect(await fetchJson('/v1/dataset/first')).not.toHaveProperty('publishingOrganizationTitle');
  });

  test('dataset search by DOI returns the publisher name', async () => {
    expect((await fetchJson('/v1/dataset/search?doi=10.5072/b')).results).toMatchObject([
      { key: 'second', publishingOrganizationTitle: 'Sample publisher' },
    ]);
  });

  test.each([
    ['/v1/species/1', 404],
    ['/v1/organization/publisher-of-first', 200],
    [`/v1/image/cache/fit-in/800x800/${MEDIA_PATH}`, 200],
    [`/v1/image/cache/1201x/${MEDIA_PATH}`, 400],
    ['/v1/image/cache/200x/occurrence/2005380410/media/0123', 404],
    ['/v2/map/occurrence/density/1/1/0@1x.png?taxonKey=212', 200],
    ['/v2/map/occurrence/density/1/1/0@1x.png?taxonKey=6', 204],
    ['/v2/map/occurrence/density/1/0/1@1x.png', 204],
    ['/v2/map/occurrence/density/1/1/0@1x.png?taxonKey=212&taxonKey=359', 400],
    ['/v2/map/occurrence/density/1/1/0@1x.png?kingdomKey=1', 400],
  ])('%s has status %i', async (path, expectedStatus) => {
    expect((await gbif.fetch(`${gbif.baseUrl}${path}`)).status).toBe(expectedStatus);
  });
});

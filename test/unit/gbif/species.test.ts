import { range } from 'es-toolkit';

import { buildMedia, buildOccurrence, buildSpecies, type FakeOccurrence } from '../../fakeGbif';

import {
  createJsonResponse,
  createStubClient,
  createTestClient,
  OPTIONS,
  SPARROW_KEY,
} from './support';

import { fetchCommonNames, fetchSpeciesProfile } from '~/gbif/species';

function buildPhotoOccurrence(overrides: Partial<FakeOccurrence> = {}) {
  return buildOccurrence({ media: [buildMedia()], ...overrides });
}

describe('fetchSpeciesProfile', () => {
  test('reads the whole profile from one photo record', async () => {
    const occurrence = buildPhotoOccurrence();
    const species = [buildSpecies({ colKey: '4DXXM' })];
    const { gbif, client } = createTestClient({ species, occurrences: [occurrence] });
    expect(await fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS)).toEqual({
      speciesKey: SPARROW_KEY,
      canonicalName: 'Passer domesticus',
      authorship: '(Linnaeus, 1758)',
      kingdom: 'Animalia',
      family: 'Passeridae',
      redListCategory: 'LC',
      colTaxonKey: '4DXXM',
      photo: expect.objectContaining({ occurrenceKey: occurrence.key }),
    });
    expect(gbif.requests).toHaveLength(1);
  });

  test('does not take the name or authorship of a subspecies', async () => {
    const identification = {
      taxonKey: 7,
      taxonRank: 'SUBSPECIES',
      scientificName: 'Passer domesticus indicus Jardine & Selby, 1831',
    };
    const { client } = createTestClient({
      occurrences: [buildPhotoOccurrence({ identification })],
    });
    expect(await fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS)).toMatchObject({
      canonicalName: 'Passer domesticus',
      authorship: null,
    });
  });

  test('skips a record without a usable image', async () => {
    const unusable = buildPhotoOccurrence({ media: [buildMedia({ identifier: undefined })] });
    const usable = buildPhotoOccurrence();
    const { client } = createTestClient({ occurrences: [unusable, usable] });
    const { photo } = await fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS);
    expect(photo?.occurrenceKey).toBe(usable.key);
  });

  test.each([
    ['VU', 'VU'],
    [undefined, null],
  ])('without a photo record, looks up the category %s as %s', async (code, redListCategory) => {
    const { client } = createTestClient({ species: [buildSpecies({ iucnRedListCategory: code })] });
    expect(await fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS)).toMatchObject({
      canonicalName: 'Passer domesticus',
      redListCategory,
      photo: null,
    });
  });

  test('accepts an empty Red List response', async () => {
    const client = createStubClient(({ pathname }) => {
      if (pathname.endsWith('/iucnRedListCategory')) return new Response(null, { status: 204 });
      if (pathname.endsWith('/search')) return createJsonResponse({ count: 0, results: [] });
      return createJsonResponse({ key: 1, scientificName: 'Passer domesticus' });
    });
    expect((await fetchSpeciesProfile(client, '1', OPTIONS)).redListCategory).toBeNull();
  });

  test('rejects when the photo search fails', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'status', status: 503 }, { count: 1 });
    await expect(fetchSpeciesProfile(client, SPARROW_KEY, OPTIONS)).rejects.toMatchObject({
      kind: 'busy',
    });
  });
});

describe('fetchCommonNames', () => {
  test.each([31, 1_001])('finds the only Spanish name at entry %i', async (entryNumber) => {
    const vernacularNames = [
      ...range(entryNumber - 1).map(() => ({ vernacularName: 'English Sparrow', language: 'eng' })),
      { vernacularName: 'Gorrión común', language: 'spa' },
    ];
    const { client } = createTestClient({ species: [buildSpecies({ vernacularNames })] });
    expect((await fetchCommonNames(client, SPARROW_KEY, OPTIONS)).spa).toEqual(['Gorrión común']);
  });

  test('rejects when the request fails', async () => {
    const { gbif, client } = createTestClient();
    gbif.addFault({ type: 'networkFailure' });
    await expect(fetchCommonNames(client, SPARROW_KEY, OPTIONS)).rejects.toMatchObject({
      kind: 'network',
    });
  });
});

import { range } from 'es-toolkit';

import { buildMedia, buildOccurrence, type FakeOccurrence } from '../../fakeGbif';

import { buildFilteredQuery, createTestClient, OPTIONS, QUERY, SPARROW_KEY } from './support';

import { fetchSpeciesPhotos } from '~/gbif/speciesPhotos';

const ELSEWHERE = { latitude: 52, longitude: 5 };

function buildPhotoOccurrences(count: number, overrides: Partial<FakeOccurrence> = {}) {
  return range(count).map(() => buildOccurrence({ media: [buildMedia()], ...overrides }));
}

async function loadPhotos(occurrences: FakeOccurrence[], query = QUERY) {
  const { gbif, client, traffic } = createTestClient({ occurrences });
  const photos = await fetchSpeciesPhotos(client, query, SPARROW_KEY, OPTIONS);
  return { photos, keys: photos.map(({ photo }) => photo.occurrenceKey), gbif, traffic };
}

test('12 nearby photos take one request', async () => {
  const { photos, gbif } = await loadPhotos(buildPhotoOccurrences(20));
  expect(photos).toHaveLength(12);
  expect(gbif.requests).toHaveLength(1);
});

test('photos from elsewhere follow the nearby ones', async () => {
  const { photos } = await loadPhotos([
    ...buildPhotoOccurrences(2, ELSEWHERE),
    ...buildPhotoOccurrences(1),
  ]);
  expect(photos.map(({ isNearby }) => isNearby)).toEqual([true, false, false]);
});

test('filling up from elsewhere downloads only the missing records', async () => {
  const { traffic } = await loadPhotos([
    ...buildPhotoOccurrences(20, ELSEWHERE),
    ...buildPhotoOccurrences(9),
  ]);
  expect(traffic.recordCount).toBe(12);
});

test('the request for photos from elsewhere has no coordinates', async () => {
  const { gbif } = await loadPhotos([]);
  expect(gbif.requests[1]?.url.searchParams.has('geoDistance')).toBe(false);
});

test('12 distinct photos remain when the worldwide search starts with the nearby ones', async () => {
  const { keys } = await loadPhotos([
    ...buildPhotoOccurrences(9),
    ...buildPhotoOccurrences(20, ELSEWHERE),
  ]);
  expect(new Set(keys).size).toBe(12);
});

test('a record inside the circle is nearby even when a filter excludes it', async () => {
  const occurrences = buildPhotoOccurrences(1, { eventDate: '2024-05-12' });
  const { photos } = await loadPhotos(occurrences, buildFilteredQuery({ months: [1] }));
  expect(photos).toMatchObject([{ isNearby: true }]);
});

test('the first photo of each record precedes further photos', async () => {
  const { keys } = await loadPhotos([
    buildOccurrence({ key: 1, media: [buildMedia(), buildMedia()] }),
    buildOccurrence({ key: 2, media: [buildMedia()] }),
  ]);
  expect(keys).toEqual([1, 2, 1]);
});

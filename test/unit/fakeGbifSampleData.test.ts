import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSampleData } from '../../dev/sampleData';
import { writeSampleData } from '../../dev/sampleData/writeSampleData';
import { createFakeGbif, type FakeGbifData } from '../fakeGbif';
import { loadSampleData } from '../fakeGbif/loadSampleData';
import { getPhotoFileName } from '../fakeGbif/samplePhotos';

const sampleData = createSampleData();
const { latitude, longitude } = sampleData.defaultLocation;
const NEARBY_PHOTOS_QUERY = `geoDistance=${latitude},${longitude},1km&mediaType=StillImage&facet=speciesKey&facetLimit=100`;

async function searchNearbyPhotos(data: FakeGbifData) {
  const gbif = createFakeGbif(data);
  return (await gbif.fetch(`${gbif.baseUrl}/v1/occurrence/search?${NEARBY_PHOTOS_QUERY}`)).json();
}

describe('createSampleData', () => {
  test('is deterministic', () => {
    expect(createSampleData()).toEqual(sampleData);
  });

  test('has over 60 photo records of over 30 species within 1 km', async () => {
    const { count, facets } = await searchNearbyPhotos(sampleData);

    expect(count).toBeGreaterThan(60);
    expect(facets[0].counts.length).toBeGreaterThan(30);
  });
});

describe('a written sample data directory', () => {
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'sample-data-'));
    writeSampleData(directory);
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  test('gives the same search response as the data in memory', async () => {
    expect(await searchNearbyPhotos(loadSampleData(directory))).toEqual(
      await searchNearbyPhotos(sampleData),
    );
  });

  test('has a file for every photo', () => {
    const missingFileNames = sampleData.occurrences
      .flatMap(({ media }) => media.map(({ identifier = '' }) => getPhotoFileName(identifier)))
      .filter((fileName) => !existsSync(path.join(directory, 'photos', fileName)));

    expect(missingFileNames).toEqual([]);
  });

  test('loadSampleData names a missing file', () => {
    expect(() => loadSampleData(path.join(directory, 'photos'))).toThrow('occurrences.csv');
  });
});

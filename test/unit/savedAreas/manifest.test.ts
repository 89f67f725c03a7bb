// The fixture is what a released app wrote. Never edit it; add a migration instead.
import manifest from './manifestVersion1.json';
import { loadAreas } from './support';

const DIRECTORY = `saved-areas/${manifest.id}`;
const MANIFEST_TEXT = JSON.stringify(manifest);

test('a version 1 manifest opens with all its content', async () => {
  const files = new Map([[`${DIRECTORY}/manifest-1.json`, MANIFEST_TEXT]]);

  expect(await loadAreas(files)).toMatchObject([manifest]);
});

test.each([
  ['truncated', MANIFEST_TEXT.slice(0, 200)],
  ['empty', ''],
  ['invalid', JSON.stringify({ ...manifest, ranking: null })],
  ['newer', JSON.stringify({ ...manifest, version: 2 })],
])('a manifest that is %s stays on disk, and the other areas open', async (_kind, text) => {
  const files = new Map([
    [`${DIRECTORY}/manifest-1.json`, MANIFEST_TEXT],
    ['saved-areas/other/manifest-1.json', text],
    ['saved-areas/other/images/photo.jpg', 'image'],
  ]);
  const expectedFiles = new Map(files);

  expect(await loadAreas(files)).toMatchObject([{ id: manifest.id }]);
  expect(files).toEqual(expectedFiles);
});

test('revision 10 is loaded instead of revision 9', async () => {
  const files = new Map([
    [`${DIRECTORY}/manifest-10.json`, JSON.stringify({ ...manifest, name: 'Latest' })],
    [`${DIRECTORY}/manifest-9.json`, MANIFEST_TEXT],
  ]);

  expect(await loadAreas(files)).toMatchObject([{ name: 'Latest' }]);
});

test('the previous revision opens when the highest one is truncated', async () => {
  const files = new Map([
    [`${DIRECTORY}/manifest-1.json`, MANIFEST_TEXT],
    [`${DIRECTORY}/manifest-2.json`, MANIFEST_TEXT.slice(0, 200)],
  ]);

  expect(await loadAreas(files)).toMatchObject([manifest]);
});

test('the previous revision does not open over a newer version, which it could replace', async () => {
  const files = new Map([
    [`${DIRECTORY}/manifest-1.json`, MANIFEST_TEXT],
    [`${DIRECTORY}/manifest-2.json`, JSON.stringify({ ...manifest, version: 2 })],
  ]);

  expect(await loadAreas(files)).toEqual([]);
});

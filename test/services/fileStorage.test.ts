/** Runs on the in-memory file system that expo-file-system provides to jest-expo. */
import { Directory, Paths } from 'expo-file-system';

import { fileStorage } from '~/services/fileStorage';

afterEach(() => fileStorage.remove('areas'));

test('writeFile creates missing parent directories', async () => {
  await fileStorage.writeFile('areas/1/area.json', 'Mésange');

  await expect(fileStorage.readText('areas/1/area.json')).resolves.toBe('Mésange');
});

test('writeFile replaces the content of an existing file', async () => {
  await fileStorage.writeFile('areas/area.json', 'long old content');
  await fileStorage.writeFile('areas/area.json', 'new');

  await expect(fileStorage.readText('areas/area.json')).resolves.toBe('new');
});

test('readBase64 returns the written bytes', async () => {
  await fileStorage.writeFile('areas/photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff));

  await expect(fileStorage.readBase64('areas/photo.jpg')).resolves.toBe('/9j/');
});

test('readText rejects for a missing file', async () => {
  await expect(fileStorage.readText('areas/missing.json')).rejects.toThrow();
});

test('listDirectory returns the names of the direct children', async () => {
  await fileStorage.writeFile('areas/1/area.json', '');
  await fileStorage.writeFile('areas/index.json', '');

  expect((await fileStorage.listDirectory('areas')).sort()).toEqual(['1', 'index.json']);
});

test('listDirectory returns [] for a missing directory', async () => {
  await expect(fileStorage.listDirectory('areas')).resolves.toEqual([]);
});

test('move renames a file', async () => {
  await fileStorage.writeFile('areas/area.tmp', 'content');

  await fileStorage.move('areas/area.tmp', 'areas/area.json');

  await expect(fileStorage.listDirectory('areas')).resolves.toEqual(['area.json']);
});

test('move creates the missing parent directories of destinationPath', async () => {
  await fileStorage.writeFile('areas/area.tmp', 'content');

  await fileStorage.move('areas/area.tmp', 'areas/1/area.json');

  await expect(fileStorage.readText('areas/1/area.json')).resolves.toBe('content');
});

test('move renames a directory with one native call', async () => {
  // Unlike both native modules, the in-memory file system cannot move a directory to a new name.
  const moveDirectory = jest.spyOn(Directory.prototype, 'move').mockResolvedValueOnce();
  await fileStorage.writeFile('areas/staging/area.json', 'content');

  await fileStorage.move('areas/staging', 'areas/1');

  expect(moveDirectory.mock.contexts).toEqual([new Directory(Paths.document, 'areas/staging')]);
  expect(moveDirectory.mock.calls).toStrictEqual([[new Directory(Paths.document, 'areas/1')]]);
});

test('move rejects when destinationPath is an existing directory', async () => {
  await fileStorage.writeFile('areas/staging/area.json', 'new');
  await fileStorage.writeFile('areas/1/area.json', 'old');

  await expect(fileStorage.move('areas/staging', 'areas/1')).rejects.toThrow(
    'destinationPath must not exist, received "areas/1"',
  );
});

test('move rejects when sourcePath is missing', async () => {
  await expect(fileStorage.move('areas/staging', 'areas/1')).rejects.toThrow(
    'sourcePath must exist, received "areas/staging"',
  );
});

test.each([
  ['a file', 'areas/index.json', ['1']],
  ['a directory tree', 'areas/1', ['index.json']],
  ['nothing for a missing path', 'areas/2', ['1', 'index.json']],
])('remove deletes %s', async (_description, path, expectedNames) => {
  await fileStorage.writeFile('areas/1/images/photo.jpg', '');
  await fileStorage.writeFile('areas/index.json', '');

  await fileStorage.remove(path);

  expect((await fileStorage.listDirectory('areas')).sort()).toEqual(expectedNames);
});

test('getUri returns a URI in the document directory', () => {
  expect(fileStorage.getUri('areas/photo.jpg')).toBe(`${Paths.document.uri}areas/photo.jpg`);
});

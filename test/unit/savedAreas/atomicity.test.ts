import { range } from 'es-toolkit';

import { createFakeFileStorage } from '../../fakeServices';
import { createTripArea } from '../../support/tripArea';

import { createContext, loadAreas, REQUEST } from './support';

/** Records the files as an interruption would leave them: during each write and after each step. */
function createRecordingStorage(files = new Map()) {
  const storage = createFakeFileStorage(files);
  const snapshots = [];
  return {
    ...storage,
    snapshots,
    async writeFile(path, content) {
      snapshots.push(new Map(files).set(path, content.slice(0, content.length / 2)));
      await storage.writeFile(path, content);
      snapshots.push(new Map(files));
    },
    async move(sourcePath, destinationPath) {
      await storage.move(sourcePath, destinationPath);
      snapshots.push(new Map(files));
    },
    /** The system removes a directory file by file, here with the images first. */
    async remove(rootPath) {
      const paths = [...files.keys()].filter((path) => `${path}/`.startsWith(`${rootPath}/`));
      for (const path of paths.sort()) {
        files.delete(path);
        snapshots.push(new Map(files));
      }
    },
  };
}

/** Returns the files of a saved area. A later createTripArea() has other records and photos. */
async function createSavedFiles() {
  const { fileStorage, getState, downloadArea } = await createContext();
  await downloadArea();
  return { files: fileStorage.files, previousArea: getState().areas[0] };
}

/** Asserts that a launch on each snapshot finds one of `outcomes`, with every image complete. */
async function expectOutcomes(snapshots, outcomes) {
  expect(snapshots.length).toBeGreaterThan(2);
  for (const files of snapshots) {
    const areas = await loadAreas(files);
    expect(outcomes).toContainEqual(areas);
    if (areas.length === 0) expect(files.size).toBe(0);
    for (const [photoId, byteCount] of Object.entries(areas[0]?.imageByteCounts ?? {})) {
      expect(files.get(`saved-areas/trip/images/${photoId}.jpg`)).toHaveLength(byteCount);
    }
  }
}

describe('an interruption at any step', () => {
  test('of a first download leaves the whole area or no file', async () => {
    const fileStorage = createRecordingStorage();
    const { getState, downloadArea } = await createContext({ fileStorage });

    await downloadArea();

    await expectOutcomes(fileStorage.snapshots, [[], getState().areas]);
  });

  test('of an update leaves the previous or the new area', async () => {
    const { files, previousArea } = await createSavedFiles();
    const fileStorage = createRecordingStorage(files);
    const { getState, downloadArea } = await createContext({ fileStorage });

    await downloadArea();

    expect(getState().areas[0].imageByteCounts).not.toEqual(previousArea.imageByteCounts);
    await expectOutcomes(fileStorage.snapshots, [[previousArea], getState().areas]);
  });

  test('of a rename leaves the previous or the new name', async () => {
    const { files, previousArea } = await createSavedFiles();
    const fileStorage = createRecordingStorage(files);
    const { getState } = await createContext({ fileStorage });

    await getState().renameArea(REQUEST.id, 'Renamed');

    const renamedArea = { ...previousArea, name: 'Renamed' };
    await expectOutcomes(fileStorage.snapshots, [[previousArea], [renamedArea]]);
  });

  test('of a deletion leaves the whole area or no file', async () => {
    const { files, previousArea } = await createSavedFiles();
    const fileStorage = createRecordingStorage(files);
    const { getState } = await createContext({ fileStorage });

    await getState().deleteArea(REQUEST.id);

    await expectOutcomes(fileStorage.snapshots, [[previousArea], []]);
  });
});

describe('a full disk', () => {
  const imageCount = createTripArea().occurrences.filter(({ media }) => media.length > 0).length;

  // The write after the last image is the manifest's.
  test.each(range(imageCount + 1))(
    'after %i writes of an update changes no file',
    async (count) => {
      const { files, previousArea } = await createSavedFiles();
      const fileStorage = createFakeFileStorage(new Map(files));
      const { getState, downloadArea } = await createContext({ fileStorage });
      fileStorage.setFullAfter(count);

      await downloadArea();

      expect(getState()).toMatchObject({ areas: [previousArea], download: { failure: 'storage' } });
      expect(fileStorage.files).toEqual(files);
    },
  );

  test('still lets an area be deleted', async () => {
    const { fileStorage, getState, downloadArea } = await createContext();
    await downloadArea();
    fileStorage.setFull(true);

    await getState().deleteArea(REQUEST.id);

    expect(fileStorage.files.size).toBe(0);
  });
});

test('an update removes the previous manifest and the unused images', async () => {
  const { files } = await createSavedFiles();
  const { getState, downloadArea } = await createContext({
    fileStorage: createFakeFileStorage(files),
  });

  await downloadArea();

  const expectedPaths = Object.keys(getState().areas[0].imageByteCounts)
    .map((photoId) => `saved-areas/trip/images/${photoId}.jpg`)
    .concat('saved-areas/trip/manifest-2.json');
  expect(new Set(files.keys())).toEqual(new Set(expectedPaths));
});

test('two renames at once both succeed, and the later one wins', async () => {
  const { fileStorage, getState, downloadArea } = await createContext();
  await downloadArea();

  await Promise.all(['First', 'Second'].map((name) => getState().renameArea(REQUEST.id, name)));

  expect(await loadAreas(fileStorage.files)).toMatchObject([{ name: 'Second' }]);
});

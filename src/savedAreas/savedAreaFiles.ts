import { difference } from 'es-toolkit';

import { savedAreaSchema, type SavedArea } from '~/lib/savedArea';
import type { FileStorage } from '~/services/types';

const ROOT_DIRECTORY = 'saved-areas';
const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;

const getAreaDirectory = (areaId: string) => `${ROOT_DIRECTORY}/${areaId}`;
const getImageDirectory = (areaId: string) => `${getAreaDirectory(areaId)}/images`;
const getImageName = (photoId: string) => `${photoId}.jpg`;

function getImagePath(areaId: string, photoId: string): string {
  return `${getImageDirectory(areaId)}/${getImageName(photoId)}`;
}

function getManifestPath(areaId: string, revision: number): string {
  return `${getAreaDirectory(areaId)}/manifest-${revision}.json`;
}

/**
 * Stores each area as saved-areas/<id>/manifest-<revision>.json plus its images. A manifest appears
 * by one rename, after its images, and the highest revision wins. Until then the previous revision
 * and its images stay untouched.
 */
export function createSavedAreaFiles(fileStorage: FileStorage) {
  /** Returns the revisions of an area's manifests, highest first. */
  async function listRevisions(areaId: string): Promise<number[]> {
    return (await fileStorage.listDirectory(getAreaDirectory(areaId)))
      .flatMap((name) => MANIFEST_NAME_PATTERN.exec(name)?.[1] ?? [])
      .map(Number)
      .sort((first, second) => second - first);
  }

  async function loadArea(areaId: string): Promise<SavedArea | null> {
    const [revision] = await listRevisions(areaId);
    if (revision === undefined) {
      // The first download of this area was interrupted.
      await fileStorage.remove(getAreaDirectory(areaId));
      return null;
    }
    const manifest = await fileStorage.readText(getManifestPath(areaId, revision));
    return savedAreaSchema.parse(JSON.parse(manifest));
  }

  async function removeUnusedFiles(areaId: string, area: SavedArea | undefined) {
    if (!area) return fileStorage.remove(getAreaDirectory(areaId));
    const imageDirectory = getImageDirectory(areaId);
    const usedNames = Object.keys(area.imageByteCounts).map(getImageName);
    const unusedNames = difference(await fileStorage.listDirectory(imageDirectory), usedNames);
    const [, ...oldRevisions] = await listRevisions(areaId);
    const unusedPaths = [
      ...unusedNames.map((name) => `${imageDirectory}/${name}`),
      ...oldRevisions.map((revision) => getManifestPath(areaId, revision)),
    ];
    await Promise.all(unusedPaths.map((path) => fileStorage.remove(path)));
  }

  const savedAreaFiles = {
    /** Skips an area that cannot be read, and leaves its files for a later launch. */
    async loadAreas(): Promise<SavedArea[]> {
      const areaIds = await fileStorage.listDirectory(ROOT_DIRECTORY).catch(() => []);
      const areas = await Promise.all(areaIds.map((id) => loadArea(id).catch(() => null)));
      return areas.filter((area) => area !== null);
    },

    async writeManifest(area: SavedArea) {
      const [latestRevision = 0] = await listRevisions(area.id);
      const temporaryPath = `${getAreaDirectory(area.id)}/manifest.tmp`;
      await fileStorage.writeFile(temporaryPath, JSON.stringify(area));
      await fileStorage.move(temporaryPath, getManifestPath(area.id, latestRevision + 1));
      await savedAreaFiles.removeUnusedFiles(area.id, area);
    },

    /** Keeps only what `area` refers to. Never rejects: the next write removes any leftover. */
    removeUnusedFiles: (areaId: string, area: SavedArea | undefined) =>
      removeUnusedFiles(areaId, area).catch(() => undefined),

    removeArea: (areaId: string) => fileStorage.remove(getAreaDirectory(areaId)),

    writeImage: (areaId: string, photoId: string, bytes: Uint8Array) =>
      fileStorage.writeFile(getImagePath(areaId, photoId), bytes),

    readImageBase64: (areaId: string, photoId: string) =>
      fileStorage.readBase64(getImagePath(areaId, photoId)),

    getImageUri: (areaId: string, photoId: string) =>
      fileStorage.getUri(getImagePath(areaId, photoId)),
  };
  return savedAreaFiles;
}

export type SavedAreaFiles = ReturnType<typeof createSavedAreaFiles>;

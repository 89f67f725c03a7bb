import { attempt, difference } from 'es-toolkit';

import { savedAreaSchema, type SavedArea } from '~/lib/savedArea';
import type { FileStorage } from '~/services/types';

const ROOT_DIRECTORY = 'saved-areas';
const MANIFEST_NAME_PATTERN = /^manifest-(\d+)\.json$/;

const getAreaDirectory = (areaId: string) => `${ROOT_DIRECTORY}/${areaId}`;
const getTemporaryPath = (areaId: string) => `${getAreaDirectory(areaId)}/manifest.tmp`;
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
 * and its images stay untouched. The caller runs one change of an area at a time.
 */
export function createSavedAreaFiles(fileStorage: FileStorage) {
  /** Returns the revisions of an area's manifests, highest first. */
  async function listRevisions(areaId: string): Promise<number[]> {
    return (await fileStorage.listDirectory(getAreaDirectory(areaId)))
      .flatMap((name) => MANIFEST_NAME_PATTERN.exec(name)?.[1] ?? [])
      .map(Number)
      .sort((first, second) => second - first);
  }

  /** Removes the lowest revision first, so that an interruption never restores an older one. */
  async function removeManifests(areaId: string, revisions: number[]) {
    for (const revision of [...revisions].reverse()) {
      await fileStorage.remove(getManifestPath(areaId, revision));
    }
  }

  async function loadArea(areaId: string): Promise<SavedArea | null> {
    const revisions = await listRevisions(areaId);
    // The first download or the deletion of this area was interrupted.
    if (revisions.length === 0) await fileStorage.remove(getAreaDirectory(areaId));

    for (const revision of revisions) {
      const text = await fileStorage.readText(getManifestPath(areaId, revision));
      // A power failure can truncate a renamed file that the system had not yet flushed.
      const [syntaxError, manifest] = attempt<unknown, Error>(() => JSON.parse(text));
      if (!syntaxError) return savedAreaSchema.parse(manifest);
    }
    return null;
  }

  async function removeUnusedFiles(areaId: string, area: SavedArea | undefined) {
    if (!area) return fileStorage.remove(getAreaDirectory(areaId));
    const imageDirectory = getImageDirectory(areaId);
    const usedNames = Object.keys(area.imageByteCounts).map(getImageName);
    const unusedNames = difference(await fileStorage.listDirectory(imageDirectory), usedNames);
    const unusedPaths = [
      getTemporaryPath(areaId),
      ...unusedNames.map((name) => `${imageDirectory}/${name}`),
    ];
    await Promise.all(unusedPaths.map((path) => fileStorage.remove(path)));
  }

  return {
    /** Skips an area that cannot be read, and leaves its files for a later launch. */
    async loadAreas(): Promise<SavedArea[]> {
      const areaIds = await fileStorage.listDirectory(ROOT_DIRECTORY).catch(() => []);
      const areas = await Promise.all(areaIds.map((id) => loadArea(id).catch(() => null)));
      return areas.filter((area) => area !== null);
    },

    /** Resolves once the new revision is in place. The next write repeats a failed clean-up. */
    async writeManifest(area: SavedArea) {
      const oldRevisions = await listRevisions(area.id);
      const temporaryPath = getTemporaryPath(area.id);
      await fileStorage.writeFile(temporaryPath, JSON.stringify(area));
      await fileStorage.move(temporaryPath, getManifestPath(area.id, (oldRevisions[0] ?? 0) + 1));
      await removeManifests(area.id, oldRevisions)
        .then(() => removeUnusedFiles(area.id, area))
        .catch(() => undefined);
    },

    /** Removes what a failed change wrote, and keeps what `area` refers to. Never rejects. */
    removeUnusedFiles: (areaId: string, area: SavedArea | undefined) =>
      removeUnusedFiles(areaId, area).catch(() => undefined),

    /** The area is gone with its last manifest. loadAreas removes any images that remain. */
    async removeArea(areaId: string) {
      await removeManifests(areaId, await listRevisions(areaId));
      await fileStorage.remove(getAreaDirectory(areaId)).catch(() => undefined);
    },

    writeImage: (areaId: string, photoId: string, bytes: Uint8Array) =>
      fileStorage.writeFile(getImagePath(areaId, photoId), bytes),

    readImageBase64: (areaId: string, photoId: string) =>
      fileStorage.readBase64(getImagePath(areaId, photoId)),

    getImageUri: (areaId: string, photoId: string) =>
      fileStorage.getUri(getImagePath(areaId, photoId)),
  };
}

export type SavedAreaFiles = ReturnType<typeof createSavedAreaFiles>;

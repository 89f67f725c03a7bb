import type { QueryClient } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';

import { fetchAreaContent } from './fetchAreaContent';
import type { SavedAreaFiles } from './savedAreaFiles';

import { createImageDownloader } from '~/cache/downloadImage';
import type { GbifClient } from '~/gbif/client';
import { countUtf8Bytes } from '~/lib/byteCount';
import { getPhotoId, type Photo } from '~/lib/occurrence';
import { listAreaPhotos, type SavedArea } from '~/lib/savedArea';

/** One file serves the row, the card and the gallery cell: a 160 pt card at pixel ratio 2. */
const IMAGE_SIZE_PIXELS = 320;
/** Look-ups and images transfer a similar number of bytes, so each fills half the progress bar. */
const CONTENT_FRACTION = 0.5;

export interface DownloadDependencies {
  gbifClient: GbifClient;
  queryClient: QueryClient;
  savedAreaFiles: SavedAreaFiles;
}

export type DownloadRequest = Pick<SavedArea, 'id' | 'name' | 'searchQuery'>;

export interface DownloadProgress {
  fraction: number;
  /** The size that the area takes on the phone so far. */
  byteCount: number;
}

interface DownloadOptions {
  /** The area being updated. Its images are reused. */
  previousArea: SavedArea | undefined;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** Gives a species its previous photo back when the image of its new one could not be stored. */
function restoreLostPhotos(area: SavedArea, previousArea: SavedArea): SavedArea {
  const imageByteCounts = { ...area.imageByteCounts };
  const profiles = mapValues(area.profiles, (profile, speciesKey) => {
    const isLost = profile.photo && !(getPhotoId(profile.photo) in imageByteCounts);
    const previousPhoto = previousArea.profiles[speciesKey]?.photo;
    const byteCount = previousPhoto && previousArea.imageByteCounts[getPhotoId(previousPhoto)];
    if (!isLost || !previousPhoto || !byteCount) return profile;
    imageByteCounts[getPhotoId(previousPhoto)] = byteCount;
    return { ...profile, photo: previousPhoto };
  });
  return { ...area, profiles, imageByteCounts };
}

export async function downloadSavedArea(
  dependencies: DownloadDependencies,
  { id, name, searchQuery }: DownloadRequest,
  { previousArea, signal, onProgress }: DownloadOptions,
): Promise<SavedArea> {
  const { savedAreaFiles } = dependencies;
  const downloadImage = createImageDownloader(dependencies, {
    sizePixels: IMAGE_SIZE_PIXELS,
    signal,
  });
  let byteCount = 0;

  function assertNotAborted() {
    if (signal.aborted) throw new Error(`Download of saved area ${id} was aborted`);
  }

  const content = await fetchAreaContent(dependencies, searchQuery, {
    signal,
    bypassesCache: previousArea !== undefined,
    onProgress(value, fraction) {
      byteCount += countUtf8Bytes(JSON.stringify(value));
      onProgress({ fraction: fraction * CONTENT_FRACTION, byteCount });
    },
  });

  async function storeImage(photo: Photo): Promise<number | null> {
    const bytes = await downloadImage(photo);
    assertNotAborted();
    if (bytes) await savedAreaFiles.writeImage(id, getPhotoId(photo), bytes);
    return bytes?.length ?? null;
  }

  const photos = listAreaPhotos(content);
  const imageByteCounts: SavedArea['imageByteCounts'] = {};
  let completedImageCount = 0;
  await Promise.all(
    photos.map(async (photo) => {
      const photoId = getPhotoId(photo);
      const imageByteCount = previousArea?.imageByteCounts[photoId] ?? (await storeImage(photo));
      if (imageByteCount !== null) imageByteCounts[photoId] = imageByteCount;
      byteCount += imageByteCount ?? 0;
      completedImageCount += 1;
      const imageFraction = (completedImageCount / photos.length) * (1 - CONTENT_FRACTION);
      onProgress({ fraction: CONTENT_FRACTION + imageFraction, byteCount });
    }),
  );

  assertNotAborted();
  const newArea: SavedArea = { version: 1, id, name, ...content, imageByteCounts };
  const area = previousArea ? restoreLostPhotos(newArea, previousArea) : newArea;
  await savedAreaFiles.writeManifest(area);
  return area;
}

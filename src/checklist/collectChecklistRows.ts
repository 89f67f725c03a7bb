import { fromByteArray } from 'base64-js';

import { downloadImage } from '~/cache/downloadImage';
import { buildCommonNamesQuery, buildSpeciesProfileQuery } from '~/cache/lookupQueries';
import { observeQuery } from '~/cache/observeQuery';
import { getErrorKind } from '~/gbif/errors';
import { buildSpeciesPageUrl } from '~/gbif/pageUrls';
import type { ChecklistRow } from '~/lib/checklist';
import { formatPhotoCredit, parseLicense } from '~/lib/license';
import { getPhotoId, type Photo } from '~/lib/occurrence';
import type { FacetCount } from '~/lib/ranking';
import { findSavedValue } from '~/lib/savedArea';
import { compareScientificNames } from '~/lib/tieGroups';
import type { AppRuntime } from '~/stores/appRuntime';

/** About 300 dpi at the printed size. */
const PHOTO_SIZE_PIXELS = 200;

interface CollectOptions {
  includesPhotos: boolean;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Loads every ranked species from a saved area, the cache or GBIF. Rejects if a name is missing. */
export async function collectChecklistRows(
  runtime: AppRuntime,
  entries: FacetCount[],
  { includesPhotos, signal, onProgress }: CollectOptions,
): Promise<ChecklistRow[]> {
  const { gbifClient, queryClient, savedAreaFiles } = runtime;
  const { areas } = runtime.savedAreaStore.getState();
  const { nameLanguage } = runtime.settingsStore.getState();
  let completedCount = 0;

  async function loadImageBase64(photo: Photo): Promise<string | null> {
    const photoId = getPhotoId(photo);
    const area = areas.find(({ imageByteCounts }) => photoId in imageByteCounts);
    if (area) return savedAreaFiles.readImageBase64(area.id, photoId);
    const bytes = await downloadImage(runtime, { photo, sizePixels: PHOTO_SIZE_PIXELS }, signal);
    return bytes && fromByteArray(bytes);
  }

  async function loadPhoto(photo: Photo | null): Promise<ChecklistRow['photo']> {
    if (!photo || !parseLicense(photo.license)?.isCreativeCommons) return null;
    const base64 = await loadImageBase64(photo).catch((error: unknown) => {
      // Offline, a checklist is still useful without the photos that were not saved.
      if (getErrorKind(error) !== 'network') throw error;
    });
    if (!base64) return null;
    return { dataUri: `data:image/jpeg;base64,${base64}`, credit: formatPhotoCredit(photo) };
  }

  async function loadRow({ key, count }: FacetCount): Promise<ChecklistRow> {
    const [profile, commonNames] = await Promise.all([
      findSavedValue(areas, (area) => area.profiles[key]) ??
        observeQuery(queryClient, buildSpeciesProfileQuery(gbifClient, key), signal),
      findSavedValue(areas, (area) => area.commonNames[key]) ??
        observeQuery(queryClient, buildCommonNamesQuery(gbifClient, key), signal),
    ]);
    const photo = includesPhotos ? await loadPhoto(profile.photo) : null;
    completedCount += 1;
    onProgress(completedCount / entries.length);
    return {
      commonName: commonNames[nameLanguage]?.[0] ?? null,
      scientificName: profile.canonicalName,
      family: profile.family,
      redListCategory: profile.redListCategory,
      count,
      sourceUrl: buildSpeciesPageUrl(profile),
      photo,
    };
  }

  return (await Promise.all(entries.map(loadRow))).sort(
    (first, second) =>
      second.count - first.count ||
      compareScientificNames(first.scientificName, second.scientificName),
  );
}

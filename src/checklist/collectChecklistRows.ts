import { fromByteArray } from 'base64-js';

import { createBulkLookup } from '~/cache/bulkLookup';
import { createImageDownloader } from '~/cache/downloadImage';
import {
  buildCommonNamesQuery,
  buildSpeciesProfileQuery,
  type LookupQueryBuilder,
} from '~/cache/lookupQueries';
import { buildSpeciesPageUrl } from '~/gbif/pageUrls';
import type { ChecklistRow } from '~/lib/checklist';
import { formatPhotoCredit, parseLicense } from '~/lib/license';
import { getPhotoId, type Photo } from '~/lib/occurrence';
import type { FacetCount } from '~/lib/ranking';
import { findSavedValue, hasSavedImage } from '~/lib/savedArea';
import { compareScientificNames } from '~/lib/tieGroups';
import type { AppRuntime } from '~/stores/appRuntime';

/** About 300 dpi at the printed size. */
const PHOTO_SIZE_PIXELS = 200;

interface CollectOptions {
  includesPhotos: boolean;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/**
 * Loads every ranked species from a saved area, the cache or GBIF. Rejects when a look-up fails or
 * the connection drops, so that no row is incomplete by accident.
 */
export async function collectChecklistRows(
  runtime: AppRuntime,
  entries: FacetCount[],
  { includesPhotos, signal, onProgress }: CollectOptions,
): Promise<ChecklistRow[]> {
  const { savedAreaFiles } = runtime;
  const { areas } = runtime.savedAreaStore.getState();
  const { nameLanguage } = runtime.settingsStore.getState();
  const { isOnline } = runtime.networkStore.getState();
  const lookUpValue = createBulkLookup(runtime, signal);
  const downloadImage = createImageDownloader(runtime, { sizePixels: PHOTO_SIZE_PIXELS, signal });
  const savedKeys = new Set(areas.flatMap(({ ranking }) => ranking.species.map(({ key }) => key)));
  let completedCount = 0;

  /** Resolves to undefined for a key that GBIF does not know, now or when an area was saved. */
  async function lookUpSpecies<TData>(buildQuery: LookupQueryBuilder<TData>, key: string) {
    return savedKeys.has(key) ? undefined : lookUpValue(buildQuery, key);
  }

  async function readSavedImage(photo: Photo): Promise<string | null> {
    const area = areas.find((candidate) => hasSavedImage(candidate, photo));
    return area
      ? savedAreaFiles.readImageBase64(area.id, getPhotoId(photo)).catch(() => null)
      : null;
  }

  async function fetchImage(photo: Photo, speciesKey: string): Promise<string | null> {
    try {
      const bytes = await downloadImage(photo);
      return bytes && fromByteArray(bytes);
    } catch (error) {
      // Offline, and for a saved species, a checklist is still useful without this photo.
      if (!signal.aborted && (!isOnline || savedKeys.has(speciesKey))) return null;
      throw error;
    }
  }

  async function loadPhoto(photo: Photo, speciesKey: string): Promise<ChecklistRow['photo']> {
    if (!parseLicense(photo.license)?.isCreativeCommons) return null;
    const base64 = (await readSavedImage(photo)) ?? (await fetchImage(photo, speciesKey));
    if (!base64) return null;
    return { dataUri: `data:image/jpeg;base64,${base64}`, credit: formatPhotoCredit(photo) };
  }

  async function loadRow({ key, count }: FacetCount) {
    const [profile, commonNames] = await Promise.all([
      findSavedValue(areas, (area) => area.profiles[key]) ??
        lookUpSpecies(buildSpeciesProfileQuery, key),
      findSavedValue(areas, (area) => area.commonNames[key]) ??
        lookUpSpecies(buildCommonNamesQuery, key),
    ]);
    const photo = includesPhotos && profile?.photo ? await loadPhoto(profile.photo, key) : null;
    completedCount += 1;
    onProgress(completedCount / entries.length);
    return {
      commonName: commonNames?.[nameLanguage]?.[0] ?? null,
      scientificName: profile?.canonicalName ?? null,
      family: profile?.family ?? null,
      redListCategory: profile?.redListCategory ?? null,
      count,
      sourceUrl: buildSpeciesPageUrl(profile ?? { speciesKey: key, colTaxonKey: null }),
      photo,
    };
  }

  const missingName = runtime.i18n.t('species.nameUnavailable');
  return (await Promise.all(entries.map(loadRow)))
    .sort(
      (first, second) =>
        second.count - first.count ||
        compareScientificNames(first.scientificName, second.scientificName),
    )
    .map((row) => ({ ...row, scientificName: row.scientificName ?? missingName }));
}

import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { datasetSchema } from './dataset';
import { getPhotoId, occurrenceRecordSchema, type Photo } from './occurrence';
import { areaRankingSchema } from './ranking';
import { searchQuerySchema } from './searchQuery';
import { commonNamesSchema, speciesProfileSchema } from './species';

/**
 * The manifest of a saved area. It embeds the domain schemas, so a change to one of them needs a
 * new `version` and a migration here.
 */
export const savedAreaSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  name: z.string(),
  /** Epoch milliseconds of the download. */
  savedAt: z.number(),
  searchQuery: searchQuerySchema,
  ranking: areaRankingSchema,
  /** By species key. */
  profiles: z.record(z.string(), speciesProfileSchema),
  /** By species key. */
  commonNames: z.record(z.string(), commonNamesSchema),
  /** By dataset key. */
  datasets: z.record(z.string(), datasetSchema),
  /** By organization key. */
  organizationTitles: z.record(z.string(), z.string()),
  /** The first gallery page. */
  galleryRecords: z.array(occurrenceRecordSchema),
  /** File sizes by photo ID. A photo without an entry has no file. */
  imageByteCounts: z.record(z.string(), z.number()),
});
export type SavedArea = z.infer<typeof savedAreaSchema>;

export type SavedAreaContent = Omit<SavedArea, 'version' | 'id' | 'name' | 'imageByteCounts'>;

/** Returns the photos that belong to an area: one a species and the first of each gallery record. */
export function listAreaPhotos({ profiles, galleryRecords }: SavedAreaContent): Photo[] {
  const photos = [
    ...Object.values(profiles).flatMap(({ photo }) => photo ?? []),
    ...galleryRecords.flatMap((record) => record.photos.slice(0, 1)),
  ];
  return uniqBy(photos, getPhotoId);
}

export function hasSavedImage(area: SavedArea, photo: Photo): boolean {
  return getPhotoId(photo) in area.imageByteCounts;
}

export function countMissingPhotos(area: SavedArea): number {
  return listAreaPhotos(area).filter((photo) => !hasSavedImage(area, photo)).length;
}

/** Returns the first value that `selectValue` finds in one of the areas. */
export function findSavedValue<T>(
  areas: SavedArea[],
  selectValue: (area: SavedArea) => T | undefined,
): T | undefined {
  return areas.map(selectValue).find((value) => value !== undefined);
}

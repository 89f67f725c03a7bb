import { z } from 'zod';

import { coordinatesSchema } from './coordinates';

/** A still image, addressed the way GBIF's image service does. The publisher's URL is not kept. */
export const photoSchema = z.object({
  occurrenceKey: z.number(),
  /** Lowercase hexadecimal MD5 of the media identifier. */
  mediaHash: z.string().regex(/^[0-9a-f]{32}$/),
  creator: z.string().nullable(),
  /** A license URL or free text, independent of the record's license. */
  license: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const occurrenceRecordSchema = z.object({
  key: z.number(),
  /** As identified, with authorship. Can be a synonym, a subspecies or a higher taxon. */
  scientificName: z.string().nullable(),
  /** The accepted binomial. Null, like speciesKey, for a record identified above species rank. */
  speciesName: z.string().nullable(),
  speciesKey: z.string().nullable(),
  kingdom: z.string().nullable(),
  coordinates: coordinatesSchema,
  coordinateUncertaintyMeters: z.number().nullable(),
  eventDate: z.string().nullable(),
  year: z.number().nullable(),
  month: z.number().nullable(),
  day: z.number().nullable(),
  basisOfRecord: z.string(),
  /** GBIF joins several names with a vertical bar. */
  recordedBy: z.string().nullable(),
  datasetKey: z.string(),
  license: z.string().nullable(),
  photos: z.array(photoSchema),
  /** Epoch milliseconds of the response: the access date of the citation. */
  fetchedAt: z.number(),
});
export type OccurrenceRecord = z.infer<typeof occurrenceRecordSchema>;

export function getPhotoId(photo: Photo): string {
  return `${photo.occurrenceKey}-${photo.mediaHash}`;
}

/** `isNearby` is absent for a record's own photo, and where the photo's position is unknown. */
export interface LabelledPhoto {
  photo: Photo;
  isNearby?: boolean;
}

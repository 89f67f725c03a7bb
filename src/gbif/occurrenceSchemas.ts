import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import {
  createLenientArraySchema,
  createOptionalSchema,
  optionalNumberSchema,
  optionalTextSchema,
  taxonKeySchema,
  textSchema,
} from './responseSchemas';

import { coordinatesSchema } from '~/lib/coordinates';
import type { OccurrenceRecord, Photo } from '~/lib/occurrence';

const stillImageSchema = z
  .object({
    // Not trimmed: the image service hashes the identifier as published.
    identifier: z.string().min(1),
    type: optionalTextSchema,
    format: optionalTextSchema,
    creator: optionalTextSchema,
    rightsHolder: optionalTextSchema,
    license: optionalTextSchema,
  })
  // Publishers omit the type of some images, and label some web pages as StillImage.
  .refine(({ type, format }) =>
    type === null ? format?.startsWith('image/') : type === 'StillImage' && format !== 'text/html',
  );

/** The fields of an occurrence that identify its photos. */
export const occurrenceMediaSchema = z.object({
  key: z.int(),
  media: createLenientArraySchema(stillImageSchema).catch([]),
});

export function extractPhotos({ key, media }: z.infer<typeof occurrenceMediaSchema>): Photo[] {
  return uniqBy(media, (image) => image.identifier).map((image) => ({
    occurrenceKey: key,
    mediaHash: bytesToHex(md5(utf8ToBytes(image.identifier))),
    creator: image.creator ?? image.rightsHolder,
    license: image.license,
  }));
}

export const locatedOccurrenceSchema = occurrenceMediaSchema
  .extend({
    scientificName: optionalTextSchema,
    species: optionalTextSchema,
    speciesKey: createOptionalSchema(taxonKeySchema),
    kingdom: optionalTextSchema,
    decimalLatitude: coordinatesSchema.shape.latitude,
    decimalLongitude: coordinatesSchema.shape.longitude,
    coordinateUncertaintyInMeters: optionalNumberSchema,
    eventDate: optionalTextSchema,
    year: optionalNumberSchema,
    month: optionalNumberSchema,
    day: optionalNumberSchema,
    basisOfRecord: textSchema.catch('UNKNOWN'),
    recordedBy: optionalTextSchema,
    datasetKey: textSchema,
    license: optionalTextSchema,
  })
  .transform((occurrence): OccurrenceRecord => ({
    key: occurrence.key,
    scientificName: occurrence.scientificName,
    speciesName: occurrence.species,
    speciesKey: occurrence.speciesKey,
    kingdom: occurrence.kingdom,
    coordinates: { latitude: occurrence.decimalLatitude, longitude: occurrence.decimalLongitude },
    coordinateUncertaintyMeters: occurrence.coordinateUncertaintyInMeters,
    eventDate: occurrence.eventDate,
    year: occurrence.year,
    month: occurrence.month,
    day: occurrence.day,
    basisOfRecord: occurrence.basisOfRecord,
    recordedBy: occurrence.recordedBy,
    datasetKey: occurrence.datasetKey,
    license: occurrence.license,
    photos: extractPhotos(occurrence),
    fetchedAt: Date.now(),
  }));

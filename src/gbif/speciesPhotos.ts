import { partition, uniqBy } from 'es-toolkit';

import type { GbifClient, RequestOptions } from './client';
import { extractPhotos, occurrenceMediaSchema } from './occurrenceSchemas';
import { fetchOccurrences } from './occurrenceSearch';
import { optionalNumberSchema } from './responseSchemas';
import { buildAreaParameters, buildSpeciesPhotoParameters } from './searchParameters';

import { computeDistanceMeters } from '~/lib/coordinates';
import type { Photo } from '~/lib/occurrence';
import type { SearchQuery } from '~/lib/searchQuery';

const MAX_PHOTO_COUNT = 12;

interface SpeciesPhoto {
  photo: Photo;
  isNearby: boolean;
}

const photoRecordSchema = occurrenceMediaSchema
  .extend({ decimalLatitude: optionalNumberSchema, decimalLongitude: optionalNumberSchema })
  .transform(({ decimalLatitude: latitude, decimalLongitude: longitude, ...occurrence }) => ({
    photos: extractPhotos(occurrence),
    coordinates: latitude === null || longitude === null ? null : { latitude, longitude },
  }));

/** Lists the first photo of every record before the others, which often show the same scene. */
function listPhotos(records: { photos: Photo[] }[], isNearby: boolean): SpeciesPhoto[] {
  return [
    ...records.flatMap(({ photos }) => photos.slice(0, 1)),
    ...records.flatMap(({ photos }) => photos.slice(1)),
  ].map((photo) => ({ photo, isNearby }));
}

/** Returns up to 12 photos: those inside the search circle first, then others from anywhere. */
export async function fetchSpeciesPhotos(
  client: GbifClient,
  query: SearchQuery,
  speciesKey: string,
  options: RequestOptions,
): Promise<SpeciesPhoto[]> {
  const { records: areaRecords } = await fetchOccurrences(
    client,
    { ...buildAreaParameters(query), speciesKey, mediaType: 'StillImage', limit: MAX_PHOTO_COUNT },
    photoRecordSchema,
    options,
  );
  const worldwideRecords: typeof areaRecords = [];

  function selectPhotos(): SpeciesPhoto[] {
    // The worldwide search also returns records inside the circle that the filters exclude.
    const [insideRecords, outsideRecords] = partition(
      worldwideRecords,
      ({ coordinates }) =>
        coordinates !== null &&
        computeDistanceMeters(query.searchCenter, coordinates) <= query.radiusMeters,
    );
    const photos = [
      ...listPhotos([...areaRecords, ...insideRecords], true),
      ...listPhotos(outsideRecords, false),
    ];
    return uniqBy(photos, ({ photo }) => photo.mediaHash).slice(0, MAX_PHOTO_COUNT);
  }

  // The first page suffices unless it repeats area records. The second covers every such repeat.
  const missingCount = MAX_PHOTO_COUNT - selectPhotos().length;
  const worldwidePages = [
    { offset: 0, limit: missingCount },
    { offset: missingCount, limit: Math.max(areaRecords.length, 1) },
  ];
  for (const page of worldwidePages) {
    if (selectPhotos().length === MAX_PHOTO_COUNT) break;
    const parameters = { ...buildSpeciesPhotoParameters(speciesKey), ...page };
    const response = await fetchOccurrences(client, parameters, photoRecordSchema, options);
    worldwideRecords.push(...response.records);
    if (response.isLastPage) break;
  }
  return selectPhotos();
}

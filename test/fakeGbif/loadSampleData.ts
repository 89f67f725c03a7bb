import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseCsv } from 'papaparse';
import { z } from 'zod';

import { LICENSE_URLS } from './constants';
import {
  datasetEntrySchema,
  type OccurrenceRow,
  occurrenceRowSchema,
  type PhotoCredit,
  photoCreditSchema,
  speciesEntrySchema,
} from './sampleDataSchemas';
import { buildPhotoIdentifier } from './samplePhotos';
import type { FakeMedia, FakeOccurrence, SampleData } from './types';

import { coordinatesSchema } from '~/lib/coordinates';

function parseRows(text: string): unknown {
  return parseCsv(text, { header: true, skipEmptyLines: true }).data;
}

function readDataFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    const text = readFileSync(filePath, 'utf8');
    return schema.parse(filePath.endsWith('.csv') ? parseRows(text) : JSON.parse(text));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, 3) })
        : String(error);
    throw new Error(`Cannot load the sample data file ${filePath}: ${reason}`, { cause: error });
  }
}

/** Converts "CC BY-SA 4.0" or "CC0" to the URL that GBIF returns. Other text is kept. */
function convertToLicenseUrl(license: string | undefined): string | undefined {
  return license
    ?.replace(/^CC0( 1\.0)?$/, 'http://creativecommons.org/publicdomain/zero/1.0/')
    .replace(
      /^CC (BY[A-Z-]*) (\d\.\d)$/,
      (_, terms: string, version: string) =>
        `http://creativecommons.org/licenses/${terms.toLowerCase()}/${version}/`,
    );
}

function createMedia(fileName: string, credits: PhotoCredit[]): FakeMedia {
  const credit = credits.find(({ file }) => file === fileName);
  return {
    type: 'StillImage',
    format: 'image/jpeg',
    identifier: buildPhotoIdentifier(fileName),
    references: credit?.sourceUrl,
    creator: credit?.author,
    license: convertToLicenseUrl(credit?.license),
  };
}

function createOccurrence(row: OccurrenceRow, credits: PhotoCredit[]): FakeOccurrence {
  const {
    gbifID,
    speciesKey,
    eventDate,
    decimalLatitude,
    decimalLongitude,
    coordinateUncertaintyInMeters,
    basisOfRecord,
    recordedBy,
    datasetKey,
    license,
    photoFile,
    ...identification
  } = row;
  return {
    key: gbifID,
    speciesKey,
    identification,
    eventDate,
    latitude: decimalLatitude,
    longitude: decimalLongitude,
    coordinateUncertaintyInMeters,
    occurrenceStatus: 'PRESENT',
    basisOfRecord,
    recordedBy,
    datasetKey,
    license: LICENSE_URLS[license],
    media: photoFile ? [createMedia(photoFile, credits)] : [],
  };
}

/**
 * Reads default-location.json, occurrences.csv, species.json, datasets.json and the optional
 * photos/credits.json. Throws an error that names the file when one is missing or malformed.
 */
export function loadSampleData(directory: string): SampleData {
  const resolveFile = (fileName: string) => path.resolve(directory, fileName);
  const rows = readDataFile(resolveFile('occurrences.csv'), occurrenceRowSchema.array());
  const species = readDataFile(resolveFile('species.json'), speciesEntrySchema.array());
  const creditsPath = resolveFile('photos/credits.json');
  const credits = existsSync(creditsPath)
    ? readDataFile(creditsPath, photoCreditSchema.array())
    : [];

  // The format stores these two species attributes on the records.
  const rowBySpeciesKey = new Map(rows.map((row) => [row.speciesKey, row]));
  return {
    defaultLocation: readDataFile(resolveFile('default-location.json'), coordinatesSchema),
    occurrences: rows.map((row) => createOccurrence(row, credits)),
    species: species.map((entry) => ({
      ...entry,
      scientificName: entry.scientificName ?? entry.canonicalName,
      higherTaxonKeys: rowBySpeciesKey.get(entry.speciesKey)?.higherTaxonKeys,
      iucnRedListCategory: rowBySpeciesKey.get(entry.speciesKey)?.iucnRedListCategory,
    })),
    datasets: readDataFile(resolveFile('datasets.json'), datasetEntrySchema.array()),
  };
}

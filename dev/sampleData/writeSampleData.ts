import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findKey, omit, range } from 'es-toolkit';
import { unparse as formatCsv } from 'papaparse';

import { KINGDOM_KEYS, LICENSE_URLS } from '../../test/fakeGbif/constants';
import { interpretEventDate } from '../../test/fakeGbif/eventDate';
import { getPhotoFileName } from '../../test/fakeGbif/samplePhotos';
import type { FakeOccurrence, FakeSpecies } from '../../test/fakeGbif/types';

import { drawIllustration } from './illustrations';
import { buildPhotoFileName, createSamplePhoto, PHOTO_VARIANT_COUNT } from './photos';
import { createSampleSpecies } from './species';

import { createSampleData } from './index';

function createOccurrenceRow(occurrence: FakeOccurrence, species: Partial<FakeSpecies> = {}) {
  const { year, month, day } = interpretEventDate(occurrence.eventDate);
  const kingdomKey = KINGDOM_KEYS[species.kingdom ?? '']?.backbone;
  const photoIdentifier = occurrence.media[0]?.identifier;
  return {
    gbifID: occurrence.key,
    scientificName: species.scientificName,
    species: species.canonicalName,
    kingdom: species.kingdom,
    phylum: species.phylum,
    class: species.class,
    order: species.order,
    family: species.family,
    genus: species.genus,
    taxonRank: 'SPECIES',
    taxonKey: occurrence.speciesKey,
    speciesKey: occurrence.speciesKey,
    higherTaxonKeys: [kingdomKey, ...(species.higherTaxonKeys ?? [])].join(';'),
    iucnRedListCategory: species.iucnRedListCategory,
    eventDate: occurrence.eventDate,
    year,
    month,
    day,
    decimalLatitude: occurrence.latitude,
    decimalLongitude: occurrence.longitude,
    coordinateUncertaintyInMeters: occurrence.coordinateUncertaintyInMeters,
    basisOfRecord: occurrence.basisOfRecord,
    recordedBy: occurrence.recordedBy,
    datasetKey: occurrence.datasetKey,
    license: findKey(LICENSE_URLS, (url) => url === occurrence.license),
    photoFile: photoIdentifier && getPhotoFileName(photoIdentifier),
  };
}

function writeJson(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

function writePhotos(photoDirectory: string): void {
  mkdirSync(photoDirectory, { recursive: true });
  const credits = [];
  for (const species of createSampleSpecies()) {
    const { canonicalName } = species.taxon;
    for (const variantIndex of range(PHOTO_VARIANT_COUNT)) {
      const photo = createSamplePhoto(canonicalName, variantIndex);
      if (!photo) continue;
      const file = buildPhotoFileName(canonicalName, variantIndex);
      writeFileSync(path.join(photoDirectory, file), drawIllustration(species, variantIndex));
      credits.push({ file, author: photo.creator, license: photo.license });
    }
  }
  writeJson(path.join(photoDirectory, 'credits.json'), credits);
}

/** Writes the generated data and its illustrations in the format that loadSampleData reads. */
export function writeSampleData(outputDirectory: string): void {
  const { defaultLocation, occurrences, species, datasets } = createSampleData();
  const rows = occurrences.map((occurrence) =>
    createOccurrenceRow(
      occurrence,
      species.find(({ speciesKey }) => speciesKey === occurrence.speciesKey),
    ),
  );
  writePhotos(path.join(outputDirectory, 'photos'));
  writeFileSync(path.join(outputDirectory, 'occurrences.csv'), formatCsv(rows));
  writeJson(
    path.join(outputDirectory, 'species.json'),
    species.map((item) => omit(item, ['higherTaxonKeys', 'iucnRedListCategory'])),
  );
  writeJson(path.join(outputDirectory, 'datasets.json'), datasets);
  writeJson(path.join(outputDirectory, 'default-location.json'), defaultLocation);
}

import { range } from 'es-toolkit';

import { buildDataset, buildMedia, buildOccurrence, buildSpecies } from '../fakeGbif';

export const TRIP_SPECIES_KEYS = { tit: 201, robin: 203, jay: 202, tortoise: 204, oak: 205 };
const MUSEUM_DATASET_KEY = '00000000-0000-4000-8000-000000000002';
const TESTUDINES_KEY = 11418114;

/** The Species rows at the default settings. The robin and the jay tie, in reverse key order. */
export const TRIP_LABELS = {
  tit: 'Great Tit, Parus major, 4 records',
  robin: 'European Robin, Erithacus rubecula, 3 records',
  jay: 'Eurasian Jay, Garrulus glandarius, 3 records',
  tortoise: "Hermann's Tortoise, Testudo hermanni, Vulnerable, 2 records",
  oak: 'Quercus robur, 1 record',
};

function buildNames(language: string, ...names: string[]) {
  return names.map((vernacularName) => ({ language, vernacularName }));
}

function buildRecords(count: number, speciesKey: number, eventDate: string, media = {}) {
  return range(count).map(() =>
    buildOccurrence({ speciesKey, eventDate, media: [buildMedia(media)] }),
  );
}

/**
 * Five species at the default location. The jay's photos are not Creative Commons, and the oak is
 * a museum specimen without a photo or a common name.
 */
export function createTripArea() {
  const { tit, robin, jay, tortoise, oak } = TRIP_SPECIES_KEYS;
  return {
    species: [
      buildSpecies({
        speciesKey: tit,
        canonicalName: 'Parus major',
        family: 'Paridae',
        vernacularNames: [
          ...buildNames('eng', 'Great Tit', 'Great Tit', 'Oxeye'),
          ...buildNames('cat', 'Mallerenga carbonera comú'),
        ],
      }),
      buildSpecies({
        speciesKey: robin,
        canonicalName: 'Erithacus rubecula',
        vernacularNames: buildNames('eng', 'European Robin'),
      }),
      buildSpecies({
        speciesKey: jay,
        canonicalName: 'Garrulus glandarius',
        vernacularNames: buildNames('eng', 'Eurasian Jay'),
      }),
      buildSpecies({
        speciesKey: tortoise,
        canonicalName: 'Testudo hermanni',
        family: 'Testudinidae',
        higherTaxonKeys: [TESTUDINES_KEY],
        iucnRedListCategory: 'VU',
        vernacularNames: buildNames('eng', "Hermann's Tortoise"),
      }),
      buildSpecies({ speciesKey: oak, canonicalName: 'Quercus robur', kingdom: 'Plantae' }),
    ],
    datasets: [buildDataset(), buildDataset({ key: MUSEUM_DATASET_KEY, title: 'Herbarium' })],
    occurrences: [
      ...buildRecords(3, tit, '2026-05-20', { creator: 'Tit photographer' }),
      ...buildRecords(1, tit, '2027-01-02', { creator: 'Tit photographer' }),
      ...buildRecords(3, robin, '2010-05-03'),
      ...buildRecords(3, jay, '2026-10-01', { creator: 'Jay photographer', license: '© Jay' }),
      ...buildRecords(2, tortoise, '2020-05-15'),
      buildOccurrence({
        speciesKey: oak,
        eventDate: '1950-07-01',
        basisOfRecord: 'PRESERVED_SPECIMEN',
        datasetKey: MUSEUM_DATASET_KEY,
      }),
    ],
  };
}

/** Species "Genus001 alpha" and so on. Each has two photo records, and the last has one. */
export function createSpeciesRichArea(speciesCount: number) {
  const species = range(1, speciesCount + 1).map((rank) =>
    buildSpecies({
      speciesKey: 1_000 + rank,
      canonicalName: `Genus${String(rank).padStart(3, '0')} alpha`,
    }),
  );
  return {
    species,
    datasets: [buildDataset()],
    occurrences: species.flatMap(({ speciesKey }, index) =>
      buildRecords(index < speciesCount - 1 ? 2 : 1, speciesKey, '2026-05-20'),
    ),
  };
}

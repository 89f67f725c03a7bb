import { range } from 'es-toolkit';

import {
  buildDataset,
  buildMedia,
  buildOccurrence,
  buildOccurrences,
  buildSpecies,
  DEFAULT_LOCATION,
} from '../fakeGbif';

const METERS_PER_LATITUDE_DEGREE = 111_195.08;

export const SPECIES_KEYS = { sparrow: 101, blackbird: 102, daisy: 103, agaric: 104, oak: 105 };

/** The labels of the Species rows at the default settings and location. */
export const SMALL_AREA_LABELS = [
  'House Sparrow, Passer domesticus, 4 records',
  'Blackbird, Turdus merula, 3 records',
  'Daisy, Bellis perennis, 2 records',
  'Fly Agaric, Amanita muscaria, 1 record',
];

/** Returns the coordinates `distanceMeters` north of the default location. */
export function offsetNorth(distanceMeters: number) {
  const latitude = DEFAULT_LOCATION.latitude + distanceMeters / METERS_PER_LATITUDE_DEGREE;
  return { ...DEFAULT_LOCATION, latitude };
}

function buildNamedSpecies(speciesKey, canonicalName, kingdom, namesByLanguage) {
  const vernacularNames = Object.entries(namesByLanguage).map(([language, vernacularName]) => ({
    language,
    vernacularName,
  }));
  return buildSpecies({ speciesKey, canonicalName, kingdom, vernacularNames });
}

/** Four species with distinct counts 200 m from the default location, and an oak 3 km from it. */
export function createSmallArea() {
  const { sparrow, blackbird, daisy, agaric, oak } = SPECIES_KEYS;
  const buildRecords = (count, speciesKey, distanceMeters = 200) =>
    range(count).map(() =>
      buildOccurrence({ speciesKey, ...offsetNorth(distanceMeters), media: [buildMedia()] }),
    );
  return {
    species: [
      buildNamedSpecies(sparrow, 'Passer domesticus', 'Animalia', {
        eng: 'House Sparrow',
        spa: 'Gorrión común',
      }),
      buildNamedSpecies(blackbird, 'Turdus merula', 'Animalia', { eng: 'Blackbird' }),
      buildNamedSpecies(daisy, 'Bellis perennis', 'Plantae', { eng: 'Daisy', spa: 'Margarita' }),
      buildNamedSpecies(agaric, 'Amanita muscaria', 'Fungi', { eng: 'Fly Agaric' }),
      buildNamedSpecies(oak, 'Quercus robur', 'Plantae', { eng: 'Oak' }),
    ],
    datasets: [buildDataset()],
    occurrences: [
      ...buildRecords(4, sparrow),
      ...buildRecords(3, blackbird),
      ...buildRecords(2, daisy),
      ...buildRecords(1, agaric),
      ...buildRecords(5, oak, 3_000),
    ],
  };
}

/** One species an entry, with keys 1001, 1002, ... and `count` records at the default location. */
export function createRankedArea(entries: [canonicalName: string, count: number][]) {
  const species = entries.map(([canonicalName], index) =>
    buildSpecies({ speciesKey: 1_001 + index, canonicalName }),
  );
  return {
    species,
    occurrences: species.flatMap(({ speciesKey }, index) =>
      buildOccurrences(entries[index][1], { speciesKey }),
    ),
  };
}

/** Photo records of the default species, on days 25, 15 and 5 of September 2026 and earlier. */
export function createPhotoArea(recordCount: number) {
  return {
    occurrences: range(recordCount).map((index) => {
      const date = new Date(Date.UTC(2026, 8 - Math.floor(index / 3), 25 - (index % 3) * 10));
      return buildOccurrence({ eventDate: date.toISOString().slice(0, 10), media: [buildMedia()] });
    }),
  };
}

import { LICENSE_URLS } from './constants';
import type { FakeDataset, FakeMedia, FakeOccurrence, FakeSpecies } from './types';

import type { Coordinates } from '~/lib/coordinates';

/** The position of a default occurrence, of the default location fix and of the sample data. */
export const DEFAULT_LOCATION: Coordinates = { latitude: 43.7696, longitude: 11.2558 };

const DEFAULT_SPECIES_KEY = 5231190;
const DEFAULT_DATASET_KEY = '00000000-0000-4000-8000-000000000001';

// Real occurrence keys exceed 2^32.
let nextOccurrenceKey = 6_000_000_001;
let nextMediaNumber = 1;

/** Defaults to the house sparrow. scientificName and genus follow canonicalName. */
export function buildSpecies(overrides: Partial<FakeSpecies> = {}): FakeSpecies {
  const canonicalName = overrides.canonicalName ?? 'Passer domesticus';
  const isAnimal = (overrides.kingdom ?? 'Animalia') === 'Animalia';
  return {
    speciesKey: DEFAULT_SPECIES_KEY,
    canonicalName,
    scientificName: `${canonicalName} (Linnaeus, 1758)`,
    kingdom: 'Animalia',
    family: 'Passeridae',
    genus: canonicalName.split(' ')[0],
    higherTaxonKeys: isAnimal ? [212] : [],
    iucnRedListCategory: 'LC',
    vernacularNames: overrides.canonicalName
      ? []
      : [{ vernacularName: 'House Sparrow', language: 'eng' }],
    ...overrides,
  };
}

export function buildDataset(overrides: Partial<FakeDataset> = {}): FakeDataset {
  const key = overrides.key ?? DEFAULT_DATASET_KEY;
  return {
    key,
    title: 'Sample observations',
    description: '<p>Observations for tests.</p>',
    doi: `10.5072/${key}`,
    license: LICENSE_URLS.CC_BY_4_0,
    publishingOrganizationKey: `publisher-of-${key}`,
    publishingOrganizationTitle: 'Sample publisher',
    ...overrides,
  };
}

/** Defaults to a still image with a unique identifier. */
export function buildMedia(overrides: FakeMedia = {}): FakeMedia {
  return {
    type: 'StillImage',
    format: 'image/jpeg',
    identifier: `https://photos.example.org/${nextMediaNumber++}.jpg`,
    creator: 'Sample photographer',
    license: 'http://creativecommons.org/licenses/by/4.0/',
    ...overrides,
  };
}

/** Defaults to a unique key, no media, and the default species, dataset and location. */
export function buildOccurrence(overrides: Partial<FakeOccurrence> = {}): FakeOccurrence {
  return {
    key: nextOccurrenceKey++,
    speciesKey: DEFAULT_SPECIES_KEY,
    ...DEFAULT_LOCATION,
    eventDate: '2024-05-12',
    occurrenceStatus: 'PRESENT',
    basisOfRecord: 'HUMAN_OBSERVATION',
    recordedBy: 'Sample observer',
    datasetKey: DEFAULT_DATASET_KEY,
    license: LICENSE_URLS.CC_BY_4_0,
    media: [],
    ...overrides,
  };
}

export function buildOccurrences(
  count: number,
  overrides: Partial<FakeOccurrence> = {},
): FakeOccurrence[] {
  return Array.from({ length: count }, () => buildOccurrence(overrides));
}

import type { QueryParameters } from './client';

import { formatDegrees } from '~/lib/coordinates';
import type {
  AnimalGroup,
  Group,
  SearchCircle,
  SearchFilters,
  SearchQuery,
} from '~/lib/searchQuery';

export const BACKBONE_CHECKLIST_KEY = 'd7dddbf4-2cf0-4f39-9b2a-bb099caae36c';

const KINGDOM_KEYS: Record<Group, string[]> = {
  all: [],
  animals: ['1'],
  plants: ['6'],
  fungi: ['5'],
};

const ANIMAL_GROUP_KEYS: Record<AnimalGroup, string[]> = {
  birds: ['212'],
  mammals: ['359'],
  insects: ['216'],
  arachnids: ['367'],
  // The backbone has no class Reptilia: these are Squamata, Testudines and Crocodylia.
  reptiles: ['11592253', '11418114', '11493978'],
  amphibians: ['131'],
  molluscs: ['52'],
};

/** GBIF includes records of absence unless occurrenceStatus excludes them. */
const PRESENCE_PARAMETERS = { occurrenceStatus: 'PRESENT', checklistKey: BACKBONE_CHECKLIST_KEY };

/** Returns the backbone keys of the narrowest selected taxa, or [] for all life. */
export function getTaxonKeys(group: Group, animalGroup: AnimalGroup | null): string[] {
  return group === 'animals' && animalGroup ? ANIMAL_GROUP_KEYS[animalGroup] : KINGDOM_KEYS[group];
}

export function formatYearRange(yearRange: SearchFilters['yearRange']): string | undefined {
  return yearRange ? `${yearRange.from},${yearRange.to}` : undefined;
}

/** Selects the located records of a group that pass the filters, anywhere in the world. */
export function buildFilterParameters(group: Group, filters: SearchFilters): QueryParameters {
  const { animalGroup, months, yearRange, redListCategories, basisOfRecord } = filters;
  return {
    hasCoordinate: true,
    hasGeospatialIssue: false,
    ...PRESENCE_PARAMETERS,
    kingdomKey: KINGDOM_KEYS[group],
    taxonKey: animalGroup ? getTaxonKeys(group, animalGroup) : undefined,
    month: months,
    year: formatYearRange(yearRange),
    iucnRedListCategory: redListCategories,
    basisOfRecord,
  };
}

export function formatGeoDistance({ searchCenter, radiusMeters }: SearchCircle): string {
  const { latitude, longitude } = searchCenter;
  return `${formatDegrees(latitude)},${formatDegrees(longitude)},${radiusMeters}m`;
}

export function buildAreaParameters(query: SearchQuery): QueryParameters {
  return {
    geoDistance: formatGeoDistance(query),
    ...buildFilterParameters(query.group, query.filters),
  };
}

/** Selects photos of a species worldwide. Observations show the organism, not a museum label. */
export function buildSpeciesPhotoParameters(speciesKey: string): QueryParameters {
  return {
    speciesKey,
    mediaType: 'StillImage',
    basisOfRecord: 'HUMAN_OBSERVATION',
    ...PRESENCE_PARAMETERS,
  };
}

import { KINGDOM_KEYS } from './constants';
import { type EventDateFields, interpretEventDate } from './eventDate';
import type { FakeOccurrence, FakeSpecies } from './types';

export type Checklist = 'backbone' | 'col';

interface TaxonKeys {
  kingdomKey?: string;
  speciesKey?: string;
  /** Every key that the taxonKey parameter matches. */
  lineageKeys: string[];
}

/** An occurrence with the values that GBIF derives when it indexes a record. */
export interface IndexedOccurrence {
  occurrence: FakeOccurrence;
  taxon: Partial<FakeSpecies> & FakeOccurrence['identification'];
  taxonKeys: Record<Checklist, TaxonKeys>;
  date: EventDateFields;
  isPresent: boolean;
}

type Key = string | number | undefined;

function createTaxonKeys(kingdomKey: Key, speciesKey: Key, otherKeys: Key[] = []): TaxonKeys {
  return {
    kingdomKey: kingdomKey?.toString(),
    speciesKey: speciesKey?.toString(),
    lineageKeys: [kingdomKey, speciesKey, ...otherKeys]
      .filter((key) => key !== undefined)
      .map(String),
  };
}

function indexOccurrence(occurrence: FakeOccurrence, species?: FakeSpecies): IndexedOccurrence {
  const taxon = { ...species, ...occurrence.identification };
  const kingdomKeys = KINGDOM_KEYS[taxon.kingdom ?? ''];
  return {
    occurrence,
    taxon,
    taxonKeys: {
      backbone: createTaxonKeys(kingdomKeys?.backbone, occurrence.speciesKey, [
        taxon.taxonKey,
        ...(taxon.higherTaxonKeys ?? []),
      ]),
      col: createTaxonKeys(kingdomKeys?.col, taxon.colKey),
    },
    date: interpretEventDate(occurrence.eventDate),
    isPresent: ['PRESENT', 'DETECTED'].includes(occurrence.occurrenceStatus),
  };
}

/** Year descending, month ASCENDING, key ascending. A missing value sorts last; the day is unused. */
function compareInSearchOrder(left: IndexedOccurrence, right: IndexedOccurrence): number {
  return (
    (right.date.year ?? 0) - (left.date.year ?? 0) ||
    (left.date.month ?? 13) - (right.date.month ?? 13) ||
    left.occurrence.key - right.occurrence.key
  );
}

/** Returns the occurrences in GBIF's fixed sort order. */
export function createOccurrenceIndex(
  occurrences: FakeOccurrence[],
  species: FakeSpecies[],
): IndexedOccurrence[] {
  const speciesByKey = new Map<Key, FakeSpecies>(species.map((item) => [item.speciesKey, item]));
  return occurrences
    .map((occurrence) => indexOccurrence(occurrence, speciesByKey.get(occurrence.speciesKey)))
    .sort(compareInSearchOrder);
}

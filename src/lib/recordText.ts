import { capitalize, lowerCase } from 'es-toolkit';

import { formatIsoDate } from './dates';
import type { OccurrenceRecord } from './occurrence';

/** Converts names joined by a vertical bar to a comma-separated list. Null when there is none. */
export function formatRecordedBy(recordedBy: string | null): string | null {
  const names = (recordedBy ?? '').split('|').map((name) => name.trim());
  return names.filter(Boolean).join(', ') || null;
}

/** Converts an enum value without a translation: MATERIAL_CITATION gives "Material citation". */
export function formatEnumValue(value: string): string {
  return capitalize(lowerCase(value));
}

/** The citation is English in every app language. Its access date is the record's fetch date. */
export function buildCitation(record: OccurrenceRecord, datasetTitle: string): string {
  const name = record.scientificName ?? record.speciesName ?? 'Unidentified organism';
  const accessDate = formatIsoDate(record.fetchedAt);
  return `${name}. Occurrence ${record.key}, dataset ${datasetTitle}, accessed ${accessDate} via the open biodiversity database.`;
}

/** Returns the binomial, or the name of a record that is identified above species rank. */
export function getRecordName(record: OccurrenceRecord): string | null {
  return record.speciesName ?? record.scientificName;
}

import type { Coordinates } from '~/lib/coordinates';
import type { OccurrenceRecord } from '~/lib/occurrence';

export function buildRecord(
  key: number,
  coordinates: Coordinates,
  kingdom: string | null = 'Animalia',
): OccurrenceRecord {
  return {
    key,
    coordinates,
    kingdom,
    scientificName: null,
    speciesName: null,
    speciesKey: null,
    coordinateUncertaintyMeters: null,
    eventDate: null,
    year: null,
    month: null,
    day: null,
    basisOfRecord: 'HUMAN_OBSERVATION',
    recordedBy: null,
    datasetKey: 'dataset',
    license: null,
    photos: [],
    fetchedAt: 0,
  };
}

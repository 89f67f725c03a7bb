import { BACKBONE_CHECKLIST_KEY, COL_CHECKLIST_KEY } from './constants';
import type { Checklist, IndexedOccurrence } from './occurrenceIndex';
import { getAuthorship, serializeHigherTaxa } from './serializeTaxon';

function getTaxonRank({ occurrence, taxon }: IndexedOccurrence): string | undefined {
  return taxon.taxonRank ?? (occurrence.speciesKey === undefined ? undefined : 'SPECIES');
}

/** The fake has no keys for phylum to genus, so these ranks carry a synthetic key. */
function serializeLineage({ taxon, taxonKeys }: IndexedOccurrence, checklist: Checklist) {
  const { kingdomKey, speciesKey } = taxonKeys[checklist];
  const intermediateTaxa = (['phylum', 'class', 'order', 'family', 'genus'] as const).map(
    (rank) => ({ key: `${rank}-${taxon[rank]}`, name: taxon[rank], rank: rank.toUpperCase() }),
  );
  return [
    { key: kingdomKey, name: taxon.kingdom, rank: 'KINGDOM' },
    ...intermediateTaxa,
    { key: speciesKey, name: taxon.canonicalName, rank: 'SPECIES' },
  ].filter(({ key, name }) => key && name);
}

function serializeClassification(record: IndexedOccurrence, checklist: Checklist, key?: string) {
  if (key === undefined) return undefined;
  const { taxon } = record;
  const usage = {
    key,
    name: taxon.scientificName,
    rank: getTaxonRank(record),
    authorship: getAuthorship(taxon),
  };
  return {
    usage,
    acceptedUsage: usage,
    taxonomicStatus: 'ACCEPTED',
    classification: serializeLineage(record, checklist),
    iucnRedListCategoryCode: taxon.iucnRedListCategory,
    issues: [],
  };
}

/** JSON.stringify drops the undefined values: GBIF omits a missing value and never sends null. */
export function serializeOccurrence(record: IndexedOccurrence) {
  const { occurrence, taxon, date } = record;
  const taxonKey = taxon.taxonKey ?? occurrence.speciesKey;
  return {
    key: occurrence.key,
    datasetKey: occurrence.datasetKey,
    basisOfRecord: occurrence.basisOfRecord,
    occurrenceStatus: occurrence.occurrenceStatus,
    classifications: {
      [COL_CHECKLIST_KEY]: serializeClassification(record, 'col', taxon.colKey),
      [BACKBONE_CHECKLIST_KEY]: serializeClassification(record, 'backbone', taxonKey?.toString()),
    },
    taxonKey,
    speciesKey: occurrence.speciesKey,
    acceptedTaxonKey: taxonKey,
    scientificName: taxon.scientificName,
    scientificNameAuthorship: getAuthorship(taxon),
    acceptedScientificName: taxon.scientificName,
    ...serializeHigherTaxa(taxon),
    species: taxon.canonicalName,
    taxonRank: getTaxonRank(record),
    iucnRedListCategory: taxon.iucnRedListCategory,
    decimalLatitude: occurrence.latitude,
    decimalLongitude: occurrence.longitude,
    coordinateUncertaintyInMeters: occurrence.coordinateUncertaintyInMeters,
    year: date.year,
    month: date.month,
    day: date.day,
    eventDate: occurrence.eventDate,
    startDayOfYear: date.startDayOfYear,
    endDayOfYear: date.endDayOfYear,
    issues: occurrence.hasGeospatialIssue ? ['COUNTRY_COORDINATE_MISMATCH'] : [],
    license: occurrence.license,
    media: occurrence.media,
    recordedBy: occurrence.recordedBy,
    gbifID: String(occurrence.key),
  };
}

import { BACKBONE_CHECKLIST_KEY, KINGDOM_KEYS } from './constants';
import type { FakeSpecies, FakeTaxon } from './types';

export function getAuthorship({ scientificName, canonicalName }: Partial<FakeSpecies>) {
  if (!canonicalName || !scientificName?.startsWith(canonicalName)) return undefined;
  return scientificName.slice(canonicalName.length).trim();
}

export function serializeHigherTaxa(taxon: FakeTaxon) {
  return {
    kingdom: taxon.kingdom,
    phylum: taxon.phylum,
    class: taxon.class,
    order: taxon.order,
    family: taxon.family,
    genus: taxon.genus,
    kingdomKey: KINGDOM_KEYS[taxon.kingdom ?? '']?.backbone,
  };
}

export function serializeSpecies(species: FakeSpecies) {
  return {
    key: species.speciesKey,
    nubKey: species.speciesKey,
    taxonID: `gbif:${species.speciesKey}`,
    ...serializeHigherTaxa(species),
    species: species.canonicalName,
    speciesKey: species.speciesKey,
    datasetKey: BACKBONE_CHECKLIST_KEY,
    scientificName: species.scientificName,
    canonicalName: species.canonicalName,
    authorship: getAuthorship(species) ?? '',
    nameType: 'SCIENTIFIC',
    rank: 'SPECIES',
    taxonomicStatus: 'ACCEPTED',
  };
}

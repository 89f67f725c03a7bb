import type { ChecklistRow } from '~/lib/checklist';

export function buildChecklistRow(overrides: Partial<ChecklistRow> = {}): ChecklistRow {
  return {
    commonName: 'Great Tit',
    scientificName: 'Parus major',
    family: 'Paridae',
    redListCategory: 'LC',
    count: 1234,
    sourceUrl: 'https://www.gbif.org/species/9515886',
    photo: null,
    ...overrides,
  };
}

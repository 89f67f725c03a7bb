import { parse as parseCsv } from 'papaparse';
import { z } from 'zod';

import type { FakeSpecies, FakeTaxon } from '../../test/fakeGbif/types';

import { SPECIES_TABLE } from './speciesTable';

const NAME_LANGUAGES = ['eng', 'spa', 'fra', 'deu', 'por', 'nld'] as const;

const TAXONOMY_BY_CLASS: Record<string, FakeTaxon> = {
  Aves: { kingdom: 'Animalia', phylum: 'Chordata', higherTaxonKeys: [212] },
  Mammalia: { kingdom: 'Animalia', phylum: 'Chordata', higherTaxonKeys: [359] },
  Testudines: { kingdom: 'Animalia', phylum: 'Chordata', higherTaxonKeys: [11418114] },
  Squamata: { kingdom: 'Animalia', phylum: 'Chordata', higherTaxonKeys: [11592253] },
  Amphibia: { kingdom: 'Animalia', phylum: 'Chordata', higherTaxonKeys: [131] },
  Insecta: { kingdom: 'Animalia', phylum: 'Arthropoda', higherTaxonKeys: [216] },
  Arachnida: { kingdom: 'Animalia', phylum: 'Arthropoda', higherTaxonKeys: [367] },
  Gastropoda: { kingdom: 'Animalia', phylum: 'Mollusca', higherTaxonKeys: [52] },
  Magnoliopsida: { kingdom: 'Plantae', phylum: 'Tracheophyta' },
  Liliopsida: { kingdom: 'Plantae', phylum: 'Tracheophyta' },
  Pinopsida: { kingdom: 'Plantae', phylum: 'Tracheophyta' },
  Agaricomycetes: { kingdom: 'Fungi', phylum: 'Basidiomycota' },
  Lecanoromycetes: { kingdom: 'Fungi', phylum: 'Ascomycota' },
};

const habitatSchema = z.enum(['garden', 'meadow', 'river', 'woodland']);
export type Habitat = z.infer<typeof habitatSchema>;

const speciesRowSchema = z
  .object({
    speciesKey: z.coerce.number(),
    canonicalName: z.string(),
    authorship: z.string(),
    class: z.enum(Object.keys(TAXONOMY_BY_CLASS)),
    order: z.string(),
    family: z.string(),
    redList: z.string(),
    months: z.string(),
    abundance: z.coerce.number(),
    habitat: habitatSchema,
  })
  .catchall(z.string());

/** A species with the attributes that determine where and when it is recorded. */
export interface SampleSpecies {
  taxon: FakeSpecies;
  habitat: Habitat;
  abundance: number;
  /** The months of the season in order. A season can continue into the next year. */
  months: number[];
}

function parseMonthRange(monthRange: string): number[] {
  const [firstMonth = 1, lastMonth = 12] = monthRange.split('-').map(Number);
  const monthCount = ((lastMonth - firstMonth + 12) % 12) + 1;
  return Array.from({ length: monthCount }, (_, index) => ((firstMonth - 1 + index) % 12) + 1);
}

function createTaxon(row: z.infer<typeof speciesRowSchema>): FakeSpecies {
  const vernacularNames = NAME_LANGUAGES.flatMap((language) => {
    const [mainName, ...otherNames] = row[language] ? row[language].split(';') : [];
    // The app shows the most frequent name, so the main name outnumbers the others.
    const names = mainName ? [mainName, mainName, ...otherNames] : [];
    return names.map((vernacularName) => ({ vernacularName, language, source: 'model-written' }));
  });
  return {
    speciesKey: row.speciesKey,
    canonicalName: row.canonicalName,
    scientificName: `${row.canonicalName} ${row.authorship}`,
    ...TAXONOMY_BY_CLASS[row.class],
    class: row.class,
    order: row.order || undefined,
    family: row.family,
    genus: row.canonicalName.split(' ')[0],
    iucnRedListCategory: row.redList,
    vernacularNames,
  };
}

export function createSampleSpecies(): SampleSpecies[] {
  const { data } = parseCsv(SPECIES_TABLE.trim(), { header: true, delimiter: '|' });
  return speciesRowSchema
    .array()
    .parse(data)
    .map((row) => ({
      taxon: createTaxon(row),
      habitat: row.habitat,
      abundance: row.abundance,
      months: parseMonthRange(row.months),
    }));
}

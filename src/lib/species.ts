import { z } from 'zod';

import { photoSchema } from './occurrence';
import type { Group } from './searchQuery';

export const RED_LIST_CATEGORIES = ['EX', 'EW', 'CR', 'EN', 'VU', 'NT', 'LC', 'DD'] as const;
export type RedListCategory = (typeof RED_LIST_CATEGORIES)[number];

/** "Vulnerable or worse" on the global IUCN Red List. */
export const THREATENED_CATEGORIES: RedListCategory[] = ['EX', 'EW', 'CR', 'EN', 'VU'];

export const speciesTaxonSchema = z.object({
  /** The key in GBIF's backbone taxonomy. */
  speciesKey: z.string(),
  /** The accepted binomial, without authorship. */
  canonicalName: z.string(),
  authorship: z.string().nullable(),
  kingdom: z.string().nullable(),
  family: z.string().nullable(),
});
export type SpeciesTaxon = z.infer<typeof speciesTaxonSchema>;

/** What is known about a species independently of the search area. */
export const speciesProfileSchema = speciesTaxonSchema.extend({
  /** Null when the species is not evaluated. */
  redListCategory: z.enum(RED_LIST_CATEGORIES).nullable(),
  /** The key in the Catalogue of Life, which the species page on gbif.org uses. */
  colTaxonKey: z.string().nullable(),
  photo: photoSchema.nullable(),
});
export type SpeciesProfile = z.infer<typeof speciesProfileSchema>;

/** Display names by ISO 639-2/T language code, most used first. */
export const commonNamesSchema = z.record(z.string(), z.array(z.string()));
export type CommonNames = z.infer<typeof commonNamesSchema>;

export const speciesStatisticsSchema = z.object({
  recordCount: z.number(),
  /** Record counts from January (index 0) to December. */
  monthCounts: z.array(z.number()).length(12),
});
export type SpeciesStatistics = z.infer<typeof speciesStatisticsSchema>;

/** One result of a name search, with its record count in the search area. */
export const speciesMatchSchema = speciesTaxonSchema.extend({
  commonNames: commonNamesSchema,
  count: z.number(),
});
export type SpeciesMatch = z.infer<typeof speciesMatchSchema>;

const GROUP_BY_KINGDOM = new Map<string | null | undefined, Group>([
  ['Animalia', 'animals'],
  ['Plantae', 'plants'],
  ['Fungi', 'fungi'],
]);

/** Returns 'all' for a missing kingdom and for one without its own group, such as Bacteria. */
export function getKingdomGroup(kingdom: string | null | undefined): Group {
  return GROUP_BY_KINGDOM.get(kingdom) ?? 'all';
}

export function isThreatened(category: RedListCategory): boolean {
  return THREATENED_CATEGORIES.includes(category);
}

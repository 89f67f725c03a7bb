import { z } from 'zod';

import { extractPhotos, occurrenceMediaSchema } from './occurrenceSchemas';
import {
  createLenientArraySchema,
  createOptionalSchema,
  optionalTextSchema,
  taxonKeySchema,
  textSchema,
} from './responseSchemas';
import { BACKBONE_CHECKLIST_KEY } from './searchParameters';

import { RED_LIST_CATEGORIES, type SpeciesProfile, type SpeciesTaxon } from '~/lib/species';

const COL_CHECKLIST_KEY = '7ddf754f-d193-4cc9-b351-99906754a03b';

/** NE (not evaluated) becomes null. */
export const redListCategorySchema = createOptionalSchema(z.enum(RED_LIST_CATEGORIES));

export const vernacularNamesSchema = createLenientArraySchema(
  z.object({ vernacularName: textSchema, language: textSchema }),
);

/** A taxon as the Species API returns it. */
export const nameUsageSchema = z.object({
  key: taxonKeySchema,
  scientificName: textSchema,
  canonicalName: optionalTextSchema,
  authorship: optionalTextSchema,
  kingdom: optionalTextSchema,
  family: optionalTextSchema,
});

function extractAuthorship(scientificName: string | null | undefined, canonicalName: string) {
  const prefix = `${canonicalName} `;
  return scientificName?.startsWith(prefix) ? scientificName.slice(prefix.length) : null;
}

export function convertToTaxon(usage: z.infer<typeof nameUsageSchema>): SpeciesTaxon {
  const canonicalName = usage.canonicalName ?? usage.scientificName;
  return {
    speciesKey: usage.key,
    canonicalName,
    authorship: usage.authorship ?? extractAuthorship(usage.scientificName, canonicalName),
    kingdom: usage.kingdom,
    family: usage.family,
  };
}

const rankedNameSchema = z.object({ key: taxonKeySchema, name: textSchema, rank: textSchema });

const classificationSchema = z.object({
  acceptedUsage: createOptionalSchema(rankedNameSchema),
  classification: createLenientArraySchema(rankedNameSchema).catch([]),
  iucnRedListCategoryCode: redListCategorySchema,
});

/** Reads the profile of a species from one of its occurrences, which needs no coordinates. */
export const occurrenceProfileSchema = occurrenceMediaSchema
  .extend({
    speciesKey: taxonKeySchema,
    species: textSchema,
    taxonKey: createOptionalSchema(taxonKeySchema),
    scientificName: optionalTextSchema,
    kingdom: optionalTextSchema,
    family: optionalTextSchema,
    iucnRedListCategory: redListCategorySchema,
    classifications: z.record(z.string(), createOptionalSchema(classificationSchema)).catch({}),
  })
  .transform((occurrence): SpeciesProfile => {
    const { speciesKey, species: canonicalName, classifications } = occurrence;
    const backbone = classifications[BACKBONE_CHECKLIST_KEY];
    // The occurrence can be identified as a synonym or a subspecies, which has other authors.
    const speciesUsage = [
      backbone?.acceptedUsage,
      { key: occurrence.taxonKey, name: occurrence.scientificName },
    ].find((usage) => usage?.key === speciesKey);
    const colSpecies = classifications[COL_CHECKLIST_KEY]?.classification.find(
      ({ rank }) => rank === 'SPECIES',
    );
    return {
      speciesKey,
      canonicalName,
      authorship: extractAuthorship(speciesUsage?.name, canonicalName),
      kingdom: occurrence.kingdom,
      family: occurrence.family,
      redListCategory: backbone?.iucnRedListCategoryCode ?? occurrence.iucnRedListCategory,
      colTaxonKey: colSpecies?.key ?? null,
      photo: extractPhotos(occurrence)[0] ?? null,
    };
  });

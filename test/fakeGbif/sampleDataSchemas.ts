import { z } from 'zod';

/** An empty CSV cell, a JSON null and a missing field all parse to undefined. */
const optionalText = z
  .string()
  .nullish()
  .transform((text) => text || undefined)
  .optional();
const numberCell = z.string().min(1).pipe(z.coerce.number());
const optionalNumberCell = optionalText.pipe(numberCell.optional());

const higherTaxaShape = {
  kingdom: optionalText,
  phylum: optionalText,
  class: optionalText,
  order: optionalText,
  family: optionalText,
  genus: optionalText,
};

export const occurrenceRowSchema = z.object({
  gbifID: numberCell,
  scientificName: optionalText,
  ...higherTaxaShape,
  taxonRank: optionalText,
  taxonKey: optionalNumberCell,
  speciesKey: optionalNumberCell,
  higherTaxonKeys: optionalText.transform((text) => text?.split(';').map(Number)),
  iucnRedListCategory: optionalText,
  eventDate: optionalText,
  decimalLatitude: numberCell,
  decimalLongitude: numberCell,
  coordinateUncertaintyInMeters: optionalNumberCell,
  basisOfRecord: z.string(),
  recordedBy: optionalText,
  datasetKey: z.string(),
  license: z.enum(['CC0_1_0', 'CC_BY_4_0', 'CC_BY_NC_4_0']),
  photoFile: optionalText,
});
export type OccurrenceRow = z.infer<typeof occurrenceRowSchema>;

export const speciesEntrySchema = z.object({
  speciesKey: z.number(),
  canonicalName: z.string(),
  scientificName: optionalText,
  ...higherTaxaShape,
  vernacularNames: z.array(
    z.object({ vernacularName: z.string(), language: z.string(), source: optionalText }),
  ),
});

export const datasetEntrySchema = z.object({
  key: z.string(),
  title: z.string(),
  description: optionalText,
  doi: optionalText,
  license: optionalText,
  publishingOrganizationKey: z.string(),
  publishingOrganizationTitle: z.string(),
});

export const photoCreditSchema = z.object({
  file: z.string(),
  author: optionalText,
  license: optionalText,
  sourceUrl: optionalText,
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

import { z } from 'zod';

export const datasetSchema = z.object({
  key: z.string(),
  title: z.string(),
  /** A plain-text excerpt. A blank line separates paragraphs. */
  description: z.string().nullable(),
  license: z.string().nullable(),
  /** A bare DOI, such as 10.15468/aomfnb. */
  doi: z.string().nullable(),
  publishingOrganizationKey: z.string().nullable(),
});
export type Dataset = z.infer<typeof datasetSchema>;

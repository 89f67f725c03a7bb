import { z } from 'zod';

/** A species key or a dataset key with its record count. */
const facetCountSchema = z.object({ key: z.string(), count: z.number() });
export type FacetCount = z.infer<typeof facetCountSchema>;

/** Both lists are sorted by count descending. Ties are in GBIF's key order, not yet by name. */
export const areaRankingSchema = z.object({
  totalRecordCount: z.number(),
  species: z.array(facetCountSchema),
  datasets: z.array(facetCountSchema),
});
export type AreaRanking = z.infer<typeof areaRankingSchema>;

/** One dataset's share of an area. */
export const datasetContributionSchema = areaRankingSchema.omit({ datasets: true });
export type DatasetContribution = z.infer<typeof datasetContributionSchema>;

export const MAX_RANKED_SPECIES_COUNT = 100;
export const MAX_RANKED_DATASET_COUNT = 50;

/** Returns null for a species that can have records below the last rank. */
export function getRankedCount({ species }: AreaRanking, speciesKey: string): number | null {
  const isComplete = species.length < MAX_RANKED_SPECIES_COUNT;
  return species.find(({ key }) => key === speciesKey)?.count ?? (isComplete ? 0 : null);
}

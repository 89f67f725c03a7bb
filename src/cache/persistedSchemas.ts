import { z } from 'zod';

import { occurrencePageSchema } from '~/gbif/newestOccurrences';
import { datasetSchema } from '~/lib/dataset';
import { pinPageSchema } from '~/lib/map/pins';
import { occurrenceRecordSchema, photoSchema } from '~/lib/occurrence';
import { areaRankingSchema, datasetContributionSchema } from '~/lib/ranking';
import {
  commonNamesSchema,
  speciesMatchSchema,
  speciesProfileSchema,
  speciesStatisticsSchema,
  speciesTaxonSchema,
} from '~/lib/species';

/** Increment when the meaning of a stored value changes. Rows of other versions are deleted. */
export const CACHE_FORMAT_VERSION = '1';

function createPagedSchema(pageSchema: z.ZodType) {
  return z.object({ pages: z.array(pageSchema).min(1), pageParams: z.array(z.unknown()) });
}

/** Data schemas by query kind, the first element of a query key. Other kinds stay in memory. */
export const PERSISTED_SCHEMAS = {
  ranking: areaRankingSchema,
  firstGalleryPage: occurrencePageSchema,
  laterGalleryPages: createPagedSchema(occurrencePageSchema),
  pins: createPagedSchema(pinPageSchema),
  speciesStatistics: speciesStatisticsSchema,
  speciesPhotos: z.array(z.object({ photo: photoSchema, isNearby: z.boolean() })),
  latestRecords: z.array(occurrenceRecordSchema),
  datasetContribution: datasetContributionSchema,
  speciesSearch: z.array(speciesMatchSchema),
  speciesProfile: speciesProfileSchema,
  speciesTaxon: speciesTaxonSchema,
  commonNames: commonNamesSchema,
  dataset: datasetSchema,
  organizationTitle: z.string(),
};

/** Returns undefined for a kind that stays in memory, and for a corrupt one. */
export function getPersistedSchema(kind: unknown): z.ZodType | undefined {
  return Object.entries(PERSISTED_SCHEMAS).find(([name]) => name === kind)?.[1];
}

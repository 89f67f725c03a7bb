import { z } from 'zod';

import { coordinatesSchema } from './coordinates';

export const RADIUS_STEPS_METERS = [
  100, 250, 500, 1_000, 2_000, 5_000, 10_000, 25_000, 50_000, 100_000,
] as const;
export const radiusMetersSchema = z.literal(RADIUS_STEPS_METERS);
export type RadiusMeters = z.infer<typeof radiusMetersSchema>;

export const GROUPS = ['all', 'animals', 'plants', 'fungi'] as const;
export const groupSchema = z.enum(GROUPS);
export type Group = z.infer<typeof groupSchema>;

export const ANIMAL_GROUPS = [
  'birds',
  'mammals',
  'insects',
  'arachnids',
  'reptiles',
  'amphibians',
  'molluscs',
] as const;
export type AnimalGroup = (typeof ANIMAL_GROUPS)[number];

export const searchFiltersSchema = z.object({
  /** Non-null only while the group is 'animals'. */
  animalGroup: z.enum(ANIMAL_GROUPS).nullable(),
  /** Month numbers 1-12 in ascending order. Empty means all months. */
  months: z.array(z.int().min(1).max(12)),
  /** Both ends are inclusive. */
  yearRange: z
    .object({ from: z.int(), to: z.int() })
    .refine(({ from, to }) => from <= to)
    .nullable(),
  /** IUCN codes. Empty means all categories. */
  redListCategories: z.array(z.string()),
  /** GBIF enum values. Empty means every basis of record. */
  basisOfRecord: z.array(z.string()),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const EMPTY_FILTERS: SearchFilters = {
  animalGroup: null,
  months: [],
  yearRange: null,
  redListCategories: [],
  basisOfRecord: [],
};

export const OBSERVATION_BASES = ['HUMAN_OBSERVATION', 'MACHINE_OBSERVATION', 'OBSERVATION'];

/** Everything that an area request sends. `searchCenter` is already rounded. */
export const searchQuerySchema = z.object({
  searchCenter: coordinatesSchema,
  radiusMeters: radiusMetersSchema,
  group: groupSchema,
  filters: searchFiltersSchema,
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchCircle = Pick<SearchQuery, 'searchCenter' | 'radiusMeters'>;

export function countActiveFilters(filters: SearchFilters): number {
  return [
    filters.animalGroup !== null,
    filters.months.length > 0,
    filters.yearRange !== null,
    filters.redListCategories.length > 0,
    filters.basisOfRecord.length > 0,
  ].filter(Boolean).length;
}

/** True when a count covers only some of the records in the circle. */
export function isRestrictedSearch({ group, filters }: SearchQuery): boolean {
  return group !== 'all' || countActiveFilters(filters) > 0;
}

/** Returns the next larger radius step, or undefined at the largest. */
export function getNextRadiusStep(radiusMeters: RadiusMeters): RadiusMeters | undefined {
  return RADIUS_STEPS_METERS.find((step) => step > radiusMeters);
}

import { z } from 'zod';

import { fetchJson, type GbifClient, type RequestOptions } from './client';
import { fetchOccurrences } from './occurrenceSearch';
import { buildSpeciesPhotoParameters } from './searchParameters';
import {
  convertToTaxon,
  nameUsageSchema,
  occurrenceProfileSchema,
  redListCategorySchema,
  vernacularNamesSchema,
} from './speciesSchemas';

import { rankCommonNames } from '~/lib/commonNames';
import type { CommonNames, SpeciesProfile, SpeciesTaxon } from '~/lib/species';

/** GBIF's maximum, so that one request covers nearly every species. */
const VERNACULAR_NAME_PAGE_SIZE = 1_000;
/** About 1.5% of media items have no usable image, so three more records nearly always hold one. */
const FALLBACK_PHOTO_RECORD_COUNT = 3;

const redListResponseSchema = z.object({ code: redListCategorySchema }).optional();
const vernacularNamePageSchema = z.object({
  endOfRecords: z.boolean(),
  results: vernacularNamesSchema,
});

function buildSpeciesPath(speciesKey: string): string {
  return `/v1/species/${encodeURIComponent(speciesKey)}`;
}

export async function fetchSpeciesTaxon(
  client: GbifClient,
  speciesKey: string,
  options: RequestOptions,
): Promise<SpeciesTaxon> {
  const path = buildSpeciesPath(speciesKey);
  return convertToTaxon(
    await fetchJson(client, { queueName: 'taxon', path }, nameUsageSchema, options),
  );
}

async function fetchProfileFromOccurrences(
  client: GbifClient,
  speciesKey: string,
  options: RequestOptions,
): Promise<SpeciesProfile | undefined> {
  const fetchPage = (offset: number, limit: number) =>
    fetchOccurrences(
      client,
      { ...buildSpeciesPhotoParameters(speciesKey), offset, limit },
      occurrenceProfileSchema,
      options,
    );
  const { records, isLastPage } = await fetchPage(0, 1);
  if (records[0]?.photo || isLastPage) return records[0];
  const fallbackPage = await fetchPage(1, FALLBACK_PHOTO_RECORD_COUNT);
  return fallbackPage.records.find(({ photo }) => photo !== null) ?? records[0];
}

/** Rejects when a request fails, so that a null photo always means that GBIF has none. */
export async function fetchSpeciesProfile(
  client: GbifClient,
  speciesKey: string,
  options: RequestOptions,
): Promise<SpeciesProfile> {
  const profile = await fetchProfileFromOccurrences(client, speciesKey, options);
  if (profile) return profile;

  const path = `${buildSpeciesPath(speciesKey)}/iucnRedListCategory`;
  const [taxon, redListEntry] = await Promise.all([
    fetchSpeciesTaxon(client, speciesKey, options),
    fetchJson(client, { queueName: 'lookup', path }, redListResponseSchema, options),
  ]);
  return { ...taxon, redListCategory: redListEntry?.code ?? null, colTaxonKey: null, photo: null };
}

export async function fetchCommonNames(
  client: GbifClient,
  speciesKey: string,
  options: RequestOptions,
): Promise<CommonNames> {
  const path = `${buildSpeciesPath(speciesKey)}/vernacularNames`;
  // A bulk download has no thumbnails to overlap with, so the narrow queue would only slow it.
  const queueName = options.isBackground ? 'lookup' : 'vernacularNames';
  const entries: z.infer<typeof vernacularNamesSchema> = [];
  for (let offset = 0; ; offset += VERNACULAR_NAME_PAGE_SIZE) {
    const parameters = { offset, limit: VERNACULAR_NAME_PAGE_SIZE };
    const { results, endOfRecords } = await fetchJson(
      client,
      { queueName, path, parameters },
      vernacularNamePageSchema,
      options,
    );
    entries.push(...results);
    if (endOfRecords || results.length === 0) return rankCommonNames(entries);
  }
}

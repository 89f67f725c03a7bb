import { range, sumBy } from 'es-toolkit';

import type { GbifClient, RequestOptions } from './client';
import { fetchFacets } from './occurrenceSearch';
import { buildAreaParameters } from './searchParameters';

import {
  MAX_RANKED_DATASET_COUNT,
  MAX_RANKED_SPECIES_COUNT,
  type AreaRanking,
  type DatasetContribution,
} from '~/lib/ranking';
import type { SearchQuery } from '~/lib/searchQuery';
import type { SpeciesStatistics } from '~/lib/species';

const MONTHS = range(1, 13);

export async function fetchAreaRanking(
  client: GbifClient,
  query: SearchQuery,
  options: RequestOptions,
): Promise<AreaRanking> {
  const { totalRecordCount, getCounts } = await fetchFacets(
    client,
    buildAreaParameters(query),
    { speciesKey: MAX_RANKED_SPECIES_COUNT, datasetKey: MAX_RANKED_DATASET_COUNT },
    options,
  );
  return { totalRecordCount, species: getCounts('speciesKey'), datasets: getCounts('datasetKey') };
}

/** Returns a dataset's record count in the area, and the species that it contributes most. */
export async function fetchDatasetContribution(
  client: GbifClient,
  query: SearchQuery,
  datasetKey: string,
  options: RequestOptions,
): Promise<DatasetContribution> {
  const { totalRecordCount, getCounts } = await fetchFacets(
    client,
    { ...buildAreaParameters(query), datasetKey },
    { speciesKey: MAX_RANKED_SPECIES_COUNT },
    options,
  );
  return { totalRecordCount, species: getCounts('speciesKey') };
}

/** recordCount respects every filter. monthCounts ignores filters.months to cover a whole year. */
export async function fetchSpeciesStatistics(
  client: GbifClient,
  query: SearchQuery,
  speciesKey: string,
  options: RequestOptions,
): Promise<SpeciesStatistics> {
  const { totalRecordCount, getCounts } = await fetchFacets(
    client,
    { ...buildAreaParameters(query), speciesKey, month: undefined },
    { month: MONTHS.length },
    options,
  );
  const getMonthCount = (month: number) =>
    getCounts('month').find(({ key }) => Number(key) === month)?.count ?? 0;
  const { months } = query.filters;
  return {
    recordCount: months.length > 0 ? sumBy(months, getMonthCount) : totalRecordCount,
    monthCounts: MONTHS.map(getMonthCount),
  };
}

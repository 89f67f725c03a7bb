import { clamp } from 'es-toolkit';

import type { GbifClient, RequestOptions } from './client';
import { locatedOccurrenceSchema } from './occurrenceSchemas';
import { fetchOccurrences } from './occurrenceSearch';
import { buildFilterParameters, formatGeoDistance } from './searchParameters';

import { formatDegrees, type Bounds } from '~/lib/coordinates';
import type { OccurrenceRecord } from '~/lib/occurrence';
import type { Group, SearchCircle, SearchFilters } from '~/lib/searchQuery';

interface ViewportRequest {
  bounds: Bounds;
  circle?: SearchCircle;
  group: Group;
  filters: SearchFilters;
  speciesKey: string | null;
  offset: number;
  limit: number;
}

/** Clamps both ends, because GBIF rejects a value outside ±maxDegrees with status 400. */
function formatDegreeRange(from: number, to: number, maxDegrees: number): string {
  return [from, to].map((end) => formatDegrees(clamp(end, -maxDegrees, maxDegrees))).join(',');
}

/** Malformed records are dropped, so the next page starts at offset + limit. */
export function fetchViewportOccurrences(
  client: GbifClient,
  { bounds, circle, group, filters, speciesKey, offset, limit }: ViewportRequest,
  options: RequestOptions,
): Promise<{ records: OccurrenceRecord[]; totalRecordCount: number; isLastPage: boolean }> {
  const parameters = {
    decimalLatitude: formatDegreeRange(bounds.south, bounds.north, 90),
    decimalLongitude: formatDegreeRange(bounds.west, bounds.east, 180),
    geoDistance: circle && formatGeoDistance(circle),
    ...buildFilterParameters(group, filters),
    speciesKey: speciesKey ?? undefined,
    offset,
    limit,
  };
  return fetchOccurrences(client, parameters, locatedOccurrenceSchema, options);
}

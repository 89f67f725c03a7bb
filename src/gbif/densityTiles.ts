import { buildUrl } from './client';
import { BACKBONE_CHECKLIST_KEY, formatYearRange, getTaxonKeys } from './searchParameters';

import type { RecordSelection } from '~/lib/map/pins';

/** 'circles' are translucent in the image itself, for a map that cannot fade an overlay. */
type DensityTileStyle = 'hexagons' | 'circles';

export const MAX_DENSITY_TILE_ZOOM = 16;
/** The colors of both styles, from the fewest records to the most. */
export const DENSITY_COLORS = [
  '#FFFF00',
  '#FFCC00',
  '#FF9900',
  '#FF6600',
  '#D60A00',
  '#C2002D',
] as const;

const STYLE_NAMES = { hexagons: 'classic-noborder.poly', circles: 'scaled.circles' };
/** A tile is drawn 256 to 512 pt wide, so a bin is 11 to 21 pt: distinct at arm's length. */
const HEXAGONS_PER_TILE = 24;

/** A tile accepts one taxon, so an animal group of several taxa falls back to its kingdom. */
function getTileTaxonKey({ group, filters, speciesKey }: RecordSelection): string | undefined {
  const taxonKeys = speciesKey ? [speciesKey] : getTaxonKeys(group, filters.animalGroup);
  return (taxonKeys.length > 1 ? getTaxonKeys(group, null) : taxonKeys)[0];
}

/** Returns a tile URL with the placeholders {z}, {x} and {y}. */
export function buildDensityTileUrl(
  baseUrl: string,
  selection: RecordSelection,
  style: DensityTileStyle,
): string {
  const { yearRange, basisOfRecord } = selection.filters;
  return buildUrl(baseUrl, {
    path: '/v2/map/occurrence/density/{z}/{x}/{y}@1x.png',
    parameters: {
      srs: 'EPSG:3857',
      taxonKey: getTileTaxonKey(selection),
      checklistKey: BACKBONE_CHECKLIST_KEY,
      year: formatYearRange(yearRange),
      basisOfRecord,
      style: STYLE_NAMES[style],
      bin: 'hex',
      hexPerTile: HEXAGONS_PER_TILE,
    },
  });
}

/** Lists the active filters that density tiles do not apply. */
export function listIgnoredTileFilters({ group, filters }: RecordSelection) {
  const ignoredFilters: ('animalGroup' | 'months' | 'redListCategories')[] = [];
  if (getTaxonKeys(group, filters.animalGroup).length > 1) {
    ignoredFilters.push('animalGroup');
  }
  if (filters.months.length > 0) ignoredFilters.push('months');
  if (filters.redListCategories.length > 0) ignoredFilters.push('redListCategories');
  return ignoredFilters;
}

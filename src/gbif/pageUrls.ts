export const GBIF_WEBSITE_URL = 'https://www.gbif.org';

export function buildOccurrencePageUrl(key: number): string {
  return `${GBIF_WEBSITE_URL}/occurrence/${key}`;
}

export function buildDatasetPageUrl(key: string): string {
  return `${GBIF_WEBSITE_URL}/dataset/${encodeURIComponent(key)}`;
}

/** Prefers colTaxonKey, because /species/{speciesKey} is a redirect that can end in a 404. */
export function buildSpeciesPageUrl({
  speciesKey,
  colTaxonKey,
}: {
  speciesKey: string;
  colTaxonKey: string | null;
}): string {
  return colTaxonKey
    ? `${GBIF_WEBSITE_URL}/taxon/${encodeURIComponent(colTaxonKey)}`
    : `${GBIF_WEBSITE_URL}/species/${encodeURIComponent(speciesKey)}`;
}

export function buildDoiUrl(doi: string): string {
  return `https://doi.org/${doi.split('/').map(encodeURIComponent).join('/')}`;
}

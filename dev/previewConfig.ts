import type { Coordinates } from '~/lib/coordinates';

export const LIVE_GBIF_BASE_URL = 'https://api.gbif.org';

/** Where the fake server tells the dev entry about the data that it serves. */
export const PREVIEW_CONFIG_PATH = '/preview-config.json';

export interface PreviewConfig {
  defaultLocation: Coordinates;
  /** Differs between data sources, so that the browser can discard what it stored from another. */
  dataId: string;
}

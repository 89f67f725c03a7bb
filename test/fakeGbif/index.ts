import { buildDataset, buildSpecies } from './builders';
import { FAKE_GBIF_BASE_URL } from './constants';
import { createInterceptor, type Interceptor } from './interceptor';
import { createOccurrenceIndex } from './occurrenceIndex';
import { routeRequest } from './router';
import type { FakeGbifData, Renderers } from './types';

export * from './builders';
export * from './constants';
export type * from './faults';
export type * from './interceptor';
export type * from './types';

export interface FakeGbif extends Interceptor {
  /** A value for `Services.gbifBaseUrl`. The fake answers on any origin. */
  baseUrl: string;
  /** Replaces the given collections, as an ingestion between two requests would. */
  setData(data: Partial<FakeGbifData>): void;
}

/** File signatures without pixels. */
const STAND_IN_RENDERERS: Renderers = {
  renderImage: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  renderTile: async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
};

/** `species` and `datasets` default to those that a default `buildOccurrence()` refers to. */
export function createFakeGbif(
  {
    occurrences = [],
    species = [buildSpecies()],
    datasets = [buildDataset()],
  }: Partial<FakeGbifData> = {},
  renderers = STAND_IN_RENDERERS,
): FakeGbif {
  let data = { occurrences, species, datasets };
  let index = createOccurrenceIndex(occurrences, species);

  return {
    ...createInterceptor((url, init) =>
      routeRequest({
        url: new URL(url),
        headers: new Headers(init?.headers),
        data,
        index,
        renderers,
      }),
    ),
    baseUrl: FAKE_GBIF_BASE_URL,
    setData(changedData) {
      data = { ...data, ...changedData };
      index = createOccurrenceIndex(data.occurrences, data.species);
    },
  };
}

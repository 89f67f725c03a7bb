import type { FakeGbif } from '../fakeGbif';

export function isRankingUrl({ searchParams }: URL): boolean {
  return searchParams.getAll('facet').includes('datasetKey');
}

/** True for every request of a Gallery page. */
export function isGalleryUrl({ searchParams }: URL): boolean {
  return (
    searchParams.has('geoDistance') &&
    searchParams.has('mediaType') &&
    !searchParams.has('speciesKey')
  );
}

/** Returns the key of the species whose profile, taxon or names `url` requests, else null. */
export function getLookupSpeciesKey({ pathname, searchParams }: URL): number | null {
  const key = /^\/v1\/species\/(\d+)/.exec(pathname)?.[1] ?? searchParams.get('speciesKey');
  return key && !searchParams.has('geoDistance') ? Number(key) : null;
}

export function listRequests(gbif: FakeGbif, matches: (url: URL) => boolean) {
  return gbif.requests.filter(({ url }) => matches(url));
}

/** Returns the geoDistance parameter of each ranking request, oldest first. */
export function listRankingCircles(gbif: FakeGbif) {
  return listRequests(gbif, isRankingUrl).map(({ url }) => url.searchParams.get('geoDistance'));
}

/** Empties the log, so that the assertions see only what follows. */
export function clearRequestLog(gbif: FakeGbif) {
  gbif.requests.length = 0;
}

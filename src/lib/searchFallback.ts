import { isEqual, minBy } from 'es-toolkit';

import { computeDistanceMeters, type Coordinates } from './coordinates';
import type { SearchQuery } from './searchQuery';

interface Candidate {
  searchQuery: SearchQuery;
}

function hasSameCriteria(first: SearchQuery, second: SearchQuery): boolean {
  return (
    first.radiusMeters === second.radiusMeters &&
    first.group === second.group &&
    isEqual(first.filters, second.filters)
  );
}

function findNearestContaining<T extends Candidate>(candidates: T[], position: Coordinates) {
  const getDistance = ({ searchQuery }: T) =>
    computeDistanceMeters(searchQuery.searchCenter, position);
  return minBy(
    candidates.filter((candidate) => getDistance(candidate) <= candidate.searchQuery.radiusMeters),
    getDistance,
  );
}

/** Returns the nearest candidate with the same radius, group and filters that contains the center. */
export function findNearbySearch<T extends Candidate>(candidates: T[], searchQuery: SearchQuery) {
  return findNearestContaining(
    candidates.filter((candidate) => hasSameCriteria(candidate.searchQuery, searchQuery)),
    searchQuery.searchCenter,
  );
}

/** Like findNearbySearch, but accepts other criteria when no candidate has the same ones. */
export function findContainingArea<T extends Candidate>(candidates: T[], searchQuery: SearchQuery) {
  return (
    findNearbySearch(candidates, searchQuery) ??
    findNearestContaining(candidates, searchQuery.searchCenter)
  );
}

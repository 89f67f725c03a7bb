import { offsetNorth } from '../../support/smallArea';

import { findContainingArea } from '~/lib/searchFallback';
import { EMPTY_FILTERS } from '~/lib/searchQuery';

function buildCandidate(distanceMeters: number, overrides = {}) {
  const searchCenter = offsetNorth(distanceMeters);
  const criteria = { radiusMeters: 1_000, group: 'all', filters: EMPTY_FILTERS, ...overrides };
  return { searchQuery: { searchCenter, ...criteria } };
}

const { searchQuery } = buildCandidate(0);

test('findContainingArea selects the nearest area that contains the center', () => {
  const areas = [buildCandidate(900), buildCandidate(300), buildCandidate(600)];

  expect(findContainingArea(areas, searchQuery)).toBe(areas[1]);
});

test('findContainingArea prefers the same criteria to a nearer center', () => {
  const areas = [buildCandidate(0, { group: 'plants' }), buildCandidate(900)];

  expect(findContainingArea(areas, searchQuery)).toBe(areas[1]);
});

test('findContainingArea tests the radius of the area, not that of the search', () => {
  const areas = [
    buildCandidate(600, { radiusMeters: 500 }),
    buildCandidate(4_000, { radiusMeters: 5_000 }),
  ];

  expect(findContainingArea(areas, searchQuery)).toBe(areas[1]);
});

test('findContainingArea returns undefined outside every area', () => {
  expect(findContainingArea([buildCandidate(1_010)], searchQuery)).toBeUndefined();
});

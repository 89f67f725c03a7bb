import { sumBy } from 'es-toolkit';

import { buildMedia, buildOccurrence, buildOccurrences } from '../../fakeGbif';
import { createSmallArea, offsetNorth, SPECIES_KEYS } from '../../support/smallArea';

/** Every position is in meters north of the default location. */
interface Search {
  centerMeters: number;
  radiusMeters: number;
  group: string;
}

/** The second center is inside the 1 km circle of the first, and the third is outside it. */
export const CENTERS_METERS = [0, 300, 3_000];
export const RADIUS_LABELS = { 1_000: '1 km', 5_000: '5 km', 25_000: '25 km' };
export const GROUP_LABELS = ['All life', 'Animals', 'Plants', 'Fungi'];

/** Site n has 2^n times the records of the first, so a count identifies the sites it includes. */
const SITES_METERS = [-900, 200, 3_000, 7_500, 27_000];
/** The two birds are tied in every search. */
const SPECIES = [
  { speciesKey: SPECIES_KEYS.agaric, group: 'Fungi', weight: 5 },
  { speciesKey: SPECIES_KEYS.daisy, group: 'Plants', weight: 3 },
  { speciesKey: SPECIES_KEYS.sparrow, group: 'Animals', weight: 1 },
  { speciesKey: SPECIES_KEYS.blackbird, group: 'Animals', weight: 1 },
];

/** The records of one species at one site. One has a photo, on a day that identifies it. */
const BATCHES = SITES_METERS.flatMap((siteMeters, siteIndex) =>
  SPECIES.map(({ speciesKey, group, weight }, speciesIndex) => ({
    siteMeters,
    speciesKey,
    group,
    count: weight * 2 ** siteIndex,
    photoDay: 10 + siteIndex * SPECIES.length + speciesIndex,
  })),
);

export function createFaultArea() {
  const occurrences = BATCHES.flatMap(({ siteMeters, speciesKey, count, photoDay }) => {
    const fields = { speciesKey, ...offsetNorth(siteMeters) };
    return [
      buildOccurrence({ ...fields, eventDate: `2026-05-${photoDay}`, media: [buildMedia()] }),
      ...buildOccurrences(count - 1, fields),
    ];
  });
  return { ...createSmallArea(), occurrences };
}

/** Returns the numbers that `tab` displays for `search`, in descending order. */
export function getExpectedNumbers(tab: string, search: Search): number[] {
  const batches = BATCHES.filter(
    ({ siteMeters, group }) =>
      Math.abs(siteMeters - search.centerMeters) <= search.radiusMeters &&
      [group, 'All life'].includes(search.group),
  );
  const sumCounts = (selectedBatches) => sumBy(selectedBatches, ({ count }) => count);

  if (tab === 'gallery') return batches.map(({ photoDay }) => photoDay).reverse();
  if (tab !== 'species') return [sumCounts(batches)];
  return SPECIES.map(({ speciesKey }) =>
    sumCounts(batches.filter((batch) => batch.speciesKey === speciesKey)),
  ).filter((count) => count > 0);
}

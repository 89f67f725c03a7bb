import { range, round } from 'es-toolkit';
import { convertToRadians, type Coordinates } from '~/lib/coordinates';

import type { Random } from './random';
import type { Habitat } from './species';

/** A cluster of records, such as a park or a stretch of river. */
export interface SampleSite {
  center: Coordinates;
  habitat: Habitat;
  /** The standard deviation of a record's offset from the center on each axis. */
  spreadMeters: number;
  /** The relative share of all records. */
  weight: number;
}

const METERS_PER_DEGREE = 111_195;
const OUTER_SITE_COUNT = 48;

const NEARBY_SITES: [
  habitat: Habitat,
  eastMeters: number,
  northMeters: number,
  spreadMeters: number,
  weight: number,
][] = [
  ['garden', 30, 40, 90, 9],
  ['garden', -420, 380, 110, 7],
  ['meadow', 480, 300, 140, 10],
  ['woodland', 260, -620, 130, 9],
  ['river', -520, -250, 80, 4],
  ['river', -150, -290, 80, 4],
  ['river', 620, -210, 90, 3],
  ['meadow', 0, 0, 750, 12],
];

export function offsetCoordinates(
  { latitude, longitude }: Coordinates,
  eastMeters: number,
  northMeters: number,
): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(convertToRadians(latitude));
  return {
    latitude: round(latitude + northMeters / METERS_PER_DEGREE, 6),
    longitude: round(longitude + eastMeters / metersPerLongitudeDegree, 6),
  };
}

/** The distances grow geometrically from 1.3 km to 55 km, so each radius step adds sites. */
function createOuterSite(origin: Coordinates, index: number, random: Random): SampleSite {
  const distanceMeters = 1300 * (55 / 1.3) ** (index / (OUTER_SITE_COUNT - 1));
  const angle = random.drawFloat(0, 2 * Math.PI);
  return {
    center: offsetCoordinates(
      origin,
      distanceMeters * Math.cos(angle),
      distanceMeters * Math.sin(angle),
    ),
    habitat: random.drawItem<Habitat>(['garden', 'meadow', 'river', 'woodland']),
    spreadMeters: distanceMeters * random.drawFloat(0.05, 0.16),
    weight: random.drawFloat(0.8, 3.6),
  };
}

export function createSites(origin: Coordinates, random: Random): SampleSite[] {
  return [
    ...NEARBY_SITES.map(([habitat, eastMeters, northMeters, spreadMeters, weight]) => ({
      center: offsetCoordinates(origin, eastMeters, northMeters),
      habitat,
      spreadMeters,
      weight,
    })),
    ...range(OUTER_SITE_COUNT).map((index) => createOuterSite(origin, index, random)),
  ];
}

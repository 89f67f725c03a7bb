import type { MapRegion } from './camera';
import { wrapLongitude } from './mercator';

import type { Bounds, Coordinates } from '~/lib/coordinates';

/** Requests carry four decimals. */
const STEPS_PER_DEGREE = 10_000;
/** Absorbs floating-point error, so that 179.995 is not rounded outward to 179.9949. */
const STEP_TOLERANCE = 1e-6;

function roundDown(degrees: number): number {
  return Math.floor(degrees * STEPS_PER_DEGREE + STEP_TOLERANCE) / STEPS_PER_DEGREE;
}

function roundUp(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.ceil(degrees * STEPS_PER_DEGREE - STEP_TOLERANCE) / STEPS_PER_DEGREE + 0;
}

/** Returns the region as one rectangle, or as two across the antimeridian, rounded outward. */
export function convertRegionToRectangles(region: MapRegion): Bounds[] {
  const south = Math.max(-90, roundDown(region.latitude - region.latitudeDelta / 2));
  const north = Math.min(90, roundUp(region.latitude + region.latitudeDelta / 2));
  const west = roundDown(wrapLongitude(region.longitude - region.longitudeDelta / 2));
  const east = roundUp(wrapLongitude(region.longitude + region.longitudeDelta / 2));

  if (region.longitudeDelta >= 360) return [{ south, north, west: -180, east: 180 }];
  if (west <= east) return [{ south, north, west, east }];
  return [
    { south, north, west, east: 180 },
    { south, north, west: -180, east },
  ];
}

export function containsCoordinates(rectangles: Bounds[], point: Coordinates): boolean {
  const { latitude, longitude } = point;
  return rectangles.some(
    ({ south, west, north, east }) =>
      south <= latitude && latitude <= north && west <= longitude && longitude <= east,
  );
}

/** Returns whether each rectangle of `inner` lies within one rectangle of `outer`. */
export function containsRectangles(outer: Bounds[], inner: Bounds[]): boolean {
  return inner.every(({ south, west, north, east }) =>
    outer.some(
      (bounds) =>
        bounds.south <= south &&
        north <= bounds.north &&
        bounds.west <= west &&
        east <= bounds.east,
    ),
  );
}

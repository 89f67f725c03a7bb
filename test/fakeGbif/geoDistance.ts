import { HttpError } from './http';

import type { Coordinates } from '~/lib/coordinates';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const GEO_DISTANCE_PATTERN = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?),(\d+(?:\.\d+)?)(m|km)?$/;

function convertToUnitVector({ latitude, longitude }: Coordinates) {
  const axisDistance = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    x: axisDistance * Math.cos(longitude * RADIANS_PER_DEGREE),
    y: axisDistance * Math.sin(longitude * RADIANS_PER_DEGREE),
    z: Math.sin(latitude * RADIANS_PER_DEGREE),
  };
}

/**
 * Parses `latitude,longitude,distance` into a containment test. It compares chord lengths, so it
 * shares no code with the app's haversine formula.
 */
export function parseGeoDistance(value: string): (point: Coordinates) => boolean {
  const match = GEO_DISTANCE_PATTERN.exec(value);
  const latitude = Number(match?.[1]);
  const longitude = Number(match?.[2]);
  const radiusMeters = Number(match?.[3]) * (match?.[4] === 'km' ? 1000 : 1);
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && radiusMeters > 0)) {
    throw new HttpError(400, `geoDistance must be latitude,longitude,distance, received ${value}`);
  }

  const center = convertToUnitVector({ latitude, longitude });
  const radiusRadians = Math.min(radiusMeters / EARTH_RADIUS_METERS, Math.PI);
  const maxChordSquared = (2 * Math.sin(radiusRadians / 2)) ** 2;
  return (point) => {
    const { x, y, z } = convertToUnitVector(point);
    return (x - center.x) ** 2 + (y - center.y) ** 2 + (z - center.z) ** 2 <= maxChordSquared;
  };
}

import { clamp } from 'es-toolkit';

import { convertToRadians, type Coordinates } from '~/lib/coordinates';

/** A Web Mercator position. The world spans 0 to 1 from west to east and from north to south. */
interface WorldPoint {
  x: number;
  y: number;
}

/** The latitude at which the Web Mercator square ends. */
const MAX_LATITUDE = 85.051_128_78;
/** The width of the world at zoom 0, and of a tile at its own zoom level. */
export const TILE_SIZE_POINTS = 256;

export function getWorldSizePoints(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

/** Wraps a longitude into [-180, 180]. */
export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180 ? longitude : longitude - 360 * Math.round(longitude / 360);
}

export function projectCoordinates({ latitude, longitude }: Coordinates): WorldPoint {
  const latitudeRadians = convertToRadians(clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE));
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latitudeRadians)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: wrapLongitude((x - 0.5) * 360),
  };
}

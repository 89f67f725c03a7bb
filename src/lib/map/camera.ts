import { clamp, round } from 'es-toolkit';

import {
  getWorldSizePoints,
  projectCoordinates,
  TILE_SIZE_POINTS,
  unprojectPoint,
} from './mercator';

import { convertToRadians, type Coordinates } from '~/lib/coordinates';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** The visible rectangle as its midpoint in degrees and its positive spans. */
export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** A size in points. */
export interface MapSize {
  width: number;
  height: number;
}

/** Below zoom 3 the world is narrower than a tablet, and a region no longer determines the zoom. */
export const MIN_ZOOM = 3;
/** At zoom 20 a phone shows about 50 m, less than the uncertainty of most records. */
export const MAX_ZOOM = 20;
export const MIN_PIN_ZOOM = 15;

const EQUATOR_LENGTH_METERS = 40_075_016.686;
/** The share of the shorter side that a fitted circle spans, which leaves its outline visible. */
const FITTED_CIRCLE_RATIO = 0.86;

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function zoomCamera({ center, zoom }: MapCamera, zoomDelta: number): MapCamera {
  return { center, zoom: clampZoom(zoom + zoomDelta) };
}

/** Returns the length of one meter at `center` as a fraction of the world's width. */
export function getWorldUnitsPerMeter(center: Coordinates): number {
  const mercatorScale = Math.cosh((0.5 - projectCoordinates(center).y) * 2 * Math.PI);
  return mercatorScale / EQUATOR_LENGTH_METERS;
}

/** Returns the camera that shows the whole circle in a map of `size`. */
export function fitCircle(center: Coordinates, radiusMeters: number, size: MapSize): MapCamera {
  const diameterPoints = Math.max(1, Math.min(size.width, size.height)) * FITTED_CIRCLE_RATIO;
  const diameterWorldUnits = 2 * radiusMeters * getWorldUnitsPerMeter(center);
  const zoom = Math.log2(diameterPoints / (diameterWorldUnits * TILE_SIZE_POINTS));
  return { center, zoom: clampZoom(zoom) };
}

/** Returns the square that encloses the circle. */
export function getCircleRegion(center: Coordinates, radiusMeters: number): MapRegion {
  const latitudeDelta = (360 * 2 * radiusMeters) / EQUATOR_LENGTH_METERS;
  const longitudeDelta = latitudeDelta / Math.cos(convertToRadians(center.latitude));
  return { ...center, latitudeDelta, longitudeDelta };
}

export function convertCameraToRegion({ center, zoom }: MapCamera, size: MapSize): MapRegion {
  const { x, y } = projectCoordinates(center);
  const worldSize = getWorldSizePoints(zoom);
  const north = unprojectPoint({ x, y: y - size.height / 2 / worldSize }).latitude;
  const south = unprojectPoint({ x, y: y + size.height / 2 / worldSize }).latitude;
  return {
    latitude: (north + south) / 2,
    longitude: center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: (360 * size.width) / worldSize,
  };
}

/** Valid for a map without rotation or pitch. */
export function convertRegionToCamera(region: MapRegion, mapWidth: number): MapCamera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const north = projectCoordinates({ latitude: latitude + latitudeDelta / 2, longitude });
  const south = projectCoordinates({ latitude: latitude - latitudeDelta / 2, longitude });
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE_POINTS * longitudeDelta));
  return {
    center: unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }),
    // A native region is exact to a pixel, so zoom 15 would otherwise read as 14.998.
    zoom: round(zoom, 2),
  };
}

/** Returns whether two regions differ by less than 1% of their spans: a few points on screen. */
export function isSameRegion(first: MapRegion, second: MapRegion): boolean {
  const differences = [
    (first.latitude - second.latitude) / first.latitudeDelta,
    (first.longitude - second.longitude) / first.longitudeDelta,
    1 - second.latitudeDelta / first.latitudeDelta,
    1 - second.longitudeDelta / first.longitudeDelta,
  ];
  return differences.every((difference) => Math.abs(difference) < 0.01);
}

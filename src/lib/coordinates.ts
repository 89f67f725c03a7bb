import { z } from 'zod';

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A rectangle in degrees that does not cross the antimeridian: west <= east. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Four decimals are about 11 m, the precision that the privacy statement promises. */
const COORDINATE_DECIMAL_COUNT = 4;
const EARTH_RADIUS_METERS = 6_371_008.8;

function roundDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)) + 0;
}

export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) };
}

/** Formats degrees with four decimals and a decimal point, without an exponent or a minus zero. */
export function formatDegrees(degrees: number): string {
  return roundDegrees(degrees).toFixed(COORDINATE_DECIMAL_COUNT);
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${formatDegrees(latitude)}, ${formatDegrees(longitude)}`;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeDelta = convertToRadians(to.latitude - from.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

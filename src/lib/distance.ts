import { formatCount, formatDecimal } from './numbers';

export const UNITS = ['metric', 'imperial'] as const;
type Unit = (typeof UNITS)[number];

const METERS_PER_KILOMETER = 1_000;
const METERS_PER_MILE = 1_609.344;
const METERS_PER_YARD = 0.9144;
const FEET_PER_METER = 3.28084;
const FEET_PER_TENTH_MILE = 528;

function formatMiles(meters: number, locale: string): string {
  return `${formatDecimal(meters / METERS_PER_MILE, 1, locale)} mi`;
}

/** Rounds before it chooses the unit, so 999.6 m is "1.0 km" and never "1,000 m". */
export function formatDistance(meters: number, unit: Unit, locale: string): string {
  if (unit === 'imperial') {
    const feet = Math.round(meters * FEET_PER_METER);
    return feet < FEET_PER_TENTH_MILE
      ? `${formatCount(feet, locale)} ft`
      : formatMiles(meters, locale);
  }
  const wholeMeters = Math.round(meters);
  return wholeMeters < METERS_PER_KILOMETER
    ? `${formatCount(wholeMeters, locale)} m`
    : `${formatDecimal(meters / METERS_PER_KILOMETER, 1, locale)} km`;
}

/** Formats a radius step: m or yd below 1 km, otherwise whole km or mi with one decimal. */
export function formatRadius(radiusMeters: number, unit: Unit, locale: string): string {
  if (radiusMeters < METERS_PER_KILOMETER) {
    return unit === 'imperial'
      ? `${formatCount(radiusMeters / METERS_PER_YARD, locale)} yd`
      : `${formatCount(radiusMeters, locale)} m`;
  }
  return unit === 'imperial'
    ? formatMiles(radiusMeters, locale)
    : `${formatCount(radiusMeters / METERS_PER_KILOMETER, locale)} km`;
}

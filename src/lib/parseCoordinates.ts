import CoordinateParser from 'coordinate-parser';

import { type Coordinates, roundCoordinates } from './coordinates';

export type CoordinateErrorCode =
  | 'empty'
  | 'ambiguous'
  | 'missingLongitude'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'invalidMinutesOrSeconds'
  | 'unrecognized';

type ParseResult = { coordinates: Coordinates } | { error: CoordinateErrorCode };

/** The numbers stay strings, because a small number would print with an exponent. */
interface Angle {
  degrees: string;
  minutes: string;
  seconds: string;
  hasMinusSign: boolean;
  /** N, S, E, W or empty. */
  hemisphere: string;
}

/** Applied in order, to uppercase text. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[º˚]/g, '°'],
  [/[‘’′´`ʹʼ]/g, "'"],
  [/[“”„″ʺ]|''/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/，/g, ','],
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[\s()[\]]+/g, ' '],
  [/^ ?GEO:/, ''],
  [/^ ?LAT(?:ITUDE)? ?[:=]?(.*?)(?:LONGITUDE|LONG|LON|LNG) ?[:=]?/, '$1 '],
  [/NORTH/g, 'N'],
  [/SOUTH/g, 'S'],
  [/EAST/g, 'E'],
  [/WEST/g, 'W'],
];

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const SECONDS = `${NUMBER} ?"?`;
const MINUTES = `${NUMBER}(?: ?[': ] ?(?:${SECONDS})?)?`;
const DEGREES = `${NUMBER}(?: ?[°: ] ?(?:${MINUTES})?)?`;
const ANGLE = new RegExp(`^([NSEW]?) ?([+-]?) ?${DEGREES} ?([NSEW]?)$`);

/** Boundaries of two angles in text without a separator. Each pattern captures both angles. */
const ANGLE_PAIRS = [
  // N 42.66 E 21.16
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  // 42.66 N 21.16 E
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
  // 42°39' 21°09'
  /^([^NSEW°]+°(?:[^NSEW°]*['" ])??) ?([+-]? ?[\d.]+ ?°[^NSEW°]*)$/,
  // 42.66 21.16
  /^([+-]? ?[\d.]+) ([+-]? ?[\d.]+)$/,
];

/** "42,66" is one number or two, and "42,66,21,16" has no distinguishable separator. */
const AMBIGUOUS_COMMAS = /^[+-]?\d+,\d+$|\d,\d+,\d/;

function normalizeSymbols(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  ).trim();
}

/** A comma between digits is a decimal comma, unless a neighboring number has a decimal point. */
function replaceDecimalCommas(text: string): string {
  return text.replace(/\d[\d.,]*\d/g, (digits) =>
    digits.includes('.') ? digits : digits.replace(',', '.'),
  );
}

function splitAngles(text: string): string[] {
  const separatedParts = text.split(/[,;/]/).filter((part) => part.trim() !== '');
  if (separatedParts.length !== 1) return separatedParts;
  const singlePart = separatedParts.join('').trim();
  const pairMatch = ANGLE_PAIRS.map((pattern) => pattern.exec(singlePart)).find(Boolean);
  return pairMatch?.slice(1) ?? [singlePart];
}

function parseAngle(text: string): Angle | null {
  const [, prefix, sign, degrees, minutes, seconds, suffix] = ANGLE.exec(text.trim()) ?? [];
  if (!degrees || (prefix && suffix)) return null;
  const hasInnerFraction =
    (minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'));
  if (hasInnerFraction) return null;
  return {
    degrees,
    minutes: minutes ?? '0',
    seconds: seconds ?? '0',
    hasMinusSign: sign === '-',
    hemisphere: prefix || suffix || '',
  };
}

/** "-42 N" contradicts itself, and "-42 S" can be a repetition or a double negation. */
function hasSignAndHemisphere(angle: Angle | null): boolean {
  return Boolean(angle?.hasMinusSign && angle.hemisphere);
}

/** Returns [latitude, longitude], or null when the hemisphere letters do not determine them. */
function orderAngles(first: Angle, second: Angle): [Angle, Angle] | null {
  const hemispheres = first.hemisphere + second.hemisphere;
  if (hemispheres === '') return [first, second];
  if (/^[NS][EW]$/.test(hemispheres)) return [first, second];
  return /^[EW][NS]$/.test(hemispheres) ? [second, first] : null;
}

function hasValidMinutesAndSeconds({ minutes, seconds }: Angle): boolean {
  return Number(minutes) < 60 && Number(seconds) < 60;
}

function exceedsDegrees({ degrees, minutes, seconds }: Angle, maxDegrees: number): boolean {
  const hasMinutesOrSeconds = Number(minutes) + Number(seconds) > 0;
  return hasMinutesOrSeconds ? Number(degrees) >= maxDegrees : Number(degrees) > maxDegrees;
}

function formatAngle(angle: Angle, negativeHemisphere: 'S' | 'W'): string {
  const hemisphere = angle.hasMinusSign ? negativeHemisphere : angle.hemisphere;
  return `${angle.degrees} ${angle.minutes} ${angle.seconds} ${hemisphere}`;
}

/**
 * coordinate-parser validates no range, reads "42,66" as two numbers and 4239 as 42°39', and drops
 * the sign of -0°30'. It therefore receives only validated angles in one canonical form.
 */
function convertAngles(latitude: Angle, longitude: Angle): ParseResult {
  if (![latitude, longitude].every(hasValidMinutesAndSeconds)) {
    return { error: 'invalidMinutesOrSeconds' };
  }
  if (exceedsDegrees(latitude, 90)) return { error: 'latitudeOutOfRange' };
  if (exceedsDegrees(longitude, 180)) return { error: 'longitudeOutOfRange' };
  const parser = new CoordinateParser(
    `${formatAngle(latitude, 'S')}, ${formatAngle(longitude, 'W')}`,
  );
  const coordinates = { latitude: parser.getLatitude(), longitude: parser.getLongitude() };
  return { coordinates: roundCoordinates(coordinates) };
}

/** Parses decimal degrees or degrees, minutes and seconds into rounded coordinates. */
export function parseCoordinates(text: string): ParseResult {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText === '') return { error: 'empty' };
  if (AMBIGUOUS_COMMAS.test(normalizedText)) return { error: 'ambiguous' };

  const angles = splitAngles(replaceDecimalCommas(normalizedText)).map(parseAngle);
  const [first, second] = angles;
  if (!first || angles.includes(null)) {
    const hasOnlyNumbers = /^[+-]?\d[\d .,;+-]*$/.test(normalizedText);
    return { error: hasOnlyNumbers ? 'ambiguous' : 'unrecognized' };
  }
  if (angles.some(hasSignAndHemisphere)) return { error: 'ambiguous' };
  if (!second) {
    return { error: /[EW]/.test(first.hemisphere) ? 'unrecognized' : 'missingLongitude' };
  }

  const orderedAngles = angles.length === 2 ? orderAngles(first, second) : null;
  return orderedAngles ? convertAngles(...orderedAngles) : { error: 'ambiguous' };
}

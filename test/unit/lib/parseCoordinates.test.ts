import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './propertyOptions';

import { coordinatesSchema, formatCoordinates } from '~/lib/coordinates';
import { type CoordinateErrorCode, parseCoordinates } from '~/lib/parseCoordinates';

const INVALID_INPUTS: Record<CoordinateErrorCode, string[]> = {
  empty: ['', ' \u00a0\n'],
  ambiguous: [
    '42,6629',
    '42,21',
    '42,66,21',
    '42,66,21,16',
    '42 39 21 09',
    '42 39,21 09',
    '42.6, 21.1, 600',
    '-42 N, 21 E',
    '-42 S, 21 E',
    '-42 N',
    '42 N 21 N',
    '42 E, 21',
  ],
  missingLongitude: ['42.6629', '42.6629,', '42.6629 N', '42,6629 N', `42°39'46.4"N`],
  latitudeOutOfRange: ['90.0001, 21', '-91, 21', `90°00'01"N 21°E`, '21 E 142 N', '4239, 2109'],
  longitudeOutOfRange: ['42, 180.0001', '42 N 181 W', '42, 2109'],
  invalidMinutesOrSeconds: [`42°60'N 21°09'E`, `42°39'46"N 21°09'60"E`],
  unrecognized: [
    'Pristina',
    '21.1655 E',
    '1e1, 2e1',
    `42.5°39'N 21°E`,
    '42.6 E 21.1',
    '34T 513565 4723390',
  ],
};

const coordinatesArbitrary = fc.record({
  latitude: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
  longitude: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
});

/** Two decimals of a second are exact for degrees with four decimals. */
function formatDms(degrees: number, positiveLetter: string, negativeLetter: string): string[] {
  const centiseconds = Math.round(Math.abs(degrees) * 360_000);
  return [
    Math.floor(centiseconds / 360_000),
    '°',
    Math.floor(centiseconds / 6_000) % 60,
    "'",
    (centiseconds % 6_000) / 100,
    '"',
    degrees < 0 ? negativeLetter : positiveLetter,
  ].map(String);
}

describe('parseCoordinates', () => {
  test.each([
    '42.6629, 21.1655',
    '42.6629,21.1655',
    '42.6629 21.1655',
    '  42.6629 ,\t21.1655\n',
    '42.6629\u00a021.1655',
    '\u200e42.6629, 21.1655',
    '+42.66291234, +21.16549876',
    '(42.6629, 21.1655)',
    '[42.6629,21.1655]',
    'geo:42.6629,21.1655',
    'Lat: 42.6629, Long: 21.1655',
    '42,6629; 21,1655',
    '42,6629;21,1655',
    '42,6629, 21,1655',
    '42,6629 21,1655',
    '42.6629 N 21.1655 E',
    '42.6629n21.1655e',
    '42,6629° N, 21,1655° E',
    '42.6629° 21.1655°',
    '42.6629°21.1655°',
    '42.6629 north, 21.1655 east',
    'N 42.6629 E 21.1655',
    '21.1655 E 42.6629 N',
    'E21.1655, N42.6629',
    `42°39'46.4"N 21°09'55.8"E`,
    `42° 39' 46.4" N   21° 09' 55.8" E`,
    `42°39'46.4" 21°09'55.8"`,
    `42°39'46,4''N 21°09'55,8''E`,
    '42°39′46.4″N 21°09′55.8″E',
    '42º39’46.4”n 21º09’55.8”e',
    '42 39 46.4 N 21 09 55.8 E',
    '42:39:46.4N 21:09:55.8E',
    `N 42° 39.774' E 021° 09.930'`,
  ])('reads %j as Pristina', (text) => {
    expect(parseCoordinates(text)).toEqual({
      coordinates: { latitude: 42.6629, longitude: 21.1655 },
    });
  });

  test.each([
    ['42, 21', 42, 21],
    ['42 21', 42, 21],
    ['42N 21E', 42, 21],
    ['0, 0', 0, 0],
    ['-90, 180', -90, 180],
    ['−33.9249 −18.4241', -33.9249, -18.4241],
    ['33.9249 s 18.4241 w', -33.9249, -18.4241],
    ['151.2 E 33.9 S', -33.9, 151.2],
    [`-0°30' -0°15'`, -0.5, -0.25],
    ['-0.00004, 0.0000001', 0, 0],
  ])('reads %j as %d, %d', (text, latitude, longitude) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { latitude, longitude } });
  });

  describe.each(Object.entries(INVALID_INPUTS))('returns the error %s', (error, texts) => {
    test.each(texts)('for %j', (text) => {
      expect(parseCoordinates(text)).toEqual({ error });
    });
  });

  test('inverts formatCoordinates', () => {
    const property = fc.property(coordinatesArbitrary, (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({ coordinates });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads any coordinates with decimal commas', () => {
    const property = fc.property(coordinatesArbitrary, (coordinates) => {
      const text = formatCoordinates(coordinates).replace(',', ';').replaceAll('.', ',');
      expect(parseCoordinates(text)).toEqual({ coordinates });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads degrees, minutes and seconds with any spacing', () => {
    const spacingArbitrary = fc.array(fc.constantFrom('', ' ', '  ', '\u00a0'), {
      minLength: 14,
      maxLength: 14,
    });
    const property = fc.property(coordinatesArbitrary, spacingArbitrary, (coordinates, spaces) => {
      const tokens = [
        ...formatDms(coordinates.latitude, 'N', 'S'),
        ...formatDms(coordinates.longitude, 'E', 'W'),
      ];
      const text = tokens.map((token, index) => token + spaces[index]).join('');
      expect(parseCoordinates(text)).toEqual({ coordinates });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns an error or valid coordinates for any input', () => {
    const tokenArbitrary = fc.constantFrom('4', '42', '180', '.5', ...`,; -°'"NSEW`);
    const property = fc.property(fc.string({ unit: tokenArbitrary }), (text) => {
      const result = parseCoordinates(text);
      return 'error' in result || coordinatesSchema.safeParse(result.coordinates).success;
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5_000 });
  });
});

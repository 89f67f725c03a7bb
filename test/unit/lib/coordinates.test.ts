import {
  computeDistanceMeters,
  formatCoordinates,
  formatDegrees,
  roundCoordinates,
} from '~/lib/coordinates';

describe('roundCoordinates', () => {
  test('rounds to four decimals', () => {
    expect(roundCoordinates({ latitude: 42.662949, longitude: -21.165551 })).toEqual({
      latitude: 42.6629,
      longitude: -21.1656,
    });
  });

  test('returns no minus zero', () => {
    expect(roundCoordinates({ latitude: -0.00004, longitude: 0 }).latitude).toBe(0);
  });
});

test.each([
  ['0.0000', -0.00004],
  ['0.0000', 1e-7],
  ['-180.0000', -180],
])('formatDegrees returns "%s" for %d', (expectedText, degrees) => {
  expect(formatDegrees(degrees)).toBe(expectedText);
});

test('formatCoordinates puts the latitude first', () => {
  expect(formatCoordinates({ latitude: 42.6629, longitude: 21.1 })).toBe('42.6629, 21.1000');
});

test.each([
  ['one point', [42, 21], [42, 21], 0],
  ['one degree of latitude', [42, 21], [43, 21], 111_195.08],
  ['one degree of longitude at 60° N', [60, 0], [60, 1], 55_597.01],
  ['the antimeridian', [0, 179.995], [0, -179.995], 1_111.95],
  ['antipodes', [0, 0], [0, 180], 20_015_114.44],
] as const)('computeDistanceMeters measures %s', (_description, from, to, expectedMeters) => {
  const distanceMeters = computeDistanceMeters(
    { latitude: from[0], longitude: from[1] },
    { latitude: to[0], longitude: to[1] },
  );
  expect(distanceMeters).toBeCloseTo(expectedMeters, 1);
});

import { formatDistance, formatRadius } from '~/lib/distance';
import { RADIUS_STEPS_METERS } from '~/lib/searchQuery';

describe('formatDistance', () => {
  test.each([
    ['0 m', 0, 'metric'],
    ['999 m', 999.4, 'metric'],
    ['1.0 km', 999.6, 'metric'],
    ['28.0 km', 28_000, 'metric'],
    ['1,234.6 km', 1_234_567, 'metric'],
    ['527 ft', 160.5, 'imperial'],
    ['0.1 mi', 160.9, 'imperial'],
    ['0.1 mi', 161, 'imperial'],
    ['17.4 mi', 28_000, 'imperial'],
  ] as const)('returns "%s" for %d m in %s units', (expectedText, meters, unit) => {
    expect(formatDistance(meters, unit, 'en')).toBe(expectedText);
  });

  test('uses the decimal separator of the locale', () => {
    expect(formatDistance(1_500, 'metric', 'de')).toBe('1,5 km');
  });
});

describe('formatRadius', () => {
  test.each([
    ['metric', '100 m, 250 m, 500 m, 1 km, 2 km, 5 km, 10 km, 25 km, 50 km, 100 km'],
    [
      'imperial',
      '109 yd, 273 yd, 547 yd, 0.6 mi, 1.2 mi, 3.1 mi, 6.2 mi, 15.5 mi, 31.1 mi, 62.1 mi',
    ],
  ] as const)('labels every radius step in %s units', (unit, expectedLabels) => {
    const labels = RADIUS_STEPS_METERS.map((step) => formatRadius(step, unit, 'en'));
    expect(labels.join(', ')).toBe(expectedLabels);
  });
});

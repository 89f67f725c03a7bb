import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './propertyOptions';

import {
  formatDate,
  formatEventDate,
  formatFetchTime,
  formatIsoDate,
  formatMonthName,
  formatYearMonth,
} from '~/lib/dates';

const { DateTimeFormat } = Intl;
const LOS_ANGELES_OFFSET_MINUTES = 420;

// Jest cannot change TZ in a running process, so the defaults of a phone in Los Angeles are mocked.
beforeEach(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(LOS_ANGELES_OFFSET_MINUTES);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { timeZone: 'America/Los_Angeles', ...options }),
    );
});

afterEach(() => jest.restoreAllMocks());

describe('formatEventDate', () => {
  test.each([
    ['1987', '1987'],
    ['2023-09', 'September 2023'],
    ['2024-05-12', '12 May 2024'],
    ['2024-02-29', '29 February 2024'],
    ['2026-01-02T16:12', '2 January 2026 at 16:12'],
    ['2026-01-02T16:12:15', '2 January 2026 at 16:12'],
    ['2026-01-02T16:12:15+02:00', '2 January 2026 at 16:12'],
    ['2026-01-02T23:59:59.999Z', '2 January 2026 at 23:59 UTC'],
    ['2020-04-02/2020-05-09', '2 April 2020 – 9 May 2020'],
    ['2019/2020-05', '2019 – May 2020'],
    ['2020-04-02/2020-04-02', '2 April 2020'],
    ['2020-04-02T10:00/2020-04-02T11:30', '2 April 2020 at 10:00 – 11:30'],
  ])('formats %s in the long style as "%s"', (eventDate, expectedText) => {
    expect(formatEventDate(eventDate, 'en-GB', 'long')).toBe(expectedText);
  });

  test.each([
    ['2023-10', 'Oct 2023'],
    ['2026-01-02T16:12:15Z', 'Jan 2, 2026'],
    ['2020-04-02T10:00/2020-04-02T11:30', 'Apr 2, 2020'],
    ['2020-04-02/2020-05-09', 'Apr 2, 2020 – May 9, 2020'],
  ])('formats %s in the short style as "%s"', (eventDate, expectedText) => {
    expect(formatEventDate(eventDate, 'en', 'short')).toBe(expectedText);
  });

  test('follows the locale', () => {
    expect(formatEventDate('2024-05-12', 'de', 'long')).toBe('12. Mai 2024');
  });

  test.each([
    null,
    '',
    'spring 2020',
    '2023-13',
    '2023-02-29',
    '2023-05-12T25:00',
    '2020/',
    '2019/2020/2021',
  ])('returns null for %j', (eventDate) => {
    expect(formatEventDate(eventDate, 'en', 'long')).toBeNull();
  });

  test('keeps the written day of any date and time', () => {
    const dateArbitrary = fc.date({
      min: new Date('1600-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    const lengthArbitrary = fc.constantFrom(10, 16, 19, 24);
    const property = fc.property(dateArbitrary, lengthArbitrary, (date, length) => {
      const [, day, month, year] = date.toUTCString().split(' ');
      const eventDate = date.toISOString().slice(0, length);
      expect(formatEventDate(eventDate, 'en', 'short')).toBe(`${month} ${Number(day)}, ${year}`);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns null or a date for any input', () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.stringMatching(/^\d{4}(-[0-3]\d){0,2}(T[0-2]\d:\d\dZ?)?(\/\d{4})?$/),
    );
    const property = fc.property(textArbitrary, (text) => {
      expect(formatEventDate(text, 'en', 'long') ?? '').not.toMatch(/Invalid|NaN|undefined/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ['January 2026', 2026, 1],
  ['2026', 2026, null],
])('formatYearMonth returns "%s" for year %d and month %j', (expectedText, year, month) => {
  expect(formatYearMonth(year, month, 'en')).toBe(expectedText);
});

test.each([
  ['long', 'December'],
  ['short', 'Dec'],
  ['narrow', 'D'],
] as const)('formatMonthName returns the %s name "%s"', (width, expectedText) => {
  expect(formatMonthName(12, 'en', width)).toBe(expectedText);
});

describe('timestamps', () => {
  const timestamp = Date.parse('2024-05-12T22:30:00-07:00');

  test('formatFetchTime returns the time alone on the same local day', () => {
    expect(formatFetchTime(timestamp, Date.parse('2024-05-12T23:59:00-07:00'), 'en-GB')).toBe(
      '22:30',
    );
  });

  test('formatFetchTime adds the date after local midnight', () => {
    expect(formatFetchTime(timestamp, Date.parse('2024-05-13T00:01:00-07:00'), 'en-GB')).toBe(
      '12 May, 22:30',
    );
  });

  test('formatDate returns the local date', () => {
    expect(formatDate(timestamp, 'en')).toBe('May 12, 2024');
  });

  test('formatDate follows a change of time zone', () => {
    formatDate(timestamp, 'en');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
    expect(formatDate(timestamp, 'en')).toBe('May 13, 2024');
  });

  test('formatIsoDate returns the local date', () => {
    expect(formatIsoDate(timestamp)).toBe('2024-05-12');
  });
});

import { memoize } from 'es-toolkit';

type DateStyle = 'long' | 'short';
type Precision = 'year' | 'month' | 'day' | 'minute';

/** One end of an `eventDate`. The UTC fields of `date` hold the value as it was written. */
interface EventTime {
  date: Date;
  precision: Precision;
  /** True for a time with a Z. GBIF discards offsets, so any other is local time at the site. */
  isUtc: boolean;
}

const EVENT_TIME =
  /^(\d{4})(?:-(\d\d)(?:-(\d\d)(?:T(\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?)?)?$/;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */
const getUtcFormat = memoize(
  ({ locale, options }: { locale: string; options: Intl.DateTimeFormatOptions }) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
  { getCacheKey: (key) => JSON.stringify(key) },
);

function formatUtcFields(date: Date, locale: string, options: Intl.DateTimeFormatOptions): string {
  return getUtcFormat({ locale, options }).format(date);
}

/**
 * Returns a date whose UTC fields are the device's local time. A memoized formatter of local time
 * would keep the time zone of its construction after the user travels.
 */
function shiftToLocalTime(timestamp: number): Date {
  return new Date(timestamp - new Date(timestamp).getTimezoneOffset() * 60_000);
}

function getDateOptions(precision: Precision, style: DateStyle): Intl.DateTimeFormatOptions {
  if (precision === 'year') return { year: 'numeric' };
  if (precision === 'month') return { year: 'numeric', month: style };
  return { year: 'numeric', month: style, day: 'numeric' };
}

function getTimeOptions({ precision, isUtc }: EventTime): Intl.DateTimeFormatOptions {
  if (precision !== 'minute') return {};
  return isUtc ? { ...TIME_OPTIONS, timeZoneName: 'short' } : TIME_OPTIONS;
}

function formatEventTime(eventTime: EventTime, locale: string, style: DateStyle): string {
  return formatUtcFields(eventTime.date, locale, {
    ...getDateOptions(eventTime.precision, style),
    ...(style === 'long' && getTimeOptions(eventTime)),
  });
}

function parseEventTime(text: string): EventTime | null {
  const [, year, month, day, time] = EVENT_TIME.exec(text) ?? [];
  if (!year) return null;
  const isoText = `${year}-${month ?? '01'}-${day ?? '01'}T${time ?? '00:00'}:00.000Z`;
  const date = new Date(isoText);
  // The round trip rejects both an invalid date and an overflow, such as 30 February.
  if (date.toJSON() !== isoText) return null;
  const isUtc = text.endsWith('Z');
  if (time) return { date, precision: 'minute', isUtc };
  if (day) return { date, precision: 'day', isUtc };
  return { date, precision: month ? 'month' : 'year', isUtc };
}

function isSameUtcDay(first: Date, second: Date): boolean {
  return first.toISOString().slice(0, 10) === second.toISOString().slice(0, 10);
}

/**
 * Formats GBIF's `eventDate`, a partial ISO 8601 date or an interval of two, at its own precision
 * and without any time zone conversion. Returns null when it is missing or unparsable.
 */
export function formatEventDate(
  eventDate: string | null,
  locale: string,
  style: DateStyle,
): string | null {
  const [startText = '', endText = startText, ...extraTexts] = eventDate?.split('/') ?? [];
  const start = parseEventTime(startText);
  const end = parseEventTime(endText);
  if (!start || !end || extraTexts.length > 0) return null;

  const startLabel = formatEventTime(start, locale, style);
  const endLabel = formatEventTime(end, locale, style);
  if (startLabel === endLabel) return startLabel;

  const hasTimes = start.precision === 'minute' && end.precision === 'minute';
  return hasTimes && isSameUtcDay(start.date, end.date)
    ? `${startLabel} – ${formatUtcFields(end.date, locale, getTimeOptions(end))}`
    : `${startLabel} – ${endLabel}`;
}

/** `month` is 1-12, or null for the year alone. */
export function formatYearMonth(year: number, month: number | null, locale: string): string {
  const date = new Date(Date.UTC(year, (month ?? 1) - 1, 15));
  return formatUtcFields(date, locale, getDateOptions(month === null ? 'year' : 'month', 'long'));
}

/** `month` is 1-12. */
export function formatMonthName(
  month: number,
  locale: string,
  width: 'long' | 'short' | 'narrow',
): string {
  return formatUtcFields(new Date(Date.UTC(2000, month - 1, 15)), locale, { month: width });
}

/** Returns the local time alone when `timestamp` is on the day of `now`, else date and time. */
export function formatFetchTime(timestamp: number, now: number, locale: string): string {
  const date = shiftToLocalTime(timestamp);
  const options: Intl.DateTimeFormatOptions = isSameUtcDay(date, shiftToLocalTime(now))
    ? TIME_OPTIONS
    : { month: 'short', day: 'numeric', ...TIME_OPTIONS };
  return formatUtcFields(date, locale, options);
}

/** Returns the local date with an abbreviated month. */
export function formatDate(timestamp: number, locale: string): string {
  return formatUtcFields(shiftToLocalTime(timestamp), locale, getDateOptions('day', 'short'));
}

/** Returns the local date as YYYY-MM-DD. */
export function formatIsoDate(timestamp: number): string {
  return shiftToLocalTime(timestamp).toISOString().slice(0, 10);
}

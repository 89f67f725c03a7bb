export interface EventDateFields {
  year?: number;
  month?: number;
  day?: number;
  startDayOfYear?: number;
  endDayOfYear?: number;
  /** The first and the last day that the date covers, as YYYY-MM-DD. */
  firstDay?: string;
  lastDay?: string;
}

const DAY_MS = 86_400_000;

/** Pads a year or a year and month, so that dates compare as strings. */
export function padToFirstDay(date: string): string {
  return `${date}-01-01`.slice(0, 10);
}

export function padToLastDay(date: string): string {
  return (date.length === 4 ? `${date}-12-31` : `${date}-31`).slice(0, 10);
}

function parseDate(date: string) {
  const [year = NaN, month, day] = date.slice(0, 10).split('-').map(Number);
  const dayOfYear =
    month && day ? (Date.UTC(year, month - 1, day) - Date.UTC(year, 0, 0)) / DAY_MS : undefined;
  return { year, month, day, dayOfYear };
}

/** Like GBIF, omits year, month or day when an interval spans more than one of that unit. */
export function interpretEventDate(eventDate: string | undefined): EventDateFields {
  if (!eventDate) return {};
  const [startDate = '', endDate = startDate] = eventDate.split('/');
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const year = start.year === end.year ? start.year : undefined;
  const month = year && start.month === end.month ? start.month : undefined;
  const day = month && start.day === end.day ? start.day : undefined;
  return {
    year,
    month,
    day,
    startDayOfYear: start.dayOfYear,
    endDayOfYear: end.dayOfYear,
    firstDay: padToFirstDay(startDate),
    lastDay: padToLastDay(endDate),
  };
}

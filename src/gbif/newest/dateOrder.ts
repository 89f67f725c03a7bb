import { z } from 'zod';

/** A year, a month of a year or a day of a month. Without any field, all time. */
export interface Period {
  year?: number | null;
  month?: number | null;
  day?: number | null;
}

/** The position of a record in the newest-first order: dateCode descending, then key ascending. */
export const sortKeySchema = z.object({ dateCode: z.int(), key: z.int() });
export type SortKey = z.infer<typeof sortKeySchema>;

/**
 * Encodes a date as yyyymmdd with 0 for a missing field, so that descending codes put a missing
 * value last at each level. The code of a period is the lowest code inside it.
 */
export function getDateCode({ year, month, day }: Period): number {
  return (year ?? 0) * 10_000 + (month ?? 0) * 100 + (day ?? 0);
}

export function containsDateCode(period: Period, dateCode: number): boolean {
  const highestCode = getDateCode({ ...period, month: period.month ?? 12, day: period.day ?? 31 });
  return getDateCode(period) <= dateCode && dateCode <= highestCode;
}

export function getSortKey(record: Period & { key: number }): SortKey {
  return { dateCode: getDateCode(record), key: record.key };
}

/** Ties are in key order because that is the order in which GBIF pages through one date. */
export function compareSortKeys(first: SortKey, second: SortKey): number {
  return second.dateCode - first.dateCode || first.key - second.key;
}

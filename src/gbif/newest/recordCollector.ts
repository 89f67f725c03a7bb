import { uniq } from 'es-toolkit';

import type { QueryParameters } from '../client';
import { locatedOccurrenceSchema } from '../occurrenceSchemas';
import { fetchOccurrences } from '../occurrenceSearch';

import { compareSortKeys, getDateCode, getSortKey, type Period, type SortKey } from './dateOrder';
import type { OccurrenceSearch } from './histograms';

import type { OccurrenceRecord } from '~/lib/occurrence';

/** 60 records are 400 KB: 4.2 s at 750 kbit/s, which leaves room in the 15 s timeout. */
export const MAX_RECORDS_PER_REQUEST = 60;
/** GBIF rejects a larger offset + limit with status 400. */
const MAX_RESULT_WINDOW = 100_000;

/** The last record of the previous page, and how many records of its date were returned. */
interface StartPosition extends SortKey {
  sameDateCount: number;
}

/**
 * Selects periods that differ in their last field only. The values replace the year and month
 * filters, which they satisfy already: GBIF would OR them with a list and AND them with a range.
 */
function buildPeriodParameters(periods: Period[]): QueryParameters {
  const entries = (['year', 'month', 'day'] as const).map(
    (field) => [field, uniq(periods.flatMap((period) => period[field] ?? []))] as const,
  );
  return Object.fromEntries(entries.filter(([, values]) => values.length > 0));
}

/** Downloads periods, given newest first, until it holds targetCount records after start. */
export class RecordCollector {
  readonly records: OccurrenceRecord[] = [];

  constructor(
    readonly search: OccurrenceSearch,
    readonly start: StartPosition | null,
    private readonly targetCount: number,
  ) {}

  get missingCount(): number {
    return this.targetCount - this.records.length;
  }

  /** Downloads periods in one request. Returns false and adds nothing if they do not fit. */
  async collectWholePeriods(periods: Period[]): Promise<boolean> {
    const { records, isLastPage } = await this.fetchPage(periods, 0, MAX_RECORDS_PER_REQUEST);
    if (isLastPage) this.appendRecords(records);
    return isLastPage;
  }

  /** Pages through the records that have exactly the date of period and start at firstOffset. */
  async collectSingleDate(period: Period, firstOffset: number): Promise<void> {
    const isResumed = this.start?.dateCode === getDateCode(period);
    let offset = firstOffset + (isResumed ? this.start.sameDateCount : 0);
    while (this.missingCount > 0 && offset < MAX_RESULT_WINDOW) {
      const limit = Math.min(
        this.missingCount,
        MAX_RECORDS_PER_REQUEST,
        MAX_RESULT_WINDOW - offset,
      );
      const { records, isLastPage } = await this.fetchPage([period], offset, limit);
      this.appendRecords(records);
      if (isLastPage) return;
      offset += limit;
    }
  }

  private fetchPage(periods: Period[], offset: number, limit: number) {
    const { client, parameters, options } = this.search;
    const pageParameters = { ...parameters, ...buildPeriodParameters(periods), offset, limit };
    return fetchOccurrences(client, pageParameters, locatedOccurrenceSchema, options);
  }

  /** Appends only records after the last one, so overlapping downloads never repeat a record. */
  private appendRecords(records: OccurrenceRecord[]): void {
    const lastRecord = this.records.at(-1);
    const lastSortKey = lastRecord ? getSortKey(lastRecord) : this.start;
    const newRecords = records
      .filter((record) => !lastSortKey || compareSortKeys(lastSortKey, getSortKey(record)) < 0)
      .sort((first, second) => compareSortKeys(getSortKey(first), getSortKey(second)));
    this.records.push(...newRecords);
  }
}

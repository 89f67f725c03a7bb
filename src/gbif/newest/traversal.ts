import { containsDateCode, getDateCode } from './dateOrder';
import { fetchMonthAndDayHistograms, type Bucket, type YearHistogram } from './histograms';
import { MAX_RECORDS_PER_REQUEST, type RecordCollector } from './recordCollector';

/**
 * The records that one request may download beyond those missing, to avoid further requests.
 * It bounds a first page of 30 and its look-ahead record at 60 downloaded records.
 */
const MAX_SURPLUS_RECORD_COUNT = 29;

/** Returns the fewest leading buckets that fill the page, or as many as one request may hold. */
function selectBatch(buckets: Bucket[], { missingCount, start }: RecordCollector): Bucket[] {
  const maxDownloadCount = Math.min(
    missingCount + MAX_SURPLUS_RECORD_COUNT,
    MAX_RECORDS_PER_REQUEST,
  );
  const batch: Bucket[] = [];
  let downloadCount = 0;
  let newRecordCount = 0;
  for (const bucket of buckets) {
    downloadCount += bucket.count;
    if (downloadCount > maxDownloadCount || newRecordCount >= missingCount) break;
    batch.push(bucket);
    // Earlier pages can have returned every record of the bucket in which this page starts.
    if (!start || !containsDateCode(bucket, start.dateCode)) newRecordCount += bucket.count;
  }
  return batch;
}

/** Collects buckets newest first: small ones in batches, a large one by collectLargeBucket. */
async function collectBuckets(
  collector: RecordCollector,
  buckets: Bucket[],
  collectLargeBucket: (bucket: Bucket) => Promise<void>,
): Promise<void> {
  const pendingBuckets = buckets
    .filter((bucket) => getDateCode(bucket) <= (collector.start?.dateCode ?? Infinity))
    .sort((first, second) => getDateCode(second) - getDateCode(first));

  while (pendingBuckets[0] && collector.missingCount > 0) {
    const batch = selectBatch(pendingBuckets, collector);
    // A single day needs no sorting, so paging through it downloads no surplus.
    const minBatchLength = pendingBuckets[0].day === undefined ? 1 : 2;
    // A batch does not fit when GBIF has gained records since they were counted.
    if (batch.length >= minBatchLength && (await collector.collectWholePeriods(batch))) {
      pendingBuckets.splice(0, batch.length);
    } else {
      await collectLargeBucket(pendingBuckets[0]);
      pendingBuckets.shift();
    }
  }
}

async function collectMonth(collector: RecordCollector, month: Bucket, days: Bucket[]) {
  await collectBuckets(collector, days, (day) => collector.collectSingleDate(day, 0));
  // No filter or offset selects the records without a day: they come with the month or not at all.
  if (collector.missingCount > 0 && month.count <= MAX_RECORDS_PER_REQUEST) {
    await collector.collectWholePeriods([month]);
  }
}

async function collectYear(collector: RecordCollector, year: number) {
  const { months, days, monthlessOffset } = await fetchMonthAndDayHistograms(
    collector.search,
    year,
  );
  await collectBuckets(collector, months, (month) => {
    const daysOfMonth = days.filter((day) => day.month === month.month);
    return collectMonth(collector, month, daysOfMonth);
  });
  if (monthlessOffset !== null) await collector.collectSingleDate({ year }, monthlessOffset);
}

/** Fills collector by descending from years to months to days wherever a period is too large. */
export async function collectNewestRecords(
  collector: RecordCollector,
  { yearCounts, undatedOffset }: YearHistogram,
): Promise<void> {
  const years = yearCounts.map(([year, count]) => ({ year, count }));
  await collectBuckets(collector, years, ({ year }) => collectYear(collector, year));
  if (undatedOffset !== null) await collector.collectSingleDate({}, undatedOffset);
}

import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../lib/propertyOptions';

import { buildRecord } from './buildRecord';

import {
  countTotalRecords,
  FIRST_PIN_PAGE_REQUEST,
  getNextPinPageRequest,
  isUncappedArea,
  listPinRecords,
  type PinPage,
  type PinPageRequest,
} from '~/lib/map/pins';

const BOUNDS = { south: 0, west: 0, north: 1, east: 1 };
const INSIDE = { latitude: 0.5, longitude: 0.5 };

/** Pages through an area whose rectangles hold `recordCounts` records. */
function loadPages(recordCounts: number[]): PinPage[] {
  const rectangles = recordCounts.map(() => BOUNDS);
  const pages: PinPage[] = [];
  let request: PinPageRequest | null = FIRST_PIN_PAGE_REQUEST;
  while (request) {
    const { rectangleIndex, offset, limit } = request;
    const totalRecordCount = recordCounts[rectangleIndex]!;
    const records = range(offset, Math.min(offset + limit, totalRecordCount)).map((index) =>
      buildRecord(rectangleIndex * 1_000 + index, INSIDE),
    );
    const isLastPage = offset + limit >= totalRecordCount;
    pages.push({ ...request, records, totalRecordCount, isLastPage });
    request = getNextPinPageRequest(pages, rectangles);
  }
  return pages;
}

const recordCountsArbitrary = fc.array(fc.nat(500), { minLength: 1, maxLength: 2 });

test('a dense area is paged as 30, 90, 90 and 90 records', () => {
  expect(loadPages([2_400]).map(({ limit }) => limit)).toEqual([30, 90, 90, 90]);
});

test('paging downloads each record once, up to 300', () => {
  fc.assert(
    fc.property(recordCountsArbitrary, (recordCounts) => {
      const keys = loadPages(recordCounts).flatMap((page) => page.records.map(({ key }) => key));
      expect(keys).toHaveLength(Math.min(sum(recordCounts), 300));
      expect(new Set(keys).size).toBe(keys.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('countTotalRecords adds the counts of both rectangles', () => {
  expect(countTotalRecords(loadPages([2_000, 400]))).toBe(2_400);
});

test.each([
  [300, true],
  [301, false],
])('isUncappedArea for %d records is %s', (recordCount, expected) => {
  expect(isUncappedArea(loadPages([recordCount]), [BOUNDS])).toBe(expected);
});

test('isUncappedArea is false until every rectangle has a page', () => {
  expect(isUncappedArea(loadPages([5]), [BOUNDS, BOUNDS])).toBe(false);
});

test('listPinRecords lists a repeated record once', () => {
  expect(listPinRecords([...loadPages([5]), ...loadPages([5])], [BOUNDS])).toHaveLength(5);
});

test('listPinRecords omits records outside the rectangles', () => {
  expect(listPinRecords(loadPages([5]), [{ ...BOUNDS, east: 0.4 }])).toEqual([]);
});

import {
  BACKBONE_CHECKLIST_KEY,
  BASES_OF_RECORD,
  COL_CHECKLIST_KEY,
  RED_LIST_CATEGORY_NAMES,
} from './constants';
import { padToFirstDay, padToLastDay } from './eventDate';
import { parseGeoDistance } from './geoDistance';
import { getValues, HttpError } from './http';
import type { Checklist, IndexedOccurrence } from './occurrenceIndex';

type Predicate = (record: IndexedOccurrence) => boolean;
type Filter = (values: string[], name: string, checklist: Checklist) => Predicate;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const DATE_PATTERN = /^(\*|\d{4}(-\d\d){0,2})$/;

function createInvalidValueError(name: string, value: string): HttpError {
  return new HttpError(400, `Invalid value for ${name}: ${value}`);
}

function matchAny(predicates: Predicate[]): Predicate {
  return (record) => predicates.some((predicate) => predicate(record));
}

function createKeyFilter(
  getKeys: (record: IndexedOccurrence, checklist: Checklist) => (string | undefined)[],
  allowedValues?: string[],
): Filter {
  return (values, name, checklist) => {
    const invalidValue = allowedValues && values.find((value) => !allowedValues.includes(value));
    if (invalidValue) throw createInvalidValueError(name, invalidValue);
    const requestedKeys = new Set<string | undefined>(values);
    return (record) => getKeys(record, checklist).some((key) => requestedKeys.has(key));
  };
}

function createFlagFilter(
  getFlag: (record: IndexedOccurrence) => boolean,
  flagByValue: Partial<Record<string, boolean>> = { true: true, false: false },
): Filter {
  return (values, name) => {
    const flags = values.map((value) => {
      const flag = flagByValue[value];
      if (flag === undefined) throw createInvalidValueError(name, value);
      return flag;
    });
    return (record) => flags.includes(getFlag(record));
  };
}

/** Single values combine with OR, and so do ranges, but the two kinds combine with AND. */
function createNumberFilter(
  getNumber: (record: IndexedOccurrence) => number | undefined,
  minimum: number,
  maximum: number,
): Filter {
  return (values, name) => {
    const parseRange = (value: string) => {
      const ends = value.split(',');
      const [from = NaN, to = from] = ends.map(Number);
      const isWellFormed = ends.length <= 2 && ends.every((end) => DECIMAL_PATTERN.test(end));
      if (!isWellFormed || from < minimum || to > maximum || from > to) {
        throw createInvalidValueError(name, value);
      }
      return { from, to };
    };
    const rangeGroups = [
      values.filter((value) => value.includes(',')).map(parseRange),
      values.filter((value) => !value.includes(',')).map(parseRange),
    ].filter((ranges) => ranges.length > 0);
    return (record) => {
      const number = getNumber(record);
      if (number === undefined) return false;
      return rangeGroups.every((ranges) =>
        ranges.some(({ from, to }) => from <= number && number <= to),
      );
    };
  };
}

/** The record's entire interval must lie inside the window. */
function createEventDatePredicate(value: string): Predicate {
  const [from = '', to = from, ...extraEnds] = value.split(',');
  if (!DATE_PATTERN.test(from) || !DATE_PATTERN.test(to) || extraEnds.length > 0) {
    throw createInvalidValueError('eventDate', value);
  }
  const windowStart = padToFirstDay(from === '*' ? '0000' : from);
  const windowEnd = padToLastDay(to === '*' ? '9999' : to);
  return ({ date: { firstDay, lastDay } }) =>
    !!firstDay && !!lastDay && windowStart <= firstDay && lastDay <= windowEnd;
}

function createGeoDistancePredicate(value: string): Predicate {
  const containsPoint = parseGeoDistance(value);
  return ({ occurrence }) => containsPoint(occurrence);
}

/** In evaluation order: the selective filters come first and the costly geoDistance last. */
const FILTERS: Record<string, Filter> = {
  speciesKey: createKeyFilter((record, checklist) => [record.taxonKeys[checklist].speciesKey]),
  taxonKey: createKeyFilter((record, checklist) => record.taxonKeys[checklist].lineageKeys),
  kingdomKey: createKeyFilter((record, checklist) => [record.taxonKeys[checklist].kingdomKey]),
  datasetKey: createKeyFilter(({ occurrence }) => [occurrence.datasetKey]),
  year: createNumberFilter(({ date }) => date.year, 0, Infinity),
  month: createNumberFilter(({ date }) => date.month, 1, 12),
  day: createNumberFilter(({ date }) => date.day, 1, 31),
  startDayOfYear: createNumberFilter(({ date }) => date.startDayOfYear, 1, 366),
  eventDate: (values) => matchAny(values.map(createEventDatePredicate)),
  mediaType: createKeyFilter(
    ({ occurrence }) => occurrence.media.map((media) => media.type),
    ['StillImage', 'Sound', 'MovingImage', 'InteractiveResource'],
  ),
  basisOfRecord: createKeyFilter(({ occurrence }) => [occurrence.basisOfRecord], BASES_OF_RECORD),
  iucnRedListCategory: createKeyFilter(
    ({ taxon }) => [taxon.iucnRedListCategory],
    Object.keys(RED_LIST_CATEGORY_NAMES),
  ),
  occurrenceStatus: createFlagFilter((record) => record.isPresent, {
    PRESENT: true,
    DETECTED: true,
    ABSENT: false,
    NOT_DETECTED: false,
  }),
  hasCoordinate: createFlagFilter(() => true),
  hasGeospatialIssue: createFlagFilter(({ occurrence }) => occurrence.hasGeospatialIssue ?? false),
  coordinateUncertaintyInMeters: createNumberFilter(
    ({ occurrence }) => occurrence.coordinateUncertaintyInMeters,
    0,
    Infinity,
  ),
  decimalLatitude: createNumberFilter(({ occurrence }) => occurrence.latitude, -90, 90),
  decimalLongitude: createNumberFilter(({ occurrence }) => occurrence.longitude, -180, 180),
  geoDistance: (values) => matchAny(values.map(createGeoDistancePredicate)),
};

export const FILTER_PARAMETERS = ['checklistKey', ...Object.keys(FILTERS)];

export function getChecklist(url: URL): Checklist {
  const [checklistKey = BACKBONE_CHECKLIST_KEY] = getValues(url, 'checklistKey');
  if (checklistKey === BACKBONE_CHECKLIST_KEY) return 'backbone';
  if (checklistKey === COL_CHECKLIST_KEY) return 'col';
  throw createInvalidValueError('checklistKey', checklistKey);
}

/** Different parameters combine with AND; repetitions of one parameter combine with OR. */
export function filterOccurrences(index: IndexedOccurrence[], url: URL): IndexedOccurrence[] {
  const checklist = getChecklist(url);
  const predicates = Object.entries(FILTERS).flatMap(([name, createPredicate]) => {
    const values = getValues(url, name);
    return values.length > 0 ? [createPredicate(values, name, checklist)] : [];
  });
  return index.filter((record) => predicates.every((predicate) => predicate(record)));
}

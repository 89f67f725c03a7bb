import { useTranslation } from 'react-i18next';

import { useSearchQuery } from './useCurrentSearch';
import { useFormatters } from './useFormatters';

import { computeDistanceMeters } from '~/lib/coordinates';
import { formatEventDate } from '~/lib/dates';
import type { OccurrenceRecord } from '~/lib/occurrence';
import { formatEnumValue, getRecordName } from '~/lib/recordText';

/** Returns a record's name, date, basis and distance from the search center as display text. */
export function useRecordText(record: OccurrenceRecord, dateStyle: 'long' | 'short') {
  const { t } = useTranslation();
  const { locale, formatDistance } = useFormatters();
  const searchCenter = useSearchQuery()?.searchCenter;
  const distanceMeters = searchCenter && computeDistanceMeters(searchCenter, record.coordinates);
  const basisLabels: Record<string, string> = t('basisOfRecord', { returnObjects: true });

  return {
    scientificName: getRecordName(record),
    date: formatEventDate(record.eventDate, locale, dateStyle) ?? t('record.dateUnknown'),
    basis: basisLabels[record.basisOfRecord] ?? formatEnumValue(record.basisOfRecord),
    distance: distanceMeters === undefined ? undefined : formatDistance(distanceMeters),
  };
}

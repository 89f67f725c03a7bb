import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LicenseRow } from './LicenseRow';

import { DetailFieldRow } from '~/components/ui/DetailFieldRow';
import { useHasManualCenter } from '~/hooks/useAppRuntime';
import { useSearchQuery } from '~/hooks/useCurrentSearch';
import { useDataset } from '~/hooks/useDataset';
import { useFormatters } from '~/hooks/useFormatters';
import { useRecordText } from '~/hooks/useRecordText';
import type { OccurrenceRecord } from '~/lib/occurrence';
import { formatRecordedBy } from '~/lib/recordText';

/** A larger uncertainty exceeds the smallest search radius, so the position counts as approximate. */
const MAX_PRECISE_UNCERTAINTY_METERS = 100;

export function RecordFields({ record }: { record: OccurrenceRecord }) {
  const { datasetKey, coordinateUncertaintyMeters: uncertaintyMeters } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchQuery = useSearchQuery();
  const hasManualCenter = useHasManualCenter();
  const { formatDistance } = useFormatters();
  const { date, basis, distance } = useRecordText(record, 'long');
  const { title, isLoading } = useDataset(datasetKey);
  const recordedBy = formatRecordedBy(record.recordedBy);

  function describeUncertainty(): string | null {
    if (!uncertaintyMeters) return null;
    const uncertainty = formatDistance(uncertaintyMeters);
    return uncertaintyMeters > MAX_PRECISE_UNCERTAINTY_METERS
      ? t('record.approximateLocation', { uncertainty })
      : t('record.preciseLocation', { uncertainty });
  }

  return (
    <>
      <DetailFieldRow icon="calendar-outline" label={t('record.observed')} value={date} />
      {distance !== undefined && (
        <DetailFieldRow
          icon="navigate-outline"
          label={hasManualCenter ? t('record.distanceFromPlace') : t('record.distanceFromYou')}
          value={[distance, describeUncertainty()].filter(Boolean).join(' · ')}
        />
      )}
      <DetailFieldRow icon="eye-outline" label={t('record.basis')} value={basis} />
      {recordedBy !== null && (
        <DetailFieldRow icon="person-outline" label={t('record.recordedBy')} value={recordedBy} />
      )}
      <DetailFieldRow
        icon="library-outline"
        label={t('record.dataset')}
        value={isLoading ? null : title}
        onPress={() =>
          searchQuery &&
          navigation.navigate('DatasetDetail', { datasetKey, searchQuery, count: null })
        }
      />
      <LicenseRow label={t('record.license')} license={record.license} />
    </>
  );
}

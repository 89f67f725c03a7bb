import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { buildDatasetContributionQuery } from '~/cache/areaQueries';
import { SectionStatus } from '~/components/area/SectionStatus';
import { DatasetSummary } from '~/components/dataset/DatasetSummary';
import { DatasetTopSpecies } from '~/components/dataset/DatasetTopSpecies';
import { RankedSpeciesRowSkeleton } from '~/components/species/RankedSpeciesRow';
import { DetailFieldRow } from '~/components/ui/DetailFieldRow';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { HomeBarSpacer, StackScreen } from '~/components/ui/StackScreen';
import { useAppRuntime } from '~/hooks/useAppRuntime';
import { useFormatters } from '~/hooks/useFormatters';
import { useSectionQuery } from '~/hooks/useSectionQuery';
import type { ScreenProps } from '~/navigation/routes';

export function DatasetDetailScreen({ route }: ScreenProps<'DatasetDetail'>) {
  const { datasetKey, searchQuery } = route.params;
  const { t } = useTranslation();
  const { gbifClient } = useAppRuntime();
  const radius = useFormatters().formatRadius(searchQuery.radiusMeters);
  const contribution = useSectionQuery(
    buildDatasetContributionQuery(gbifClient, searchQuery, datasetKey),
  );
  const count = contribution.data?.totalRecordCount ?? route.params.count;

  return (
    <StackScreen title={t('record.dataset')} extendsUnderHomeBar>
      <ScrollView contentContainerClassName="pb-6">
        <DatasetSummary datasetKey={datasetKey} />
        {(count !== null || !contribution.failure) && (
          <DetailFieldRow
            icon="locate-outline"
            label={t('common.withinRadius', { radius })}
            value={count === null ? null : t('common.recordCount', { count })}
          />
        )}
        <SectionCaption title={t('datasets.topSpecies')} />
        {contribution.data ? (
          <DatasetTopSpecies species={contribution.data.species} searchQuery={searchQuery} />
        ) : (
          <SectionStatus
            section={contribution}
            offlineMessage={t('datasets.speciesOffline')}
            skeleton={
              <SkeletonList rowCount={3}>
                <RankedSpeciesRowSkeleton />
              </SkeletonList>
            }
          />
        )}
        <HomeBarSpacer />
      </ScrollView>
    </StackScreen>
  );
}

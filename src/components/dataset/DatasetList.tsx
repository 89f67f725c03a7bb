import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatasetRow, DatasetRowSkeleton } from './DatasetRow';

import { AreaList } from '~/components/area/AreaList';
import { AppText } from '~/components/ui/AppText';
import { Skeleton } from '~/components/ui/Skeleton';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { AreaSnapshot } from '~/hooks/useAreaResult';
import { useFormatters } from '~/hooks/useFormatters';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import type { AreaRanking } from '~/lib/ranking';
import { includesIndex } from '~/lib/tieGroups';

export function DatasetList({ snapshot }: { snapshot: AreaSnapshot<AreaRanking> }) {
  const { searchQuery, data: ranking } = snapshot;
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const summary = t('datasets.summary', {
    count: ranking.totalRecordCount,
    radius: formatRadius(searchQuery.radiusMeters),
  });
  useAnnouncement(summary);

  return (
    <AreaList
      testID="dataset-list"
      data={ranking.datasets}
      keyExtractor={({ key }) => key}
      ListHeaderComponent={
        <View className="min-h-14 justify-center px-4 py-2">
          <AppText variant="secondary" tone="muted">
            {summary}
          </AppText>
        </View>
      }
      renderItem={({ item, index }) => (
        <DatasetRow
          datasetKey={item.key}
          searchQuery={searchQuery}
          rank={index + 1}
          count={item.count}
          maxCount={ranking.datasets[0]?.count ?? 0}
          shouldLoad={includesIndex(visibleRange, index)}
        />
      )}
      {...viewabilityProps}
    />
  );
}

export function DatasetListSkeleton() {
  return (
    <SkeletonList
      rowCount={11}
      header={<Skeleton className="mx-4 my-[21px] h-3.5 w-56 rounded-full" />}
    >
      <DatasetRowSkeleton />
    </SkeletonList>
  );
}

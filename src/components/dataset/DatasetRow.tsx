import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CountBar } from '~/components/ui/CountBar';
import { Row } from '~/components/ui/Row';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useDataset, usePublisher } from '~/hooks/useDataset';
import type { SearchQuery } from '~/lib/searchQuery';

interface DatasetRowProps {
  datasetKey: string;
  searchQuery: SearchQuery;
  rank: number;
  count: number;
  maxCount: number;
  shouldLoad: boolean;
}

export const DatasetRow = memo(function DatasetRow(props: DatasetRowProps) {
  const { datasetKey, searchQuery, rank, count, maxCount, shouldLoad } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dataset, title, isLoading } = useDataset(datasetKey, shouldLoad);
  const organizationKey = dataset?.publishingOrganizationKey;
  const { publisher, isLoadingPublisher } = usePublisher(organizationKey, shouldLoad);

  return (
    <Row
      testID="dataset-item"
      aria-label={joinLabel(
        isLoading ? t('state.loading') : title,
        publisher,
        t('common.recordCount', { count }),
      )}
      onPress={() => navigation.navigate('DatasetDetail', { datasetKey, searchQuery, count })}
      className="min-h-[88px] py-2.5"
    >
      <View className="size-9 items-center justify-center rounded-full bg-accent-soft">
        <AppText variant="secondaryStrong" tone="accent" isNumeric allowFontScaling={false}>
          {rank}
        </AppText>
      </View>
      <View className="flex-1 gap-0.5">
        {isLoading ? (
          <Skeleton className="my-1 h-3.5 w-4/5 rounded-full" />
        ) : (
          <AppText
            variant="bodyStrong"
            tone={dataset ? 'foreground' : 'muted'}
            numberOfLines={3}
            className="leading-[22px]"
          >
            {title}
          </AppText>
        )}
        {(isLoading || isLoadingPublisher) && <Skeleton className="my-1 h-3 w-1/2 rounded-full" />}
        {publisher !== undefined && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {publisher}
          </AppText>
        )}
      </View>
      <CountBar count={count} maxCount={maxCount} />
    </Row>
  );
});

export function DatasetRowSkeleton() {
  return (
    <Row className="h-[88px]">
      <Skeleton className="size-9 rounded-full" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-3.5 w-4/5 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </View>
      <Skeleton className="h-3.5 w-12 rounded-full" />
    </Row>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GalleryPhotoRow, GalleryPhotoRowSkeleton } from './GalleryPhotoRow';

import { AreaList } from '~/components/area/AreaList';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Skeleton } from '~/components/ui/Skeleton';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormatters } from '~/hooks/useFormatters';
import type { Gallery } from '~/hooks/useGallery';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import { formatYearMonth } from '~/lib/dates';
import { buildGalleryRows, type GalleryRow } from '~/lib/galleryRows';

function GalleryFooter({ gallery }: { gallery: Gallery }) {
  const { t } = useTranslation();
  const { hasNextPage, nextPageFailure, loadNextPage } = gallery;
  const failureMessage = nextPageFailure && t(`failure.${nextPageFailure}`);
  useAnnouncement(failureMessage);

  if (failureMessage) {
    return (
      <View className="items-center gap-3 p-6">
        <AppText variant="secondary" tone="muted" className="text-center">
          {failureMessage}
        </AppText>
        <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={loadNextPage} />
      </View>
    );
  }
  if (!hasNextPage) return <View className="h-6" />;
  return (
    <SkeletonList rowCount={1}>
      <GalleryPhotoRowSkeleton />
    </SkeletonList>
  );
}

export function GalleryGrid({ gallery }: { gallery: Gallery }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const rows = useMemo(() => buildGalleryRows(gallery.records), [gallery.records]);
  const canLoadNextPage = gallery.hasNextPage && !gallery.nextPageFailure;
  useAnnouncement(t('gallery.loaded'));

  function renderRow({ item, index }: { item: GalleryRow; index: number }) {
    if (item.type === 'photos') {
      // The photos of the rows mounted below would delay the visible ones by 3.8 s at 750 kbit/s.
      const shouldLoad = index <= visibleRange.lastIndex;
      return <GalleryPhotoRow records={item.records} shouldLoad={shouldLoad} />;
    }
    const { year, month } = item;
    return (
      <SectionCaption
        title={year === null ? t('record.dateUnknown') : formatYearMonth(year, month, locale)}
      />
    );
  }

  return (
    <AreaList
      testID="gallery-list"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      onEndReached={canLoadNextPage ? gallery.loadNextPage : undefined}
      onEndReachedThreshold={0.75}
      ListFooterComponent={<GalleryFooter gallery={gallery} />}
      {...viewabilityProps}
    />
  );
}

export function GalleryGridSkeleton() {
  return (
    <SkeletonList
      rowCount={7}
      header={<Skeleton className="mx-4 mb-2.5 mt-[22px] h-3 w-24 rounded-full" />}
    >
      <GalleryPhotoRowSkeleton />
    </SkeletonList>
  );
}

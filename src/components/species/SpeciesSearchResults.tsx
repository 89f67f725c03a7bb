import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { SpeciesRow, SpeciesRowSkeleton } from './SpeciesRow';

import { Banner } from '~/components/ui/Banner';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { StateMessage } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormatters } from '~/hooks/useFormatters';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import type { SpeciesSearch } from '~/hooks/useSpeciesSearch';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import { includesIndex } from '~/lib/tieGroups';

export function SpeciesSearchResults({ search }: { search: SpeciesSearch }) {
  const { matches, searchQuery, failure, isSearching, retry } = search;
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const openSpecies = useOpenSpecies(searchQuery);
  useAnnouncement(isSearching ? null : t('species.count', { count: matches.length }));

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          icon={failure === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={failure === 'network' ? t('state.offlineTitle') : t(`failure.${failure}`)}
          detail={t('find.localOnly')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {matches.length === 0 && !isSearching ? (
        <StateMessage
          icon="search-outline"
          title={t('find.emptyTitle')}
          message={t('find.emptyMessage')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={({ speciesKey }) => speciesKey}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            searchQuery && (
              <SectionCaption
                title={t('find.caption', { radius: formatRadius(searchQuery.radiusMeters) })}
              />
            )
          }
          ListFooterComponent={
            isSearching ? (
              <SkeletonList rowCount={3}>
                <SpeciesRowSkeleton />
              </SkeletonList>
            ) : null
          }
          renderItem={({ item, index }) => (
            <SpeciesRow
              {...item}
              hasFinalRank
              shouldLoad={includesIndex(visibleRange, index)}
              maxCount={matches[0]?.count ?? 0}
              onPress={openSpecies}
            />
          )}
          {...viewabilityProps}
        />
      )}
    </>
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RankedSpeciesRow, RankedSpeciesRowSkeleton } from './RankedSpeciesRow';

import { Banner } from '~/components/ui/Banner';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { StateMessage } from '~/components/ui/StateMessage';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormatters } from '~/hooks/useFormatters';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import type { SpeciesSearch } from '~/hooks/useSpeciesSearch';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import { isRestrictedSearch } from '~/lib/searchQuery';
import { includesIndex } from '~/lib/tieGroups';

interface SpeciesSearchResultsProps {
  search: SpeciesSearch;
  onClearText: () => void;
}

export function SpeciesSearchResults({ search, onClearText }: SpeciesSearchResultsProps) {
  const { searchText, matches, searchQuery, failure, isSearching, retry } = search;
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const openSpecies = useOpenSpecies(searchQuery);
  const describeSearch = useSearchDescription();
  const listRef = useRef<FlashListRef<(typeof matches)[number]>>(null);
  useAnnouncement(isSearching ? null : t('species.count', { count: matches.length }));

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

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
      {searchQuery && isRestrictedSearch(searchQuery) && matches.length > 0 && (
        <Banner
          tone="accent"
          icon="options-outline"
          message={t('find.restricted', { search: describeSearch(searchQuery) })}
        />
      )}
      {matches.length === 0 && !isSearching ? (
        <StateMessage
          icon="search-outline"
          title={t('find.emptyTitle')}
          message={t('find.emptyMessage')}
          actions={[{ label: t('find.searchAgain'), onPress: onClearText }]}
        />
      ) : (
        <FlashList
          ref={listRef}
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
                <RankedSpeciesRowSkeleton />
              </SkeletonList>
            ) : null
          }
          renderItem={({ item, index }) => (
            <RankedSpeciesRow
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

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import { MapSheetHeader } from './MapSheetHeader';

import { buildSpeciesStatisticsQuery } from '~/cache/areaQueries';
import { SectionStatus } from '~/components/area/SectionStatus';
import { RankedSpeciesRow } from '~/components/species/RankedSpeciesRow';
import { useAppRuntime } from '~/hooks/useAppRuntime';
import { useCurrentSearch } from '~/hooks/useCurrentSearch';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useSectionQuery } from '~/hooks/useSectionQuery';
import type { SearchQuery } from '~/lib/searchQuery';

interface FocusedSpeciesSummaryProps {
  speciesKey: string;
  /** The circle, with the group and filters that the map applies to the species. */
  searchQuery: SearchQuery;
}

/** The sheet's content while zoomed out on one species: its record count in the circle. */
export function FocusedSpeciesSummary({ speciesKey, searchQuery }: FocusedSpeciesSummaryProps) {
  const { t } = useTranslation();
  const { gbifClient } = useAppRuntime();
  const { canFetch } = useCurrentSearch();
  const openSpecies = useOpenSpecies(searchQuery);
  const statistics = useSectionQuery(
    buildSpeciesStatisticsQuery(gbifClient, searchQuery, speciesKey),
    canFetch,
  );
  const count = statistics.data?.recordCount;

  return (
    <>
      <MapSheetHeader
        title={count === undefined ? t('map.oneSpecies') : t('map.recordsNearby', { count })}
      />
      <BottomSheetScrollView>
        <RankedSpeciesRow
          speciesKey={speciesKey}
          count={null}
          maxCount={0}
          hasFinalRank
          shouldLoad
          onPress={() => openSpecies(speciesKey, count)}
        />
        {count === undefined && (
          <SectionStatus
            section={statistics}
            offlineMessage={t('failure.network')}
            skeleton={null}
          />
        )}
      </BottomSheetScrollView>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { MonthChart, MonthChartSkeleton } from './MonthChart';
import { SavedSpeciesNotice } from './SavedSpeciesNotice';

import { SectionStatus } from '~/components/area/SectionStatus';
import { RecordRow, RecordRowSkeleton } from '~/components/record/RecordRow';
import { Banner } from '~/components/ui/Banner';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { useFormatters } from '~/hooks/useFormatters';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import type { SpeciesDetail } from '~/hooks/useSpeciesDetail';
import { countActiveFilters, isRestrictedSearch, type SearchQuery } from '~/lib/searchQuery';

interface SpeciesRecordsProps {
  detail: SpeciesDetail;
  searchQuery: SearchQuery;
  /** The count of the row that was opened, shown until the statistics have loaded. */
  knownCount: number | null;
}

/** A species' count in the area, its records by month and its latest records. */
export function SpeciesRecords({ detail, searchQuery, knownCount }: SpeciesRecordsProps) {
  const { species, statistics, latestRecords } = detail;
  const { t } = useTranslation();
  const describeSearch = useSearchDescription();
  const radius = useFormatters().formatRadius(searchQuery.radiusMeters);
  const count = statistics.data?.recordCount ?? knownCount;
  const monthCounts = statistics.data?.monthCounts;
  // The group alone matters only when it excludes the species.
  const showsCriteria =
    count === 0 ? isRestrictedSearch(searchQuery) : countActiveFilters(searchQuery.filters) > 0;

  return (
    <>
      {!statistics.data && statistics.failure === 'network' && (
        <SavedSpeciesNotice speciesKey={species.speciesKey} searchQuery={searchQuery} />
      )}
      <SectionCaption
        title={
          count === null
            ? t('common.withinRadius', { radius })
            : t('common.recordsWithinRadius', { count, radius })
        }
      />
      {count === 0 && (
        <Banner tone="muted" icon="search-outline" message={t('species.noRecords')} />
      )}
      {showsCriteria && (
        <Banner tone="accent" icon="options-outline" message={describeSearch(searchQuery)} />
      )}
      {monthCounts?.some(Boolean) && <MonthChart monthCounts={monthCounts} />}
      {!monthCounts && (
        <SectionStatus
          section={statistics}
          offlineMessage={t('species.chartOffline')}
          skeleton={<MonthChartSkeleton />}
        />
      )}
      {count !== 0 && (
        <>
          <SectionCaption title={t('species.latestRecords')} />
          {latestRecords.data?.map((record) => (
            <RecordRow key={record.key} record={record} variant="date" />
          )) ?? (
            <SectionStatus
              section={latestRecords}
              offlineMessage={t('species.recordsOffline')}
              skeleton={
                <SkeletonList rowCount={4}>
                  <RecordRowSkeleton />
                </SkeletonList>
              }
            />
          )}
        </>
      )}
    </>
  );
}

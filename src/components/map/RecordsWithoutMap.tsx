import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FocusedSpeciesChip } from './FocusedSpeciesChip';
import { PinFailureBanner, usePinFailureMessage } from './PinFailure';
import { RecordList } from './RecordList';

import { AreaList } from '~/components/area/AreaList';
import { EmptyArea } from '~/components/area/EmptyArea';
import { RecordRowSkeleton } from '~/components/record/RecordRow';
import { Banner } from '~/components/ui/Banner';
import { ContentColumn } from '~/components/ui/ContentColumn';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { SkeletonList } from '~/components/ui/SkeletonList';
import { StateMessage } from '~/components/ui/StateMessage';
import { useMapRecordSelection } from '~/hooks/map/useMapRecordSelection';
import { usePins } from '~/hooks/map/usePins';
import { useFormatters } from '~/hooks/useFormatters';
import { getCircleRegion } from '~/lib/map/camera';
import type { SearchQuery } from '~/lib/searchQuery';

/** The Map tab of a build without a map: the records within the circle as a list. */
export function RecordsWithoutMap({ searchQuery }: { searchQuery: SearchQuery }) {
  const { searchCenter, radiusMeters } = searchQuery;
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const selection = useMapRecordSelection(searchQuery);
  const region = useMemo(
    () => getCircleRegion(searchCenter, radiusMeters),
    [searchCenter, radiusMeters],
  );
  const circleSelection = useMemo(
    () => ({ ...selection, circle: { searchCenter, radiusMeters } }),
    [selection, searchCenter, radiusMeters],
  );
  const pins = usePins(circleSelection, region);
  const failureMessage = usePinFailureMessage(pins);
  const { records, totalRecordCount } = pins;

  function renderRecords() {
    if (records.length > 0) {
      const values = {
        shownCount: records.length,
        count: totalRecordCount,
        radius: formatRadius(radiusMeters),
      };
      const isCapped = totalRecordCount > records.length;
      return (
        <>
          {failureMessage && <PinFailureBanner {...failureMessage} />}
          <SectionCaption
            title={t(isCapped ? 'map.someWithinRadius' : 'common.recordsWithinRadius', values)}
          />
          <RecordList List={AreaList} records={records} searchCenter={searchCenter} />
        </>
      );
    }
    if (failureMessage) return <StateMessage {...failureMessage} />;
    if (!pins.isLoading) return <EmptyArea searchQuery={searchQuery} subject="records" />;
    return (
      <SkeletonList rowCount={12}>
        <RecordRowSkeleton />
      </SkeletonList>
    );
  }

  return (
    <ContentColumn className="flex-1">
      <Banner tone="muted" icon="map-outline" message={t('map.unavailable')} />
      {selection.speciesKey !== null && (
        <View className="items-start px-4 pt-2">
          <FocusedSpeciesChip speciesKey={selection.speciesKey} />
        </View>
      )}
      {renderRecords()}
    </ContentColumn>
  );
}

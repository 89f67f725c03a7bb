import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import { useMapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';
import { MapSheetMessage } from './MapSheetMessage';
import { PinFailureBanner, usePinFailureMessage } from './PinFailure';
import { RecordList } from './RecordList';

import { RecordRowSkeleton } from '~/components/record/RecordRow';
import { SkeletonList } from '~/components/ui/SkeletonList';
import type { Pins } from '~/hooks/map/usePins';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { Coordinates } from '~/lib/coordinates';
import type { OccurrenceRecord } from '~/lib/occurrence';

/** Two whole rows and the top of a third. */
const COLLAPSED_ROW_COUNT = 3;

interface RecordsInViewProps {
  pins: Pins;
  searchCenter: Coordinates;
  /** The records of a pressed cluster that cannot split. They replace the list of all records. */
  selectedRecords: OccurrenceRecord[] | null;
  onClearSelection: () => void;
  onZoomOut: () => void;
}

/** The sheet's content while zoomed in: the records behind the pins. */
export function RecordsInView(props: RecordsInViewProps) {
  const { pins, searchCenter, selectedRecords, onClearSelection, onZoomOut } = props;
  const { records, totalRecordCount, isLoading } = pins;
  const { t } = useTranslation();
  const { layout, isExpanded } = useMapSheet();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const failureMessage = usePinFailureMessage(pins);

  function getTitle() {
    if (selectedRecords) return t('map.recordsAtSpot', { count: selectedRecords.length });
    if (records.length === 0) return t('map.noRecordsInView');
    return totalRecordCount > records.length
      ? t('map.recordsCapped', { shownCount: records.length, count: totalRecordCount })
      : t('map.recordsInView', { count: records.length });
  }

  const title = getTitle();
  useAnnouncement(isLoading || failureMessage ? null : title);

  if (records.length === 0) {
    if (failureMessage) return <MapSheetMessage {...failureMessage} />;
    return isLoading ? (
      <>
        <MapSheetHeader title={null} isBusy />
        <SkeletonList rowCount={COLLAPSED_ROW_COUNT}>
          <RecordRowSkeleton />
        </SkeletonList>
      </>
    ) : (
      <MapSheetMessage
        icon="map-outline"
        title={title}
        message={t('map.noRecordsHint')}
        actions={[{ label: t('map.showHeatmap'), onPress: onZoomOut }]}
      />
    );
  }

  const showsBody = isExpanded || !layout.isCompact;
  const showAll = selectedRecords && { label: t('map.showAll'), onPress: onClearSelection };
  const collapsedRowCount = showsBody ? COLLAPSED_ROW_COUNT : 0;
  return (
    <>
      <MapSheetHeader
        title={title}
        isBusy={isLoading}
        action={showAll ?? (showsBody ? undefined : failureMessage?.actions[0])}
      />
      {failureMessage && showsBody && <PinFailureBanner {...failureMessage} />}
      <RecordList
        // The list starts at its top again for a selection.
        key={selectedRecords?.[0]?.key}
        records={selectedRecords ?? records}
        searchCenter={searchCenter}
        uncoveredRowCount={isExpanded ? undefined : collapsedRowCount}
        renderScrollComponent={SheetScrollView}
      />
    </>
  );
}

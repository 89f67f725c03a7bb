import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useMemo, type ComponentType } from 'react';

import { RecordRow } from '~/components/record/RecordRow';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import { computeDistanceMeters, type Coordinates } from '~/lib/coordinates';
import type { OccurrenceRecord } from '~/lib/occurrence';
import { includesIndex } from '~/lib/tieGroups';

type ListProps = FlashListProps<OccurrenceRecord>;

interface RecordListProps extends Pick<ListProps, 'renderScrollComponent'> {
  records: OccurrenceRecord[];
  searchCenter: Coordinates;
  /** Limits the rows that load a name and a photo while most of the list is covered. */
  uncoveredRowCount?: number;
  List?: ComponentType<ListProps>;
}

/** Lists records by distance from the search center. */
export function RecordList(props: RecordListProps) {
  const { records, searchCenter, uncoveredRowCount = Infinity, List = FlashList } = props;
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const { firstIndex } = visibleRange;
  const lastIndex = Math.min(visibleRange.lastIndex, firstIndex + uncoveredRowCount - 1);
  const sortedRecords = useMemo(
    () => sortBy(records, [({ coordinates }) => computeDistanceMeters(searchCenter, coordinates)]),
    [records, searchCenter],
  );

  return (
    <List
      testID="record-list"
      data={sortedRecords}
      keyExtractor={({ key }) => String(key)}
      // A later page inserts nearer records at the top, and they must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={props.renderScrollComponent}
      renderItem={({ item, index }) => (
        <RecordRow
          record={item}
          variant="species"
          shouldLoad={includesIndex({ firstIndex, lastIndex }, index)}
        />
      )}
      {...viewabilityProps}
    />
  );
}

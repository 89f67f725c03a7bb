import { useCallback, useState } from 'react';

import type { RecordCluster } from '~/lib/map/clusters';
import type { OccurrenceRecord } from '~/lib/occurrence';

/** Tracks whether the map sheet is expanded, and which cluster it lists. Collapsing deselects. */
export function useSheetSelection(clusters: RecordCluster[]) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A member identifies the cluster, because its ID changes when a page adds a record to it.
  const [memberKey, setMemberKey] = useState<number | null>(null);
  const cluster = clusters.find(({ records }) => records.some(({ key }) => key === memberKey));

  return {
    isExpanded,
    selectedRecords: cluster?.records ?? null,
    clearSelection: () => setMemberKey(null),

    selectClusterOf(member: OccurrenceRecord) {
      setMemberKey(member.key);
      setIsExpanded(true);
    },

    setExpanded: useCallback((shouldExpand: boolean) => {
      setIsExpanded(shouldExpand);
      if (!shouldExpand) setMemberKey(null);
    }, []),
  };
}

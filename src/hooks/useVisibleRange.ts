import { useCallback, useState } from 'react';

import type { IndexRange } from '~/lib/tieGroups';

/** Once a list has been scrolled, these rows below the viewport load before they appear. */
const LOOKAHEAD_ROW_COUNT = 3;
const EMPTY_RANGE: IndexRange = { firstIndex: 0, lastIndex: -1 };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** Tracks which rows of a FlashList are on screen. Spread `viewabilityProps` onto the list. */
export function useVisibleRange() {
  const [visibleRange, setVisibleRange] = useState(EMPTY_RANGE);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
      const indexes = viewableItems.flatMap(({ index }) => index ?? []);
      if (indexes.length === 0) return;
      const firstIndex = Math.min(...indexes);
      const lookaheadCount = firstIndex > 0 ? LOOKAHEAD_ROW_COUNT : 0;
      setVisibleRange({ firstIndex, lastIndex: Math.max(...indexes) + lookaheadCount });
    },
    [],
  );

  return {
    visibleRange,
    viewabilityProps: { onViewableItemsChanged, viewabilityConfig: VIEWABILITY_CONFIG },
  };
}

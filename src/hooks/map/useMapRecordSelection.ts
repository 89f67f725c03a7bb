import { useMemo } from 'react';

import { useMapFocusStore } from '~/hooks/useAppRuntime';
import { buildRecordSelection } from '~/lib/map/pins';
import type { SearchQuery } from '~/lib/searchQuery';

export function useMapRecordSelection({ group, filters }: SearchQuery) {
  const speciesKey = useMapFocusStore((state) => state.focusedSpeciesKey);
  return useMemo(
    () => buildRecordSelection(group, filters, speciesKey),
    [group, filters, speciesKey],
  );
}

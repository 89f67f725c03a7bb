import { useMemo } from 'react';

import { useMapFocus } from '~/hooks/useAppRuntime';
import { buildRecordSelection } from '~/lib/map/pins';
import type { SearchQuery } from '~/lib/searchQuery';

export function useRecordSelection({ group, filters }: SearchQuery) {
  const speciesKey = useMapFocus((state) => state.focusedSpeciesKey);
  return useMemo(
    () => buildRecordSelection(group, filters, speciesKey),
    [group, filters, speciesKey],
  );
}

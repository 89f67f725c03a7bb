import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppRuntime, useSavedAreaStore } from './useAppRuntime';

import { buildTieOrderQuery } from '~/cache/tieOrderQuery';
import type { FacetCount } from '~/lib/ranking';
import {
  containsRange,
  findTieGroups,
  includesIndex,
  intersectsRange,
  type IndexRange,
} from '~/lib/tieGroups';

export interface RankedSpecies {
  speciesKey: string;
  count: number;
  /** False until the row's tie is sorted. The row hides its name while it can still move. */
  hasFinalRank: boolean;
  /** True when the row is visible and certain to stay so. */
  shouldLoad: boolean;
}

/** Orders a species facet by count, then by name, looking up names only for visible ties. */
export function useRankedSpecies(entries: FacetCount[], visibleRange: IndexRange): RankedSpecies[] {
  const { gbifClient } = useAppRuntime();
  const savedAreas = useSavedAreaStore((state) => state.areas);
  const isFocused = useIsFocused();
  const groups = useMemo(() => findTieGroups(entries), [entries]);
  const ties = groups.filter(({ keys }) => keys.length > 1);

  const tieOrders = useQueries({
    queries: ties.map((tie) => ({
      ...buildTieOrderQuery({
        gbifClient,
        savedAreas,
        speciesKeys: tie.keys,
        usesProfiles: containsRange(visibleRange, tie),
      }),
      enabled: isFocused && intersectsRange(visibleRange, tie),
    })),
    combine: (results) => results.map(({ data }) => data),
  });

  return groups.flatMap((group) => {
    const sortedKeys = group.keys.length === 1 ? group.keys : tieOrders[ties.indexOf(group)];
    return (sortedKeys ?? group.keys).map((speciesKey, offset) => ({
      speciesKey,
      count: group.count,
      hasFinalRank: sortedKeys !== undefined,
      shouldLoad: sortedKeys
        ? includesIndex(visibleRange, group.firstIndex + offset)
        : containsRange(visibleRange, group),
    }));
  });
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { SearchQuery } from '~/lib/searchQuery';

/** Returns a stable callback that opens a species within `searchQuery`, with its count if known. */
export function useOpenSpecies(searchQuery: SearchQuery | null) {
  const navigation = useNavigation();
  return useCallback(
    (speciesKey: string, count: number | null = null) => {
      if (searchQuery) navigation.navigate('SpeciesDetail', { speciesKey, searchQuery, count });
    },
    [navigation, searchQuery],
  );
}

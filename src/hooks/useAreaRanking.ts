import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from './useAppRuntime';
import { useAreaResult } from './useAreaResult';
import { useCurrentSearch } from './useCurrentSearch';

import { buildRankingQuery } from '~/cache/areaQueries';
import type { AreaRanking } from '~/lib/ranking';
import type { DataTab } from '~/stores/loadStateStore';

/** One request serves the map sheet, the Species tab and the Datasets tab. */
export function useAreaRanking(tab?: DataTab) {
  const { gbifClient } = useAppRuntime();
  const search = useCurrentSearch();
  const query = useQuery({
    ...buildRankingQuery(gbifClient, search.searchQuery),
    enabled: search.canFetch,
  });
  return useAreaResult<AreaRanking>({
    tab,
    kind: 'ranking',
    search,
    query,
    selectSavedData: (area) => area.ranking,
    isDataEmpty: (ranking) => ranking.totalRecordCount === 0,
  });
}

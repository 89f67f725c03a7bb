import { AreaContent } from '~/components/area/AreaContent';
import { EmptyArea } from '~/components/area/EmptyArea';
import { DatasetList, DatasetListSkeleton } from '~/components/dataset/DatasetList';
import { useAreaRanking } from '~/hooks/useAreaRanking';

export function DatasetsTabScreen() {
  const result = useAreaRanking('Datasets');
  return (
    <AreaContent result={result} skeleton={<DatasetListSkeleton />}>
      {(snapshot) =>
        result.isEmpty ? (
          <EmptyArea searchQuery={snapshot.searchQuery} subject="records" />
        ) : (
          <DatasetList snapshot={snapshot} />
        )
      }
    </AreaContent>
  );
}

import { AreaContent } from '~/components/area/AreaContent';
import { EmptyArea } from '~/components/area/EmptyArea';
import { SpeciesList, SpeciesListSkeleton } from '~/components/species/SpeciesList';
import { useSettingsStore } from '~/hooks/useAppRuntime';
import { useAreaRanking } from '~/hooks/useAreaRanking';

export function SpeciesTabScreen() {
  const result = useAreaRanking('Species');
  const layout = useSettingsStore((state) => state.speciesLayout);
  return (
    <AreaContent result={result} skeleton={<SpeciesListSkeleton layout={layout} />}>
      {(snapshot) =>
        snapshot.data.species.length > 0 ? (
          <SpeciesList key={layout} snapshot={snapshot} layout={layout} />
        ) : (
          <EmptyArea
            searchQuery={snapshot.searchQuery}
            subject={result.isEmpty ? 'records' : 'species'}
          />
        )
      }
    </AreaContent>
  );
}

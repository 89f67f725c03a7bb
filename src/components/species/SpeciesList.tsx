import { View } from 'react-native';

import { RankedSpeciesRow, RankedSpeciesRowSkeleton } from './RankedSpeciesRow';
import { SpeciesCardRowSkeleton, SpeciesPhotoCard, useCardGrid } from './SpeciesPhotoCard';
import { SpeciesToolbar } from './SpeciesToolbar';

import { AreaList } from '~/components/area/AreaList';
import { Skeleton } from '~/components/ui/Skeleton';
import { SkeletonList } from '~/components/ui/SkeletonList';
import type { AreaSnapshot } from '~/hooks/useAreaResult';
import { useOpenSpecies } from '~/hooks/useOpenSpecies';
import { useRankedSpecies } from '~/hooks/useRankedSpecies';
import { useVisibleRange } from '~/hooks/useVisibleRange';
import type { AreaRanking } from '~/lib/ranking';
import type { Settings } from '~/lib/settings';

interface SpeciesListProps {
  snapshot: AreaSnapshot<AreaRanking>;
  layout: Settings['speciesLayout'];
}

export function SpeciesList({ snapshot, layout }: SpeciesListProps) {
  const { visibleRange, viewabilityProps } = useVisibleRange();
  const rankedSpecies = useRankedSpecies(snapshot.data.species, visibleRange);
  const openSpecies = useOpenSpecies(snapshot.searchQuery);
  const cardGrid = useCardGrid();
  const maxCount = rankedSpecies[0]?.count ?? 0;
  const isCards = layout === 'cards';

  return (
    <>
      <SpeciesToolbar snapshot={snapshot} />
      <AreaList
        testID="species-list"
        data={rankedSpecies}
        // Keyed by rank: moving a cell when its tie is sorted would leave the focus order unsorted.
        keyExtractor={(_species, index) => String(index)}
        numColumns={isCards ? cardGrid.columnCount : 1}
        contentContainerStyle={
          isCards
            ? { paddingHorizontal: cardGrid.padding, paddingBottom: cardGrid.padding }
            : undefined
        }
        renderItem={({ item }) =>
          isCards ? (
            <SpeciesPhotoCard {...item} onPress={openSpecies} />
          ) : (
            <RankedSpeciesRow {...item} maxCount={maxCount} onPress={openSpecies} />
          )
        }
        {...viewabilityProps}
      />
    </>
  );
}

export function SpeciesListSkeleton({ layout }: Pick<SpeciesListProps, 'layout'>) {
  return (
    <SkeletonList
      rowCount={12}
      header={
        <View className="h-14 justify-center px-4">
          <Skeleton className="h-3.5 w-40 rounded-full" />
        </View>
      }
    >
      {layout === 'cards' ? <SpeciesCardRowSkeleton /> : <RankedSpeciesRowSkeleton />}
    </SkeletonList>
  );
}

import { memo } from 'react';
import { View } from 'react-native';

import { RedListBadge } from './RedListBadge';
import { SpeciesNames } from './SpeciesNames';

import { PhotoTile } from '~/components/photo/PhotoTile';
import { CountBar } from '~/components/ui/CountBar';
import { Row } from '~/components/ui/Row';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useSpeciesItem, type SpeciesItemSource } from '~/hooks/useSpeciesItem';

export const SPECIES_THUMBNAIL_SIZE = 60;

export interface SpeciesItemProps extends SpeciesItemSource {
  onPress: (speciesKey: string, count: number | null) => void;
}

export const RankedSpeciesRow = memo(function RankedSpeciesRow(
  props: SpeciesItemProps & { maxCount: number },
) {
  const { speciesKey, count, maxCount, hasFinalRank, onPress } = props;
  const item = useSpeciesItem(props);
  return (
    <Row
      testID="species-item"
      aria-label={joinLabel(...item.labelParts)}
      isDisabled={!hasFinalRank}
      onPress={() => onPress(speciesKey, count)}
      className="min-h-20 py-2"
    >
      <View>
        <PhotoTile
          photo={item.photo}
          kingdom={item.kingdom}
          width={SPECIES_THUMBNAIL_SIZE}
          height={SPECIES_THUMBNAIL_SIZE}
          className="rounded-xl"
        />
        {item.threatCategory && (
          <View className="absolute -bottom-1 -right-1.5 rounded-lg bg-surface p-0.5">
            <RedListBadge variant="code" category={item.threatCategory} />
          </View>
        )}
      </View>
      <View className="flex-1">
        <SpeciesNames item={item} />
      </View>
      {count !== null && <CountBar count={count} maxCount={maxCount} />}
    </Row>
  );
});

export function RankedSpeciesRowSkeleton() {
  return (
    <Row className="h-20">
      <Skeleton className="size-[60px] rounded-xl" />
      <View className="flex-1 gap-[11px]">
        <Skeleton className="h-3.5 w-3/4 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </View>
      <Skeleton className="h-3.5 w-12 rounded-full" />
    </Row>
  );
}

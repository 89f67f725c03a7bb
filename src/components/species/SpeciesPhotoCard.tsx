import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { SpeciesItemProps } from './RankedSpeciesRow';
import { RedListBadge } from './RedListBadge';
import { SpeciesNames } from './SpeciesNames';

import { PhotoTile } from '~/components/photo/PhotoTile';
import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { useContentWidth } from '~/hooks/useContentWidth';
import { useFormatters } from '~/hooks/useFormatters';
import { useSpeciesItem } from '~/hooks/useSpeciesItem';

const MIN_COLUMN_WIDTH = 180;
const CARD_MARGIN = 6;
const CARD_CLASS_NAME =
  'm-1.5 grow overflow-hidden rounded-2xl border-hairline border-divider bg-surface';

/** Returns the card grid's geometry. With a card's margin, `padding` makes the 16 pt page margin. */
export function useCardGrid() {
  const padding = 16 - CARD_MARGIN;
  const gridWidth = useContentWidth() - 2 * padding;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const width = Math.ceil(gridWidth / columnCount) - 2 * CARD_MARGIN;
  return { padding, columnCount, photoSize: { width, height: Math.round(width * 0.88) } };
}

export const SpeciesPhotoCard = memo(function SpeciesPhotoCard(props: SpeciesItemProps) {
  const { speciesKey, count, hasFinalRank, onPress } = props;
  const item = useSpeciesItem(props);
  const { photoSize } = useCardGrid();
  const { formatCount } = useFormatters();
  return (
    <Pressable
      testID="species-item"
      role="button"
      aria-label={joinLabel(...item.labelParts)}
      disabled={!hasFinalRank}
      onPress={() => onPress(speciesKey, count)}
      className={`${CARD_CLASS_NAME} active:opacity-70`}
    >
      <PhotoTile photo={item.photo} kingdom={item.kingdom} {...photoSize} />
      <View className="absolute inset-x-2 top-2 flex-row-reverse items-start justify-between">
        {count !== null && (
          <View className="rounded-full bg-black/65 px-2 py-[3px]">
            <AppText
              variant="captionStrong"
              tone="white"
              isNumeric
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {formatCount(count)}
            </AppText>
          </View>
        )}
        {item.threatCategory && <RedListBadge variant="code" category={item.threatCategory} />}
      </View>
      <View className="min-h-[68px] px-3 py-2.5">
        <SpeciesNames item={item} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} />
      </View>
    </Pressable>
  );
});

export function SpeciesCardRowSkeleton() {
  const { padding, columnCount, photoSize } = useCardGrid();
  return (
    <View className="flex-row" style={{ paddingHorizontal: padding }}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} className={`${CARD_CLASS_NAME} basis-0`}>
          <Skeleton style={{ height: photoSize.height }} />
          <View className="h-[68px] justify-center gap-[11px] px-3">
            <Skeleton className="h-3.5 w-3/4 rounded-full" />
            <Skeleton className="h-3 w-1/2 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}

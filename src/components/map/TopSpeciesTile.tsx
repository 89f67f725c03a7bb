import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoTile } from '~/components/photo/PhotoTile';
import {
  SPECIES_THUMBNAIL_SIZE,
  type SpeciesItemProps,
} from '~/components/species/RankedSpeciesRow';
import { ScientificNameText } from '~/components/species/ScientificNameText';
import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { Skeleton } from '~/components/ui/Skeleton';
import { joinLabel } from '~/components/ui/joinLabel';
import { SHEET_BODY_HEIGHT } from '~/hooks/map/useMapLayout';
import { useFormatters } from '~/hooks/useFormatters';
import { useSpeciesItem } from '~/hooks/useSpeciesItem';

/** The image of a Species row, so that the Species tab finds it in the image cache. */
const SOURCE_LAYOUT = { width: SPECIES_THUMBNAIL_SIZE, height: SPECIES_THUMBNAIL_SIZE };

export const TopSpeciesTile = memo(function TopSpeciesTile(
  props: SpeciesItemProps & { count: number; size: number },
) {
  const { speciesKey, count, hasFinalRank, size, onPress } = props;
  const item = useSpeciesItem(props);
  const { formatCount } = useFormatters();

  function renderName() {
    if (item.commonName !== null) {
      return (
        <AppText
          variant="captionMedium"
          // A single word shrinks to fit, rather than break across two lines.
          numberOfLines={/[ -]/.test(item.commonName) ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {item.commonName}
        </AppText>
      );
    }
    if (item.isLoadingCommonName || item.isLoadingScientificName) {
      return <Skeleton className="mt-1 h-2.5 w-3/4 rounded-full" />;
    }
    const name = item.scientificName ?? '';
    return <ScientificNameText name={name} variant="caption" tone="foreground" numberOfLines={2} />;
  }

  return (
    <Pressable
      testID="map-species-item"
      role="button"
      aria-label={joinLabel(...item.labelParts)}
      disabled={!hasFinalRank}
      onPress={() => onPress(speciesKey, count)}
      className="gap-1 pb-1 active:opacity-70"
      style={{ width: size, minHeight: SHEET_BODY_HEIGHT }}
    >
      <PhotoTile
        photo={item.photo}
        kingdom={item.kingdom}
        width={size}
        height={size}
        sourceLayout={SOURCE_LAYOUT}
        className="rounded-xl"
      />
      <View className="absolute right-1 top-1 rounded-full bg-black/65 px-1.5">
        <AppText variant="captionStrong" tone="white" isNumeric allowFontScaling={false}>
          {formatCount(count)}
        </AppText>
      </View>
      {renderName()}
    </Pressable>
  );
});

export function MoreSpeciesTile({ size, onPress }: { size: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('map.moreSpecies')}
      onPress={onPress}
      className="gap-1 active:opacity-70"
      style={{ width: size }}
    >
      <View
        className="items-center justify-center rounded-xl bg-accent-soft"
        style={{ height: size }}
      >
        <Icon name="arrow-forward" size={24} />
      </View>
      <AppText variant="captionMedium" tone="accent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('map.moreSpecies')}
      </AppText>
    </Pressable>
  );
}

export function TopSpeciesTileSkeleton({ size }: { size: number }) {
  return (
    <View className="gap-2">
      <Skeleton className="rounded-xl" style={{ width: size, height: size }} />
      <Skeleton className="h-2.5 w-3/4 rounded-full" />
    </View>
  );
}

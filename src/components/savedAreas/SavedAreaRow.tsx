import { sum } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoTile } from '~/components/photo/PhotoTile';
import { SPECIES_THUMBNAIL_SIZE } from '~/components/species/RankedSpeciesRow';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { joinLabel } from '~/components/ui/joinLabel';
import { useFormatters } from '~/hooks/useFormatters';
import { useSearchDescription } from '~/hooks/useSearchDescription';
import { countUtf8Bytes } from '~/lib/byteCount';
import { formatDate } from '~/lib/dates';
import { formatByteCount } from '~/lib/numbers';
import { preventLineBreaks } from '~/lib/preventLineBreaks';
import { countMissingPhotos, hasSavedImage, type SavedArea } from '~/lib/savedArea';

export function SavedAreaRow({ area, onPress }: { area: SavedArea; onPress: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const description = useSearchDescription()(area.searchQuery);
  const byteCount = useMemo(
    () => countUtf8Bytes(JSON.stringify(area)) + sum(Object.values(area.imageByteCounts)),
    [area],
  );
  const coverProfile = area.ranking.species
    .map(({ key }) => area.profiles[key])
    .find((profile) => profile?.photo && hasSavedImage(area, profile.photo));
  const details = [
    t('species.count', { count: area.ranking.species.length }),
    formatByteCount(byteCount, locale),
    formatDate(area.savedAt, locale),
  ];
  const missingPhotoCount = countMissingPhotos(area);
  const warning =
    missingPhotoCount > 0 && t('savedAreas.missingPhotos', { count: missingPhotoCount });

  return (
    <Row
      testID="saved-area-item"
      aria-label={joinLabel(area.name, description, ...details, warning)}
      onPress={onPress}
      className="py-3"
    >
      <PhotoTile
        photo={coverProfile?.photo ?? null}
        kingdom={coverProfile?.kingdom}
        width={SPECIES_THUMBNAIL_SIZE}
        height={SPECIES_THUMBNAIL_SIZE}
        className="rounded-xl"
      />
      <View className="flex-1">
        <AppText variant="bodyStrong">{area.name}</AppText>
        <AppText variant="secondary" tone="muted">
          {description}
        </AppText>
        <AppText variant="caption" tone="muted">
          {details.map(preventLineBreaks).join(' · ')}
        </AppText>
        {warning && (
          <AppText variant="caption" tone="warning">
            {warning}
          </AppText>
        )}
      </View>
      <Icon name="ellipsis-horizontal" tone="muted" />
    </Row>
  );
}

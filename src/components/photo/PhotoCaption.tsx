import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { formatPhotoCredit } from '~/lib/license';
import type { LabelledPhoto } from '~/lib/occurrence';

interface PhotoCaptionProps {
  photos: LabelledPhoto[];
  index: number;
}

/** The creator, license and position of a large photo, in white on a dark ground. */
export function PhotoCaption({ photos, index }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const current = photos[index];
  if (!current) return null;
  const textProps = { tone: 'white', maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;

  return (
    <View className="flex-row items-end gap-4 px-4">
      <View className="flex-1">
        {current.isNearby !== undefined && (
          <AppText variant="captionStrong" {...textProps}>
            {current.isNearby ? t('photo.nearby') : t('photo.elsewhere')}
          </AppText>
        )}
        <AppText variant="caption" numberOfLines={3} {...textProps}>
          {formatPhotoCredit(current.photo) || t('photo.noCredit')}
        </AppText>
      </View>
      {photos.length > 1 && (
        <AppText variant="captionStrong" isNumeric {...textProps}>
          {`${index + 1} / ${photos.length}`}
        </AppText>
      )}
    </View>
  );
}

import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { usePhotoSource, type PhotoLayout } from '~/hooks/usePhotoSource';
import { getPhotoId, type Photo } from '~/lib/occurrence';
import { getKingdomGroup } from '~/lib/species';

const FADE_IN_MS = 180;
const MAX_PLACEHOLDER_ICON_SIZE = 64;

interface PhotoTileProps extends PhotoLayout {
  /** Undefined while it is not yet known whether there is a photo. */
  photo: Photo | null | undefined;
  /** Selects the placeholder's icon. */
  kingdom: string | null | undefined;
  /** Requests the image at this size instead, to share its download with another screen. */
  sourceLayout?: PhotoLayout;
  className?: string;
}

/** A decorative photo. A missing or failed one is a soft tile with the group's icon. */
export function PhotoTile({ photo, kingdom, sourceLayout, className, ...layout }: PhotoTileProps) {
  const { width, height, fit = 'crop' } = layout;
  const { source, savedSource, handleError } = usePhotoSource(photo, sourceLayout ?? layout);
  const showsPlaceholder = photo !== undefined && !source;
  const contentFit = fit === 'crop' ? 'cover' : 'contain';

  return (
    <View
      aria-hidden
      testID={showsPlaceholder ? 'photo-placeholder' : undefined}
      className={clsx(
        'items-center justify-center overflow-hidden',
        showsPlaceholder ? 'bg-accent-soft' : fit === 'crop' && 'bg-fill',
        className,
      )}
      style={{ width, height }}
    >
      {showsPlaceholder && (
        <View className="opacity-60">
          <Icon
            name={getKingdomGroup(kingdom)}
            size={Math.min(MAX_PLACEHOLDER_ICON_SIZE, height * 0.42)}
          />
        </View>
      )}
      {photo && source && (
        <Image
          testID="photo"
          accessibilityLabel=""
          source={source}
          placeholder={savedSource}
          recyclingKey={getPhotoId(photo)}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          transition={FADE_IN_MS}
          // The lists already mount only the photos that are near the viewport.
          loading="eager"
          onError={handleError}
          style={{ width, height }}
        />
      )}
    </View>
  );
}

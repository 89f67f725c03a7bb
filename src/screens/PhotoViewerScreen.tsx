import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PhotoCaption } from '~/components/photo/PhotoCaption';
import { PhotoTile } from '~/components/photo/PhotoTile';
import { IconButton } from '~/components/ui/IconButton';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { getPhotoId, type LabelledPhoto } from '~/lib/occurrence';
import type { ScreenProps } from '~/navigation/routes';

const getPhotoKey = ({ photo }: LabelledPhoto) => getPhotoId(photo);

/** A full-screen pager with pinch and double-tap zoom. A swipe down closes it. */
export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex, kingdom } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  useAnnouncement(t('photo.position', { position: index + 1, total: photos.length }));

  const renderPhoto = useCallback(
    ({ photo }: LabelledPhoto) => (
      <PhotoTile photo={photo} kingdom={kingdom} width={width} height={height} fit="contain" />
    ),
    [kingdom, width, height],
  );

  function showAdjacentPhoto(offset: 1 | -1) {
    galleryRef.current?.setIndex((index + offset + photos.length) % photos.length);
  }

  return (
    <View
      testID="photo-viewer"
      onAccessibilityEscape={navigation.goBack}
      className="flex-1 bg-black"
    >
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        tapOnEdgeToItem={false}
        keyExtractor={getPhotoKey}
        renderItem={renderPhoto}
        onIndexChange={setIndex}
        onSwipe={(direction) => direction === 'down' && navigation.goBack()}
      />
      <View className="absolute inset-x-3 flex-row" style={{ top: insets.top + 6 }}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {photos.length > 1 && (
          <View className="ml-auto flex-row">
            <IconButton
              variant="overlay"
              icon="chevron-back"
              label={t('photo.previous')}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <IconButton
              variant="overlay"
              icon="chevron-forward"
              label={t('photo.next')}
              onPress={() => showAdjacentPhoto(1)}
            />
          </View>
        )}
      </View>
      <View
        className="absolute inset-x-0 bottom-0 bg-black/65 pt-3"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <PhotoCaption photos={photos} index={index} />
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { PhotoCaption } from './PhotoCaption';
import { PhotoTile } from './PhotoTile';

import { getPhotoId, type LabelledPhoto } from '~/lib/occurrence';

interface PhotoCarouselProps {
  photos: LabelledPhoto[];
  kingdom: string | null | undefined;
  width: number;
  height: number;
}

/** Pages through credited photos. A tap opens the full-screen viewer. */
export function PhotoCarousel({ photos, kingdom, width, height }: PhotoCarouselProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scrolledIndex, setScrolledIndex] = useState(0);

  return (
    <View style={{ width, height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={({ photo }) => getPhotoId(photo)}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
        // Only the current photo and its neighbors download.
        initialNumToRender={1}
        windowSize={3}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Pressable
            testID="carousel-photo"
            role="button"
            aria-label={t('photo.open', { position: index + 1, total: photos.length })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos, initialIndex: index, kingdom })
            }
            className="active:opacity-90"
          >
            <PhotoTile photo={item.photo} kingdom={kingdom} width={width} height={height} />
          </Pressable>
        )}
      />
      <View className="pointer-events-none absolute inset-x-0 bottom-0">
        <LinearGradient
          colors={['transparent', 'rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0.75)']}
          style={{ paddingTop: 40, paddingBottom: 10 }}
        >
          <PhotoCaption photos={photos} index={clamp(scrolledIndex, 0, photos.length - 1)} />
        </LinearGradient>
      </View>
    </View>
  );
}

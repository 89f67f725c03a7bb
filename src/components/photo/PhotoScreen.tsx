import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoCarousel } from './PhotoCarousel';
import { PhotoTile } from './PhotoTile';

import { AppText, BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { ContentColumn } from '~/components/ui/ContentColumn';
import { IconButton } from '~/components/ui/IconButton';
import { useContentWidth } from '~/hooks/useContentWidth';
import type { LabelledPhoto } from '~/lib/occurrence';

const BAR_HEIGHT = 56;
const PHOTO_ASPECT_RATIO = 3 / 2;
const MAX_PHOTO_WINDOW_FRACTION = 0.42;
const PLACEHOLDER_HEIGHT = 168;

interface PhotoScreenProps {
  title: string;
  /** Undefined while the photos load. */
  photos: LabelledPhoto[] | undefined;
  kingdom: string | null | undefined;
  /** Null while the text to share is still loading. */
  onShare: (() => void) | null;
  children: ReactNode;
}

/** A detail screen under a photo carousel. Its bar turns solid once the photo has scrolled away. */
export function PhotoScreen({ title, photos, kingdom, onShare, children }: PhotoScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const windowSize = useWindowDimensions();
  const [isScrolled, setIsScrolled] = useState(false);

  const photoHeight = Math.min(
    width / PHOTO_ASPECT_RATIO,
    windowSize.height * MAX_PHOTO_WINDOW_FRACTION,
  );
  const carouselHeight = Math.round(photos?.length === 0 ? PLACEHOLDER_HEIGHT : photoHeight);
  const carouselSize = { width, height: carouselHeight + insets.top };
  const isOverPhoto = !isScrolled && Boolean(photos?.length);
  const buttonVariant = isScrolled ? 'filled' : 'overlay';

  return (
    <View className="flex-1 bg-background">
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <View
        className={clsx(
          'absolute inset-x-0 top-0 z-10',
          isScrolled && 'border-b-hairline border-divider bg-surface',
        )}
        style={{ paddingTop: insets.top }}
      >
        {isOverPhoto && (
          <LinearGradient
            colors={['rgba(0, 0, 0, 0.5)', 'transparent']}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ContentColumn className="h-14 flex-row items-center gap-2 px-3">
          <IconButton
            variant={buttonVariant}
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            aria-hidden
            variant="heading"
            numberOfLines={1}
            className="flex-1"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {isScrolled ? title : ''}
          </AppText>
          <IconButton
            variant={buttonVariant}
            icon="share-outline"
            label={t('common.share')}
            isBusy={onShare === null}
            onPress={() => onShare?.()}
          />
        </ContentColumn>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > carouselHeight - BAR_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      >
        <ContentColumn>
          {photos?.length ? (
            <PhotoCarousel photos={photos} kingdom={kingdom} {...carouselSize} />
          ) : (
            <PhotoTile photo={photos ? null : undefined} kingdom={kingdom} {...carouselSize} />
          )}
          {children}
        </ContentColumn>
      </ScrollView>
    </View>
  );
}

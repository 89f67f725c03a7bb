import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

/** Unlike the library's backdrop, this has no English hint and a screen reader can activate it. */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, opacityStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => close()}
        // VoiceOver otherwise taps the center, which a tall sheet covers.
        onAccessibilityTap={() => close()}
        className="flex-1 bg-black/50"
      />
    </Animated.View>
  );
}

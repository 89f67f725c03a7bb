import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SheetBackdrop } from './SheetBackdrop';
import { SetSheetOpenContext } from './SheetHost';

import { useContentWidth } from '~/hooks/useContentWidth';

/** Leaves a strip of the backdrop above a tall sheet, to tap for closing it. */
const TOP_GAP = 44;
const FADE_OUT_MS = 160;

// The library's background and handle are screen reader stops with English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-2xl bg-surface" style={style} />;
}

function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}

interface SheetProps {
  title: string;
  /** Sits at the end of the title line. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. Its motion follows the reduced motion setting. */
export function Sheet({ title, accessory, onClose, children }: SheetProps) {
  const setSheetOpen = use(SetSheetOpenContext);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const contentWidth = useContentWidth();

  useEffect(() => {
    setSheetOpen(true);
    return () => setSheetOpen(false);
  }, [setSheetOpen]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    // Not BottomSheetModal: one that unmounts before its first layout stays on screen.
    <Portal>
      <Animated.View exiting={FadeOut.duration(FADE_OUT_MS)} style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          // The default makes the sheet one accessibility element and hides its controls on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // A horizontal drag belongs to a slider inside the sheet.
          activeOffsetY={[-12, 12]}
          failOffsetX={[-8, 8]}
          maxDynamicContentSize={height - insets.top - TOP_GAP}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: (width - contentWidth) / 2 }}
        >
          <BottomSheetScrollView>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className="px-4"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="min-h-11 flex-row items-center gap-3">
                <AppText role="heading" variant="heading" className="flex-1">
                  {title}
                </AppText>
                {accessory}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

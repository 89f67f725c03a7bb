import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapSize } from './useMapSize';

/** The shared header and the tab bar, without the safe area. */
const BARS_HEIGHT = 168;
/** The grabber and the title line. */
export const SHEET_HEADER_HEIGHT = 64;
/** One row of species tiles, or two record rows. */
export const SHEET_BODY_HEIGHT = 128;
/** Below this, the map controls would not fit above a sheet that shows its body. */
const MIN_REGULAR_HEIGHT = 440;
const MAX_SHEET_HEIGHT_RATIO = 0.85;

/** Divides the Map tab between the map and the collapsed sheet. */
export function useMapLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { size, isMeasured, onLayout } = useMapSize({
    width: window.width,
    height: window.height - insets.top - insets.bottom - BARS_HEIGHT,
  });
  const isCompact = size.height < MIN_REGULAR_HEIGHT;
  const collapsedSheetHeight = SHEET_HEADER_HEIGHT + (isCompact ? 0 : SHEET_BODY_HEIGHT);

  return {
    onLayout,
    isMeasured,
    /** True when the collapsed sheet shows only its header. */
    isCompact,
    contentHeight: size.height,
    collapsedSheetHeight,
    maxSheetHeight: Math.round(size.height * MAX_SHEET_HEIGHT_RATIO),
    mapSize: { width: size.width, height: size.height - collapsedSheetHeight },
  };
}

export type MapLayout = ReturnType<typeof useMapLayout>;

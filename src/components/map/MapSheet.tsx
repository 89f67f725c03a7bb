import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { ContentColumn } from '~/components/ui/ContentColumn';
import type { MapLayout } from '~/hooks/map/useMapLayout';

interface MapSheetState {
  layout: MapLayout;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

const MapSheetContext = createContext<MapSheetState | null>(null);

export function useMapSheet(): MapSheetState {
  const state = use(MapSheetContext);
  if (!state) throw new Error('useMapSheet must be called below MapSheet');
  return state;
}

interface MapSheetProps extends MapSheetState {
  expandedHeight: number;
  children: ReactNode;
}

/** The draggable sheet over the map. Its children start with a MapSheetHeader. */
export function MapSheet({ expandedHeight, children, ...state }: MapSheetProps) {
  const { layout, isExpanded, onExpandedChange } = state;
  const snapPoints = useMemo(
    () => [layout.collapsedSheetHeight, Math.min(expandedHeight, layout.maxSheetHeight)],
    [layout.collapsedSheetHeight, layout.maxSheetHeight, expandedHeight],
  );

  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(isExpanded ? 1 : 0), [isExpanded]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onExpandedChange(false);
        return isExpanded;
      });
      return () => subscription.remove();
    }, [isExpanded, onExpandedChange]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      onChange={(index) => onExpandedChange(index > 0)}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      // The default makes the sheet one accessibility element and hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
    >
      <View className="flex-1 rounded-t-2xl bg-surface" style={overlayStyles.shadow}>
        <ContentColumn className="flex-1">
          <MapSheetContext value={state}>{children}</MapSheetContext>
        </ContentColumn>
      </View>
    </BottomSheet>
  );
}

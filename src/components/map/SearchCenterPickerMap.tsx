import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { MAP_CONTROLS_HEIGHT, MapControls } from './MapControls';
import { overlayStyles } from './overlayStyles';

import { useMapSize } from '~/hooks/map/useMapSize';
import type { SearchCenterPicker } from '~/hooks/map/useSearchCenterPicker';
import { convertRegionToCamera, zoomCamera } from '~/lib/map/camera';
import type { MapType, MapViewProps } from '~/services/mapView';
import { useTheme } from '~/theme/theme';

function Crosshair() {
  return (
    <View className="absolute inset-0 items-center justify-center" style={overlayStyles.decoration}>
      <View className="absolute h-[76px] w-0.5 rounded-full bg-accent" />
      <View className="absolute h-0.5 w-[76px] rounded-full bg-accent" />
      <View className="absolute size-12 rounded-full border-2 border-accent" />
      <View
        className="size-4 rounded-full border-[3px] border-white bg-accent"
        style={overlayStyles.shadow}
      />
    </View>
  );
}

interface SearchCenterPickerMapProps {
  MapView: ComponentType<MapViewProps>;
  picker: SearchCenterPicker;
}

/** A map that moves under a fixed crosshair. It gives up its height to the keyboard. */
export function SearchCenterPickerMap({ MapView, picker }: SearchCenterPickerMapProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { size, onLayout } = useMapSize(useWindowDimensions());
  const [mapType, setMapType] = useState<MapType>('standard');

  return (
    <View className="flex-1 overflow-hidden" onLayout={onLayout}>
      <MapView
        accessibilityLabel={t('searchCenterPicker.mapLabel')}
        camera={picker.targetCamera}
        bottomPadding={0}
        mapType={mapType}
        isDark={isDark}
        circle={null}
        tileOverlay={null}
        markers={[]}
        onRegionChange={(region, isGesture) =>
          picker.handleCameraChange(convertRegionToCamera(region, size.width), isGesture)
        }
        onPress={(point) => (Keyboard.isVisible() ? Keyboard.dismiss() : picker.selectPoint(point))}
      />
      <Crosshair />
      {size.height >= MAP_CONTROLS_HEIGHT && (
        <MapControls
          mapType={mapType}
          onMapTypeChange={setMapType}
          onZoom={(zoomDelta) => picker.moveCamera((camera) => zoomCamera(camera, zoomDelta))}
        />
      )}
    </View>
  );
}

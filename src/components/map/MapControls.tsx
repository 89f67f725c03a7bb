import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { Icon, type IconName } from '~/components/ui/Icon';
import type { MapType } from '~/services/mapView';

/** The height of all four controls with their margins. */
export const MAP_CONTROLS_HEIGHT = 216;

function ControlGroup({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-full bg-surface" style={overlayStyles.shadow}>
      {children}
    </View>
  );
}

function MapControlButton(props: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={props.onPress}
      className="size-11 items-center justify-center rounded-full active:bg-accent-soft"
    >
      <Icon name={props.icon} size={22} />
    </Pressable>
  );
}

interface MapControlsProps {
  mapType: MapType;
  onMapTypeChange: (mapType: MapType) => void;
  onZoom: (zoomDelta: number) => void;
  onRecenter?: () => void;
}

/** Floats in the bottom right corner of its parent. */
export function MapControls({ mapType, onMapTypeChange, onZoom, onRecenter }: MapControlsProps) {
  const { t } = useTranslation();
  const isSatellite = mapType === 'satellite';
  return (
    <View className="absolute bottom-3 right-3 gap-2" style={overlayStyles.container}>
      <ControlGroup>
        <MapControlButton
          icon={isSatellite ? 'layers' : 'layers-outline'}
          label={isSatellite ? t('map.showStandard') : t('map.showSatellite')}
          onPress={() => onMapTypeChange(isSatellite ? 'standard' : 'satellite')}
        />
      </ControlGroup>
      <ControlGroup>
        <MapControlButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <View className="mx-2.5 border-t-hairline border-outline" />
        <MapControlButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      </ControlGroup>
      {onRecenter && (
        <ControlGroup>
          <MapControlButton icon="locate-outline" label={t('map.recenter')} onPress={onRecenter} />
        </ControlGroup>
      )}
    </View>
  );
}

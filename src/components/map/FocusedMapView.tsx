import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useAppRuntime } from '~/hooks/useAppRuntime';
import type { MapViewProps } from '~/services/mapView';

interface FocusedMapViewProps extends MapViewProps {
  MapView: ComponentType<MapViewProps>;
}

const FreezableMapView = memo(
  function FreezableMapView(props: FocusedMapViewProps & { isFrozen: boolean }) {
    const { MapView, isFrozen: _isFrozen, ...mapProps } = props;
    return <MapView {...mapProps} />;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * Passes props to the map only while its screen is focused, so that a hidden map loads no tiles.
 * Android recreates a map that was hidden and restores its old children asynchronously, which loses
 * any change made meanwhile. It therefore gets a new map on each focus. iOS gets one only after the
 * cache was cleared, which discards the tiles that the map holds.
 */
export function FocusedMapView(props: FocusedMapViewProps) {
  const isFocused = useIsFocused();
  const clearCount = useStore(useAppRuntime().imageCacheStore, (state) => state.clearCount);
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [mapKey, setMapKey] = useState(clearCount);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused) setMapKey(Platform.OS === 'android' ? mapKey + 1 : clearCount);
  }
  return <FreezableMapView key={mapKey} {...props} isFrozen={!isFocused} />;
}

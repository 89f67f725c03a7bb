import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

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
 * any change made meanwhile. It therefore gets a new map on each focus.
 */
export function FocusedMapView(props: FocusedMapViewProps) {
  const isFocused = useIsFocused();
  const [focus, setFocus] = useState({ isFocused, count: 0 });
  if (isFocused !== focus.isFocused) {
    setFocus({ isFocused, count: focus.count + (isFocused ? 1 : 0) });
  }
  const key = Platform.OS === 'android' ? focus.count : 0;
  return <FreezableMapView key={key} {...props} isFrozen={!isFocused} />;
}

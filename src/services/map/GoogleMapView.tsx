import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';

import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './googleMapStyles';
import { MARKER_IMAGES } from './markerImages';
import { useInsertionOrder } from './useInsertionOrder';

import { MAX_ZOOM, MIN_ZOOM } from '~/lib/map/camera';
import type { MapMarker } from '~/lib/map/markers';
import type { MapCircle, MapTileOverlay, MapViewProps } from '~/services/mapView';

const CAMERA_ANIMATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The side of GBIF's @1x tiles. */
const TILE_SIZE_PIXELS = 512;
/** iOS loads `image` into a subview, which a marker that tracks no view changes never redraws. */
const MARKER_IMAGE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

function renderTileOverlay({ urlTemplate, opacity, maxZoom }: MapTileOverlay) {
  // maximumNativeZ is not set: iOS ignores it on a Google map, and Android's tile scaling
  // dereferences a null bitmap for the empty body that GBIF sends for an empty tile.
  return (
    <UrlTile
      // iOS never attaches the layer of a changed urlTemplate.
      key={urlTemplate}
      urlTemplate={urlTemplate}
      opacity={opacity}
      maximumZ={maxZoom}
      tileSize={TILE_SIZE_PIXELS}
      zIndex={0}
    />
  );
}

function renderCircle({ radiusMeters, ...circle }: MapCircle) {
  return <Circle key="circle" {...circle} radius={radiusMeters} strokeWidth={2} zIndex={1} />;
}

function renderMarker(marker: MapMarker, onPress: MapViewProps['onMarkerPress']) {
  return (
    <Marker
      key={marker.id}
      identifier={marker.id}
      testID={`map-marker-${marker.id}`}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={marker.coordinates}
      {...{ [MARKER_IMAGE_PROP]: MARKER_IMAGES[marker.icon] }}
      anchor={CENTER_ANCHOR}
      opacity={marker.opacity}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    />
  );
}

export function GoogleMapView({
  camera,
  bottomPadding,
  mapType,
  isDark,
  circle,
  tileOverlay,
  markers,
  accessibilityLabel,
  onRegionChange,
  onMarkerPress,
  onPress,
  onLongPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState({ ...camera, heading: 0, pitch: 0 });
  const [isReady, setIsReady] = useState(false);
  const children = useInsertionOrder([
    ...(tileOverlay ? [renderTileOverlay(tileOverlay)] : []),
    ...(circle ? [renderCircle(circle)] : []),
    ...markers.map((marker) => renderMarker(marker, onMarkerPress)),
  ]);

  // Also runs for the first camera, which Android positions before the padding is applied.
  useEffect(() => {
    if (isReady) mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      testID="map-view"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Android dereferences the map when it sets a padding, so it has to be ready first.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomPadding, left: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      mapType={mapType === 'satellite' ? 'hybrid' : 'standard'}
      // Android reads userInterfaceStyle only at mount; a custom style can change at any time.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // The zoom is derived from the region, which requires a map without rotation or pitch.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region, { isGesture = false }) => {
        // Android reports a negative longitudeDelta across the antimeridian.
        const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
        onRegionChange({ ...region, longitudeDelta }, isGesture);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(nativeEvent.coordinate);
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(nativeEvent.coordinate)}
    >
      {children}
    </MapView>
  );
}

import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { convertCameraToRegion, getWorldUnitsPerMeter, type MapRegion } from '~/lib/map/camera';
import { MARKER_SIZE_POINTS } from '~/lib/map/markers';
import { getWorldSizePoints } from '~/lib/map/mercator';
import type { MapCircle, MapViewProps } from '~/services/mapView';

import { MarkerImage } from './MarkerImage';
import { TileLayer } from './TileLayer';
import { drawBackdrop } from './drawBackdrop';
import { projectToScreen, transformCamera, unprojectFromScreen } from './screenProjection';
import type { ScreenProjection } from './screenProjection';
import { useMapGestures } from './useMapGestures';

/** The camera is at rest when it has not moved for this long. */
const CAMERA_IDLE_MS = 120;
const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
const PASSIVE_LAYER_STYLE = { ...FILL_STYLE, pointerEvents: 'none' } as const;

function CircleLayer({ circle, projection }: { circle: MapCircle; projection: ScreenProjection }) {
  const { x, y } = projectToScreen(projection, circle.center);
  const pixelsPerMeter =
    getWorldUnitsPerMeter(circle.center) * getWorldSizePoints(projection.camera.zoom);
  return (
    <svg style={PASSIVE_LAYER_STYLE} aria-hidden>
      <circle
        cx={x}
        cy={y}
        r={circle.radiusMeters * pixelsPerMeter}
        fill={circle.fillColor}
        stroke={circle.strokeColor}
        strokeWidth={2}
      />
    </svg>
  );
}

/** The preview's map. It needs a DOM and requests nothing but the overlay's tiles. */
export function BrowserMapView(props: MapViewProps) {
  const { bottomPadding, circle, tileOverlay, markers } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isGesture = useRef(false);
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(props.camera);
  const [appliedCamera, setAppliedCamera] = useState(props.camera);
  if (props.camera !== appliedCamera) {
    setAppliedCamera(props.camera);
    setCamera(props.camera);
  }

  const projection = useMemo(
    () => ({ camera, size: { width: layout.width, height: layout.height - bottomPadding } }),
    [camera, layout, bottomPadding],
  );
  const gestureHandlers = useMapGestures({
    onTransform: (from, to, zoomDelta) => {
      isGesture.current = true;
      setCamera((current) =>
        transformCamera({ ...projection, camera: current }, from, to, zoomDelta),
      );
    },
    onPress: (point) => props.onPress?.(unprojectFromScreen(projection, point)),
    onLongPress: (point) => props.onLongPress?.(unprojectFromScreen(projection, point)),
  });

  const hasSize = layout.width > 0;
  const reportRegion = useDebouncedCallback((region: MapRegion) => {
    props.onRegionChange(region, isGesture.current);
    isGesture.current = false;
  }, CAMERA_IDLE_MS);
  useEffect(() => {
    if (hasSize) reportRegion(convertCameraToRegion(projection.camera, projection.size));
  }, [hasSize, projection, reportRegion]);

  const tone = props.mapType === 'satellite' ? 'satellite' : props.isDark ? 'dark' : 'light';
  useLayoutEffect(() => {
    if (canvasRef.current) drawBackdrop(canvasRef.current, projection, tone);
  }, [projection, tone]);

  return (
    <View
      testID="map-view"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <div
        role="group"
        aria-label={props.accessibilityLabel}
        style={{ ...FILL_STYLE, overflow: 'clip', cursor: 'grab', touchAction: 'none' }}
        {...gestureHandlers}
      >
        <canvas ref={canvasRef} style={PASSIVE_LAYER_STYLE} />
        {hasSize && tileOverlay && <TileLayer overlay={tileOverlay} projection={projection} />}
        {circle && <CircleLayer circle={circle} projection={projection} />}
        {markers.map((marker) => {
          const { x, y } = projectToScreen(projection, marker.coordinates);
          return (
            <Pressable
              key={marker.id}
              testID={`map-marker-${marker.id}`}
              role="button"
              aria-label={marker.accessibilityLabel}
              onPress={() => props.onMarkerPress?.(marker.id)}
              style={{
                position: 'absolute',
                left: x - MARKER_SIZE_POINTS / 2,
                top: y - MARKER_SIZE_POINTS / 2,
                opacity: marker.opacity,
                zIndex: marker.zIndex,
              }}
            >
              <MarkerImage icon={marker.icon} />
            </Pressable>
          );
        })}
      </div>
    </View>
  );
}
